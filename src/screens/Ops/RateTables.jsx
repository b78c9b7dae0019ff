import { useTranslation } from "react-i18next";
import BedDouble from "lucide-react-native/icons/bed-double";
import Bus from "lucide-react-native/icons/bus";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Download from "lucide-react-native/icons/download";
import Flag from "lucide-react-native/icons/flag";
import Landmark from "lucide-react-native/icons/landmark";
import MapPin from "lucide-react-native/icons/map-pin";
import Presentation from "lucide-react-native/icons/presentation";
import Route from "lucide-react-native/icons/route";
import Ship from "lucide-react-native/icons/ship";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import Sun from "lucide-react-native/icons/sun";
import Upload from "lucide-react-native/icons/upload";
import Utensils from "lucide-react-native/icons/utensils";
import PageFrame from "@components/frames/PageFrame";
import MenuRow from "@components/MenuRow";
import Notice from "@components/Notice";
import PillButton from "@components/PillButton";
import QueryView from "@components/QueryView";
import Section from "@components/Section";
import { CATALOGUE_TABLES } from "@core/schemas/catalogueTables";
import { useExportRates, useLoadSamples, useRateTables } from "@hooks/useRates";
import ROUTES from "@navigation/routeNames";
import { choiceLabel, tableLabel } from "@utils/rateText";

const ICONS = {
  hotels: BedDouble,
  cruises: Ship,
  coaches: Bus,
  guides: Flag,
  restaurants: Utensils,
  sights: Landmark,
  venues: Presentation,
  links: Route,
  places: MapPin,
  seasons: Sun,
  holidays: CalendarDays,
  thresholds: SlidersHorizontal,
};

const hasRates = ({ table }) => CATALOGUE_TABLES[table].columns.some(({ key }) => key === "rate");

const RateTables = ({ navigation }) => {
  const { t } = useTranslation();
  const query = useRateTables();
  const loadSamples = useLoadSamples();
  const exportAll = useExportRates();

  const renderTable = ({ table, rows, samples }) => (
    <MenuRow
      key={table}
      title={tableLabel(table)}
      detail={[t("rates.rows", { count: rows }), samples && t("rates.samples", { count: samples })]
        .filter(Boolean)
        .join(" · ")}
      icon={ICONS[table]}
      onPress={() => navigation.navigate(ROUTES.RateRows, { table })}
    />
  );

  const renderStart = (destinations) => (
    <>
      <Notice title={t("rates.startTitle")} text={t("rates.startText")} />
      {destinations.map((destination) => (
        <PillButton
          key={destination}
          title={t("rates.loadSamples", { name: choiceLabel(destination) })}
          busy={loadSamples.busy}
          needsServer
          onPress={() => loadSamples.run(destination)}
        />
      ))}
    </>
  );

  return (
    <PageFrame title={t("rates.title")} onRefresh={query.refetch}>
      <QueryView query={query}>
        {({ tables, destinations }) => (
          <>
            {tables.every(({ rows }) => rows === 0) && renderStart(destinations)}
            {tables.some(({ samples }) => samples > 0) && (
              <Notice kind="warn" text={t("rates.samplesText")} />
            )}
            <Section title={t("rates.priced")} gap={8}>
              {tables.filter(hasRates).map(renderTable)}
            </Section>
            <Section title={t("rates.planning")} gap={8}>
              {tables.filter((it) => !hasRates(it)).map(renderTable)}
            </Section>
            <Section title={t("rates.spreadsheets")}>
              <PillButton
                kind="second"
                icon={Upload}
                title={t("rates.importFile")}
                onPress={() => navigation.navigate(ROUTES.RateImport, {})}
              />
              <PillButton
                kind="second"
                icon={Download}
                title={t("rates.exportAll")}
                busy={exportAll.busy}
                needsServer
                onPress={() => exportAll.run({ format: "xlsx" })}
              />
            </Section>
          </>
        )}
      </QueryView>
    </PageFrame>
  );
};

export default RateTables;
