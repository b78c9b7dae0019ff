import { StyleSheet, View } from "react-native";
import AppText from "./AppText";

const PageIntro = ({ title, subtitle }) => (
  <View style={styles.intro}>
    <AppText role="heading" variant="title">
      {title}
    </AppText>
    {subtitle ? <AppText tone="slate">{subtitle}</AppText> : null}
  </View>
);

export default PageIntro;

const styles = StyleSheet.create({
  intro: { gap: 6 },
});
