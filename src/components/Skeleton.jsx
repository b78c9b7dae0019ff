import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import colors from "@assets/colors";
import { radii } from "@assets/metrics";

/** Grey blocks that hold the place of content on its way. */
const Skeleton = ({ rows = 4, height = 96 }) => {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t("common.loading")} style={styles.stack}>
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} style={[styles.block, { height, opacity: 1 - row / (rows + 1) }]} />
      ))}
    </View>
  );
};

export default Skeleton;

const styles = StyleSheet.create({
  stack: { gap: 12 },
  block: { borderRadius: radii.card, backgroundColor: colors.stone },
});
