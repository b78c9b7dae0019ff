import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import X from "lucide-react-native/icons/x";
import Chip from "../Chip";

/** `items` of `{ title, onRemove }`. Children follow them on the same line. */
const RemovableChips = ({ items, selected, children }) => {
  const { t } = useTranslation();

  return (
    <View style={styles.chips}>
      {items.map(({ title, onRemove }) => (
        <Chip
          key={title}
          title={title}
          label={t("brief.remove", { title })}
          selected={selected}
          endIcon={X}
          onPress={onRemove}
        />
      ))}
      {children}
    </View>
  );
};

export default RemovableChips;

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
});
