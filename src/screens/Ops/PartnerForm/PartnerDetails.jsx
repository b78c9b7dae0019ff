import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import FormFrame from "@components/frames/FormFrame";
import PendingFrame from "@components/frames/PendingFrame";
import Section from "@components/Section";
import SubmitBar from "@components/SubmitBar";
import { partnerSchema } from "@core/schemas/accounts";
import useRecordForm from "@hooks/useRecordForm";
import { useChangePartner, usePartner } from "@hooks/useSetup";
import { announce } from "@utils/announce";
import Roster from "../../People/Roster";
import AgencyFields from "./AgencyFields";

const DetailsForm = ({ partner }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const change = useChangePartner(partner.id);
  const form = useRecordForm(partnerSchema, partner);

  const submit = form.submitChanges(change, {
    onSuccess: ({ companyName }) => {
      announce(t("setup.partner.saved", { companyName }));
      navigation.goBack();
    },
  });

  return (
    <FormFrame
      title={partner.companyName}
      form={form}
      footer={<SubmitBar title={t("common.save")} busy={change.busy} onPress={submit} />}
    >
      <AgencyFields form={form} />
      <Section title={t("setup.partner.people")}>
        <Roster partnerId={partner.id} inviteTitle={t("setup.partner.invite")} />
      </Section>
    </FormFrame>
  );
};

const PartnerDetails = ({ partnerId }) => {
  const { t } = useTranslation();
  const query = usePartner(partnerId);
  if (query.data) return <DetailsForm partner={query.data} />;
  return <PendingFrame title={t("setup.partner.title")} query={query} />;
};

export default PartnerDetails;
