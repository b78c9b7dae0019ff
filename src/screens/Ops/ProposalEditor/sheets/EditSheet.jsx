import { useTranslation } from "react-i18next";
import FormSheet from "@components/FormSheet";
import { useDraftEdit } from "@hooks/useReviewDesk";
import useOpenedDraft from "./useOpenedDraft";

/** A form whose values `toEdit` turns into one edit of the draft. */
const EditSheet = ({ sheet, proposal, form, title, saveTitle, toEdit, children }) => {
  const { t } = useTranslation();
  const { opened, onError } = useOpenedDraft(proposal);
  const change = useDraftEdit(opened);
  const action = { run: (values, after) => change.run(toEdit(values), after) };

  const submit = {
    title: saveTitle ?? t("common.save"),
    busy: change.busy,
    onPress: form.submit(action, { onSuccess: sheet.onClose, onError }),
  };

  return (
    <FormSheet {...sheet} title={title} form={form} submit={submit}>
      {children}
    </FormSheet>
  );
};

export default EditSheet;
