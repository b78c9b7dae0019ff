import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import { radii } from "@assets/metrics";
import PackageCover from "@components/cards/PackageCover";
import ChoiceField from "@components/ChoiceField";
import FieldShell from "@components/FieldShell";
import PillButton from "@components/PillButton";
import { SCENES } from "@core/schemas/catalogueTables";
import { MAX_COVER_MB } from "@core/schemas/package";
import { pickFile } from "@device/filePicker";
import { useSetCoverPhoto } from "@hooks/usePackageDesk";
import { translateMessage } from "@locales/setup";
import { announceFailure } from "@utils/announce";

const PhotoButtons = ({ stored }) => {
  const { t } = useTranslation();
  const photo = useSetCoverPhoto(stored.id);
  const send = (file) => photo.run(file, { onError: () => true });
  const choose = () => pickFile("image").then((file) => file && send(file), announceFailure);

  return (
    <FieldShell
      hint={t("packages.photoHint", { size: MAX_COVER_MB })}
      error={translateMessage(photo.error?.message)}
    >
      <PillButton
        kind="second"
        compact
        needsServer
        busy={photo.busy}
        title={stored.coverUrl ? t("packages.replacePhoto") : t("packages.uploadPhoto")}
        onPress={choose}
      />
      {stored.coverUrl ? (
        <PillButton
          kind="link"
          needsServer
          title={t("packages.removePhoto")}
          onPress={() => send(null)}
        />
      ) : null}
    </FieldShell>
  );
};

/** The value is the drawn scene. A photo belongs to a `stored` package, and is saved at once. */
const CoverField = ({ stored, value, onChange }) => {
  const { t } = useTranslation();

  return (
    <>
      <PackageCover item={{ ...stored, scene: value }} style={styles.cover} />
      <ChoiceField
        label={t("packages.scene")}
        hint={stored ? undefined : t("packages.photoLater")}
        options={SCENES.map((scene) => ({ value: scene, label: t(`packages.scenes.${scene}`) }))}
        value={value}
        onChange={onChange}
      />
      {stored && <PhotoButtons stored={stored} />}
    </>
  );
};

export default CoverField;

const styles = StyleSheet.create({
  cover: { aspectRatio: 2, borderRadius: radii.card },
});
