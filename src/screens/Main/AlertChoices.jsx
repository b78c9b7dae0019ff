import { Linking, Platform } from "react-native";
import { useTranslation } from "react-i18next";
import BellOff from "lucide-react-native/icons/bell-off";
import AppText from "@components/AppText";
import PageFrame from "@components/frames/PageFrame";
import Notice from "@components/Notice";
import PillButton from "@components/PillButton";
import SwitchCard from "@components/SwitchCard";
import { DEFAULT_ALERTS } from "@core/schemas/accounts";
import { useAlertChoice, useAlertPermission } from "@hooks/useAlertChoices";
import useOnline from "@hooks/useOnline";
import useViewer from "@hooks/useViewer";

/** Only ops are prompted here: a partner's phone asks after their first request. */
const PermissionNote = () => {
  const { t } = useTranslation();
  const { isOps } = useViewer();
  const { permission, asked, ask } = useAlertPermission();
  if (permission === null || permission === "granted") return null;
  const canAsk = isOps && !asked;
  const willAsk = !isOps && permission === "undecided";
  const isBlocked = !canAsk && !willAsk;

  return (
    <>
      <Notice
        icon={BellOff}
        title={t("account.alerts.off")}
        text={t(willAsk ? "account.alerts.afterRequest" : "account.alerts.stillShown")}
      />
      {canAsk && <PillButton title={t("account.alerts.turnOn")} onPress={ask} />}
      {isBlocked && Platform.OS !== "web" && (
        <PillButton
          kind="second"
          title={t("account.alerts.openSettings")}
          onPress={() => Linking.openSettings()}
        />
      )}
    </>
  );
};

const AlertSwitch = ({ kind, audience }) => {
  const { t } = useTranslation();
  const [on, turn] = useAlertChoice(kind);

  return (
    <SwitchCard
      label={t(`account.alerts.kind.${kind}`)}
      hint={t(`account.alerts.hint.${audience}.${kind}`)}
      value={on}
      onChange={turn}
      disabled={!useOnline()}
    />
  );
};

const AlertChoices = () => {
  const { t } = useTranslation();
  const { isOps } = useViewer();
  // Nothing is emailed to ops.
  const kinds = Object.keys(DEFAULT_ALERTS).filter((kind) => !isOps || kind !== "email");

  return (
    <PageFrame title={t("account.alerts.title")}>
      <PermissionNote />
      {kinds.map((kind) => (
        <AlertSwitch key={kind} kind={kind} audience={isOps ? "ops" : "partner"} />
      ))}
      <AppText variant="meta" tone="slate">
        {t("account.alerts.closedApp")}
      </AppText>
    </PageFrame>
  );
};

export default AlertChoices;
