import { useState } from "react";
import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import AppText from "@components/AppText";
import Card from "@components/Card";
import PillButton from "@components/PillButton";
import Section from "@components/Section";

const PREVIEW_CHARS = 700;

/** An email or notes, word for word. A long one opens on request. */
const ClientWords = ({ title, text }) => {
  const { t } = useTranslation();
  const [whole, setWhole] = useState(false);
  if (!text) return null;
  const isCut = !whole && text.length > PREVIEW_CHARS;

  return (
    <Section title={title}>
      <Card flat>
        <AppText selectable>{isCut ? `${text.slice(0, PREVIEW_CHARS).trimEnd()}…` : text}</AppText>
        {isCut && (
          <PillButton
            kind="link"
            title={t("desk.readAll")}
            style={styles.more}
            onPress={() => setWhole(true)}
          />
        )}
      </Card>
    </Section>
  );
};

export default ClientWords;

const styles = StyleSheet.create({
  more: { alignSelf: "flex-start" },
});
