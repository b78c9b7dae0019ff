import { useState } from "react";
import { useTranslation } from "react-i18next";
import CodeField, { CODE_LENGTH } from "@components/CodeField";
import FormField from "@components/FormField";
import FormFrame from "@components/frames/FormFrame";
import PageIntro from "@components/PageIntro";
import PillButton from "@components/PillButton";
import SubmitBar from "@components/SubmitBar";
import { signInSchema } from "@core/schemas/accounts";
import useNow from "@hooks/useNow";
import useSchemaForm from "@hooks/useSchemaForm";
import { useSignIn } from "@hooks/useSignIn";
import { announce } from "@utils/announce";

const RESEND_AFTER_SECONDS = 30;

const ResendLink = ({ email }) => {
  const { t } = useTranslation();
  const resend = useSignIn();
  const [sentAt, setSentAt] = useState(Date.now);
  const waited = Math.max(0, Math.floor((useNow(1000) - sentAt) / 1000));
  const seconds = RESEND_AFTER_SECONDS - waited;

  const onSuccess = () => {
    setSentAt(Date.now());
    announce(t("auth.codeResent"));
  };

  return (
    <PillButton
      kind="link"
      title={seconds > 0 ? t("auth.resendIn", { seconds }) : t("auth.resend")}
      disabled={seconds > 0}
      busy={resend.busy}
      needsServer
      onPress={() => resend.run({ email }, { onSuccess })}
    />
  );
};

const CodeEntry = ({ route }) => {
  const { t } = useTranslation();
  const { email, delivery } = route.params;
  const signIn = useSignIn();
  const form = useSchemaForm(signInSchema, { email, code: "" });
  const submit = form.submit(signIn);
  const emailed = delivery === "email";

  const typeCode = (code) => {
    form.setValue("code", code);
    form.clearErrors("code");
    if (code.length === CODE_LENGTH) submit();
  };

  return (
    <FormFrame
      footer={<SubmitBar title={t("auth.continue")} busy={signIn.busy} onPress={submit} />}
    >
      <PageIntro
        title={t("auth.codeTitle")}
        subtitle={t(emailed ? "auth.codeEmailed" : "auth.codeFromManager", { email })}
      />
      <FormField
        form={form}
        name="code"
        as={CodeField}
        label={t("auth.code")}
        onChange={typeCode}
      />
      {emailed && <ResendLink email={email} />}
    </FormFrame>
  );
};

export default CodeEntry;
