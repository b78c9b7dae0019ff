import { useTranslation } from "react-i18next";
import { z } from "zod";
import FormField from "@components/FormField";
import { CURRENCY } from "@core/money";

/** An empty cost field means that the cost is not known. */
export const allowingNoCost = (schema) =>
  z.preprocess((values) => ({ ...values, cost: values.cost.trim() || null }), schema);

const PriceFields = ({ form }) => {
  const { t } = useTranslation();
  const amount = { form, kind: "decimal", unit: CURRENCY };

  return (
    <>
      <FormField {...amount} name="unit" label={t("desk.line.unit")} />
      <FormField
        {...amount}
        name="cost"
        label={t("desk.line.cost")}
        hint={t("desk.line.costHint")}
      />
    </>
  );
};

export default PriceFields;
