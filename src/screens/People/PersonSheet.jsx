import { useTranslation } from "react-i18next";
import AppText from "@components/AppText";
import FactRow from "@components/FactRow";
import PillButton from "@components/PillButton";
import Sheet from "@components/Sheet";
import { useChangePerson } from "@hooks/useSetup";
import { announce } from "@utils/announce";

const PersonSheet = ({ visible, person, onClose }) => {
  const { t } = useTranslation();
  const change = useChangePerson();
  const { id, name, email, role, active } = person;
  const otherRole = { member: "admin", admin: "member" }[role];
  const warning = role === "ops" ? "account.people.staffWarning" : "account.people.warning";

  const applying = (changes, done) => ({
    needsServer: true,
    busy: change.busy && Object.keys(changes)[0] in change.input,
    onPress: () => {
      const onSuccess = () => {
        onClose();
        announce(t(done, { name }));
      };
      change.run({ id, ...changes }, { onSuccess });
    },
  });

  return (
    <Sheet visible={visible} title={name} onClose={onClose}>
      <FactRow label={t("auth.email")} value={email} />
      <FactRow label={t("account.people.role")} value={t(`common.role.${role}`)} />
      {active && otherRole && (
        <PillButton
          kind="second"
          title={t(`account.people.make.${otherRole}`)}
          {...applying({ role: otherRole }, "account.people.roleChanged")}
        />
      )}
      {active && <AppText tone="slate">{t(warning)}</AppText>}
      {active ? (
        <PillButton
          kind="danger"
          title={t("account.people.deactivate")}
          {...applying({ active: false }, "account.people.deactivated")}
        />
      ) : (
        <PillButton
          title={t("account.people.restore")}
          {...applying({ active: true }, "account.people.restored")}
        />
      )}
    </Sheet>
  );
};

export default PersonSheet;
