import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import CircleCheckBig from "lucide-react-native/icons/circle-check-big";
import Search from "lucide-react-native/icons/search";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import AppText from "@components/AppText";
import RequestCard from "@components/cards/RequestCard";
import EmptyNote from "@components/EmptyNote";
import PageFrame from "@components/frames/PageFrame";
import PagedList from "@components/PagedList";
import PillButton from "@components/PillButton";
import RoundButton from "@components/RoundButton";
import Section from "@components/Section";
import StatusChip from "@components/StatusChip";
import { formatAmount } from "@core/money";
import { isOverdue } from "@core/requestStages";
import useNow from "@hooks/useNow";
import { useQueue } from "@hooks/useReviewDesk";
import ROUTES from "@navigation/routeNames";

function verdictOn(t, { problems, warnings }) {
  if (problems > 0) return { kind: "bad", title: t("desk.problems", { count: problems }) };
  if (warnings > 0) return { kind: "warn", title: t("desk.warnings", { count: warnings }) };
  return { kind: "good", title: t("desk.checksPassed") };
}

const DraftSummary = ({ draft }) => {
  const { t } = useTranslation();

  return (
    <View style={styles.summary}>
      <AppText variant="strong">
        {t("proposal.eachGuest", { amount: formatAmount(draft.pricePerGuest) })}
      </AppText>
      <StatusChip {...verdictOn(t, draft)} />
    </View>
  );
};

const StuckChip = ({ stage }) => {
  const { t } = useTranslation();
  return <StatusChip kind="bad" title={t("desk.stuck", { stage: t(`requests.step.${stage}`) })} />;
};

function describeQueue(t, { items, hasNextPage }, now) {
  const count = items.length;
  if (count === 0) return undefined;
  if (hasNextPage) return t("desk.waitingOver", { count });
  const overdue = items.filter((item) => isOverdue(item, now)).length;
  return t(overdue > 0 ? "desk.waitingAndOverdue" : "desk.waiting", { count, overdue });
}

const ReviewQueue = ({ navigation }) => {
  const { t } = useTranslation();
  const now = useNow();
  const queue = useQueue();
  const flagged = useQueue({ flagged: true });
  const openArchive = () => navigation.navigate(ROUTES.RequestArchive);

  const renderCard = (item) => (
    <RequestCard
      key={item.id}
      item={item}
      showPartner
      onPress={() => navigation.navigate(ROUTES.ProposalEditor, { rfqId: item.id })}
      chip={item.flagged ? <StuckChip stage={item.stage} /> : <DraftSummary draft={item.draft} />}
    />
  );

  const needsAttention = flagged.items.length > 0 && (
    <>
      <Section title={t("desk.needsAttention")} icon={TriangleAlert} gap={12}>
        {flagged.items.map(renderCard)}
        {flagged.hasNextPage && (
          <PillButton
            kind="quiet"
            title={t("common.loadMore")}
            needsServer
            onPress={() => flagged.fetchNextPage()}
          />
        )}
      </Section>
      <Section title={t("desk.toReview")} />
    </>
  );

  return (
    <PageFrame
      title={t("desk.queue")}
      subtitle={describeQueue(t, queue, now)}
      scroll={false}
      action={<RoundButton icon={Search} label={t("desk.archive")} onPress={openArchive} />}
    >
      <PagedList
        query={queue}
        header={needsAttention}
        renderItem={({ item }) => renderCard(item)}
        empty={
          <EmptyNote icon={CircleCheckBig} title={t("desk.queueEmpty")} text={t("desk.queueHint")}>
            <PillButton kind="second" title={t("desk.seeAll")} onPress={openArchive} />
          </EmptyNote>
        }
      />
    </PageFrame>
  );
};

export default ReviewQueue;

const styles = StyleSheet.create({
  summary: {
    gap: 6,
  },
});
