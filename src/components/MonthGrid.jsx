import { createContext, useContext, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Calendar } from "react-native-calendars";
import { useTranslation } from "react-i18next";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import moment from "moment";
import colors from "@assets/colors";
import { TOUCH_SIZE } from "@assets/metrics";
import { formatDay } from "@core/days";
import AppText from "./AppText";
import RoundButton from "./RoundButton";
import Tap from "./Tap";

const MONDAY = 1;
const calendarTheme = { weekVerticalMargin: 1 };

// The calendar memoises its days, so the choice reaches them through a context.
const Choice = createContext(null);

const DayCell = ({ date: { dateString: day, day: number } }) => {
  const { from, to, isBlocked, onPick } = useContext(Choice);
  const isEnd = day === from || day === to;
  const blocked = isBlocked(day);
  const idleTone = blocked ? "slate" : "ink";

  return (
    <Tap
      label={formatDay(day, "D MMMM YYYY")}
      disabled={blocked}
      onPress={() => onPick(day)}
      style={styles.cell}
    >
      {day > from && day <= to && <View style={[styles.band, styles.bandBefore]} />}
      {day >= from && day < to && <View style={[styles.band, styles.bandAfter]} />}
      <View style={[styles.disc, isEnd && styles.chosen]}>
        <AppText
          variant={blocked ? "body" : "label"}
          tone={isEnd ? "paper" : idleTone}
          maxFontSizeMultiplier={1.4}
          style={blocked && styles.blocked}
        >
          {number}
        </AppText>
      </View>
    </Tap>
  );
};

const Weekdays = () => (
  <View aria-hidden style={styles.weekdays}>
    {[1, 2, 3, 4, 5, 6, 0].map((weekday) => (
      <AppText key={weekday} variant="tag" tone="slate" style={styles.centred}>
        {moment.weekdaysShort(weekday)}
      </AppText>
    ))}
  </View>
);

/** One month at a time, with `from` to `to` drawn as a band. */
const MonthGrid = ({ from, to, minDay, isDayDisabled, onPick }) => {
  const { t } = useTranslation();
  const [month, setMonth] = useState((from || minDay || moment().format()).slice(0, 7));
  const turnBy = (months) => setMonth(moment.utc(month).add(months, "months").format("YYYY-MM"));
  const isBlocked = (day) => day < minDay || Boolean(isDayDisabled?.(day));

  return (
    <View>
      <View style={styles.header}>
        <RoundButton
          icon={ChevronLeft}
          label={t("common.previousMonth")}
          disabled={month <= minDay?.slice(0, 7)}
          onPress={() => turnBy(-1)}
        />
        <AppText variant="heading" aria-live="polite" style={styles.centred}>
          {formatDay(month, "MMMM YYYY")}
        </AppText>
        <RoundButton icon={ChevronRight} label={t("common.nextMonth")} onPress={() => turnBy(1)} />
      </View>
      <Choice.Provider value={{ from, to, isBlocked, onPick }}>
        <Calendar
          key={month}
          initialDate={`${month}-01`}
          firstDay={MONDAY}
          hideExtraDays
          customHeader={Weekdays}
          dayComponent={DayCell}
          theme={calendarTheme}
          style={styles.calendar}
        />
      </Choice.Provider>
    </View>
  );
};

export default MonthGrid;

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center" },
  centred: { flex: 1, textAlign: "center" },
  weekdays: { flexDirection: "row", paddingVertical: 8 },
  // Room for six weeks, so that the arrows stay under the thumb from month to month.
  calendar: { minHeight: 6 * (TOUCH_SIZE + 2) + 32, paddingLeft: 0, paddingRight: 0 },
  cell: { alignSelf: "stretch", alignItems: "center", minWidth: 0 },
  band: { position: "absolute", top: 3, bottom: 3, backgroundColor: colors.sky },
  bandBefore: { left: 0, right: "50%" },
  bandAfter: { left: "50%", right: 0 },
  disc: { width: 38, height: 38, borderRadius: 19, alignItems: "center", justifyContent: "center" },
  chosen: { backgroundColor: colors.ink },
  blocked: { opacity: 0.55, textDecorationLine: "line-through" },
});
