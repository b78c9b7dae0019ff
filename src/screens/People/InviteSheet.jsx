import { useTranslation } from "react-i18next";
import ChoiceField from "@components/ChoiceField";
import FormField from "@components/FormField";
import PillButton from "@components/PillButton";
import Sheet from "@components/Sheet";
import { invitationSchema, personSchema } from "@core/schemas/accounts";
import useSchemaForm from "@hooks/useSchemaForm";
import { useInvite } from "@hooks/useSetup";
import { announceInvitation } from "@utils/announceInvitation";

/** What was typed stays when the sheet is closed, until an invitation is sent. */
const InviteSheet = ({ visible, title, partnerId, onClose }) => {
  const { t } = useTranslation();
  const invite = useInvite(partnerId);
  const schema = partnerId ? invitationSchema : personSchema;
  const form = useSchemaForm(schema, { name: "", email: "", role: "member" });
  const roles = ["member", "admin"].map((value) => ({ value, label: t(`common.role.${value}`) }));

  const submit = form.submit(invite, {
    onSuccess: (person) => {
      onClose();
      form.reset();
      announceInvitation(person, person.email);
    },
  });

  return (
    <Sheet
      visible={visible}
      title={title}
      onClose={onClose}
      footer={
        <PillButton
          title={t("account.people.send")}
          busy={invite.busy}
          needsServer
          onPress={submit}
        />
      }
    >
      <FormField form={form} name="name" kind="name" label={t("account.people.name")} />
      <FormField form={form} name="email" kind="email" autoComplete="off" label={t("auth.email")} />
      {partnerId && (
        <FormField
          form={form}
          name="role"
          as={ChoiceField}
          label={t("account.people.role")}
          hint={t("account.people.roleHint")}
          options={roles}
        />
      )}
    </Sheet>
  );
};

export default InviteSheet;
