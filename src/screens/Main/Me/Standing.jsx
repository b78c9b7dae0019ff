import { StyleSheet, View } from "react-native";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import AppText from "@components/AppText";
import Avatar from "@components/Avatar";
import TourCard from "@components/cards/TourCard";
import FigureTile from "@components/FigureTile";
import MenuRow from "@components/MenuRow";
import QueryView from "@components/QueryView";
import Section from "@components/Section";
import Skeleton from "@components/Skeleton";
import { formatAmount } from "@core/money";
import { useStanding } from "@hooks/useOverview";
import useViewer from "@hooks/useViewer";
import { openTab } from "@navigation/navigationRef";
import ROUTES from "@navigation/routeNames";
import TierCard from "./TierCard";

const Figures = ({ yearToDate: { year, pax, value, bookings }, recentBookings }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();

  return (
    <>
      <Section title={t("account.yearToDate", { year })}>
        <View style={styles.figures}>
          <FigureTile label={t("account.value")} value={formatAmount(value)} />
          <FigureTile label={t("account.pax")} value={pax.toLocaleString("en-US")} />
          <FigureTile label={t("account.bookings")} value={bookings.toLocaleString("en-US")} />
        </View>
      </Section>
      <Section title={t("account.recent")}>
        {recentBookings.length === 0 && <AppText tone="slate">{t("account.noBookings")}</AppText>}
        {recentBookings.map((booking) => (
          <TourCard
            key={booking.id}
            item={booking}
            onPress={() => navigate(ROUTES.BookingView, { bookingId: booking.id })}
          />
        ))}
      </Section>
    </>
  );
};

/** The agency's tier, manager and figures. */
const Standing = () => {
  const { t } = useTranslation();
  const { partner, manager } = useViewer();

  return (
    <>
      <TierCard tier={partner.tier} />
      <MenuRow
        leading={<Avatar name={manager.name} size={36} />}
        title={manager.name}
        detail={t("account.manager")}
        onPress={() => openTab(ROUTES.AskAi)}
      />
      <QueryView query={useStanding()} skeleton={<Skeleton rows={2} />}>
        {(standing) => <Figures {...standing} />}
      </QueryView>
    </>
  );
};

export default Standing;

const styles = StyleSheet.create({
  figures: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
});
