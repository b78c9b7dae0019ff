import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import colors from "@assets/colors";
import { radii } from "@assets/metrics";
import { formatAmount } from "@core/money";
import useFit from "@hooks/useFit";
import AppText from "../AppText";
import Tap from "../Tap";
import PackageCover from "./PackageCover";

const PackageTile = ({ item, onPress }) => {
  const { t } = useTranslation();
  const { fit } = useFit();
  const length = t("common.days", { count: item.days });
  const stars = t("common.stars", { count: item.hotelTier });

  return (
    <Tap onPress={onPress} style={styles.tile}>
      <View style={styles.words}>
        <AppText variant="strong" numberOfLines={2}>
          {item.title}
        </AppText>
        <AppText variant="meta" tone="slate" numberOfLines={1}>
          {item.cities.join(" · ")}
        </AppText>
        <View style={styles.price}>
          <AppText variant="heading">{formatAmount(item.netPerPax)}</AppText>
          <AppText variant="meta" tone="slate">
            {t("packages.netPerPax")}
          </AppText>
        </View>
      </View>
      <PackageCover item={item} style={[styles.cover, { minHeight: fit(120) }]}>
        <View style={styles.tag}>
          <AppText variant="tagBold">{`${length} · ${stars}`}</AppText>
        </View>
        {item.kind !== "tour" && (
          <View style={[styles.tag, styles.kind]}>
            <AppText variant="tagBold" tone="paper">
              {t(`packages.kind.${item.kind}`)}
            </AppText>
          </View>
        )}
      </PackageCover>
    </Tap>
  );
};

export default PackageTile;

const styles = StyleSheet.create({
  // The picture is drawn first, but a screen reader starts with the title.
  tile: { flexDirection: "column-reverse", justifyContent: "flex-end", gap: 8 },
  words: { gap: 2 },
  cover: {
    alignItems: "flex-start",
    justifyContent: "space-between",
    padding: 8,
    borderRadius: radii.field,
  },
  tag: {
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.paper,
  },
  kind: { backgroundColor: colors.ink },
  price: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 5 },
});
