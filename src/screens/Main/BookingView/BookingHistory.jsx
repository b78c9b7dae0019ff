import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import FoldPanel from "@components/FoldPanel";
import RowWords from "@components/RowWords";
import { formatAmount } from "@core/money";
import { formatInstant } from "@utils/display";

const withAmounts = ({ fromNet, toNet, ...detail }) =>
  toNet ? { ...detail, fromNet: formatAmount(fromNet), toNet: formatAmount(toNet) } : detail;

const BookingHistory = ({ booking }) => {
  const { t } = useTranslation();

  return (
    <FoldPanel title={t("bookings.history")}>
      {booking.history.map(({ id, action, detail, actorName, createdAt }) => (
        <View key={id} accessible style={styles.entry}>
          <RowWords
            title={t(`bookings.action.${action}`, withAmounts(detail))}
            detail={[actorName, formatInstant(createdAt)].filter(Boolean).join(" · ")}
          />
        </View>
      ))}
      <View accessible style={styles.entry}>
        <RowWords title={t("bookings.booked")} detail={formatInstant(booking.createdAt)} />
      </View>
    </FoldPanel>
  );
};

export default BookingHistory;

const styles = StyleSheet.create({
  entry: { flexDirection: "row" },
});
