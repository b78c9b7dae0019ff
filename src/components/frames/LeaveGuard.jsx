import { useRef, useState } from "react";
import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import ConfirmSheet from "../ConfirmSheet";

const BACKWARDS = ["GO_BACK", "POP"];

/** Asks before going back from a form with changes that were not saved. */
const LeaveGuard = ({ form }) => {
  const { t } = useTranslation();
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
    <ConfirmSheet
      visible={heldAction !== null}
      title={t("common.discardTitle")}
      text={t("common.discardText")}
      confirmTitle={t("common.discard")}
      cancelTitle={t("common.keepEditing")}
      danger
      needsServer={false}
      onConfirm={discard}
      onHidden={() => confirmedAction.current && navigation.dispatch(confirmedAction.current)}
      onClose={() => setHeldAction(null)}
    />
  );
};

export default LeaveGuard;
