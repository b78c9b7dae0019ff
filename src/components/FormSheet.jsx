import { useRef, useState } from "react";
import DiscardSheet from "./DiscardSheet";
import PillButton from "./PillButton";
import Sheet from "./Sheet";

/** A short form in a sheet, which asks before closing on changes. `submit` is its main button. */
const FormSheet = ({ form, submit, onClose, children, ...sheet }) => {
  const { isDirty } = form.formState;
  const [asking, setAsking] = useState(false);
  const discarded = useRef(false);

  const discard = () => {
    discarded.current = true;
    setAsking(false);
  };

  return (
    <Sheet
      {...sheet}
      footer={<PillButton needsServer {...submit} />}
      onClose={isDirty ? () => setAsking(true) : onClose}
    >
      {children}
      <DiscardSheet
        visible={asking}
        onConfirm={discard}
        onClose={() => setAsking(false)}
        onHidden={() => discarded.current && onClose()}
      />
    </Sheet>
  );
};

export default FormSheet;
