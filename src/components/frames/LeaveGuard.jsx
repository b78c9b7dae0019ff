import { useRef, useState } from "react";
import { useNavigation, usePreventRemove } from "@react-navigation/native";
import DiscardSheet from "../DiscardSheet";

const BACKWARDS = ["GO_BACK", "POP"];

/** Asks before going back from a form with changes that were not saved. */
const LeaveGuard = ({ form }) => {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);
  const confirmedAction = useRef(null);

  usePreventRemove(form.formState.isDirty, ({ data: { action } }) => {
    if (BACKWARDS.includes(action.type) && !form.isSaved()) setHeldAction(action);
    else navigation.dispatch(action);
  });

  // iOS cannot pop a screen that is presenting a sheet, so the sheet goes first.
  const discard = () => {
    confirmedAction.current = heldAction;
    setHeldAction(null);
  };

  return (
    <DiscardSheet
      visible={heldAction !== null}
      onConfirm={discard}
      onHidden={() => confirmedAction.current && navigation.dispatch(confirmedAction.current)}
      onClose={() => setHeldAction(null)}
    />
  );
};

export default LeaveGuard;
