import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import BadgeDollarSign from "lucide-react-native/icons/badge-dollar-sign";
import MenuRow from "@components/MenuRow";
import Notice from "@components/Notice";
import LineSheet from "./sheets/LineSheet";

export const Finding = ({ finding: { severity, message, day }, showDay = true }) => {
  const { t } = useTranslation();
  const title = showDay && day ? t("desk.day", { day }) : undefined;
  return <Notice kind={severity === "hard" ? "bad" : "warn"} title={title} text={message} />;
};

/** What the checker found, with a way straight to each line that still needs a price. */
const Checks = ({ proposal: { findings, lines, overrideReason }, editable, openSheet }) => {
  const { t } = useTranslation();
  if (findings.length === 0) {
    return <Notice kind="good" title={t("desk.checksPassed")} text={t("desk.checksText")} />;
  }
  const unpriced = editable ? lines.filter(({ unit }) => unit === null) : [];

  return (
    <View style={styles.list}>
      {findings.map((finding, index) => (
        <Finding key={index} finding={finding} />
      ))}
      {unpriced.map((line) => (
        <MenuRow
          key={line.id}
          icon={BadgeDollarSign}
          title={t("desk.setPrice")}
          detail={line.label}
          onPress={() => openSheet(LineSheet, { line })}
        />
      ))}
      {overrideReason ? <Notice title={t("desk.approvedAnyway")} text={overrideReason} /> : null}
    </View>
  );
};

export default Checks;

const styles = StyleSheet.create({
  list: { gap: 8 },
});
