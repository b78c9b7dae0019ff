import { useState } from "react";
import TextField from "./TextField";

/** Null when empty and NaN when unreadable, so that the form's schema can say what is wrong. */
function readNumber(text) {
  const typed = text.trim().replace(",", ".");
  if (typed === "") return null;
  // A thousands separator, as in 1,200, must not be taken for 1.2.
  return /^(\d+\.?\d{0,2}|\.\d{1,2})$/.test(typed) ? Number(typed) : NaN;
}

/** A TextField whose value is a number, which keeps half-typed text such as "12." on screen. */
const NumberField = ({ value = null, onChange, ...rest }) => {
  const [typed, setTyped] = useState("");
  const shown = Object.is(readNumber(typed), value) ? typed : String(value ?? "");

  const change = (text) => {
    setTyped(text);
    onChange(readNumber(text));
  };

  return <TextField kind="decimal" value={shown} onChange={change} {...rest} />;
};

export default NumberField;
