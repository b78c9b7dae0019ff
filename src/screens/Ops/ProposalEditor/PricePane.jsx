import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import Plus from "lucide-react-native/icons/plus";
import AppText from "@components/AppText";
import CostingSheet from "@components/cards/CostingSheet";
import PriceOptions from "@components/cards/PriceOptions";
import PricingTable from "@components/cards/PricingTable";
import MenuRow from "@components/MenuRow";
import PillButton from "@components/PillButton";
import Section from "@components/Section";
import StatusChip from "@components/StatusChip";
import { formatAmount } from "@core/money";
import { useDraftEdit } from "@hooks/useReviewDesk";
import LineSheet from "./sheets/LineSheet";
import NewLineSheet from "./sheets/NewLineSheet";
import ReplanSheet from "./sheets/ReplanSheet";

const LineNote = ({ line: { cost, byHand, sample } }) => {
  const { t } = useTranslation();
  const costText = cost ? t("desk.costEach", { amount: formatAmount(cost) }) : t("desk.noCost");

  return (
    <View style={styles.note}>
      <AppText variant="meta" tone="note">
        {sample ? `${costText} · ${t("desk.sampleRate")}` : costText}
      </AppText>
      {byHand && <StatusChip title={t("desk.byHand")} />}
    </View>
  );
};

const RemovedLine = ({ proposal, line: { id: lineId, label } }) => {
  const { t } = useTranslation();
  const change = useDraftEdit(proposal);

  return (
    <MenuRow
      title={label}
      trailing={
        <PillButton
          kind="link"
          title={t("desk.restore")}
          label={t("desk.restoreLine", { label })}
          needsServer
          busy={change.busy}
          onPress={() => change.run({ type: "resetLine", lineId })}
        />
      }
    />
  );
};

const PricePane = ({ proposal, editable, openSheet }) => {
  const { t } = useTranslation();
  const { costing, removedLines } = proposal;

  return (
    <>
      {editable && (
        <PillButton
          kind="second"
          icon={Plus}
          title={t("desk.addLine")}
          onPress={() => openSheet(NewLineSheet)}
        />
      )}
      <PricingTable
        proposal={proposal}
        onPressLine={editable && ((line) => openSheet(LineSheet, { line }))}
        renderLineNote={(line) => <LineNote line={line} />}
      />
      {editable && removedLines.length > 0 && (
        <Section title={t("desk.removedLines")} gap={8}>
          {removedLines.map((line) => (
            <RemovedLine key={line.id} proposal={proposal} line={line} />
          ))}
        </Section>
      )}
      {costing.groupSizes.length + costing.hotelTiers.length > 0 && (
        <Section title={t("desk.otherPrices")}>
          <PriceOptions
            costing={costing}
            onChoose={editable ? (change) => openSheet(ReplanSheet, { change }) : undefined}
          />
        </Section>
      )}
      <Section title={t("desk.costingSheet")}>
        <CostingSheet costing={costing} />
      </Section>
    </>
  );
};

export default PricePane;

const styles = StyleSheet.create({
  note: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 8 },
});
