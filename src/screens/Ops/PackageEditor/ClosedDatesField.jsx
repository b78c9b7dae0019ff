import { useState } from "react";
import { useTranslation } from "react-i18next";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import X from "lucide-react-native/icons/x";
import AppText from "@components/AppText";
import FieldShell from "@components/FieldShell";
import MenuRow from "@components/MenuRow";
import MonthGrid from "@components/MonthGrid";
import PillButton from "@components/PillButton";
import RoundButton from "@components/RoundButton";
import Sheet from "@components/Sheet";
import { formatDayRange } from "@core/days";
import { closedPeriodOn } from "@core/packages";
import useToday from "@hooks/useToday";

const ClosedDatesField = ({ value: periods, onChange, error }) => {
  const { t } = useTranslation();
  const today = useToday();
  const [open, setOpen] = useState(false);
  const [{ from, to }, setPicked] = useState({});

  const pick = (day) =>
    setPicked(from === to && day > from ? { from, to: day } : { from: day, to: day });

  const add = () => {
    onChange([...periods, { from, to }]);
    setOpen(false);
  };

  return (
    <FieldShell hint={t("packages.closedHint")} error={error}>
      {periods.map((period, index) => {
        const dates = formatDayRange(period.from, period.to);
        const reopen = () => onChange(periods.filter((other) => other !== period));
        const label = t("packages.reopen", { dates });
        const button = <RoundButton icon={X} fill="paper" label={label} onPress={reopen} />;
        return <MenuRow key={index} icon={CalendarOff} title={dates} trailing={button} />;
      })}
      <PillButton
        kind="second"
        compact
        title={t("packages.closeDates")}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={open}
        title={t("packages.closeDates")}
        onClose={() => setOpen(false)}
        onHidden={() => setPicked({})}
        footer={
          <PillButton
            title={
              from
                ? t("packages.close", { dates: formatDayRange(from, to) })
                : t("common.chooseDate")
            }
            disabled={!from}
            onPress={add}
          />
        }
      >
        <AppText tone="slate">{t("packages.closeHow")}</AppText>
        <MonthGrid
          from={from}
          to={to}
          minDay={today}
          isDayDisabled={(day) => closedPeriodOn(periods, day)}
          onPick={pick}
        />
      </Sheet>
    </FieldShell>
  );
};

export default ClosedDatesField;
