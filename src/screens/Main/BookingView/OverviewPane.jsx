import { StyleSheet, View } from "react-native";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { radii } from "@assets/metrics";
import AppText from "@components/AppText";
import Card from "@components/Card";
import BookingStatusChip from "@components/cards/BookingStatusChip";
import DayPlan from "@components/cards/DayPlan";
import PriceLedger from "@components/cards/PriceLedger";
import ConfirmButton from "@components/ConfirmButton";
import CoverPhoto from "@components/CoverPhoto";
import FactRow from "@components/FactRow";
import FoldPanel from "@components/FoldPanel";
import MenuRow from "@components/MenuRow";
import Section from "@components/Section";
import { canMoveBooking, isBookingOpen } from "@core/bookingStatuses";
import { formatDayRange, tourLength } from "@core/days";
import { formatAmount, isAboveZero, subtractAmount } from "@core/money";
import { useCancelBooking } from "@hooks/useBookings";
import useViewer from "@hooks/useViewer";
import ROUTES from "@navigation/routeNames";
import BookingHistory from "./BookingHistory";
import ChangePax from "./ChangePax";
import PaymentsCard from "./PaymentsCard";

const priceRows = ({ pax, pricePerPax, grossPrice, discountPct, discount, netPrice }, t) => [
  {
    label: t("bookings.price.gross"),
    detail: pricePerPax ? `${pax} × ${formatAmount(pricePerPax)}` : t("bookings.price.custom"),
    amount: grossPrice,
  },
  {
    label: t("bookings.price.discount", { pct: discountPct }),
    amount: subtractAmount(0, discount),
    tone: discountPct > 0 ? "good" : "slate",
  },
  { label: t("bookings.price.net"), amount: netPrice, total: true },
];

const OverviewPane = ({ booking }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isOps } = useViewer();
  const cancellation = useCancelBooking(booking.id);
  const { status, startDate, endDate, rfqId, depositPaid } = booking;
  const length = t("common.days", { count: tourLength(startDate, endDate) });

  return (
    <>
      <Card flat>
        <CoverPhoto scene={booking.scene} variant={booking.sourceId} style={styles.cover} />
        <FactRow label={t("bookings.statusLabel")}>
          <View>
            <BookingStatusChip booking={booking} />
          </View>
        </FactRow>
        <FactRow
          label={t("common.dates")}
          value={`${formatDayRange(startDate, endDate)} · ${length}`}
        />
        <FactRow label={t("bookings.travellers")} value={t("common.pax", { count: booking.pax })} />
        <FactRow
          label={t(isOps ? "bookings.agency" : "bookings.manager")}
          value={isOps ? booking.partnerName : booking.managerName}
        />
      </Card>
      <Section title={t("bookings.payments.title")}>
        <PaymentsCard booking={booking} />
      </Section>
      <Section title={t("bookings.price.title")}>
        <Card flat>
          <PriceLedger rows={priceRows(booking, t)} />
          {isOps && isBookingOpen(status) && <ChangePax booking={booking} />}
        </Card>
      </Section>
      <View>
        <FoldPanel title={t("bookings.dayPlan")} detail={length}>
          <DayPlan days={booking.dayPlan} />
        </FoldPanel>
        {["inclusions", "exclusions"]
          .filter((list) => booking[list].length > 0)
          .map((list) => (
            <FoldPanel key={list} title={t(`common.smallPrint.${list}`)}>
              {booking[list].map((line, index) => (
                <AppText key={index}>{line}</AppText>
              ))}
            </FoldPanel>
          ))}
        <BookingHistory booking={booking} />
      </View>
      {rfqId && !isOps && (
        <MenuRow
          title={t("bookings.openProposal")}
          onPress={() => navigation.navigate(ROUTES.ProposalView, { rfqId })}
        />
      )}
      {canMoveBooking("cancel", status) && (
        <ConfirmButton
          button={{ kind: "danger", title: t("bookings.cancel.button") }}
          title={t("bookings.cancel.title")}
          text={t(isAboveZero(depositPaid) ? "bookings.cancel.paidText" : "bookings.cancel.text", {
            amount: formatAmount(depositPaid),
          })}
          confirmTitle={t("bookings.cancel.confirm")}
          cancelTitle={t("bookings.cancel.keep")}
          danger
          action={cancellation}
        />
      )}
    </>
  );
};

export default OverviewPane;

const styles = StyleSheet.create({
  cover: { aspectRatio: 2.3, marginBottom: 4, borderRadius: radii.row },
});
