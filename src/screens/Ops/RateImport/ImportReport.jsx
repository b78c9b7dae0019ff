import { View } from "react-native";
import { useTranslation } from "react-i18next";
import AppText from "@components/AppText";
import Card from "@components/Card";
import MenuRow from "@components/MenuRow";
import Notice from "@components/Notice";
import Section from "@components/Section";
import StatusChip from "@components/StatusChip";
import { translateMessage } from "@locales/setup";
import { tableLabel } from "@utils/rateText";

const CHANGE_KINDS = { added: "good", changed: "info", removed: "bad" };

const ImportReport = ({ report }) => {
  const { t } = useTranslation();
  const { tables, errors, errorCount, changes, changeCount, ignoredSheets } = report;
  const ignored = [...ignoredSheets, ...tables.flatMap((it) => it.ignoredColumns)];

  const whereIs = ({ table, row, column }) =>
    [tableLabel(table), row && t("rates.row", { row }), column].filter(Boolean).join(" · ");

  const describeEdit = ({ label, from, to }) =>
    t("rates.edited", { label, from: from || t("rates.empty"), to: to || t("rates.empty") });

  const more = (count) => count > 0 && <AppText tone="slate">{t("rates.more", { count })}</AppText>;

  if (errorCount > 0) {
    return (
      <>
        <Notice
          kind="bad"
          title={t("rates.errors", { count: errorCount })}
          text={t("rates.errorsText")}
        />
        {errors.map((error, index) => (
          <Card flat key={index}>
            <AppText variant="strong">{whereIs(error)}</AppText>
            <AppText>{translateMessage(error.message)}</AppText>
          </Card>
        ))}
        {more(errorCount - errors.length)}
      </>
    );
  }

  return (
    <>
      {changeCount === 0 && <Notice kind="good" text={t("rates.nothingNew")} />}
      {tables
        .filter((it) => it.added + it.changed + it.removed > 0)
        .map((it) => (
          <Notice
            key={it.table}
            kind={it.removed > 0 ? "warn" : "good"}
            title={tableLabel(it.table)}
            text={t("rates.counts", it)}
          />
        ))}
      {ignored.length > 0 && (
        <Notice kind="warn" text={t("rates.ignored", { names: ignored.join(", ") })} />
      )}
      {changeCount > 0 && (
        <Section title={t("rates.changes")} gap={8}>
          {changes.map((change, index) => (
            <MenuRow
              key={index}
              title={change.title}
              detail={change.fields.map(describeEdit).join("; ") || whereIs(change)}
              trailing={
                <View>
                  <StatusChip
                    kind={CHANGE_KINDS[change.kind]}
                    title={t(`rates.change.${change.kind}`)}
                  />
                </View>
              }
            />
          ))}
          {more(changeCount - changes.length)}
        </Section>
      )}
    </>
  );
};

export default ImportReport;
