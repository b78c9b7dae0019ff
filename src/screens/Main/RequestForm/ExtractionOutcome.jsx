import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import Copy from "lucide-react-native/icons/copy";
import MessageCircleQuestionMark from "lucide-react-native/icons/message-circle-question-mark";
import AppText from "@components/AppText";
import Notice from "@components/Notice";
import PillButton from "@components/PillButton";
import { copyText } from "@device/clipboard";
import { translateMessage } from "@locales/setup";
import { announce } from "@utils/announce";

/** How the reading went, and the questions that are still open, ready to send to the client. */
const ExtractionOutcome = ({ values, extraction: { reading, failure } }) => {
  const { t } = useTranslation();
  if (failure) return <Notice kind="warn" title={t("brief.failed")} text={t("brief.byHand")} />;
  if (!reading) return null;

  const foundNothing = Object.keys(reading.evidence).length === 0;
  const questions = reading.questions
    .filter(({ field }) => !values[field] || values[field].length === 0)
    .map(({ text }, index) => `${index + 1}. ${translateMessage(text)}`);

  const copy = async () => {
    await copyText(questions.join("\n"));
    announce(t("brief.copied"));
  };

  return (
    <>
      {foundNothing && <Notice kind="warn" title={t("brief.empty")} text={t("brief.byHand")} />}
      {!foundNothing && questions.length === 0 && <Notice kind="good" text={t("brief.filled")} />}
      {questions.length > 0 && (
        <Notice icon={MessageCircleQuestionMark} title={t("brief.toAsk")}>
          {questions.map((question) => (
            <AppText key={question}>{question}</AppText>
          ))}
          <PillButton
            kind="link"
            icon={Copy}
            title={t("brief.copyQuestions")}
            onPress={copy}
            style={styles.copy}
          />
        </Notice>
      )}
    </>
  );
};

export default ExtractionOutcome;

const styles = StyleSheet.create({
  copy: { alignSelf: "flex-start", marginBottom: -8 },
});
