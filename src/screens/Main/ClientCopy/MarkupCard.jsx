import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import Card from "@components/Card";
import PriceLedger from "@components/cards/PriceLedger";
import Chip from "@components/Chip";
import NumberField from "@components/NumberField";
import { subtractAmount } from "@core/money";
import { sellingPrice } from "@core/prices";
import { translateMessage } from "@locales/setup";

const USUAL_MARKUPS = [10, 15, 20, 25];

/** `value` is what was typed, and `markupPct` the same once it is valid. */
const MarkupCard = ({ own, value, markupPct, error, onChange }) => {
  const { t } = useTranslation();
  const profit = error ? null : subtractAmount(sellingPrice(own.total, markupPct), own.total);

  return (
    <Card flat style={styles.card}>
      <NumberField
        label={t("proposal.copy.markup")}
        unit="%"
        value={value}
        onChange={onChange}
        error={translateMessage(error)}
      />
      <View role="radiogroup" aria-label={t("proposal.copy.usualMarkups")} style={styles.chips}>
        {USUAL_MARKUPS.map((pct) => (
          <Chip
            key={pct}
            role="radio"
            title={`${pct}%`}
            selected={pct === markupPct}
            onPress={() => onChange(pct)}
          />
        ))}
      </View>
      <PriceLedger
        rows={[
          { label: t("proposal.copy.youPay"), amount: own.total },
          {
            label: t("proposal.copy.profit"),
            detail: t("proposal.copy.profitDetail"),
            ...(profit ? { amount: profit, tone: "good" } : { text: "–" }),
            total: true,
          },
        ]}
      />
    </Card>
  );
};

export default MarkupCard;

const styles = StyleSheet.create({
  card: { gap: 6 },
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: 6 },
});
