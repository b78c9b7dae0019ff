import { useTranslation } from "react-i18next";
import AppText from "@components/AppText";
import PageFrame from "@components/frames/PageFrame";
import Roster from "../People/Roster";

const StaffList = () => {
  const { t } = useTranslation();

  return (
    <PageFrame title={t("setup.staff.title")}>
      <AppText tone="slate">{t("setup.staff.text")}</AppText>
      <Roster inviteTitle={t("setup.staff.invite")} />
    </PageFrame>
  );
};

export default StaffList;
