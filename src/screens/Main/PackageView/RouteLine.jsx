import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import colors from "@assets/colors";
import AppText from "@components/AppText";
import Rail from "@components/Rail";
import { cityKeyOf } from "@core/packages";
import useFit from "@hooks/useFit";
import usePlaces from "@hooks/usePlaces";

const NARROWEST_STOP = 96;

/** "Hội An" helps a foreign agent, but a local name that is another word altogether does not. */
const withAccents = (name, places) =>
  places.find(({ localName }) => localName && cityKeyOf(localName) === cityKeyOf(name))
    ?.localName ?? name;

/** The stays as stops on a line. A long route scrolls sideways. */
const RouteLine = ({ route }) => {
  const { t } = useTranslation();
  const { places } = usePlaces();
  const minWidth = Math.max(NARROWEST_STOP, useFit().contentWidth / route.length);

  return (
    <Rail gap={0} tabIndex={0}>
      {route.map(({ place, nights, day }, index) => (
        <View key={day} accessible style={{ minWidth }}>
          <View style={styles.track}>
            <View style={styles.stop} />
            {index < route.length - 1 && <View style={styles.line} />}
          </View>
          <AppText variant="strong" style={styles.place}>
            {withAccents(place, places)}
          </AppText>
          <AppText variant="meta" tone="slate">
            {t("common.nights", { count: nights })}
          </AppText>
        </View>
      ))}
    </Rail>
  );
};

export default RouteLine;

const styles = StyleSheet.create({
  track: { flexDirection: "row", alignItems: "center", marginBottom: 6 },
  stop: { width: 14, height: 14, borderRadius: 7, borderWidth: 4, borderColor: colors.ink },
  line: { flex: 1, height: 3, backgroundColor: colors.sky },
  place: { paddingRight: 14 },
});
