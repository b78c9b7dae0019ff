import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Upload from "lucide-react-native/icons/upload";
import ChoiceField from "@components/ChoiceField";
import FileField from "@components/FileField";
import FormField from "@components/FormField";
import { CURRENCY } from "@core/money";
import { DOCUMENT_KINDS, documentFormSchema } from "@core/schemas/bookingActions";
import { pickFile } from "@device/filePicker";
import { useAddDocument } from "@hooks/useBookings";
import usePickedFileCleanup from "@hooks/usePickedFileCleanup";
import useSchemaForm from "@hooks/useSchemaForm";
import FormButton from "./FormButton";

const BLANK = { kind: "voucher", file: null, title: "", amount: "" };

const UploadDocument = ({ bookingId }) => {
  const { t } = useTranslation();
  const form = useSchemaForm(documentFormSchema, BLANK);
  const [kind, file] = useWatch({ control: form.control, name: ["kind", "file"] });
  usePickedFileCleanup(file);

  const kinds = DOCUMENT_KINDS.map((value) => ({
    value,
    label: t(`bookings.documents.kind.${value}`),
  }));

  return (
    <FormButton
      button={{ title: t("bookings.documents.upload"), icon: Upload }}
      confirmTitle={t("bookings.documents.confirm")}
      done={t("bookings.documents.uploaded")}
      form={form}
      startValues={BLANK}
      action={useAddDocument(bookingId)}
    >
      <FormField
        form={form}
        name="kind"
        as={ChoiceField}
        label={t("bookings.documents.kindLabel")}
        options={kinds}
      />
      <FormField
        form={form}
        name="file"
        as={FileField}
        label={t("bookings.file")}
        hint={t("bookings.documents.fileHint")}
        pick={() => pickFile("document")}
      />
      <FormField
        form={form}
        name="title"
        label={t("bookings.documents.title")}
        placeholder={t(`bookings.documents.kind.${kind}`)}
      />
      <FormField
        form={form}
        name="amount"
        kind="decimal"
        unit={CURRENCY}
        label={t("bookings.documents.amount")}
      />
    </FormButton>
  );
};

export default UploadDocument;
