import { useTranslation } from "react-i18next";
import AppText from "@components/AppText";
import BriefFields from "@components/brief/BriefFields";
import useBriefForm from "@hooks/useBriefForm";
import EditSheet from "./EditSheet";

/** `change` is laid over the draft's brief, as a start. */
const ReplanSheet = ({ sheet, proposal, change }) => {
  const { t } = useTranslation();
  const form = useBriefForm({ ...proposal.brief, ...change });

  return (
    <EditSheet
      {...{ sheet, proposal, form }}
      title={t("desk.other.replan.title")}
      saveTitle={t("desk.replanNow")}
      toEdit={(brief) => ({ type: "replan", brief })}
    >
      <AppText tone="slate">{t("desk.replanText")}</AppText>
      <BriefFields form={form} />
    </EditSheet>
  );
};

export default ReplanSheet;
