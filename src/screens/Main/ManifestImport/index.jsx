import { useState } from "react";
import { useTranslation } from "react-i18next";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import AppText from "@components/AppText";
import TravellerRow from "@components/cards/TravellerRow";
import EmptyNote from "@components/EmptyNote";
import FileField from "@components/FileField";
import PageFrame from "@components/frames/PageFrame";
import Notice from "@components/Notice";
import PagedList from "@components/PagedList";
import SubmitBar from "@components/SubmitBar";
import { pickFile } from "@device/filePicker";
import { useBooking } from "@hooks/useBookings";
import { useImportManifest, useManifestPreview } from "@hooks/useManifest";
import usePickedFileCleanup from "@hooks/usePickedFileCleanup";
import { translateMessage } from "@locales/setup";
import { announce } from "@utils/announce";
import { uniqueKey } from "@utils/uniqueKey";
import Questions from "./Questions";

const PreviewRow = ({ item, isQuestioned }) => {
  const { t } = useTranslation();
  const fields = item.changed
    .map((name) => t(`bookings.traveller.${name}`).toLowerCase())
    .join(", ");
  const verdict = isQuestioned ? "questioned" : item.verdict;

  return (
    <TravellerRow traveller={item.traveller}>
      {verdict !== "new" && (
        <AppText variant="tag" tone={isQuestioned ? "bad" : "note"}>
          {t(`bookings.import.verdict.${verdict}`, { row: item.row, fields })}
        </AppText>
      )}
    </TravellerRow>
  );
};

const ManifestImport = ({ route, navigation }) => {
  const { t } = useTranslation();
  const { bookingId } = route.params;
  const booking = useBooking(bookingId).data;
  const [file, setFile] = useState(null);
  const [answers, setAnswers] = useState({});
  const query = useManifestPreview(bookingId, file, answers);
  const importing = useImportManifest(bookingId);
  usePickedFileCleanup(file);

  const {
    travellers = [],
    outcomes = [],
    questions = [],
    skippedRows = [],
    skippedSheets = [],
  } = query.data ?? {};
  const rows = outcomes.map((outcome, index) => ({
    ...outcome,
    id: String(index),
    traveller: travellers[index],
  }));
  const countOf = (verdict) => outcomes.filter((outcome) => outcome.verdict === verdict).length;
  const summary = ["new", "update", "repeat"]
    .filter(countOf)
    .map((verdict) => t(`bookings.import.count.${verdict}`, { count: countOf(verdict) }))
    .join(", ");
  const isClear = query.isSuccess && questions.length === 0;
  const refusal = query.error?.status >= 400 && query.error.status < 500 ? query.error : null;

  const choose = (picked) => {
    setFile({ ...picked, pickId: uniqueKey() });
    setAnswers({});
  };

  const finish = ({ added, updated }) => {
    announce(t("bookings.import.done", { count: added + updated }));
    navigation.goBack();
  };

  const header = (
    <>
      <FileField
        label={t("bookings.file")}
        hint={t("bookings.import.fileHint")}
        error={translateMessage(refusal?.message)}
        value={file}
        onChange={choose}
        pick={() => pickFile("table")}
      />
      <Questions
        questions={questions}
        answers={answers}
        onAnswer={setAnswers}
        threadId={booking?.threadId}
      />
      {isClear && <Notice kind="good" title={summary} text={t("bookings.import.check")} />}
      {skippedRows.length > 0 && (
        <AppText variant="meta" tone="slate">
          {t("bookings.import.skipped", {
            count: skippedRows.length,
            rows: skippedRows.join(", "),
          })}
        </AppText>
      )}
      {skippedSheets.length > 0 && (
        <Notice
          kind="warn"
          text={t("bookings.import.skippedSheets", {
            count: skippedSheets.length,
            sheets: skippedSheets.join(", "),
          })}
        />
      )}
    </>
  );

  return (
    <PageFrame
      title={t("bookings.import.title")}
      subtitle={booking?.title}
      scroll={false}
      footer={
        <SubmitBar
          title={t("bookings.import.confirm")}
          disabled={!isClear || query.isPlaceholderData || countOf("repeat") === rows.length}
          busy={importing.busy}
          onPress={() => importing.run({ file, ...answers }, { onSuccess: finish })}
        />
      }
    >
      <PagedList
        query={query}
        items={rows}
        gap={8}
        header={header}
        renderItem={({ item }) => (
          <PreviewRow
            item={item}
            isQuestioned={questions.some((question) => question.rows.includes(item.row))}
          />
        )}
        {...((!file || refusal) && {
          onRefresh: undefined,
          ListEmptyComponent: (
            <EmptyNote
              icon={FileSpreadsheet}
              title={t("bookings.import.intro")}
              text={t("bookings.import.introText")}
            />
          ),
        })}
      />
    </PageFrame>
  );
};

export default ManifestImport;
