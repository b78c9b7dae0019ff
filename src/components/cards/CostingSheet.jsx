import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import colors from "@assets/colors";
import { divideAmount, formatAmount, sumAmounts } from "@core/money";
import { costingBasis, headPrices } from "@utils/proposalFigures";
import AppText from "../AppText";
import Card from "../Card";
import FactRow from "../FactRow";
import { LedgerRow } from "./PriceLedger";

const Block = ({ title, children }) => (
  <Card flat>
    <AppText role="heading" variant="heading">
      {title}
    </AppText>
    {children}
  </Card>
);

const facts = (rows) => rows.map((row) => <FactRow key={row.label} {...row} />);

/** How the price is made up, at partner rates. */
const CostingSheet = ({ costing }) => {
  const { t } = useTranslation();
  const totalNet = sumAmounts([costing.landTotal, costing.flightTotal]);

  return (
    <View style={styles.sheet}>
      <Block title={t("proposal.perPerson")}>{facts(headPrices(costing))}</Block>
      <Block title={t("proposal.byService")}>
        {costing.byKind.map(({ kind, total }) => {
          const share = Math.round((100 * Number(total)) / Number(totalNet)) || 0;
          const amount = formatAmount(divideAmount(total, costing.payingPax));
          return (
            <View key={kind} style={styles.service}>
              <LedgerRow
                label={t(`proposal.kind.${kind}`)}
                detail={t("proposal.share", { share, amount })}
                amount={total}
              />
              <View style={styles.track}>
                <View style={[styles.bar, { width: `${share}%` }]} />
              </View>
            </View>
          );
        })}
        <LedgerRow label={t("proposal.totalNet")} amount={totalNet} total />
      </Block>
      <Block title={t("proposal.basis")}>{facts(costingBasis(costing))}</Block>
    </View>
  );
};

export default CostingSheet;

const styles = StyleSheet.create({
  sheet: { gap: 10 },
  service: { gap: 4, paddingBottom: 4 },
  track: { height: 4, borderRadius: 2, backgroundColor: colors.mist },
  bar: { height: 4, borderRadius: 2, backgroundColor: colors.note },
});
