import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import colors from "@assets/colors";
import AppText from "@components/AppText";
import Card from "@components/Card";
import { LedgerRow } from "@components/cards/PriceLedger";
import ConfirmButton from "@components/ConfirmButton";
import FactRow from "@components/FactRow";
import { formatAmount, isAboveZero } from "@core/money";
import { DEPOSIT_PCT, depositLeft } from "@core/prices";
import { useReverseDeposit } from "@hooks/useBookings";
import useViewer from "@hooks/useViewer";
import { formatInstant } from "@utils/display";
import RecordPayment from "./RecordPayment";

const DepositProgress = ({ booking }) => {
  const { t } = useTranslation();
  const { depositPaid, depositDue } = booking;
  const covered = !isAboveZero(depositLeft(booking));
  const pct = covered ? 100 : Math.floor((100 * Number(depositPaid)) / Number(depositDue));
  const label = t("bookings.payments.deposit", { pct: DEPOSIT_PCT });
  const amounts = { paid: formatAmount(depositPaid), due: formatAmount(depositDue) };

  return (
    <>
      <FactRow
        label={label}
        value={t(covered ? "bookings.payments.covered" : "bookings.payments.progress", amounts)}
      />
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={pct}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${pct}%` }, covered && styles.covered]} />
      </View>
    </>
  );
};

const Payment = ({ bookingId, payment }) => {
  const { t } = useTranslation();
  const { isOps } = useViewer();
  const reversal = useReverseDeposit(bookingId);
  const stands = !payment.reversesId && !payment.reversed;
  const amount = formatAmount(payment.amount);

  return (
    <View style={styles.payment}>
      <LedgerRow
        label={
          payment.note ??
          t(payment.reversesId ? "bookings.payments.reversal" : "bookings.payments.payment")
        }
        detail={`${formatInstant(payment.createdAt)} · ${payment.actorName}`}
        amount={payment.amount}
        tone={stands ? "ink" : "slate"}
      />
      {isOps && stands && (
        <ConfirmButton
          button={{
            kind: "link",
            title: t("bookings.payments.reverse"),
            label: t("bookings.payments.reverseAmount", { amount }),
            style: styles.reverse,
          }}
          title={t("bookings.payments.reverseAmount", { amount })}
          text={t("bookings.payments.reverseText")}
          confirmTitle={t("bookings.payments.reverseConfirm")}
          danger
          action={reversal}
          input={payment.id}
        />
      )}
    </View>
  );
};

const PaymentsCard = ({ booking }) => {
  const { t } = useTranslation();
  const { isOps } = useViewer();
  const { id, status, balance, deposits, managerName } = booking;
  const stands = status !== "cancelled";

  return (
    <Card flat>
      {stands && <DepositProgress booking={booking} />}
      <FactRow label={t("bookings.payments.paid")} value={formatAmount(booking.depositPaid)} />
      {stands && <FactRow label={t("bookings.payments.balance")} value={formatAmount(balance)} />}
      {status === "pending_deposit" && !isOps && (
        <AppText variant="meta" tone="slate">
          {t("bookings.payments.howToPay", { managerName })}
        </AppText>
      )}
      {deposits.map((payment) => (
        <Payment key={payment.id} bookingId={id} payment={payment} />
      ))}
      {isOps && stands && isAboveZero(balance) && <RecordPayment booking={booking} />}
    </Card>
  );
};

export default PaymentsCard;

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: 4, overflow: "hidden", backgroundColor: colors.stone },
  fill: { height: "100%", borderRadius: 4, backgroundColor: colors.ink },
  covered: { backgroundColor: colors.good },
  payment: { paddingTop: 10, borderTopWidth: 1, borderTopColor: colors.hairline },
  reverse: { alignSelf: "flex-end", marginTop: -22, marginBottom: -10 },
});
