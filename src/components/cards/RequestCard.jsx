import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import BedDouble from "lucide-react-native/icons/bed-double";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import MapPin from "lucide-react-native/icons/map-pin";
import colors from "@assets/colors";
import { radii } from "@assets/metrics";
import { formatDayRange } from "@core/days";
import { formatAmount } from "@core/money";
import { isOverdue, isWaiting } from "@core/requestStages";
import useNow from "@hooks/useNow";
import { formatInstant } from "@utils/display";
import { describeGroup, describeStars, describeTimeLeft } from "@utils/requestText";
import AppText from "../AppText";
import Card from "../Card";
import CoverPhoto from "../CoverPhoto";
import IconLine from "../IconLine";
import TierBadge from "../TierBadge";
import StageChip from "./StageChip";

const Figure = ({ value, caption, tone }) => (
  <View style={styles.figure}>
    <AppText variant="strong" tone={tone} style={styles.right}>
      {value}
    </AppText>
    <AppText variant="meta" tone={tone ?? "slate"} style={styles.right}>
      {caption}
    </AppText>
  </View>
);

const DueFigure = ({ request }) => {
  const { t } = useTranslation();
  const now = useNow();

  return (
    <Figure
      value={t("requests.dueAt", {
        time: formatInstant(request.dueAt, now, { midSentence: true }),
      })}
      caption={describeTimeLeft(request.dueAt, now)}
      tone={isOverdue(request, now) ? "bad" : undefined}
    />
  );
};

/** `showPartner` names the agency and its tier, for ops. `chip` stands in for the stage's. */
const RequestCard = ({ item, onPress, showPartner = false, chip }) => {
  const { t } = useTranslation();
  const waiting = isWaiting(item.stage);
  const priced = !waiting && item.stage !== "cancelled";
  const titleNamesPlaces = item.destinations.every((place) => item.title.includes(place));
  const when = formatDayRange(item.startDate, item.endDate);

  return (
    <Card onPress={onPress} style={styles.card}>
      {showPartner && (
        <View style={styles.row}>
          <AppText variant="label" numberOfLines={1} style={styles.words}>
            {item.partnerName}
          </AppText>
          <TierBadge tier={item.partnerTier} />
        </View>
      )}
      <View style={styles.top}>
        <CoverPhoto scene={item.scene} variant={item.id} style={styles.thumb} />
        <View style={styles.words}>
          <AppText variant="heading" numberOfLines={2}>
            {item.title}
          </AppText>
          {titleNamesPlaces ? (
            <IconLine icon={BedDouble} text={describeStars(item.hotelTier)} />
          ) : (
            <IconLine icon={MapPin} text={item.destinations.join(", ")} numberOfLines={1} />
          )}
          <IconLine icon={CalendarDays} text={`${when} · ${describeGroup(item)}`} />
        </View>
      </View>
      <View style={[styles.row, styles.foot]}>
        <View style={styles.chip}>{chip ?? <StageChip request={item} />}</View>
        {waiting && <DueFigure request={item} />}
        {priced && (
          <Figure
            value={formatAmount(item.totalNet)}
            caption={t("proposal.eachGuest", { amount: formatAmount(item.pricePerGuest) })}
          />
        )}
      </View>
    </Card>
  );
};

export default RequestCard;

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: "space-between", gap: 10 },
  row: { flexDirection: "row", alignItems: "center", gap: 10 },
  top: { flexDirection: "row", gap: 12 },
  thumb: { width: 66, height: 66, borderRadius: radii.thumb },
  words: { flex: 1, gap: 2 },
  foot: { paddingTop: 10, borderTopWidth: 1, borderTopColor: colors.hairline },
  chip: { flexShrink: 1 },
  figure: { flexGrow: 1, flexShrink: 1 },
  right: { textAlign: "right" },
});
