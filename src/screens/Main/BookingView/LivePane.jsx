import { useTranslation } from "react-i18next";
import Phone from "lucide-react-native/icons/phone";
import Radio from "lucide-react-native/icons/radio";
import { Linking } from "react-native";
import AppText from "@components/AppText";
import Card from "@components/Card";
import BookingStatusChip from "@components/cards/BookingStatusChip";
import DayPlan from "@components/cards/DayPlan";
import MenuRow from "@components/MenuRow";
import Notice from "@components/Notice";
import Section from "@components/Section";
import { isBookingOpen } from "@core/bookingStatuses";
import { formatDay, nightsBetween, tourLength } from "@core/days";
import useToday from "@hooks/useToday";
import useViewer from "@hooks/useViewer";
import { announceFailure } from "@utils/announce";
import { formatInstant } from "@utils/display";
import LiveControls from "./LiveControls";

function headlineOf({ status, startDate, endDate }, today, t) {
  if (status === "cancelled") return t("bookings.live.cancelled");
  if (status === "completed" || today > endDate)
    return t("bookings.live.ended", { day: formatDay(endDate) });
  if (today < startDate)
    return t("bookings.live.startsIn", { count: nightsBetween(today, startDate) });
  if (status === "pending_deposit")
    return t("bookings.live.dueToStart", { day: formatDay(startDate) });
  return t("bookings.live.dayOf", {
    day: tourLength(startDate, today),
    days: tourLength(startDate, endDate),
  });
}

const LivePane = ({ booking }) => {
  const { t } = useTranslation();
  const { isOps, operator } = useViewer();
  const today = useToday();
  const { status, liveNote, liveNoteAt, startDate, endDate } = booking;
  const nextDays = booking.dayPlan.filter(({ date }) => date >= today).slice(0, 2);
  const dates = { start: formatDay(startDate), end: formatDay(endDate) };
  const call = () =>
    Linking.openURL(`tel:${operator.phone.replace(/[^\d+]/g, "")}`).catch(announceFailure);

  return (
    <>
      <Card flat>
        <BookingStatusChip booking={booking} />
        <AppText role="heading" variant="title">
          {headlineOf(booking, today, t)}
        </AppText>
        {isBookingOpen(status) && (
          <AppText tone="slate">{t(`bookings.live.about.${status}`, dates)}</AppText>
        )}
      </Card>
      {liveNote ? (
        <Notice icon={Radio} title={t("bookings.live.note")} text={liveNote}>
          <AppText variant="meta" tone="slate">
            {formatInstant(liveNoteAt)}
          </AppText>
        </Notice>
      ) : null}
      {isOps && <LiveControls booking={booking} />}
      {!isOps && status === "live" && operator.phone ? (
        <MenuRow
          icon={Phone}
          title={t("bookings.live.call", operator)}
          detail={operator.phone}
          onPress={call}
        />
      ) : null}
      {isBookingOpen(status) && nextDays.length > 0 && (
        <Section title={t(today < startDate ? "bookings.live.firstDays" : "bookings.live.today")}>
          <DayPlan days={nextDays} />
        </Section>
      )}
    </>
  );
};

export default LivePane;
