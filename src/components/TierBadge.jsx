import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import Award from "lucide-react-native/icons/award";
import colors from "@assets/colors";
import { radii } from "@assets/metrics";
import AppText from "./AppText";
import Glyph from "./Glyph";

const LOOKS = {
  none: { fill: "paper", tone: "slate", edge: "hairline" },
  silver: { fill: "stone", tone: "ink", edge: "slate" },
  gold: { fill: "sun", tone: "ink", edge: "sun" },
  platinum: { fill: "ink", tone: "paper", edge: "ink" },
};

const TierBadge = ({ tier, style }) => {
  const { t } = useTranslation();
  const { fill, tone, edge } = LOOKS[tier];

  return (
    <View
      style={[styles.badge, { backgroundColor: colors[fill], borderColor: colors[edge] }, style]}
    >
      {tier !== "none" && <Glyph icon={Award} size={14} tone={tone} />}
      <AppText variant="tag" tone={tone}>
        {t(`common.tier.${tier}`)}
      </AppText>
    </View>
  );
};

export default TierBadge;

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
});
