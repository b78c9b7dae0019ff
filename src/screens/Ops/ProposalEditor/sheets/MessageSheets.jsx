import { useTranslation } from "react-i18next";
import FormField from "@components/FormField";
import FormSheet from "@components/FormSheet";
import { declineSchema, questionSchema } from "@core/schemas/requestActions";
import { useRequestAction } from "@hooks/useRequests";
import useSchemaForm from "@hooks/useSchemaForm";

/** One text for the partner, sent with an action. `about` picks the wording. */
const MessageSheet = ({ sheet, request, about, action, schema, name, kind }) => {
  const { t } = useTranslation();
  const partner = request.partnerName;
  const form = useSchemaForm(schema, { [name]: "" });
  const sending = useRequestAction(request.id, action, { done: t(`desk.other.${about}.done`) });

  const submit = {
    kind,
    title: t(`desk.other.${about}.send`),
    busy: sending.busy,
    onPress: form.submit(sending, { onSuccess: sheet.onClose }),
  };

  return (
    <FormSheet {...sheet} title={t(`desk.other.${about}.title`)} form={form} submit={submit}>
      <FormField
        form={form}
        name={name}
        lines={4}
        label={t(`desk.other.${about}.label`)}
        hint={t(`desk.other.${about}.hint`, { partner })}
      />
    </FormSheet>
  );
};

export const QuestionSheet = (props) => (
  <MessageSheet {...props} about="ask" action="questions" schema={questionSchema} name="message" />
);

export const DeclineSheet = (props) => (
  <MessageSheet
    {...props}
    about="decline"
    action="decline"
    schema={declineSchema}
    name="reason"
    kind="danger"
  />
);
