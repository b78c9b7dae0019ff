import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Share from "lucide-react-native/icons/share";
import Card from "@components/Card";
import PillButton from "@components/PillButton";
import SwitchCard from "@components/SwitchCard";
import { formatAmount } from "@core/money";
import { sellingPrice } from "@core/prices";
import { useUsualExport } from "@hooks/useCopies";
import useViewer from "@hooks/useViewer";
import ROUTES from "@navigation/routeNames";
import { announce } from "@utils/announce";

/** Exports at the agency's default markup in one tap. The preview has every other choice. */
const ExportCard = ({ proposal: { rfqId, version, totalNet } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { defaultMarkupPct: markupPct } = useViewer().partner;
  const [whiteLabel, setWhiteLabel] = useState(true);
  const print = useUsualExport({ rfqId, version });
  const price = formatAmount(sellingPrice(totalNet, markupPct));

  const preview = () => navigation.navigate(ROUTES.ClientCopy, { rfqId, version, whiteLabel });
  const showWhatHeldIt = ({ held }) => {
    if (!held) return;
    announce(t("proposal.copy.checkFirst"), "info");
    preview();
  };

  return (
    <Card flat>
      <SwitchCard
        label={t("proposal.copy.whiteLabel")}
        hint={
          whiteLabel
            ? t("proposal.copy.sellsAt", { price, markupPct })
            : t("proposal.copy.whiteLabelOff")
        }
        value={whiteLabel}
        onChange={setWhiteLabel}
        style={styles.switch}
      />
      <View style={styles.buttons}>
        <PillButton
          compact
          kind="quiet"
          title={t(whiteLabel ? "proposal.copy.previewAndMarkup" : "proposal.copy.preview")}
          onPress={preview}
          style={styles.button}
        />
        <PillButton
          compact
          needsServer
          kind="second"
          icon={Share}
          title={t("proposal.copy.export")}
          busy={print.busy}
          onPress={() => print.run({ whiteLabel, markupPct }, { onSuccess: showWhatHeldIt })}
          style={styles.button}
        />
      </View>
    </Card>
  );
};

export default ExportCard;

const styles = StyleSheet.create({
  switch: { padding: 0, borderWidth: 0 },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  button: { flexGrow: 1, maxWidth: "100%" },
});
