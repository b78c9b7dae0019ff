import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import MapPin from "lucide-react-native/icons/map-pin";
import Users from "lucide-react-native/icons/users";
import AppText from "@components/AppText";
import Card from "@components/Card";
import FigureTile from "@components/FigureTile";
import IconLine from "@components/IconLine";
import StatusChip from "@components/StatusChip";
import TierBadge from "@components/TierBadge";
import { formatDayRange, tourLength } from "@core/days";
import { formatAmount } from "@core/money";
import { isOverdue, isWaiting } from "@core/requestStages";
import useNow from "@hooks/useNow";
import { describeGroup, describeStars, describeTimeLeft } from "@utils/requestText";

const Figures = ({ proposal: { costing, totalNet, margin } }) => {
  const { t } = useTranslation();
  const figures = [
    [t("proposal.payingGuest"), costing.pricePerGuest],
    [t("proposal.totalNet"), totalNet],
    margin && [t("desk.supplierCost"), margin.cost],
    margin && [t("desk.margin", { pct: margin.pct ?? 0 }), margin.amount],
  ];

  return (
    <>
      <View style={styles.row}>
        {figures.filter(Boolean).map(([label, amount]) => (
          <View key={label} style={styles.cell}>
            <FigureTile label={label} value={formatAmount(amount)} />
          </View>
        ))}
      </View>
      {margin?.linesWithoutCost > 0 && (
        <AppText variant="meta" tone="slate">
          {t("desk.uncosted", { count: margin.linesWithoutCost })}
        </AppText>
      )}
    </>
  );
};

/** Who is going where and when, with the draft's price, cost and margin once there is one. */
const KeyFacts = ({ request, proposal }) => {
  const { t } = useTranslation();
  const now = useNow();
  const trip = proposal ?? request;
  const days = t("common.days", { count: tourLength(trip.startDate, trip.endDate) });

  return (
    <Card flat>
      <View style={[styles.row, styles.split]}>
        <TierBadge tier={request.partnerTier} />
        {isWaiting(request.stage) && (
          <StatusChip
            kind={isOverdue(request, now) ? "bad" : "info"}
            title={describeTimeLeft(request.dueAt, now)}
          />
        )}
      </View>
      <View style={styles.lines}>
        <IconLine
          icon={Users}
          tone="ink"
          text={`${describeGroup(trip)} · ${describeStars(trip.hotelTier)}`}
        />
        <IconLine
          icon={CalendarDays}
          tone="ink"
          text={`${formatDayRange(trip.startDate, trip.endDate)} · ${days}`}
        />
        <IconLine icon={MapPin} tone="ink" text={trip.destinations.join(", ")} />
      </View>
      {proposal && <Figures proposal={proposal} />}
    </Card>
  );
};

export default KeyFacts;

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  split: { alignItems: "center", justifyContent: "space-between" },
  cell: { flexGrow: 1, minWidth: "48%" },
  lines: { gap: 4 },
});
