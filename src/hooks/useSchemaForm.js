import { useRef, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { zodResolver } from "@hookform/resolvers/zod";
import { announce } from "@utils/announce";

/** A react-hook-form checked by the schema that the server uses, with `submit` and `isSaved`. */
export default function useSchemaForm(schema, defaultValues, options) {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(schema), defaultValues, ...options });
  const savedValues = useRef(null);
  const snapshot = () => JSON.stringify(form.getValues());

  // Only a field on screen can show a message; any other fault must become a toast.
  const [shownFields] = useState(() => new Set());

  const placeFaults = ({ fields = {} }) => {
    const placed = Object.keys(fields).filter((name) => shownFields.has(name));
    placed.forEach((name, index) =>
      form.setError(name, { type: "server", message: fields[name] }, { shouldFocus: index === 0 }),
    );
    return placed.length > 0;
  };

  // The faulty field may be scrolled out of view, and only a typed one can take the focus.
  const explainInvalid = () => announce(t("common.checkForm"), "error");

  /** Makes a press handler that checks the form and then runs a `useAction` with its values. */
  const submit = (action, { onSuccess, onError } = {}) =>
    form.handleSubmit((values) => {
      const sent = snapshot();
      action.run(values, {
        onSuccess: (answer) => {
          savedValues.current = sent;
          onSuccess?.(answer, values);
        },
        onError: (error) => onError?.(error) === true || placeFaults(error),
      });
    }, explainInvalid);

  const isSaved = () => savedValues.current === snapshot();

  return Object.assign(form, { submit, isSaved, shownFields });
}
