import { useState } from "react";
import ConfirmSheet from "./ConfirmSheet";
import PillButton from "./PillButton";

/**
 * A button that asks first, and then runs a `useAction` with `input`. `onDone` is called once the
 * sheet has gone, when a screen may safely be left.
 */
const ConfirmButton = ({ button, action, input, onDone, ...sheet }) => {
  const [step, setStep] = useState("idle");

  return (
    <>
      <PillButton needsServer onPress={() => setStep("asking")} {...button} />
      <ConfirmSheet
        visible={step === "asking"}
        busy={action.busy}
        onConfirm={() => action.run(input, { onSuccess: () => setStep("done") })}
        onHidden={() => step === "done" && onDone?.()}
        onClose={() => setStep("idle")}
        {...sheet}
      />
    </>
  );
};

export default ConfirmButton;
