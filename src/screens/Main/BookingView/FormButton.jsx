import { useState } from "react";
import ConfirmSheet from "@components/ConfirmSheet";
import PillButton from "@components/PillButton";
import { announce } from "@utils/announce";

/**
 * A button that opens a short form in a sheet. The form starts from `startValues`, unless it still
 * holds something that was typed and not sent.
 */
const FormButton = ({ button, form, startValues, action, done, ...sheet }) => {
  const [visible, setVisible] = useState(false);
  const { isDirty } = form.formState;

  const open = () => {
    if (!isDirty) form.reset(startValues);
    setVisible(true);
  };

  const finish = () => {
    form.reset(form.getValues());
    setVisible(false);
    announce(done);
  };

  return (
    <>
      <PillButton needsServer onPress={open} {...button} />
      <ConfirmSheet
        visible={visible}
        title={button.title}
        busy={action.busy}
        onConfirm={form.submit(action, { onSuccess: finish })}
        onClose={() => setVisible(false)}
        {...sheet}
      />
    </>
  );
};

export default FormButton;
