import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import Check from "lucide-react-native/icons/check";
import colors from "@assets/colors";
import { isOverdue, isWaiting, PIPELINE_STAGES } from "@core/requestStages";
import useNow from "@hooks/useNow";
import { formatInstant } from "@utils/display";
import { describeTimeLeft } from "@utils/requestText";
import AppText from "../AppText";
import Card from "../Card";
import Glyph from "../Glyph";
import StatusChip from "../StatusChip";

const DISC = 22;

function stateOf(step, { stage, reachedAt }) {
  if (step === stage) return "now";
  if (!PIPELINE_STAGES.includes(stage)) return reachedAt[step] ? "done" : "ahead";
  return PIPELINE_STAGES.indexOf(step) < PIPELINE_STAGES.indexOf(stage) ? "done" : "ahead";
}

function describeStep(step, request, now, t) {
  const state = stateOf(step, request);
  const name = t(`requests.step.${step}`);
  const reached = state !== "ahead" && request.reachedAt[step];
  const time = reached ? formatInstant(reached, now) : null;
  const holder =
    state === "now" ? t(`requests.holder.${request.holder}`, { name: request.managerName }) : null;
  const label = [name, t(`requests.stepState.${state}`), time, holder].filter(Boolean).join(", ");
  return { step, state, name, time, holder, label };
}

const Disc = ({ state }) => (
  <View style={[styles.disc, styles[state]]}>
    {state === "done" && <Glyph icon={Check} size={13} tone="paper" strokeWidth={3} />}
    {state === "now" && <View style={styles.core} />}
  </View>
);

/** Once nothing is awaited the steps lie in a row, which leaves the screen to the proposal. */
const StepRow = ({ steps }) => {
  const current = steps.find(({ state }) => state === "now");

  return (
    <>
      <View role="list" style={styles.row}>
        <View style={styles.thread} />
        {steps.map(({ step, state, name, label }) => (
          <View key={step} accessible role="listitem" aria-label={label} style={styles.bead}>
            <Disc state={state} />
            <AppText
              variant={state === "now" ? "tagBold" : "meta"}
              tone={state === "now" ? "ink" : "slate"}
              maxFontSizeMultiplier={1.1}
              style={styles.centred}
            >
              {name}
            </AppText>
          </View>
        ))}
      </View>
      {current && (
        <AppText tone="note" style={styles.centred}>
          {current.holder}
        </AppText>
      )}
    </>
  );
};

const Step = ({ state, name, time, holder, label, isLast }) => (
  <View accessible role="listitem" aria-label={label} style={styles.step}>
    <View style={styles.rail}>
      <Disc state={state} />
      {!isLast && <View style={[styles.line, state === "done" && styles.done]} />}
    </View>
    <View style={[styles.words, !isLast && styles.spaced]}>
      <View style={styles.split}>
        <AppText
          variant={state === "now" ? "strong" : "body"}
          tone={state === "ahead" ? "slate" : "ink"}
        >
          {name}
        </AppText>
        <AppText variant="meta" tone="slate">
          {time}
        </AppText>
      </View>
      {holder && <AppText tone="note">{holder}</AppText>}
    </View>
  </View>
);

const Promised = ({ request, now }) => {
  const { t } = useTranslation();

  return (
    <View style={[styles.split, styles.promise]}>
      <View accessible>
        <AppText variant="meta" tone="slate">
          {t(request.version ? "requests.revisionDue" : "requests.proposalDue")}
        </AppText>
        <AppText variant="section">{formatInstant(request.dueAt, now)}</AppText>
      </View>
      <StatusChip
        kind={isOverdue(request, now) ? "bad" : "info"}
        title={describeTimeLeft(request.dueAt, now)}
        style={styles.countdown}
      />
    </View>
  );
};

/** The pipeline: when each stage was reached, who has the request now, and when it is due. */
const StageTrack = ({ request }) => {
  const { t } = useTranslation();
  const now = useNow();
  const steps = PIPELINE_STAGES.map((step) => describeStep(step, request, now, t));

  if (!isWaiting(request.stage)) {
    return (
      <Card flat>
        <StepRow steps={steps} />
      </Card>
    );
  }

  return (
    <Card flat>
      <Promised request={request} now={now} />
      <View role="list">
        {steps.map((step) => (
          <Step key={step.step} {...step} isLast={step === steps.at(-1)} />
        ))}
      </View>
    </Card>
  );
};

export default StageTrack;

const styles = StyleSheet.create({
  split: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 10,
  },
  promise: {
    marginBottom: 6,
    paddingBottom: 12,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  countdown: { alignSelf: "center" },
  step: { flexDirection: "row", gap: 12 },
  rail: { alignItems: "center" },
  disc: {
    width: DISC,
    height: DISC,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: DISC / 2,
  },
  done: { backgroundColor: colors.ink },
  now: { backgroundColor: colors.sky },
  ahead: { borderWidth: 2, borderColor: colors.stone, backgroundColor: colors.paper },
  core: { width: 10, height: 10, borderRadius: 5, backgroundColor: colors.note },
  line: { flex: 1, width: 2, backgroundColor: colors.stone },
  row: { flexDirection: "row", marginHorizontal: -8 },
  thread: {
    position: "absolute",
    top: DISC / 2 - 1,
    left: "10%",
    right: "10%",
    height: 2,
    backgroundColor: colors.stone,
  },
  bead: { flex: 1, alignItems: "center", gap: 4 },
  centred: { textAlign: "center" },
  words: { flex: 1, paddingTop: 1 },
  spaced: { paddingBottom: 16 },
});
