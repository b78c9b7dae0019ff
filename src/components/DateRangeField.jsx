import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import { formatDay, formatDayRange, tourEnd, tourLength } from "@core/days";
import AppText from "./AppText";
import FieldShell from "./FieldShell";
import MonthGrid from "./MonthGrid";
import OpenerField from "./OpenerField";
import PillButton from "./PillButton";
import Sheet from "./Sheet";

/**
 * Two date boxes over one calendar. `value` and `onChange` use `{ startDate, endDate }`.
 * Given a length in `days`, choosing the first day also sets the last.
 */
const DateRangeField = ({ value, onChange, days, hint, error, ...limits }) => {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const [picking, setPicking] = useState("startDate");
  const { startDate, endDate } = value ?? {};
  const labels = { startDate: t("common.startDate"), endDate: t("common.endDate") };
  const summary =
    startDate && endDate >= startDate
      ? `${formatDayRange(startDate, endDate)} · ${t("common.days", { count: tourLength(startDate, endDate) })}`
      : null;

  const guidance = () => {
    if (picking === "startDate") return summary ?? t("common.pickFirstDay");
    return summary ? t("common.pickOtherLastDay", { summary }) : t("common.pickLastDay");
  };

  const openAt = (end) => {
    setPicking(startDate ? end : "startDate");
    setOpen(true);
  };

  const pick = (day) => {
    const ends = picking === "endDate" && day >= startDate;
    onChange(
      ends
        ? { startDate, endDate: day }
        : { startDate: day, endDate: days ? tourEnd(day, days) : null },
    );
    setPicking(ends ? "startDate" : "endDate");
  };

  return (
    <FieldShell hint={hint} error={error}>
      <View style={styles.pair}>
        {Object.entries(labels).map(([end, label]) => (
          <OpenerField
            key={end}
            label={label}
            icon={CalendarDays}
            text={value?.[end] && formatDay(value[end])}
            placeholder={t("common.choose")}
            onPress={() => openAt(end)}
            style={styles.box}
          />
        ))}
      </View>
      <Sheet
        visible={open}
        title={t("common.dates")}
        onClose={() => setOpen(false)}
        footer={<PillButton title={t("common.done")} onPress={() => setOpen(false)} />}
      >
        <AppText tone="slate" aria-live="polite">
          {guidance()}
        </AppText>
        <MonthGrid from={startDate} to={endDate} onPick={pick} {...limits} />
      </Sheet>
    </FieldShell>
  );
};

export default DateRangeField;

const styles = StyleSheet.create({
  pair: { flexDirection: "row", gap: 10 },
  box: { flex: 1 },
});
