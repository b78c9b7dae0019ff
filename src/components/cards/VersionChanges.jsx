import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import { formatDifference } from "@utils/requestText";
import AppText from "../AppText";
import Card from "../Card";
import IconLine from "../IconLine";
import PillButton from "../PillButton";
import PriceLedger from "./PriceLedger";

/** What a version changed and what that did to the price. Nothing for a first version. */
const VersionChanges = ({ changes }) => {
  const { t } = useTranslation();
  const [showLines, setShowLines] = useState(false);
  if (!changes) return null;
  const { fromVersion, asked, summary, lines, totalDifference, perGuestDifference } = changes;

  // eslint-disable-next-line no-restricted-properties -- an amount, not the Set method
  const lineRows = lines.map(({ label, change, difference }) => ({
    label,
    detail: t(`proposal.lineChange.${change}`),
    text: formatDifference(difference),
  }));
  const totalRow = {
    label: t("proposal.priceChange"),
    detail: t("proposal.eachGuest", { amount: formatDifference(perGuestDifference) }),
    text: formatDifference(totalDifference),
    total: true,
  };

  return (
    <Card flat>
      <AppText role="heading" variant="heading">
        {t("proposal.changedSince", { version: fromVersion })}
      </AppText>
      {asked ? <AppText tone="slate">{t("proposal.asked", { message: asked })}</AppText> : null}
      {summary.map((text) => (
        <IconLine key={text} icon={ArrowRight} tone="ink" text={text} />
      ))}
      {lines.length > 0 && (
        <View style={styles.toggle}>
          <PillButton
            kind="link"
            aria-expanded={showLines}
            title={t(showLines ? "proposal.hideLines" : "proposal.showLines", {
              count: lines.length,
            })}
            onPress={() => setShowLines(!showLines)}
          />
        </View>
      )}
      <PriceLedger rows={[...(showLines ? lineRows : []), totalRow]} />
    </Card>
  );
};

export default VersionChanges;

const styles = StyleSheet.create({
  toggle: { alignItems: "flex-start", marginVertical: -8 },
});
