import { useTranslation } from "react-i18next";
import FormField from "@components/FormField";
import { CURRENCY, formatAmount, isAboveZero } from "@core/money";
import { depositLeft } from "@core/prices";
import { depositSchema } from "@core/schemas/bookingActions";
import { useRecordDeposit } from "@hooks/useBookings";
import useSchemaForm from "@hooks/useSchemaForm";
import FormButton from "./FormButton";

const RecordPayment = ({ booking }) => {
  const { t } = useTranslation();
  const isDeposit = isAboveZero(depositLeft(booking));
  const startValues = { amount: isDeposit ? depositLeft(booking) : booking.balance, note: "" };
  const form = useSchemaForm(depositSchema, startValues);

  return (
    <FormButton
      button={{
        title: t(isDeposit ? "bookings.payments.recordDeposit" : "bookings.payments.record"),
      }}
      confirmTitle={t("bookings.payments.confirm")}
      done={t("bookings.payments.recorded")}
      form={form}
      startValues={startValues}
      action={useRecordDeposit(booking.id)}
    >
      <FormField
        form={form}
        name="amount"
        kind="decimal"
        unit={CURRENCY}
        label={t("bookings.payments.amount")}
        hint={t("bookings.payments.amountHint", { amount: formatAmount(booking.balance) })}
      />
      <FormField
        form={form}
        name="note"
        label={t("bookings.payments.note")}
        hint={t("bookings.payments.noteHint")}
      />
    </FormButton>
  );
};

export default RecordPayment;
