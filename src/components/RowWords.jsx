import { StyleSheet, View } from "react-native";
import AppText from "./AppText";

/** A title over an optional small detail, taking the spare width of a row. */
const RowWords = ({ title, detail, variant, tone, detailLines }) => (
  <View style={styles.words}>
    <AppText variant={variant} tone={tone}>
      {title}
    </AppText>
    {detail ? (
      <AppText variant="meta" tone="slate" numberOfLines={detailLines}>
        {detail}
      </AppText>
    ) : null}
  </View>
);

export default RowWords;

const styles = StyleSheet.create({
  words: { flex: 1, gap: 1 },
});
