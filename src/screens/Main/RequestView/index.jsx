import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { radii } from "@assets/metrics";
import AppText from "@components/AppText";
import RequestHistory from "@components/cards/RequestHistory";
import StageChip from "@components/cards/StageChip";
import StageTrack from "@components/cards/StageTrack";
import ConfirmButton from "@components/ConfirmButton";
import CoverPhoto from "@components/CoverPhoto";
import FoldPanel from "@components/FoldPanel";
import PageFrame from "@components/frames/PageFrame";
import MenuRow from "@components/MenuRow";
import PageIntro from "@components/PageIntro";
import QueryView from "@components/QueryView";
import RoundButton from "@components/RoundButton";
import { canMove } from "@core/requestStages";
import { useCancelRequest, useProposal, useRequest } from "@hooks/useRequests";
import ROUTES from "@navigation/routeNames";
import { describeTrip } from "@utils/requestText";
import DecisionBar from "../ProposalView/DecisionBar";
import ProposalBody from "../ProposalView/ProposalBody";
import BriefFacts from "./BriefFacts";
import RequestNotices from "./RequestNotices";

const RequestView = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { rfqId } = route.params;
  const query = useRequest(rfqId);
  const cancel = useCancelRequest(rfqId);
  const request = query.data;
  const version = request?.version ?? undefined;
  const proposalQuery = useProposal(rfqId, { version, enabled: version !== undefined });
  const proposal = version && proposalQuery.data;

  const openThread = () =>
    navigation.navigate(ROUTES.ThreadView, { threadId: request.threadId, rfqId });
  const messageManager = request && t("requests.message", { name: request.managerName });

  return (
    <PageFrame
      title={request?.title ?? t("requests.one")}
      subtitle={request?.reference}
      scrollKey={version && `${version} ${request.stage}`}
      onRefresh={query.refetch}
      action={
        request && <RoundButton icon={MessageCircle} label={messageManager} onPress={openThread} />
      }
      footer={proposal && <DecisionBar request={request} proposal={proposal} />}
    >
      <QueryView query={query}>
        {() => (
          <>
            <CoverPhoto scene={request.scene} variant={rfqId} style={styles.cover}>
              <StageChip request={request} />
            </CoverPhoto>
            <RequestNotices request={request} onReply={openThread} />
            <StageTrack request={request} />
            {version ? (
              <QueryView query={proposalQuery}>
                {() => (
                  <>
                    <PageIntro title={proposal.title} subtitle={describeTrip(proposal)} />
                    <ProposalBody request={request} proposal={proposal} />
                  </>
                )}
              </QueryView>
            ) : null}
            <View>
              <FoldPanel title={t("requests.brief")} startOpen={!version}>
                <BriefFacts request={request} />
              </FoldPanel>
              {request.rawEmail ? (
                <FoldPanel title={t("requests.email")}>
                  <AppText selectable>{request.rawEmail}</AppText>
                </FoldPanel>
              ) : null}
              <FoldPanel title={t("requests.history")}>
                <RequestHistory history={request.history} />
              </FoldPanel>
            </View>
            <MenuRow
              icon={MessageCircle}
              title={t("requests.conversation")}
              detail={t("requests.conversationWith", { name: request.managerName })}
              onPress={openThread}
            />
            {canMove("cancel", request.stage) && (
              <ConfirmButton
                button={{ kind: "danger", title: t("requests.cancel") }}
                action={cancel}
                input={{}}
                title={t("requests.cancelTitle")}
                text={t("requests.cancelText")}
                confirmTitle={t("requests.cancelConfirm")}
                cancelTitle={t("requests.keep")}
                danger
              />
            )}
          </>
        )}
      </QueryView>
    </PageFrame>
  );
};

export default RequestView;

const styles = StyleSheet.create({
  cover: { minHeight: 120, padding: 10, borderRadius: radii.card },
});
