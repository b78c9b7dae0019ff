import { useState } from "react";
import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import ConfirmSheet from "../ConfirmSheet";

const BACKWARDS = ["GO_BACK", "POP"];

/** Asks before going back from a form with changes that were not saved. */
const LeaveGuard = ({ form }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);

  usePreventRemove(form.formState.isDirty, ({ data: { action } }) => {
    if (BACKWARDS.includes(action.type) && !form.isSaved()) setHeldAction(action);
    else navigation.dispatch(action);
  });

  return (
    <ConfirmSheet
      visible={heldAction !== null}
      title={t("common.discardTitle")}
      text={t("common.discardText")}
      confirmTitle={t("common.discard")}
      cancelTitle={t("common.keepEditing")}
      danger
      needsServer={false}
      onConfirm={() => navigation.dispatch(heldAction)}
      onClose={() => setHeldAction(null)}
    />
  );
};

export default LeaveGuard;
