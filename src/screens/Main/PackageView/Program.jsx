import { memo } from "react";
import { View } from "react-native";
import { useTranslation } from "react-i18next";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import Check from "lucide-react-native/icons/check";
import X from "lucide-react-native/icons/x";
import AppText from "@components/AppText";
import DayPlan from "@components/cards/DayPlan";
import FoldPanel from "@components/FoldPanel";
import IconLine from "@components/IconLine";
import Section from "@components/Section";
import { formatDayRange } from "@core/days";
import useToday from "@hooks/useToday";
import RouteLine from "./RouteLine";

const ListPanel = ({ title, icon, lines }) =>
  lines.length > 0 && (
    <FoldPanel title={title}>
      {lines.map((line, index) => (
        <IconLine key={index} icon={icon} text={line} tone="ink" />
      ))}
    </FoldPanel>
  );

const Program = ({ offered }) => {
  const { t } = useTranslation();
  const today = useToday();
  const closed = offered.closedDates
    .filter(({ to }) => to > today)
    .map(({ from, to }) => formatDayRange(from, to));

  return (
    <>
      <Section title={t("packages.journey")} gap={14}>
        <AppText>{offered.summary}</AppText>
        {offered.route.length > 0 && <RouteLine route={offered.route} />}
      </Section>
      <View>
        <ListPanel
          title={t("common.smallPrint.inclusions")}
          icon={Check}
          lines={offered.inclusions}
        />
        <ListPanel title={t("common.smallPrint.exclusions")} icon={X} lines={offered.exclusions} />
        <ListPanel title={t("packages.closedDates")} icon={CalendarOff} lines={closed} />
        <FoldPanel title={t("packages.dayByDay")} startOpen>
          <DayPlan days={offered.dayPlan} />
        </FoldPanel>
      </View>
    </>
  );
};

// The page renders on every change of pax, and a long day plan would slow the price down.
export default memo(Program);
