import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import Sparkles from "lucide-react-native/icons/sparkles";
import colors from "@assets/colors";
import { radii } from "@assets/metrics";
import useViewer from "@hooks/useViewer";
import { canOpenLink } from "@navigation/openLink";
import { formatInstant } from "@utils/display";
import AppText from "../AppText";
import Glyph from "../Glyph";
import RecordLink from "./RecordLink";

const SpeechBubble = ({ message }) => {
  const { t } = useTranslation();
  const viewer = useViewer();
  const { senderType, senderName, body, toManager, bookingId, createdAt } = message;
  const speaker = message.senderId === viewer.id ? "you" : senderType;
  const links = message.links.filter((link) => canOpenLink(link, viewer));
  // In a booking's thread everything goes to the manager, so there it is not worth saying.
  const details = [
    speaker === "manager" && senderName,
    formatInstant(createdAt),
    toManager && !bookingId && t(viewer.isOps ? "chat.forYou" : "chat.sentToManager"),
  ];

  return (
    <View role="article" style={[styles.turn, speaker === "you" && styles.ownTurn]}>
      <View style={styles.byline}>
        {speaker === "ai" && <Glyph icon={Sparkles} size={13} />}
        <AppText variant="tagBold">
          {speaker === "partner" ? senderName : t(`chat.speaker.${speaker}`)}
        </AppText>
        <AppText variant="meta" tone="slate" style={styles.details}>
          {details.filter(Boolean).join(" · ")}
        </AppText>
      </View>
      <View style={[styles.bubble, styles[speaker]]}>
        <AppText selectable>{body}</AppText>
        {links.map((link, index) => (
          <RecordLink key={index} link={link} />
        ))}
      </View>
    </View>
  );
};

export default SpeechBubble;

const TAIL = 4;

const styles = StyleSheet.create({
  turn: { alignItems: "flex-start", gap: 4, paddingVertical: 7 },
  ownTurn: { alignItems: "flex-end" },
  byline: {
    maxWidth: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 5,
  },
  details: { flexShrink: 1 },
  bubble: {
    maxWidth: "88%",
    gap: 8,
    paddingHorizontal: 13,
    paddingVertical: 10,
    borderRadius: radii.sheet - TAIL,
  },
  you: { borderTopRightRadius: TAIL, backgroundColor: colors.sky },
  ai: { borderTopLeftRadius: TAIL, backgroundColor: colors.stone },
  partner: { borderTopLeftRadius: TAIL, backgroundColor: colors.mist },
  manager: { borderTopLeftRadius: TAIL, borderWidth: 1, borderColor: colors.slate },
});
