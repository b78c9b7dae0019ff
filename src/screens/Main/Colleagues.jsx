import { useTranslation } from "react-i18next";
import AppText from "@components/AppText";
import PageFrame from "@components/frames/PageFrame";
import useViewer from "@hooks/useViewer";
import Roster from "../People/Roster";

const Colleagues = () => {
  const { t } = useTranslation();
  const { partner } = useViewer();

  return (
    <PageFrame title={t("account.colleagues")}>
      <AppText tone="slate">
        {t("account.colleaguesText", { company: partner.companyName })}
      </AppText>
      <Roster partnerId={partner.id} inviteTitle={t("account.inviteColleague")} />
    </PageFrame>
  );
};

export default Colleagues;
