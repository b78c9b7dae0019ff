import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import ListChecks from "lucide-react-native/icons/list-checks";
import CoverPhoto from "@components/CoverPhoto";
import CoverFrame from "@components/frames/CoverFrame";
import PendingFrame from "@components/frames/PendingFrame";
import MenuRow from "@components/MenuRow";
import { useProposal, useRequest } from "@hooks/useRequests";
import ROUTES from "@navigation/routeNames";
import { describeTrip } from "@utils/requestText";
import DecisionBar from "./DecisionBar";
import ProposalBody from "./ProposalBody";

const ProposalView = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { rfqId, version } = route.params;
  const requestQuery = useRequest(rfqId);
  const proposalQuery = useProposal(rfqId, { version });
  const [request, proposal] = [requestQuery.data, proposalQuery.data];

  if (!request || !proposal) {
    return (
      <PendingFrame title={t("proposal.title")} query={request ? proposalQuery : requestQuery} />
    );
  }

  return (
    <CoverFrame
      cover={<CoverPhoto scene={proposal.scene} variant={rfqId} style={styles.cover} />}
      title={proposal.title}
      subtitle={describeTrip(proposal)}
      footer={<DecisionBar request={request} proposal={proposal} />}
    >
      <ProposalBody request={request} proposal={proposal} />
      <MenuRow
        icon={ListChecks}
        title={t("proposal.seeRequest")}
        detail={`${request.reference} · ${request.title}`}
        onPress={() => navigation.navigate(ROUTES.RequestView, { rfqId }, { pop: true })}
      />
    </CoverFrame>
  );
};

export default ProposalView;

const styles = StyleSheet.create({
  cover: { flex: 1 },
});
