import { useTranslation } from "react-i18next";
import ConfirmSheet from "./ConfirmSheet";

/** Asks before typed changes are thrown away. */
const DiscardSheet = (sheet) => {
  const { t } = useTranslation();

  return (
    <ConfirmSheet
      title={t("common.discardTitle")}
      text={t("common.discardText")}
      confirmTitle={t("common.discard")}
      cancelTitle={t("common.keepEditing")}
      danger
      needsServer={false}
      {...sheet}
    />
  );
};

export default DiscardSheet;
