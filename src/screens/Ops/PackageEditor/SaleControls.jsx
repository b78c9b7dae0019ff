import { StyleSheet, View } from "react-native";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import ConfirmButton from "@components/ConfirmButton";
import PillButton from "@components/PillButton";
import StatusChip from "@components/StatusChip";
import { useCopyPackage, useSetOnSale } from "@hooks/usePackageDesk";
import ROUTES from "@navigation/routeNames";

/** These act on the stored package, so copying or selling it waits until changes are saved. */
const SaleControls = ({ stored: { id, active }, hasChanges }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sale = useSetOnSale(id);
  const copy = useCopyPackage();
  const button = { compact: true, needsServer: true };

  const openCopy = (made) => navigation.replace(ROUTES.PackageEditor, { packageId: made.id });

  return (
    <View style={styles.row}>
      <View style={styles.status}>
        <StatusChip
          kind={active ? "good" : "quiet"}
          title={active ? t("packages.shelf.onSale") : t("packages.shelf.retired")}
        />
      </View>
      <PillButton
        {...button}
        kind="quiet"
        title={t("packages.copy")}
        disabled={hasChanges}
        busy={copy.busy}
        onPress={() => copy.run(id, { onSuccess: openCopy })}
      />
      {active ? (
        <ConfirmButton
          button={{ compact: true, kind: "danger", title: t("packages.retire") }}
          title={t("packages.retireTitle")}
          text={t("packages.retireText")}
          confirmTitle={t("packages.retireConfirm")}
          danger
          action={sale}
          input={false}
        />
      ) : (
        <PillButton
          {...button}
          kind="second"
          title={t("packages.putOnSale")}
          disabled={hasChanges}
          busy={sale.busy}
          onPress={() => sale.run(true)}
        />
      )}
    </View>
  );
};

export default SaleControls;

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 8 },
  status: { flexGrow: 1 },
});
