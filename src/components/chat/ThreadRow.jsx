import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import colors from "@assets/colors";
import { formatInstant } from "@utils/display";
import AppText from "../AppText";
import Avatar from "../Avatar";
import CountDot from "../CountDot";
import Tap from "../Tap";

const ThreadRow = ({ thread: { partnerName, title, unread, lastMessage }, onPress }) => {
  const { t } = useTranslation();
  const preview = lastMessage
    ? `${lastMessage.senderName ?? t("chat.speaker.ai")}: ${lastMessage.body}`
    : t("chat.empty");

  return (
    <Tap style={styles.row} onPress={onPress}>
      <Avatar name={partnerName} size={44} fill={unread > 0 ? "sky" : "stone"} />
      <View style={styles.words}>
        <View style={styles.line}>
          <AppText variant="strong" numberOfLines={1} style={styles.words}>
            {partnerName}
          </AppText>
          {lastMessage && (
            <AppText variant="meta" tone="slate">
              {formatInstant(lastMessage.createdAt)}
            </AppText>
          )}
        </View>
        <AppText variant="tag" tone="note" numberOfLines={1}>
          {title}
        </AppText>
        <View style={styles.line}>
          <AppText tone={unread > 0 ? "ink" : "slate"} numberOfLines={1} style={styles.words}>
            {preview}
          </AppText>
          {unread > 0 && (
            <View role="img" aria-label={t("chat.newMessages", { count: unread })}>
              <CountDot count={unread} />
            </View>
          )}
        </View>
      </View>
    </Tap>
  );
};

export default ThreadRow;

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingVertical: 12,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  words: { flex: 1, gap: 1 },
  line: { flexDirection: "row", alignItems: "center", gap: 8 },
});
