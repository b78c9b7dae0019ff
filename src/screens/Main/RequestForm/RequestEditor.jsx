import { useEffect, useEffectEvent, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Eraser from "lucide-react-native/icons/eraser";
import BriefFields from "@components/brief/BriefFields";
import ConfirmSheet from "@components/ConfirmSheet";
import FormField from "@components/FormField";
import FormFrame from "@components/frames/FormFrame";
import Notice from "@components/Notice";
import RoundButton from "@components/RoundButton";
import SubmitBar from "@components/SubmitBar";
import { requestFields } from "@core/schemas/request";
import useBriefForm from "@hooks/useBriefForm";
import useExtraction, { BLANK_REQUEST } from "@hooks/useExtraction";
import { useSubmitRequest } from "@hooks/useRequests";
import ExtractionOutcome from "./ExtractionOutcome";
import PasteBox from "./PasteBox";
import SourceNote from "./SourceNote";

const RequestEditor = ({ draft, onChange, onStartAgain, onSent }) => {
  const { t } = useTranslation();
  const form = useBriefForm(draft.values, { schema: requestFields, blank: BLANK_REQUEST });
  const values = useWatch({ control: form.control });
  const extraction = useExtraction(form, draft.reading);
  const { reading } = extraction;
  const days = reading?.nights ? reading.nights + 1 : draft.days;
  const send = useSubmitRequest();
  const [clearing, setClearing] = useState(false);
  const typed = JSON.stringify(values);
  const isBlank = Object.entries(BLANK_REQUEST).every(
    ([name, blank]) => JSON.stringify(values[name]) === JSON.stringify(blank),
  );

  const keepDraft = useEffectEvent(() => onChange(isBlank ? null : { values, reading }));
  useEffect(() => {
    keepDraft();
  }, [typed, reading]);

  const open = useEffectEvent(() => draft.extractAtOnce && extraction.extract());
  useEffect(() => {
    open();
  }, []);

  // With no wishes chosen or read, the server reads them from the notes.
  const run = ({ wishes, ...fields }, after) => {
    const hasWishes = [values, reading].some((from) => from && Object.keys(from.wishes).length > 0);
    send.run(hasWishes ? { ...fields, wishes } : fields, after);
  };
  const submit = form.submit({ run }, { onSuccess: onSent });

  const renderNote = (group) => <SourceNote {...{ group, values, extraction }} />;

  return (
    <FormFrame
      title={t("brief.title")}
      action={
        !isBlank && (
          <RoundButton icon={Eraser} label={t("brief.clear")} onPress={() => setClearing(true)} />
        )
      }
      footer={<SubmitBar title={t("brief.submit")} busy={send.busy} onPress={submit} />}
    >
      {draft.isRestored && <Notice kind="quiet" text={t("brief.restored")} />}
      <PasteBox form={form} text={values.rawEmail} extraction={extraction} />
      <ExtractionOutcome values={values} extraction={extraction} />
      <BriefFields form={form} days={days} renderNote={renderNote} />
      <FormField
        form={form}
        name="notes"
        lines={3}
        label={t("brief.notes")}
        placeholder={t("brief.notesHint")}
      />
      {renderNote("notes")}
      <FormField form={form} name="title" label={t("brief.name")} hint={t("brief.nameHint")} />
      <ConfirmSheet
        visible={clearing}
        title={t("brief.clearTitle")}
        text={t("brief.clearText")}
        confirmTitle={t("common.discard")}
        cancelTitle={t("common.keepEditing")}
        danger
        needsServer={false}
        onConfirm={onStartAgain}
        onClose={() => setClearing(false)}
      />
    </FormFrame>
  );
};

export default RequestEditor;
