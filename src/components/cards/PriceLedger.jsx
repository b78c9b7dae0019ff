import { StyleSheet, View } from "react-native";
import colors from "@assets/colors";
import { formatAmount } from "@core/money";
import AppText from "../AppText";
import RowWords from "../RowWords";

/** `text` stands in for an amount, such as "On request". A `total` row is large, under a rule. */
export const LedgerRow = ({ label, detail, amount, text, tone = "ink", total = false }) => (
  <View accessible style={[styles.row, total && styles.total]}>
    <RowWords title={label} detail={detail} variant={total ? "heading" : "body"} />
    <AppText variant={total ? "price" : "label"} tone={tone} style={styles.amount}>
      {text ?? formatAmount(amount)}
    </AppText>
  </View>
);

/** Rows that are false are skipped, so a caller can write `discounted && { … }`. */
const PriceLedger = ({ rows }) => (
  <View style={styles.ledger}>
    {rows.filter(Boolean).map((row, index) => (
      <LedgerRow key={index} {...row} />
    ))}
  </View>
);

export default PriceLedger;

const styles = StyleSheet.create({
  ledger: { gap: 10 },
  row: { flexDirection: "row", gap: 12 },
  total: {
    alignItems: "center",
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  amount: { textAlign: "right", fontVariant: ["tabular-nums"] },
});
