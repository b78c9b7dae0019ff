import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import WifiOff from "lucide-react-native/icons/wifi-off";
import colors from "@assets/colors";
import { GUTTER } from "@assets/metrics";
import useOnline from "@hooks/useOnline";
import AppText from "./AppText";
import Glyph from "./Glyph";

const OfflineBanner = () => {
  const { t } = useTranslation();
  if (useOnline()) return null;

  return (
    <View accessible role="alert" style={styles.banner}>
      <Glyph icon={WifiOff} size={16} />
      <AppText variant="strong">{t("common.offline")}</AppText>
      <AppText variant="meta" style={styles.detail}>
        {t("common.offlineDetail")}
      </AppText>
    </View>
  );
};

export default OfflineBanner;

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 6,
    backgroundColor: colors.caution,
  },
  detail: { flexShrink: 1 },
});
