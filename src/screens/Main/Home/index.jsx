import { useTranslation } from "react-i18next";
import PageFrame from "@components/frames/PageFrame";
import QueryView from "@components/QueryView";
import Skeleton from "@components/Skeleton";
import TierBadge from "@components/TierBadge";
import useViewer from "@hooks/useViewer";
import { useHome } from "@hooks/useOverview";
import HomeSections from "./HomeSections";

const Home = () => {
  const { t } = useTranslation();
  const { name, partner } = useViewer();
  const query = useHome();

  return (
    <PageFrame
      title={t("home.greeting", { name })}
      subtitle={partner.companyName}
      action={<TierBadge tier={partner.tier} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<Skeleton height={130} />}>
        {(home) => <HomeSections {...home} />}
      </QueryView>
    </PageFrame>
  );
};

export default Home;
