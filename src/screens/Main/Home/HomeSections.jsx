import { StyleSheet, View } from "react-native";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import MapIcon from "lucide-react-native/icons/map";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Sparkles from "lucide-react-native/icons/sparkles";
import AppText from "@components/AppText";
import PackageTile from "@components/cards/PackageTile";
import RequestCard from "@components/cards/RequestCard";
import TourCard from "@components/cards/TourCard";
import CountDot from "@components/CountDot";
import EmptyNote from "@components/EmptyNote";
import IconDisc from "@components/IconDisc";
import MenuRow from "@components/MenuRow";
import PillButton from "@components/PillButton";
import Section from "@components/Section";
import useFit from "@hooks/useFit";
import { openTab } from "@navigation/navigationRef";
import ROUTES from "@navigation/routeNames";
import CardRail from "./CardRail";
import StartTile from "./StartTile";

const HomeSections = ({ requests, hasRequests, tours, unreadThreads, packages }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { fit } = useFit();

  const newRequest = { title: t("home.newRequest"), onPress: () => navigate(ROUTES.RequestForm) };
  const browse = { title: t("common.browsePackages"), onPress: () => navigate(ROUTES.PackageList) };
  const seeAll = (label, onPress) => ({ title: t("home.seeAll"), label, onPress });
  const openThread = ({ bookingId }) =>
    bookingId ? navigate(ROUTES.BookingView, { bookingId, pane: "chat" }) : openTab(ROUTES.AskAi);

  return (
    <>
      {hasRequests ? (
        <View style={styles.starts}>
          <StartTile main icon={ClipboardPaste} text={t("home.newRequestText")} {...newRequest} />
          <StartTile icon={MapIcon} text={t("home.browseText")} {...browse} />
        </View>
      ) : (
        <EmptyNote icon={ClipboardPaste} title={t("home.emptyTitle")} text={t("home.emptyText")}>
          <PillButton {...newRequest} />
          <PillButton kind="second" {...browse} />
        </EmptyNote>
      )}
      <CardRail
        title={t("home.requests")}
        link={seeAll(t("home.allRequests"), () => openTab(ROUTES.RequestList))}
        items={requests}
        card={RequestCard}
        onOpen={({ id }) => navigate(ROUTES.RequestView, { rfqId: id })}
      />
      <CardRail
        title={t("home.tours")}
        link={seeAll(t("home.allTours"), () => openTab(ROUTES.BookingList))}
        items={tours}
        card={TourCard}
        onOpen={({ id }) => navigate(ROUTES.BookingView, { bookingId: id })}
      />
      <Section title={t("home.messages")} gap={8}>
        {unreadThreads.length === 0 && <AppText tone="slate">{t("home.noUnread")}</AppText>}
        {unreadThreads.map((thread) => (
          <MenuRow
            key={thread.id}
            leading={<IconDisc icon={MessageCircle} size={36} fill="paper" />}
            title={thread.bookingId ? thread.title : t("home.unreadInAskAi")}
            detail={t("home.lastMessage", {
              sender: thread.lastMessage.senderName ?? t("home.assistant"),
              body: thread.lastMessage.body.slice(0, 200),
            })}
            trailing={<CountDot count={thread.unread} />}
            onPress={() => openThread(thread)}
          />
        ))}
        <MenuRow
          leading={<IconDisc icon={Sparkles} size={36} />}
          title={t("home.askAi")}
          detail={t("home.askAiText")}
          onPress={() => openTab(ROUTES.AskAi)}
        />
      </Section>
      <CardRail
        title={t("home.packages")}
        link={seeAll(t("home.allPackages"), browse.onPress)}
        items={packages}
        card={PackageTile}
        width={fit(162)}
        onOpen={({ id }) => navigate(ROUTES.PackageView, { packageId: id })}
      />
    </>
  );
};

export default HomeSections;

const styles = StyleSheet.create({
  starts: { flexDirection: "row", gap: 10 },
});
