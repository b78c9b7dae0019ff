import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import { formatAmount, subtractAmount } from "@core/money";
import { describeGroup, describeStars, formatDifference } from "@utils/requestText";
import AppText from "../AppText";
import MenuRow from "../MenuRow";

const Option = ({ title, option, current, onPress }) => {
  const { t } = useTranslation();
  const step = formatDifference(subtractAmount(option.pricePerGuest, current));

  return (
    <MenuRow
      title={title}
      detail={t("proposal.inTotal", { amount: formatAmount(option.totalNet) })}
      onPress={onPress}
      trailing={
        <View style={styles.price}>
          <AppText variant="strong">{formatAmount(option.pricePerGuest)}</AppText>
          <AppText variant="meta" tone="slate">
            {t("proposal.eachGuest", { amount: step })}
          </AppText>
        </View>
      }
    />
  );
};

/** Indicative prices for other sizes and tiers. `onChoose` gets `{ pax }` or `{ hotelTier }`. */
const PriceOptions = ({ costing, onChoose }) => {
  const options = [
    ...costing.groupSizes
      .filter(({ pax }) => pax !== costing.pax)
      .map((option) => ({
        option,
        title: describeGroup({ pax: option.pax, freePlaces: option.pax - option.payingPax }),
        change: { pax: option.pax },
      })),
    ...costing.hotelTiers.map((option) => ({
      option,
      title: describeStars(option.hotelTier),
      change: { hotelTier: option.hotelTier },
    })),
  ];

  return (
    <View style={styles.list}>
      {options.map(({ change, ...row }) => (
        <Option
          key={row.title}
          current={costing.pricePerGuest}
          onPress={onChoose && (() => onChoose(change))}
          {...row}
        />
      ))}
    </View>
  );
};

export default PriceOptions;

const styles = StyleSheet.create({
  list: { gap: 8 },
  price: { alignItems: "flex-end" },
});
