import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import AppText from "@components/AppText";
import FigureTile from "@components/FigureTile";
import { divideAmount, formatAmount, subtractAmount } from "@core/money";
import { sellingPrice } from "@core/prices";
import useViewer from "@hooks/useViewer";

/** What the agent can say on the phone: the price at their own markup, and what they keep. */
const ClientPrice = ({ quote: { netPrice, pax } }) => {
  const { t } = useTranslation();
  const { defaultMarkupPct } = useViewer().partner;
  const selling = sellingPrice(netPrice, defaultMarkupPct);

  return (
    <View style={styles.block}>
      <AppText variant="strong">{t("packages.atMarkup", { pct: defaultMarkupPct })}</AppText>
      <View style={styles.tiles}>
        <FigureTile
          label={t("packages.sellEach")}
          value={formatAmount(divideAmount(selling, pax))}
        />
        <FigureTile
          label={t("packages.profit")}
          value={formatAmount(subtractAmount(selling, netPrice))}
        />
      </View>
      <AppText variant="meta" tone="slate">
        {t("packages.sellTotal", { total: formatAmount(selling) })}
      </AppText>
    </View>
  );
};

export default ClientPrice;

const styles = StyleSheet.create({
  block: { gap: 8 },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
});
