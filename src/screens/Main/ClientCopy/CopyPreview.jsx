import { Image, StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import { radii } from "@assets/metrics";
import AppText from "@components/AppText";
import Card from "@components/Card";
import CostingSheet from "@components/cards/CostingSheet";
import DayPlan from "@components/cards/DayPlan";
import PriceLedger from "@components/cards/PriceLedger";
import CoverPhoto from "@components/CoverPhoto";
import FactRow from "@components/FactRow";
import FoldPanel from "@components/FoldPanel";
import { coverFacts, printedHeadPrices } from "@utils/printing/facts";
import { describeWorking } from "@utils/proposalFigures";

/** The PDF's cover, prices and days, drawn from the same copy that is printed. */
const CopyPreview = ({ copy, logo, variant }) => {
  const { t } = useTranslation();
  const { issuer, lines, days, costing } = copy;

  return (
    <Card role="region" aria-label={t("proposal.copy.preview")} style={styles.paper}>
      {logo ? (
        <Image source={{ uri: logo }} resizeMode="contain" style={styles.logo} />
      ) : (
        <AppText variant="heading" style={styles.centred}>
          {issuer.name}
        </AppText>
      )}
      <CoverPhoto scene={copy.scene} variant={variant} style={styles.scene} />
      <AppText variant="title">{copy.title}</AppText>
      <View>
        {[...coverFacts(copy), ...printedHeadPrices(copy)].map((fact) => (
          <FactRow key={fact.label} {...fact} />
        ))}
      </View>
      <PriceLedger rows={[{ label: t("proposal.pdf.total"), amount: copy.total, total: true }]} />
      <View>
        <FoldPanel title={t("proposal.pdf.days")} detail={t("common.days", { count: days.length })}>
          <DayPlan days={days} />
        </FoldPanel>
        {lines.length > 0 && (
          <FoldPanel title={t("proposal.pdf.breakdown")}>
            <PriceLedger
              rows={lines.map((line) => ({
                label: line.label,
                detail: describeWorking(line),
                amount: line.total,
              }))}
            />
          </FoldPanel>
        )}
        {costing && (
          <FoldPanel title={t("proposal.pdf.costing")}>
            <CostingSheet costing={costing} />
          </FoldPanel>
        )}
      </View>
      <AppText variant="meta" tone="slate">
        {[issuer.name, ...issuer.contacts].join(" · ")}
      </AppText>
    </Card>
  );
};

export default CopyPreview;

const styles = StyleSheet.create({
  paper: { gap: 12 },
  logo: { width: 160, height: 44, alignSelf: "center" },
  centred: { textAlign: "center" },
  scene: { aspectRatio: 16 / 10, borderRadius: radii.row },
});
