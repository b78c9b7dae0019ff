import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import Download from "lucide-react-native/icons/download";
import Plus from "lucide-react-native/icons/plus";
import Table2 from "lucide-react-native/icons/table-2";
import Upload from "lucide-react-native/icons/upload";
import EmptyNote from "@components/EmptyNote";
import PageFrame from "@components/frames/PageFrame";
import PagedList from "@components/PagedList";
import PillButton from "@components/PillButton";
import RoundButton from "@components/RoundButton";
import SearchBar from "@components/SearchBar";
import { TABLE_FORMATS } from "@core/tableFormats";
import { useExportRates, useRateRows } from "@hooks/useRates";
import useSettled from "@hooks/useSettled";
import ROUTES from "@navigation/routeNames";
import { tableLabel } from "@utils/rateText";
import RateRow from "./RateRow";

const RateRows = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { table } = route.params;
  const [typed, setTyped] = useState("");
  const search = useSettled(typed.trim());
  const query = useRateRows(table, search);
  const exporting = useExportRates();
  const open = (rowId) => navigation.navigate(ROUTES.RateForm, { table, rowId });

  const empty = search ? (
    <EmptyNote icon={Table2} title={t("rates.notFound")} text={t("common.noMatches")} />
  ) : (
    <EmptyNote icon={Table2} title={t("rates.none")} text={t("rates.noneText")}>
      <PillButton title={t("rates.add")} onPress={() => open()} />
    </EmptyNote>
  );

  const fileActions = (
    <View style={styles.actions}>
      <PillButton
        kind="quiet"
        compact
        icon={Upload}
        title={t("rates.import")}
        onPress={() => navigation.navigate(ROUTES.RateImport, { table })}
      />
      {Object.keys(TABLE_FORMATS).map((format) => (
        <PillButton
          key={format}
          kind="quiet"
          compact
          icon={Download}
          title={t(`rates.format.${format}`)}
          label={t("rates.exportAs", { format: t(`rates.format.${format}`) })}
          busy={exporting.busy && exporting.input.format === format}
          needsServer
          onPress={() => exporting.run({ table, format })}
        />
      ))}
    </View>
  );

  return (
    <PageFrame
      title={tableLabel(table)}
      scroll={false}
      action={
        <RoundButton
          icon={Plus}
          size={40}
          fill="sky"
          label={t("rates.add")}
          onPress={() => open()}
        />
      }
      pinned={<SearchBar value={typed} onChange={setTyped} placeholder={t("rates.search")} />}
    >
      <PagedList
        query={query}
        gap={8}
        header={!search && fileActions}
        empty={empty}
        renderItem={({ item }) => <RateRow item={item} onPress={() => open(item.id)} />}
      />
    </PageFrame>
  );
};

export default RateRows;

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
});
