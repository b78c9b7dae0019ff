import { useState } from "react";
import { useTranslation } from "react-i18next";
import MailCheck from "lucide-react-native/icons/mail-check";
import EmptyNote from "@components/EmptyNote";
import FormField from "@components/FormField";
import FormFrame from "@components/frames/FormFrame";
import PageFrame from "@components/frames/PageFrame";
import PageIntro from "@components/PageIntro";
import PillButton from "@components/PillButton";
import SubmitBar from "@components/SubmitBar";
import { accessRequestSchema } from "@core/schemas/accounts";
import useSchemaForm from "@hooks/useSchemaForm";
import { useAccessRequest } from "@hooks/useSignIn";

const RequestAccess = ({ navigation, route }) => {
  const { t } = useTranslation();
  const ask = useAccessRequest();
  const [sent, setSent] = useState(null);
  const form = useSchemaForm(accessRequestSchema, {
    company: "",
    country: "",
    contactName: "",
    email: route.params.email,
  });
  const submit = form.submit(ask, { onSuccess: (_, values) => setSent(values) });

  if (sent) {
    return (
      <PageFrame>
        <EmptyNote icon={MailCheck} title={t("auth.sentTitle")} text={t("auth.sentText", sent)}>
          <PillButton title={t("auth.backToSignIn")} onPress={() => navigation.goBack()} />
        </EmptyNote>
      </PageFrame>
    );
  }

  return (
    <FormFrame
      form={form}
      footer={<SubmitBar title={t("auth.sendRequest")} busy={ask.busy} onPress={submit} />}
    >
      <PageIntro title={t("auth.requestAccess")} subtitle={t("auth.requestText")} />
      <FormField form={form} name="company" kind="name" label={t("auth.company")} />
      <FormField form={form} name="country" kind="name" label={t("auth.country")} />
      <FormField form={form} name="contactName" kind="name" label={t("auth.contactName")} />
      <FormField
        form={form}
        name="email"
        kind="email"
        label={t("auth.email")}
        onSubmitEditing={submit}
      />
    </FormFrame>
  );
};

export default RequestAccess;
