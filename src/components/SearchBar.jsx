import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import colors from "@assets/colors";
import { radii } from "@assets/metrics";
import BareInput from "./BareInput";
import Glyph from "./Glyph";
import RoundButton from "./RoundButton";

const SearchBar = ({ value, onChange, placeholder, style }) => {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  const label = placeholder ?? t("common.search");

  return (
    <View style={[styles.bar, focused && styles.focused, style]}>
      <Glyph icon={Search} size={18} tone="slate" />
      <BareInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
      />
      {value ? (
        <RoundButton icon={X} label={t("common.clearSearch")} onPress={() => onChange("")} />
      ) : null}
    </View>
  );
};

export default SearchBar;

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingLeft: 12,
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: colors.stone,
    backgroundColor: colors.stone,
  },
  focused: { borderColor: colors.ink },
});
