import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import colors from "@assets/colors";
import { formatAmount } from "@core/money";
import { describeWorking, groupLines } from "@utils/proposalFigures";
import AppText from "../AppText";
import Card from "../Card";
import Glyph from "../Glyph";
import Tap from "../Tap";
import PriceLedger, { LedgerRow } from "./PriceLedger";

const Line = ({ line, onPress, note }) => {
  const { t } = useTranslation();
  const price =
    line.total === null ? { text: t("proposal.onRequest"), tone: "bad" } : { amount: line.total };
  const body = (
    <View style={styles.lineBody}>
      <LedgerRow label={line.label} detail={describeWorking(line)} {...price} />
      {note}
    </View>
  );
  if (!onPress) return <View style={styles.line}>{body}</View>;

  return (
    <Tap onPress={() => onPress(line)} style={styles.line}>
      {body}
      <Glyph icon={ChevronRight} size={16} tone="slate" style={styles.chevron} />
    </Tap>
  );
};

/** A proposal's lines by kind, with flights apart from the land price, and its total. */
const PricingTable = ({ proposal, onPressLine, renderLineNote }) => {
  const { t } = useTranslation();
  const { lines, costing, totalNet } = proposal;
  const flies = lines.some(({ kind }) => kind === "flight");

  return (
    <View style={styles.table}>
      {groupLines(lines).map((group) => (
        <Card flat key={group.kind} style={styles.group}>
          <View style={styles.heading}>
            <AppText role="heading" variant="heading" style={styles.lineBody}>
              {t(`proposal.kind.${group.kind}`)}
            </AppText>
            <AppText variant="heading">{formatAmount(group.total)}</AppText>
          </View>
          {group.lines.map((line) => (
            <Line key={line.id} line={line} onPress={onPressLine} note={renderLineNote?.(line)} />
          ))}
        </Card>
      ))}
      <Card flat>
        <PriceLedger
          rows={[
            flies && { label: t("proposal.land"), amount: costing.landTotal },
            flies && {
              label: t("proposal.kind.flight"),
              detail: t("proposal.faresNote"),
              amount: costing.flightTotal,
            },
            {
              label: t("proposal.payingGuest"),
              detail: t("proposal.payingCount", { count: costing.payingPax }),
              amount: costing.pricePerGuest,
            },
            { label: t("proposal.totalNet"), amount: totalNet, total: true },
          ]}
        />
      </Card>
    </View>
  );
};

export default PricingTable;

const styles = StyleSheet.create({
  table: { gap: 10 },
  group: { gap: 0, paddingBottom: 4 },
  heading: { flexDirection: "row", gap: 12, paddingBottom: 10 },
  line: {
    flexDirection: "row",
    gap: 4,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  lineBody: { flex: 1, gap: 4 },
  chevron: { marginRight: -4, paddingTop: 2 },
});
