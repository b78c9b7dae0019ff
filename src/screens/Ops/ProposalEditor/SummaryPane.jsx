import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import Ban from "lucide-react-native/icons/ban";
import MessageCircleQuestionMark from "lucide-react-native/icons/message-circle-question-mark";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import AppText from "@components/AppText";
import Card from "@components/Card";
import VersionChanges from "@components/cards/VersionChanges";
import WishList from "@components/cards/WishList";
import MenuRow from "@components/MenuRow";
import Section from "@components/Section";
import { formatDay } from "@core/days";
import { canMove, PIPELINE_STAGES } from "@core/requestStages";
import Checks from "./Checks";
import ClientWords from "./ClientWords";
import KeyFacts from "./KeyFacts";
import { DeclineSheet, QuestionSheet } from "./sheets/MessageSheets";
import ReplanSheet from "./sheets/ReplanSheet";
import Standing from "./Standing";

const Outline = ({ days }) => (
  <Card flat role="list">
    {days.map(({ day, date, heading }) => (
      <View key={day} accessible role="listitem" style={styles.day}>
        <AppText tone="slate" style={styles.date}>
          {formatDay(date, "ddd D MMM")}
        </AppText>
        <AppText variant="label" style={styles.heading}>
          {heading}
        </AppText>
      </View>
    ))}
  </Card>
);

const OtherActions = ({ request: { stage }, editable, openSheet }) => {
  const { t } = useTranslation();
  const row = (key, icon, Sheet, tone) => (
    <MenuRow
      icon={icon}
      tone={tone}
      title={t(`desk.other.${key}.title`)}
      detail={t(`desk.other.${key}.detail`)}
      onPress={() => openSheet(Sheet)}
    />
  );

  return (
    <View style={styles.actions}>
      {editable && row("replan", RefreshCw, ReplanSheet)}
      {PIPELINE_STAGES.includes(stage) && row("ask", MessageCircleQuestionMark, QuestionSheet)}
      {canMove("decline", stage) && row("decline", Ban, DeclineSheet, "bad")}
    </View>
  );
};

/** All that a good proposal needs for its approval, most decisive first. */
const SummaryPane = (desk) => {
  const { t } = useTranslation();
  const { request, proposal, showPane } = desk;

  return (
    <>
      <Standing request={request} />
      <KeyFacts request={request} proposal={proposal} />
      {proposal && (
        <>
          <VersionChanges changes={proposal.changes} />
          <Checks {...desk} />
          {proposal.wishes.length + proposal.omitted.length > 0 && (
            <Section title={t("desk.wishes")}>
              <WishList wishes={proposal.wishes} omitted={proposal.omitted} />
            </Section>
          )}
          <Section
            title={t("desk.outline")}
            link={{ title: t("desk.seeDays"), onPress: () => showPane("days") }}
          >
            <Outline days={proposal.days} />
          </Section>
        </>
      )}
      <ClientWords title={t("desk.email")} text={request.rawEmail} />
      <ClientWords title={t("desk.notes")} text={request.notes} />
      <OtherActions {...desk} />
    </>
  );
};

export default SummaryPane;

const styles = StyleSheet.create({
  day: { flexDirection: "row", gap: 10 },
  date: { minWidth: 78 },
  heading: { flex: 1 },
  actions: { gap: 8 },
});
