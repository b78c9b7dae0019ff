import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import FormField from "@components/FormField";
import FormSheet from "@components/FormSheet";
import { reasonField } from "@core/schemas/requestActions";
import { useRequestAction } from "@hooks/useRequests";
import { seenState } from "@hooks/useReviewDesk";
import useSchemaForm from "@hooks/useSchemaForm";
import { Finding } from "../Checks";
import useOpenedDraft from "./useOpenedDraft";

const schema = z.object({ overrideReason: reasonField });

/** Approves a draft that breaks a hard rule, with the reason why. */
const OverrideSheet = ({ sheet, proposal, onApproved }) => {
  const { t } = useTranslation();
  const { opened, onError } = useOpenedDraft(proposal);
  const form = useSchemaForm(schema, { overrideReason: "" });
  const approval = useRequestAction(proposal.rfqId, "approve");
  const approved = useRef(false);

  const action = {
    run: (values, after) => approval.run({ ...seenState(opened), ...values }, after),
  };
  const onSuccess = () => {
    approved.current = true;
    sheet.onClose();
  };
  // iOS cannot replace a screen that is presenting a sheet.
  const onHidden = () => {
    sheet.onHidden();
    if (approved.current) onApproved();
  };

  return (
    <FormSheet
      {...sheet}
      title={t("desk.overrideTitle")}
      form={form}
      onHidden={onHidden}
      submit={{
        title: t("desk.approveAnyway"),
        busy: approval.busy,
        onPress: form.submit(action, { onSuccess, onError }),
      }}
    >
      {opened.findings
        .filter(({ severity }) => severity === "hard")
        .map((finding, index) => (
          <Finding key={index} finding={finding} />
        ))}
      <FormField
        form={form}
        name="overrideReason"
        lines={3}
        label={t("desk.reason")}
        hint={t("desk.overrideHint")}
      />
    </FormSheet>
  );
};

export default OverrideSheet;
