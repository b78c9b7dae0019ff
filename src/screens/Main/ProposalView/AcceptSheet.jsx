import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import PriceLedger from "@components/cards/PriceLedger";
import ConfirmSheet from "@components/ConfirmSheet";
import FormField from "@components/FormField";
import { subtractAmount } from "@core/money";
import { DEPOSIT_PCT } from "@core/prices";
import { acceptSchema } from "@core/schemas/requestActions";
import { useAcceptProposal } from "@hooks/useRequests";
import useSchemaForm from "@hooks/useSchemaForm";
import useViewer from "@hooks/useViewer";
import { describeTrip } from "@utils/requestText";

/** Opens when mounted. Once it has slid away, `onDone` gets the booking, if one was made. */
const AcceptSheet = ({ proposal, onDone }) => {
  const { t } = useTranslation();
  const { name } = useViewer();
  const { rfqId, version, totalNet, depositDue } = proposal;
  const [visible, setVisible] = useState(true);
  const booking = useRef(null);
  const form = useSchemaForm(acceptSchema, { version, leadName: "" });
  const accept = useAcceptProposal(rfqId);

  const confirm = form.submit(accept, {
    onSuccess: (made) => {
      booking.current = made;
      setVisible(false);
    },
    // The request has moved on, and the page behind shows how.
    onError: (error) => {
      if (error.status === 409) setVisible(false);
    },
  });

  return (
    <ConfirmSheet
      visible={visible}
      title={t("proposal.acceptTitle")}
      text={`${proposal.title}\n${describeTrip(proposal)}`}
      confirmTitle={t("proposal.acceptConfirm")}
      busy={accept.busy}
      onConfirm={confirm}
      onClose={() => accept.busy || setVisible(false)}
      onHidden={() => onDone(booking.current)}
    >
      <PriceLedger
        rows={[
          {
            label: t("proposal.deposit", { pct: DEPOSIT_PCT }),
            detail: t("proposal.depositDetail"),
            amount: depositDue,
          },
          { label: t("proposal.balance"), amount: subtractAmount(totalNet, depositDue) },
          { label: t("proposal.totalNet"), amount: totalNet, total: true },
        ]}
      />
      <FormField
        form={form}
        name="leadName"
        kind="name"
        label={t("proposal.leadName")}
        placeholder={name}
        hint={t("proposal.leadNameHint")}
      />
    </ConfirmSheet>
  );
};

export default AcceptSheet;
