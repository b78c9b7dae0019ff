import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useTranslation } from "react-i18next";
import colors from "@assets/colors";
import { column, MAX_CONTENT_WIDTH } from "@assets/metrics";
import AppText from "@components/AppText";
import CountDot from "@components/CountDot";
import Glyph from "@components/Glyph";
import Tap from "@components/Tap";

const NOTCH_DEPTH = 10;

/** The band's top edge, which slopes down to a point at `centre`. */
function edgePath(width, centre, reach) {
  const [left, right] = [centre - reach, centre + reach];
  return [
    `M0 0H${left}Q${centre - reach / 3} 0 ${centre} ${NOTCH_DEPTH}`,
    `Q${centre + reach / 3} 0 ${right} 0H${width}V${NOTCH_DEPTH + 1}H0Z`,
  ].join("");
}

const NotchBar = ({ state, navigation, insets, icons, counts }) => {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const rowWidth = Math.min(width, MAX_CONTENT_WIDTH);
  const tabWidth = rowWidth / state.routes.length;
  const centre = (width - rowWidth) / 2 + tabWidth * (state.index + 0.5);

  const open = (route) => {
    navigation.emit({ type: "tabPress", target: route.key });
    navigation.navigate(route.name);
  };

  return (
    <View style={styles.bar} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View aria-hidden style={styles.edge}>
        <Svg width={width} height={NOTCH_DEPTH + 1}>
          <Path d={edgePath(width, centre, Math.min(tabWidth / 2, 36))} fill={colors.sky} />
        </Svg>
      </View>
      <View style={[styles.band, { paddingBottom: insets.bottom }]}>
        <View role="tablist" style={styles.row}>
          {state.routes.map((route, index) => {
            const active = index === state.index;
            const tone = active ? "ink" : "slate";
            const tab = t(`common.tab.${route.name}`);
            const count = counts[route.name];
            return (
              <Tap
                key={route.key}
                role="tab"
                label={count ? t("common.tabWaiting", { tab, count }) : tab}
                aria-selected={active}
                onPress={() => open(route)}
                style={styles.tab}
              >
                <Glyph
                  icon={icons[route.name]}
                  size={22}
                  tone={tone}
                  strokeWidth={active ? 2.5 : 1.8}
                />
                <AppText
                  variant={active ? "tagBold" : "tag"}
                  tone={tone}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.2}
                >
                  {tab}
                </AppText>
                {/* After the name, so that the visible words match the spoken label. */}
                <CountDot count={count} style={styles.count} />
              </Tap>
            );
          })}
        </View>
      </View>
    </View>
  );
};

export default NotchBar;

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.paper },
  edge: { height: NOTCH_DEPTH },
  band: { backgroundColor: colors.sky },
  row: { ...column, flexDirection: "row" },
  tab: { flex: 1, minHeight: 58, alignItems: "center", gap: 3, paddingBottom: 6 },
  count: { position: "absolute", top: -6, left: "50%", marginLeft: 3 },
});
