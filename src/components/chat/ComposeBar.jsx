import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import AtSign from "lucide-react-native/icons/at-sign";
import SendHorizontal from "lucide-react-native/icons/send-horizontal";
import UserRound from "lucide-react-native/icons/user-round";
import { MANAGER_MENTION, mentionsManager } from "@core/schemas/messages";
import colors from "@assets/colors";
import { radii } from "@assets/metrics";
import useOnline from "@hooks/useOnline";
import useViewer from "@hooks/useViewer";
import AppText from "../AppText";
import Chip from "../Chip";
import PageColumn from "../frames/PageColumn";
import MenuRow from "../MenuRow";
import RoundButton from "../RoundButton";
import GrowingInput from "./GrowingInput";

/** The start of "@manager", if that is what the text ends with. */
function startedMention(text) {
  const word = text.slice(-MANAGER_MENTION.length).split(/\s/).pop();
  const isStart = word && MANAGER_MENTION.startsWith(word.toLowerCase());
  return isStart && !mentionsManager(text) ? word : null;
}

/** With `assisted`, a message goes to the assistant unless the manager is asked for. */
const ComposeBar = ({ composer, assisted }) => {
  const { t } = useTranslation();
  const { manager } = useViewer();
  const online = useOnline();
  const input = useRef(null);
  const { text, problem, busy, write, sendDraft } = composer;
  const hasText = text.trim() !== "";
  const started = assisted && startedMention(text);

  const mentionAfter = (before) => {
    write(`${before}${MANAGER_MENTION} `);
    input.current.focus();
  };
  const askManager = () => (hasText ? sendDraft(true) : mentionAfter(""));

  return (
    <PageColumn style={styles.bar}>
      {started ? (
        <MenuRow
          icon={AtSign}
          title={MANAGER_MENTION}
          detail={t("chat.mentionDetail", { name: manager.name })}
          chevron={false}
          onPress={() => mentionAfter(text.slice(0, -started.length))}
        />
      ) : null}
      {assisted && !started && (
        <View style={[styles.ask, !online && styles.unavailable]}>
          <Chip
            icon={UserRound}
            title={t("chat.askManager")}
            disabled={!online}
            onPress={askManager}
          />
        </View>
      )}
      {problem ? (
        <AppText role="alert" variant="meta" tone="bad">
          {problem}
        </AppText>
      ) : null}
      <View style={styles.row}>
        <View style={styles.box}>
          <GrowingInput
            ref={input}
            aria-label={t("chat.message")}
            placeholder={t(assisted ? "chat.askPlaceholder" : "chat.placeholder")}
            value={text}
            onChangeText={write}
          />
        </View>
        <RoundButton
          icon={SendHorizontal}
          label={t("chat.send")}
          size={40}
          fill="sky"
          disabled={!hasText || !online || busy}
          onPress={() => sendDraft(!assisted)}
        />
      </View>
    </PageColumn>
  );
};

export default ComposeBar;

const styles = StyleSheet.create({
  bar: { gap: 4, paddingTop: 4, paddingBottom: 8 },
  ask: { alignSelf: "flex-start" },
  unavailable: { opacity: 0.4 },
  row: { flexDirection: "row", alignItems: "flex-end", gap: 6 },
  box: { flex: 1, paddingHorizontal: 16, borderRadius: radii.sheet, backgroundColor: colors.stone },
});
