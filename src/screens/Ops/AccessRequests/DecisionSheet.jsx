import { useState } from "react";
import { useTranslation } from "react-i18next";
import ConfirmSheet from "@components/ConfirmSheet";
import TierField from "@components/TierField";
import { useApproveAccess, useRejectAccess } from "@hooks/useSetup";
import { announce } from "@utils/announce";
import { announceInvitation } from "@utils/announceInvitation";

/** `verdict` is "approve" or "reject". */
const DecisionSheet = ({ visible, request, verdict, onClose }) => {
  const { t } = useTranslation();
  const approve = useApproveAccess();
  const reject = useRejectAccess();
  const [tier, setTier] = useState("none");
  const { id, company, contactName, email } = request;
  const approving = verdict === "approve";

  const onSuccess = (answer) => {
    onClose();
    if (approving) announceInvitation(answer, email);
    else announce(t("setup.access.rejected", { company }));
  };

  return (
    <ConfirmSheet
      visible={visible}
      title={t(`setup.access.verdict.${verdict}.question`, { company })}
      text={t(`setup.access.verdict.${verdict}.outcome`, { contactName })}
      confirmTitle={t(`setup.access.verdict.${verdict}.confirm`)}
      danger={!approving}
      busy={approve.busy || reject.busy}
      onConfirm={() =>
        approving ? approve.run({ id, tier }, { onSuccess }) : reject.run(id, { onSuccess })
      }
      onClose={onClose}
    >
      {approving && <TierField value={tier} onChange={setTier} />}
    </ConfirmSheet>
  );
};

export default DecisionSheet;
