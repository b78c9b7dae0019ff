import { useEffect, useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import colors from "@assets/colors";
import { cardShadow, radii } from "@assets/metrics";
import AppText from "./AppText";
import CountDot from "./CountDot";
import Tap from "./Tap";

// Keeps the segment before the chosen one in sight.
const LEAD_IN = 100;

/** `options` are `{ value, label, count }`. They share the width, and scroll when they need more. */
const SegmentBar = ({ options, value, onChange, style }) => {
  const scroller = useRef(null);
  const [starts, setStarts] = useState({});
  const chosenStart = starts[value] ?? 0;

  useEffect(() => {
    scroller.current.scrollTo({ x: Math.max(0, chosenStart - LEAD_IN) });
  }, [chosenStart]);

  const measure = (segment, { x }) => setStarts((known) => ({ ...known, [segment]: x }));

  return (
    <View style={[styles.bar, style]}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}
      >
        <View role="tablist" style={styles.row}>
          {options.map((option) => {
            const chosen = option.value === value;
            return (
              <Tap
                key={String(option.value)}
                role="tab"
                aria-selected={chosen}
                onPress={() => onChange(option.value)}
                onLayout={({ nativeEvent }) => measure(option.value, nativeEvent.layout)}
                style={[styles.segment, chosen && styles.chosen]}
              >
                <AppText variant="label" tone={chosen ? "ink" : "slate"}>
                  {option.label}
                </AppText>
                <CountDot count={option.count} />
              </Tap>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
};

export default SegmentBar;

const styles = StyleSheet.create({
  bar: {
    ...cardShadow,
    padding: 3,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.paper,
  },
  row: { flexGrow: 1, flexDirection: "row" },
  segment: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: 7,
    borderRadius: radii.row,
  },
  chosen: { backgroundColor: colors.sky },
});
