import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import BedDouble from "lucide-react-native/icons/bed-double";
import Utensils from "lucide-react-native/icons/utensils";
import colors from "@assets/colors";
import { radii } from "@assets/metrics";
import { formatDay } from "@core/days";
import AppText from "../AppText";
import IconLine from "../IconLine";

const DISC = 32;

const MealsAndNight = ({ day: { meals = [], overnight, hotel } }) => {
  const { t } = useTranslation();
  const eaten = meals.map((meal) => t(`packages.meal.${meal}`)).join(" · ");
  const night = [t("packages.nightIn", { place: overnight }), hotel].filter(Boolean).join("\n");

  return (
    <View style={styles.facts}>
      <IconLine icon={Utensils} text={eaten || t("packages.noMeals")} />
      {overnight ? <IconLine icon={BedDouble} text={night} /> : null}
    </View>
  );
};

const Day = ({ day, isLast, action, footer }) => {
  const { t } = useTranslation();
  const when = day.date ? formatDay(day.date, "ddd D MMM") : t("packages.day", { day: day.day });

  return (
    <View role="listitem" style={styles.day}>
      <View aria-hidden style={styles.rail}>
        <View style={styles.disc}>
          <AppText variant="strong" maxFontSizeMultiplier={1.3}>
            {day.day}
          </AppText>
        </View>
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={[styles.body, !isLast && styles.spaced]}>
        <View style={styles.header}>
          <View style={styles.grow}>
            <AppText variant="tag" tone="note">
              {[when, day.city].filter(Boolean).join(" · ")}
            </AppText>
            {day.heading ? <AppText variant="heading">{day.heading}</AppText> : null}
          </View>
          {action}
        </View>
        {day.items.map((item, index) => (
          <View key={index} style={styles.item}>
            <View style={styles.bullet} />
            <AppText style={styles.grow}>{item}</AppText>
          </View>
        ))}
        <MealsAndNight day={day} />
        {footer}
      </View>
    </View>
  );
};

/** The days of a package, proposal or booking as a timeline, with dates where they have them. */
const DayPlan = ({ days, renderAction, renderFooter }) => (
  <View role="list">
    {days.map((day, index) => (
      <Day
        key={day.day}
        day={day}
        isLast={index === days.length - 1}
        action={renderAction?.(day)}
        footer={renderFooter?.(day)}
      />
    ))}
  </View>
);

export default DayPlan;

const styles = StyleSheet.create({
  day: { flexDirection: "row", gap: 12 },
  rail: { alignItems: "center", gap: 4, paddingVertical: 3 },
  disc: {
    width: DISC,
    height: DISC,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: DISC / 2,
    backgroundColor: colors.sky,
  },
  line: { flex: 1, width: 2, borderRadius: 1, backgroundColor: colors.mist },
  body: { flex: 1, gap: 6 },
  spaced: { paddingBottom: 22 },
  header: { flexDirection: "row", alignItems: "flex-start", gap: 8 },
  grow: { flex: 1 },
  item: { flexDirection: "row", gap: 8 },
  bullet: { width: 4, height: 4, marginTop: 8, borderRadius: 2, backgroundColor: colors.slate },
  facts: {
    gap: 4,
    marginTop: 4,
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
});
