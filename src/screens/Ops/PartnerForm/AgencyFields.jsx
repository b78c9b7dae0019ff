import { useTranslation } from "react-i18next";
import FormField from "@components/FormField";
import SelectField from "@components/SelectField";
import TierField from "@components/TierField";
import { usePeople } from "@hooks/useSetup";
import useViewer from "@hooks/useViewer";

const AgencyFields = ({ form }) => {
  const { t } = useTranslation();
  const viewer = useViewer();
  const others = usePeople().items.filter(({ id, active }) => active && id !== viewer.id);
  const managers = [viewer, ...others].map(({ id, name, email }) => ({
    value: id,
    label: name,
    detail: email,
  }));
  const isHandedOver = form.watch("managerId") !== viewer.id;

  return (
    <>
      <FormField form={form} name="companyName" kind="name" label={t("auth.company")} />
      <FormField form={form} name="country" kind="name" label={t("auth.country")} />
      <FormField form={form} name="tier" as={TierField} />
      <FormField
        form={form}
        name="managerId"
        as={SelectField}
        label={t("common.role.ops")}
        options={managers}
        hint={isHandedOver ? t("setup.partner.handOver") : undefined}
      />
    </>
  );
};

export default AgencyFields;
