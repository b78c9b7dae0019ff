import { StyleSheet, View } from "react-native";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { column } from "@assets/metrics";
import useFit from "@hooks/useFit";
import AppText from "./AppText";
import RoundButton from "./RoundButton";

export const BackButton = (props) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = () => navigation.goBack();
  return <RoundButton icon={ChevronLeft} label={t("common.back")} onPress={goBack} {...props} />;
};

/** A tab's screen gets a large title, and a pushed one a back button. */
const TitleBar = ({ title, subtitle, action }) => {
  const { gutter } = useFit();
  const navigation = useNavigation();
  const isTab = navigation.getState().type === "tab";
  const hasBack = !isTab && navigation.canGoBack();

  return (
    <View style={[styles.bar, { paddingHorizontal: gutter }]}>
      {hasBack && (
        <View style={styles.back}>
          <BackButton />
        </View>
      )}
      <View style={styles.words}>
        {title ? (
          <AppText role="heading" variant={isTab ? "title" : "header"} numberOfLines={2}>
            {title}
          </AppText>
        ) : null}
        {subtitle ? (
          <AppText variant="meta" tone="slate" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {action}
    </View>
  );
};

export default TitleBar;

const styles = StyleSheet.create({
  bar: {
    ...column,
    minHeight: 60,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingVertical: 8,
  },
  // Lines the disc, rather than its larger target, up with the gutter.
  back: { marginLeft: -6 },
  words: { flex: 1 },
});
