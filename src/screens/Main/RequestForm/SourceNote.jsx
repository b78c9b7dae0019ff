import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import MailSearch from "lucide-react-native/icons/mail-search";
import { summaryOf } from "@components/brief/wishLabels";
import IconLine from "@components/IconLine";
import Notice from "@components/Notice";
import PillButton from "@components/PillButton";
import StatusChip from "@components/StatusChip";
import { standingOf } from "@hooks/useExtraction";

/** Under a field: the email's words for it, any guess, and a way back to them after an edit. */
const SourceNote = ({ group, values, extraction: { reading, adopt } }) => {
  const { t } = useTranslation();
  const standing = standingOf(group, values, reading);
  if (!reading) return null;

  const quotes = reading.evidence[group]?.map((words) => t("brief.quoted", { words })).join(", ");
  const unquoted = group === "wishes" ? summaryOf(t, reading) : reading.notes;
  const guess = reading.guesses[group];
  const [unknown, named] =
    group === "destinations" ? [reading.unknownPlaces, reading.doubtfulPlaces] : [[], []];
  const doubtful = named.filter((place) => !values.destinations.includes(place));

  return (
    <>
      {standing === "read" && quotes && (
        <View style={styles.line}>
          <IconLine icon={MailSearch} text={quotes} numberOfLines={3} style={styles.quotes} />
          {guess && <StatusChip kind="warn" title={t(`brief.guess.${guess}`)} />}
        </View>
      )}
      {standing === "differs" && (
        <View style={styles.offer}>
          <IconLine
            icon={MailSearch}
            text={t("brief.emailSays", { words: quotes ?? unquoted })}
            numberOfLines={3}
            style={styles.offered}
          />
          <PillButton
            kind="link"
            title={t("brief.use")}
            label={t(`brief.useFor.${group}`)}
            onPress={() => adopt(group)}
          />
        </View>
      )}
      {doubtful.length > 0 && (
        <Notice text={t("brief.doubtfulPlaces", { places: doubtful.join(", ") })} />
      )}
      {unknown.length > 0 && (
        <Notice kind="warn" text={t("brief.unknownPlaces", { places: unknown.join(", ") })} />
      )}
    </>
  );
};

export default SourceNote;

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 8 },
  quotes: { flexShrink: 1 },
  offer: { flexDirection: "row", alignItems: "center", gap: 12 },
  offered: { flex: 1 },
});
