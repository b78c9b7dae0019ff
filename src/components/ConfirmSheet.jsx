import { useTranslation } from "react-i18next";
import AppText from "./AppText";
import PillButton from "./PillButton";
import Sheet from "./Sheet";

/** Asks before an action. The caller closes it once the action has succeeded. */
const ConfirmSheet = ({
  text,
  confirmTitle,
  cancelTitle,
  danger = false,
  busy = false,
  needsServer = true,
  onConfirm,
  children,
  ...sheet
}) => {
  const { t } = useTranslation();

  const buttons = (
    <>
      <PillButton
        title={confirmTitle}
        kind={danger ? "danger" : "main"}
        busy={busy}
        needsServer={needsServer}
        onPress={() => onConfirm()}
      />
      <PillButton title={cancelTitle ?? t("common.notNow")} kind="quiet" onPress={sheet.onClose} />
    </>
  );

  return (
    <Sheet footer={buttons} {...sheet}>
      {text ? <AppText tone="slate">{text}</AppText> : null}
      {children}
    </Sheet>
  );
};

export default ConfirmSheet;
