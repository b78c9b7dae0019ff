import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import { formatInstant } from "@utils/display";
import AppText from "../AppText";

/** Who did what to a request, newest first. */
const RequestHistory = ({ history }) => {
  const { t } = useTranslation();

  return (
    <View role="list" style={styles.list}>
      {[...history].reverse().map(({ id, action, actorName, note, createdAt }) => (
        <View key={id} accessible role="listitem">
          <AppText variant="label">{t(`requests.action.${action}`)}</AppText>
          {note ? <AppText>{note}</AppText> : null}
          <AppText variant="meta" tone="slate">
            {`${actorName ?? t("requests.automatic")} · ${formatInstant(createdAt)}`}
          </AppText>
        </View>
      ))}
    </View>
  );
};

export default RequestHistory;

const styles = StyleSheet.create({
  list: { gap: 12 },
});
