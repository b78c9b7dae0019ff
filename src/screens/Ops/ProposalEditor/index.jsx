import { useState } from "react";
import { useTranslation } from "react-i18next";
import MessageCircle from "lucide-react-native/icons/message-circle";
import RequestHistory from "@components/cards/RequestHistory";
import PageFrame from "@components/frames/PageFrame";
import QueryView from "@components/QueryView";
import RoundButton from "@components/RoundButton";
import SegmentBar from "@components/SegmentBar";
import { useProposal, useRequest } from "@hooks/useRequests";
import ROUTES from "@navigation/routeNames";
import ApprovalBar from "./ApprovalBar";
import DaysPane from "./DaysPane";
import PricePane from "./PricePane";
import QueueProgress from "./QueueProgress";
import SummaryPane from "./SummaryPane";
import useSheetHost from "./useSheetHost";

const HistoryPane = ({ request }) => <RequestHistory history={request.history} />;

const PANES = { summary: SummaryPane, days: DaysPane, price: PricePane, history: HistoryPane };

const ProposalEditor = ({ route, navigation }) => {
  const { t } = useTranslation();
  const { rfqId, approvalNews } = route.params;
  const [pane, setPane] = useState("summary");
  const requestQuery = useRequest(rfqId);
  const request = requestQuery.data;
  const isDrafted = Boolean(request?.reachedAt.review);
  const proposalQuery = useProposal(rfqId, { enabled: isDrafted });
  const proposal = proposalQuery.data;
  const { openSheet, sheet } = useSheetHost({ request, proposal });

  const editable = request?.stage === "review";
  const desk = { request, proposal, editable, openSheet, showPane: setPane };
  const Pane = PANES[pane];
  const segments = (isDrafted ? Object.keys(PANES) : ["summary", "history"]).map((value) => ({
    value,
    label: t(`desk.pane.${value}`),
  }));
  const openThread = () =>
    navigation.navigate(ROUTES.ThreadView, { threadId: request.threadId, rfqId });

  return (
    <>
      {/* The key starts each pane at its top. */}
      <PageFrame
        key={pane}
        title={request?.title ?? t("desk.request")}
        subtitle={request && `${request.partnerName} · ${request.reference}`}
        action={
          request && (
            <RoundButton icon={MessageCircle} label={t("desk.openThread")} onPress={openThread} />
          )
        }
        pinned={request && <SegmentBar options={segments} value={pane} onChange={setPane} />}
        footer={
          editable && proposal && <ApprovalBar {...desk} startsLocked={Boolean(approvalNews)} />
        }
        onRefresh={() =>
          Promise.all([requestQuery.refetch(), isDrafted && proposalQuery.refetch()])
        }
      >
        {approvalNews && pane === "summary" && <QueueProgress news={approvalNews} />}
        <QueryView query={requestQuery}>
          {() => (
            <QueryView query={isDrafted ? proposalQuery : requestQuery}>
              {() => <Pane {...desk} />}
            </QueryView>
          )}
        </QueryView>
      </PageFrame>
      {sheet}
    </>
  );
};

export default ProposalEditor;
