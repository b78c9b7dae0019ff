import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import { describeOrigin, roomName } from "@utils/travellerText";
import AppText from "../AppText";
import Avatar from "../Avatar";
import Card from "../Card";

/** `children` go under the details. */
const TravellerRow = ({ traveller, onPress, children }) => {
  const { t } = useTranslation();
  const { fullName, passportNo, roomType } = traveller;

  return (
    <Card flat onPress={onPress} style={styles.row}>
      <Avatar name={fullName || "?"} />
      <View style={styles.words}>
        <View style={styles.top}>
          <AppText variant="strong" style={styles.words}>
            {fullName}
          </AppText>
          {roomType ? (
            <AppText variant="tag" tone="slate">
              {roomName(roomType)}
            </AppText>
          ) : null}
        </View>
        <AppText variant="meta" tone="slate">
          {describeOrigin(traveller)}
        </AppText>
        <AppText variant="meta" tone={passportNo ? "slate" : "note"}>
          {passportNo
            ? t("bookings.manifest.passport", { passportNo })
            : t("bookings.manifest.noPassport")}
        </AppText>
        {children}
      </View>
    </Card>
  );
};

export default TravellerRow;

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 10 },
  top: { flexDirection: "row", alignItems: "baseline", gap: 8 },
  words: { flex: 1, minWidth: 0 },
});
