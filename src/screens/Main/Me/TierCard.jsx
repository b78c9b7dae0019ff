import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import Clock from "lucide-react-native/icons/clock";
import Percent from "lucide-react-native/icons/percent";
import colors from "@assets/colors";
import AppText from "@components/AppText";
import Card from "@components/Card";
import IconLine from "@components/IconLine";
import TierBadge from "@components/TierBadge";
import { TIER_NAMES, TIERS } from "@core/tiers";

/** What the agency's tier gives, and what the next one would. */
const TierCard = ({ tier }) => {
  const { t } = useTranslation();
  const { rank, discountPct, slaHours } = TIERS[tier];
  const next = TIER_NAMES[rank + 1];

  return (
    <Card>
      <View style={styles.header}>
        <AppText variant="heading">{t("account.tier")}</AppText>
        <TierBadge tier={tier} />
      </View>
      <View aria-hidden style={styles.ladder}>
        {TIER_NAMES.slice(1).map((name) => (
          <View key={name} style={[styles.rung, TIERS[name].rank <= rank && styles.reached]} />
        ))}
      </View>
      <IconLine
        icon={Percent}
        tone="ink"
        text={discountPct ? t("account.discount", { discountPct }) : t("account.noDiscount")}
      />
      <IconLine icon={Clock} tone="ink" text={t("account.turnaround", { slaHours })} />
      <AppText variant="meta" tone="slate">
        {next
          ? t("account.nextTier", { tier: t(`common.tier.${next}`), ...TIERS[next] })
          : t("account.topTier")}
      </AppText>
    </Card>
  );
};

export default TierCard;

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  ladder: { flexDirection: "row", gap: 4, marginVertical: 4 },
  rung: { flex: 1, height: 5, borderRadius: 3, backgroundColor: colors.stone },
  reached: { backgroundColor: colors.ink },
});
