import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import CountField from "@components/CountField";
import FactRow from "@components/FactRow";
import FormField from "@components/FormField";
import { MAX_PAX, MIN_PAX } from "@core/limits";
import { CURRENCY, formatAmount } from "@core/money";
import { pricePackage } from "@core/prices";
import { paxChangeSchema } from "@core/schemas/bookingActions";
import { paxField } from "@core/schemas/fields";
import { useChangePax } from "@hooks/useBookings";
import useSchemaForm from "@hooks/useSchemaForm";
import FormButton from "./FormButton";

const ChangePax = ({ booking }) => {
  const { t } = useTranslation();
  const startValues = { pax: booking.pax, netPrice: "" };
  const form = useSchemaForm(paxChangeSchema, startValues);
  const pax = useWatch({ control: form.control, name: "pax" });
  const isPackage = booking.source === "package";
  const price = isPackage && paxField.safeParse(pax).success && pricePackage({ ...booking, pax });

  return (
    <FormButton
      button={{ title: t("bookings.pax.change"), kind: "quiet" }}
      text={t(isPackage ? "bookings.pax.packageText" : "bookings.pax.customText")}
      confirmTitle={t("common.save")}
      done={t("bookings.pax.changed")}
      form={form}
      startValues={startValues}
      action={useChangePax(booking.id)}
    >
      <FormField
        form={form}
        name="pax"
        as={CountField}
        label={t("bookings.travellers")}
        min={Math.max(MIN_PAX, booking.travellerCount)}
        max={MAX_PAX}
      />
      <FactRow
        label={t("bookings.pax.netNow", { count: booking.pax })}
        value={formatAmount(booking.netPrice)}
      />
      {price && <FactRow label={t("bookings.pax.newNet")} value={formatAmount(price.netPrice)} />}
      {!isPackage && (
        <FormField
          form={form}
          name="netPrice"
          kind="decimal"
          unit={CURRENCY}
          label={t("bookings.pax.newNet")}
        />
      )}
    </FormButton>
  );
};

export default ChangePax;
