import { useState } from "react";
import { useTranslation } from "react-i18next";
import BriefFields from "@components/brief/BriefFields";
import FormField from "@components/FormField";
import FormFrame from "@components/frames/FormFrame";
import PendingFrame from "@components/frames/PendingFrame";
import Notice from "@components/Notice";
import SubmitBar from "@components/SubmitBar";
import { messageBodyField } from "@core/schemas/messages";
import { briefFields } from "@core/schemas/request";
import useBriefForm, { withoutBlanks } from "@hooks/useBriefForm";
import { useAskForChanges, useRequest } from "@hooks/useRequests";
import ROUTES from "@navigation/routeNames";
import { announce } from "@utils/announce";
import { describeTrip } from "@utils/requestText";

const schema = briefFields.extend({ message: messageBodyField });

/** Only what differs, because any new brief makes the server plan the days again. */
function changedFields(before, after) {
  const changed = Object.entries({ freePlaces: 0, singles: 0, ...after }).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name]),
  );
  return changed.length > 0 ? Object.fromEntries(changed) : undefined;
}

const ChangeForm = ({ request, change, navigation }) => {
  const { t } = useTranslation();
  const [{ brief, version }] = useState({
    brief: briefFields.parse(request),
    version: request.version,
  });
  const suggestion = change && t(`proposal.suggest.${Object.keys(change)[0]}`, change);
  const form = useBriefForm({ ...brief, ...change, message: suggestion }, { schema });
  const ask = useAskForChanges(request.id);

  const submit = form.submit(
    {
      run: ({ message, ...wanted }, after) =>
        ask.run({ version, message, brief: changedFields(brief, wanted) }, after),
    },
    {
      onSuccess: () => {
        announce(t("proposal.changesSent", { name: request.managerName }));
        navigation.popTo(ROUTES.RequestView, { rfqId: request.id });
      },
    },
  );

  // Changed fields say what is wanted, so the message for the thread is written from them.
  const send = () => {
    const { message, ...typed } = form.getValues();
    const { data: wanted } = briefFields.safeParse(withoutBlanks(typed));
    if (!message?.trim() && wanted && changedFields(brief, wanted)) {
      form.setValue("message", t("proposal.suggest.brief", { trip: describeTrip(wanted) }));
    }
    return submit();
  };

  return (
    <FormFrame
      title={t("proposal.askForChanges")}
      subtitle={`${request.title} · ${t("proposal.version", { value: version })}`}
      form={form}
      footer={<SubmitBar title={t("proposal.sendChanges")} busy={ask.busy} onPress={send} />}
    >
      <FormField
        form={form}
        name="message"
        lines={4}
        label={t("proposal.changeMessage")}
        placeholder={t("proposal.changeExample")}
        hint={t("proposal.changeHint", { name: request.managerName })}
      />
      <Notice kind="quiet" title={t("proposal.changeBrief")} text={t("proposal.changeBriefText")} />
      <BriefFields form={form} />
    </FormFrame>
  );
};

/** `change` is `{ pax }` or `{ hotelTier }` when the partner took one of the other prices. */
const ChangeRequest = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { rfqId, change } = route.params;
  const query = useRequest(rfqId);
  if (query.data)
    return <ChangeForm request={query.data} change={change} navigation={navigation} />;

  return <PendingFrame title={t("proposal.askForChanges")} query={query} />;
};

export default ChangeRequest;
