import { useTranslation } from "react-i18next";
import { z } from "zod";
import CountField from "@components/CountField";
import FormField from "@components/FormField";
import FormFrame from "@components/frames/FormFrame";
import Section from "@components/Section";
import SubmitBar from "@components/SubmitBar";
import { operatorSchema } from "@core/schemas/accounts";
import { linesOf } from "@core/text";
import useRecordForm from "@hooks/useRecordForm";
import { useChangeOperator } from "@hooks/useSetup";
import useViewer from "@hooks/useViewer";
import { announce } from "@utils/announce";

const formSchema = operatorSchema.extend({
  otherNames: z.string().transform(linesOf).pipe(operatorSchema.shape.otherNames),
});

const CompanyForm = ({ navigation }) => {
  const { t } = useTranslation();
  const { operator } = useViewer();
  const change = useChangeOperator();
  const form = useRecordForm(formSchema, {
    ...operator,
    otherNames: operator.otherNames.join("\n"),
  });
  const field = (name) => ({ form, name, label: t(`setup.company.field.${name}`) });

  const submit = form.submitChanges(change, {
    onSuccess: () => {
      announce(t("setup.company.saved"));
      navigation.goBack();
    },
  });

  return (
    <FormFrame
      title={t("setup.menu.CompanyForm.title")}
      form={form}
      footer={<SubmitBar title={t("common.save")} busy={change.busy} onPress={submit} />}
    >
      <FormField {...field("name")} kind="name" />
      <FormField {...field("otherNames")} lines={2} hint={t("setup.company.otherNamesHint")} />
      <FormField
        {...field("timeZone")}
        autoCapitalize="none"
        autoCorrect={false}
        hint={t("setup.company.timeZoneHint")}
      />
      <Section title={t("setup.company.contact")} gap={14}>
        <FormField {...field("email")} kind="email" />
        <FormField {...field("phone")} inputMode="tel" />
        <FormField {...field("website")} inputMode="url" autoCapitalize="none" />
      </Section>
      <Section title={t("setup.company.quotes")} gap={14}>
        <FormField {...field("quoteValidDays")} as={CountField} min={1} max={90} />
        <FormField {...field("terms")} lines={9} hint={t("setup.company.termsHint")} />
      </Section>
    </FormFrame>
  );
};

export default CompanyForm;
