import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import AppText from "@components/AppText";
import MenuRow from "@components/MenuRow";
import { formatDay, formatDayRange } from "@core/days";
import { formatAmount } from "@core/money";
import { rowTitle } from "@core/schemas/catalogueRows";
import { CATALOGUE_TABLES } from "@core/schemas/catalogueTables";
import { choiceLabel } from "@utils/rateText";

const formatMonthDay = (monthDay) => formatDay(`2000-${monthDay}`, "D MMM");

function titleOf(table, row, t) {
  if (table === "coaches") return t("rates.seats", { count: row.seats });
  if (table === "guides") return choiceLabel(row.service);
  return table === "thresholds" ? choiceLabel(row.name) : rowTitle(table, row);
}

function factsOf(table, row, t) {
  const choices = [row.mode, row.kind, table === "coaches" && row.service];
  return [
    row.place,
    row.region,
    row.language?.toUpperCase(),
    ...choices.filter(Boolean).map(choiceLabel),
    row.tier && t("common.stars", { count: row.tier }),
    row.hours && t("rates.hours", { count: row.hours }),
    table === "seasons" && `${formatMonthDay(row.from)} – ${formatMonthDay(row.to)}`,
    table === "holidays" && formatDayRange(row.from, row.to),
    row.validFrom && t("rates.from", { day: formatDay(row.validFrom) }),
    row.validTo && t("rates.until", { day: formatDay(row.validTo) }),
  ];
}

/** The row's main number and what it stands for. A road is priced from the coaches table. */
function figureOf(table, row, t) {
  if (row.surchargePct) return [`${row.surchargePct > 0 ? "+" : ""}${row.surchargePct}%`];
  if (table === "thresholds") return [String(row.value)];
  if (!("rate" in row) || row.mode === "road") return [];
  if (row.rate === null) return [t("rates.onRequest")];
  const basis = t(`rates.per.${row.basis ?? CATALOGUE_TABLES[table].basis}`);
  return [formatAmount(row.rate), row.sample ? t("rates.samplePer", { basis }) : basis];
}

const RateRow = ({ item: { table, values }, onPress }) => {
  const { t } = useTranslation();
  const [figure, caption] = figureOf(table, values, t);

  return (
    <MenuRow
      title={titleOf(table, values, t)}
      detail={factsOf(table, values, t).filter(Boolean).join(" · ")}
      chevron={!figure}
      onPress={onPress}
      trailing={
        <View style={styles.figure}>
          {figure && <AppText variant="strong">{figure}</AppText>}
          {caption && (
            <AppText variant="meta" tone="slate">
              {caption}
            </AppText>
          )}
        </View>
      }
    />
  );
};

export default RateRow;

const styles = StyleSheet.create({
  figure: { maxWidth: "45%", alignItems: "flex-end" },
});
