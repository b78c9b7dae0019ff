import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import AppText from "@components/AppText";
import FormField from "@components/FormField";
import FormFrame from "@components/frames/FormFrame";
import Section from "@components/Section";
import SubmitBar from "@components/SubmitBar";
import { newPartnerSchema } from "@core/schemas/accounts";
import useSchemaForm from "@hooks/useSchemaForm";
import { useAddPartner } from "@hooks/useSetup";
import useViewer from "@hooks/useViewer";
import { announceInvitation } from "@utils/announceInvitation";
import AgencyFields from "./AgencyFields";

const NewPartner = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const add = useAddPartner();
  const form = useSchemaForm(newPartnerSchema, {
    companyName: "",
    country: "",
    tier: "none",
    managerId: useViewer().id,
    admin: { name: "", email: "" },
  });

  const submit = form.submit(add, {
    onSuccess: (partner, { admin }) => {
      announceInvitation(partner, admin.email);
      navigation.goBack();
    },
  });

  return (
    <FormFrame
      title={t("setup.partner.add")}
      form={form}
      footer={
        <SubmitBar title={t("setup.partner.addAndInvite")} busy={add.busy} onPress={submit} />
      }
    >
      <AgencyFields form={form} />
      <Section title={t("setup.partner.admin")} gap={12}>
        <AppText tone="slate">{t("setup.partner.adminText")}</AppText>
        <FormField form={form} name="admin.name" kind="name" label={t("account.people.name")} />
        <FormField
          form={form}
          name="admin.email"
          kind="email"
          autoComplete="off"
          label={t("auth.email")}
        />
      </Section>
    </FormFrame>
  );
};

export default NewPartner;
