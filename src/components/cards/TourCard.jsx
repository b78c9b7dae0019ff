import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import Building2 from "lucide-react-native/icons/building-2";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Radio from "lucide-react-native/icons/radio";
import Users from "lucide-react-native/icons/users";
import colors from "@assets/colors";
import { radii } from "@assets/metrics";
import { formatDayRange } from "@core/days";
import { formatAmount } from "@core/money";
import { depositLeft } from "@core/prices";
import { useUnreadInBooking } from "@hooks/useThreads";
import AppText from "../AppText";
import Card from "../Card";
import CoverPhoto from "../CoverPhoto";
import IconLine from "../IconLine";
import BookingStatusChip from "./BookingStatusChip";

/** What the booking still needs, or else its reference. */
function nextStep(booking, t) {
  const { status, pax, travellerCount, reference } = booking;
  if (status === "pending_deposit") {
    return t("bookings.depositLeft", { amount: formatAmount(depositLeft(booking)) });
  }
  const needsNames = status === "confirmed" && travellerCount < pax;
  return needsNames ? t("bookings.namesMissing", { count: pax - travellerCount }) : reference;
}

const TourCard = ({ item, onPress }) => {
  const { t } = useTranslation();
  const unread = useUnreadInBooking(item.id);

  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.top}>
        <CoverPhoto scene={item.scene} variant={item.sourceId} style={styles.thumb} />
        <View style={styles.words}>
          <AppText variant="heading" numberOfLines={2}>
            {item.title}
          </AppText>
          {item.partnerName ? (
            <IconLine icon={Building2} text={item.partnerName} numberOfLines={1} />
          ) : null}
          <IconLine
            icon={Users}
            text={`${t("common.pax", { count: item.pax })} · ${item.leadName}`}
            numberOfLines={1}
          />
          <IconLine icon={CalendarDays} text={formatDayRange(item.startDate, item.endDate)} />
        </View>
      </View>
      {item.status === "live" && item.liveNote ? (
        <IconLine icon={Radio} tone="note" text={item.liveNote} numberOfLines={2} />
      ) : null}
      {unread > 0 && (
        <IconLine
          icon={MessageCircle}
          tone="note"
          text={t("chat.newMessages", { count: unread })}
        />
      )}
      <View style={styles.foot}>
        <View>
          <BookingStatusChip booking={item} />
        </View>
        <View style={styles.words}>
          <AppText variant="strong" style={styles.right}>
            {formatAmount(item.netPrice)}
          </AppText>
          <AppText variant="meta" tone="slate" style={styles.right}>
            {nextStep(item, t)}
          </AppText>
        </View>
      </View>
    </Card>
  );
};

export default TourCard;

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: "space-between", gap: 10 },
  top: { flexDirection: "row", gap: 12 },
  thumb: { width: 66, height: 66, borderRadius: radii.thumb },
  words: { flex: 1, gap: 2 },
  foot: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  right: { textAlign: "right" },
});
