import { useTranslation } from "react-i18next";
import Notice from "@components/Notice";
import { formatDay } from "@core/days";

function standingOf({ stage, version: newest }, { version, expired }) {
  if (version < newest) return { name: "superseded", kind: "warn" };
  if (stage === "cancelled") return { name: "cancelled", kind: "quiet" };
  if (stage === "accepted") return { name: "accepted", kind: "good" };
  if (stage === "review") return { name: "revising", kind: "info" };
  return expired ? { name: "expired", kind: "warn" } : null;
}

/** Says why a version cannot be accepted. Nothing when it can. */
const StandingNotice = ({ request, proposal }) => {
  const { t } = useTranslation();
  const standing = standingOf(request, proposal);
  if (!standing) return null;
  const facts = {
    newest: request.version,
    name: request.managerName,
    day: formatDay(proposal.validUntil),
  };

  return <Notice kind={standing.kind} text={t(`proposal.standing.${standing.name}`, facts)} />;
};

export default StandingNotice;
