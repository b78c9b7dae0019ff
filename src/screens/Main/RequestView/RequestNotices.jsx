import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import Hourglass from "lucide-react-native/icons/hourglass";
import MessageCircleQuestionMark from "lucide-react-native/icons/message-circle-question-mark";
import Notice from "@components/Notice";
import PillButton from "@components/PillButton";

/** What the stepper cannot say: a delay, the manager's question, or why the request ended. */
const RequestNotices = ({ request, onReply }) => {
  const { t } = useTranslation();
  const { flagged, declineReason, managerName: name, history } = request;
  const latest = history.at(-1);

  return (
    <>
      {flagged && (
        <Notice
          kind="warn"
          icon={Hourglass}
          title={t("requests.slow")}
          text={t("requests.slowText", { name })}
        />
      )}
      {latest?.action === "ask" && (
        <Notice
          icon={MessageCircleQuestionMark}
          title={t("requests.question", { name: latest.actorName })}
          text={latest.note}
        >
          <PillButton compact title={t("requests.reply")} onPress={onReply} style={styles.reply} />
        </Notice>
      )}
      {declineReason ? (
        <Notice kind="bad" title={t("requests.declined")} text={declineReason} />
      ) : null}
    </>
  );
};

export default RequestNotices;

const styles = StyleSheet.create({
  reply: { alignSelf: "flex-start", marginTop: 8 },
});
