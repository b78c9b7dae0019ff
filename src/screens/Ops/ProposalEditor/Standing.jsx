import { StyleSheet, View } from "react-native";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Notice from "@components/Notice";
import PillButton from "@components/PillButton";
import { formatDay } from "@core/days";
import { useRequestAction } from "@hooks/useRequests";
import ROUTES from "@navigation/routeNames";

const Flagged = ({ request: { id, stage, failure } }) => {
  const { t } = useTranslation();
  const retry = useRequestAction(id, "retry");
  const build = useRequestAction(id, "build");
  const button = (action) => ({ busy: action.busy, onPress: () => action.run() });

  return (
    <Notice kind="warn" title={t(`desk.stuckAt.${stage}`)} text={failure}>
      <View style={styles.buttons}>
        <PillButton compact needsServer title={t("desk.retry")} {...button(retry)} />
        <PillButton compact needsServer title={t("desk.buildByHand")} {...button(build)} />
      </View>
    </Notice>
  );
};

/** Where a request stands when it is not simply waiting for review, and what can be done. */
const Standing = ({ request }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { stage, version, validUntil, bookingId, declineReason, partnerName: partner } = request;

  if (request.flagged) return <Flagged request={request} />;
  if (stage === "review") return null;
  if (stage === "ready") {
    const text = t("desk.readyText", { version, day: formatDay(validUntil) });
    return <Notice kind="good" title={t("desk.readyTitle", { partner })} text={text} />;
  }
  if (stage === "accepted") {
    return (
      <Notice kind="good" title={t("desk.acceptedTitle", { partner, version })}>
        <View style={styles.buttons}>
          <PillButton
            compact
            title={t("desk.openBooking")}
            onPress={() => navigation.navigate(ROUTES.BookingView, { bookingId })}
          />
        </View>
      </Notice>
    );
  }
  if (stage === "cancelled") {
    const title = declineReason ? t("desk.declined") : t("desk.cancelledBy", { partner });
    return <Notice kind="quiet" title={title} text={declineReason} />;
  }
  return <Notice title={t("desk.drafting")} text={t("desk.draftingText")} />;
};

export default Standing;

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: 8, marginTop: 8 },
});
