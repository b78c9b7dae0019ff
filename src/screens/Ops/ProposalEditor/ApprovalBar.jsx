import { useEffect, useState } from "react";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import PillButton from "@components/PillButton";
import StickyBar from "@components/StickyBar";
import { formatAmount } from "@core/money";
import { useRequestAction } from "@hooks/useRequests";
import { seenState, useQueue } from "@hooks/useReviewDesk";
import ROUTES from "@navigation/routeNames";
import { announce } from "@utils/announce";
import OverrideSheet from "./sheets/OverrideSheet";

// The next request's button appears under the same thumb, where a double tap would approve it.
const LOCK_MS = 700;

const ApprovalBar = ({ request, proposal, openSheet, startsLocked = false }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const approval = useRequestAction(request.id, "approve");
  const next = useQueue().items.find(({ id }) => id !== request.id);
  const [locked, setLocked] = useState(startsLocked);

  useEffect(() => {
    const timer = setTimeout(() => setLocked(false), LOCK_MS);
    return () => clearTimeout(timer);
  }, []);

  const problems = proposal.findings.filter(({ severity }) => severity === "hard");
  const blocked = problems.some(({ blocks }) => blocks);

  const moveOn = () => {
    const news = t("desk.approved", { partner: request.partnerName });
    // A toast would cover the name of the next request, so that screen tells the news itself.
    if (next && navigation.isFocused()) {
      return navigation.replace(ROUTES.ProposalEditor, { rfqId: next.id, approvalNews: news });
    }
    announce(news);
    if (navigation.isFocused()) navigation.goBack();
  };
  const approve = () => {
    if (problems.length > 0) openSheet(OverrideSheet, { onApproved: moveOn });
    else approval.run(seenState(proposal), { onSuccess: moveOn });
  };

  return (
    <StickyBar
      figure={formatAmount(proposal.costing.pricePerGuest)}
      caption={
        blocked
          ? t("desk.fixFirst")
          : t("desk.perGuestOf", { total: formatAmount(proposal.totalNet) })
      }
    >
      <PillButton
        title={t(next ? "desk.approveAndNext" : "desk.approve")}
        needsServer
        disabled={blocked || locked}
        busy={approval.busy}
        onPress={approve}
      />
    </StickyBar>
  );
};

export default ApprovalBar;
