import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import Sparkles from "lucide-react-native/icons/sparkles";
import FormField from "@components/FormField";
import PillButton from "@components/PillButton";
import { readClipboard } from "@device/clipboard";
import { announce } from "@utils/announce";

const PasteBox = ({ form, text, extraction }) => {
  const { t } = useTranslation();
  const isEmpty = text.trim() === "";

  const paste = async () => {
    const copied = await readClipboard();
    if (copied) form.setValue("rawEmail", copied);
    else announce(t("brief.nothingCopied"), "error");
  };

  return (
    <View style={styles.box}>
      <FormField
        form={form}
        name="rawEmail"
        lines={4}
        label={t("brief.email")}
        placeholder={t("brief.emailHint")}
        autoCorrect={false}
      />
      <View style={styles.buttons}>
        {isEmpty && (
          <PillButton
            compact
            kind="second"
            icon={ClipboardPaste}
            title={t("brief.paste")}
            onPress={paste}
            style={styles.button}
          />
        )}
        <PillButton
          compact
          needsServer
          kind="second"
          icon={Sparkles}
          title={t("brief.extract")}
          disabled={isEmpty}
          busy={extraction.busy}
          onPress={extraction.extract}
          style={styles.button}
        />
      </View>
    </View>
  );
};

export default PasteBox;

const styles = StyleSheet.create({
  box: { gap: 10 },
  buttons: { flexDirection: "row", gap: 10 },
  button: { flex: 1 },
});
