import { StyleSheet, View } from "react-native";
import colors from "@assets/colors";
import { radii } from "@assets/metrics";
import AppText from "@components/AppText";
import IconDisc from "@components/IconDisc";
import Tap from "@components/Tap";

/** One of the two ways to book. The `main` one is drawn in ink. */
const StartTile = ({ icon, title, text, main = false, onPress }) => (
  <Tap onPress={onPress} style={[styles.tile, main && styles.main]}>
    <IconDisc icon={icon} size={36} fill={main ? "sun" : "paper"} />
    <View>
      <AppText variant="heading" tone={main ? "paper" : "ink"}>
        {title}
      </AppText>
      <AppText variant="meta" tone={main ? "sky" : "slate"}>
        {text}
      </AppText>
    </View>
  </Tap>
);

export default StartTile;

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    justifyContent: "flex-start",
    gap: 10,
    padding: 14,
    borderRadius: radii.card,
    backgroundColor: colors.sky,
  },
  main: { backgroundColor: colors.ink },
});
