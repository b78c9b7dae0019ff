import { StyleSheet } from "react-native";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import useViewer from "@hooks/useViewer";
import ROUTES from "@navigation/routeNames";
import PillButton from "../PillButton";

/** Opens a booking's chat over the present screen, so that what was entered there is kept. */
const AskManagerLink = ({ threadId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (useViewer().isOps) return null;
  return (
    <PillButton
      kind="link"
      title={t("bookings.manifest.askManager")}
      style={styles.link}
      onPress={() => navigation.navigate(ROUTES.ThreadView, { threadId })}
    />
  );
};

export default AskManagerLink;

const styles = StyleSheet.create({
  link: { alignSelf: "flex-start" },
});
