import { useState } from "react";
import { useTranslation } from "react-i18next";
import PageFrame from "@components/frames/PageFrame";
import Skeleton from "@components/Skeleton";
import useDraft from "@hooks/useDraft";
import ROUTES from "@navigation/routeNames";
import { askForAlertsOnce } from "./askForAlerts";
import RequestEditor from "./RequestEditor";

/** A request handed over by another screen waits in front of the saved draft, which is not lost. */
function openingDraft(saved, { text, prefill, days } = {}) {
  if (!text && !prefill) return { ...saved, isRestored: Boolean(saved?.values) };
  const waiting = saved && { values: saved.values, reading: saved.reading };
  return {
    values: { ...prefill, rawEmail: text ?? "" },
    extractAtOnce: Boolean(text),
    days,
    waiting,
  };
}

const DraftedRequest = ({ navigation, params, saved, save }) => {
  const [draft, setDraft] = useState(() => ({ ...openingDraft(saved, params), round: 0 }));
  const { waiting = null } = draft;

  const startAgain = () => {
    save(waiting);
    setDraft({ waiting, round: draft.round + 1 });
  };

  const openRequest = ({ id }) => {
    save(waiting);
    navigation.replace(ROUTES.RequestView, { rfqId: id });
    askForAlertsOnce();
  };

  return (
    <RequestEditor
      key={draft.round}
      draft={draft}
      onChange={(current) => save(current ? { ...current, waiting } : waiting)}
      onStartAgain={startAgain}
      onSent={openRequest}
    />
  );
};

const RequestForm = ({ navigation, route }) => {
  const { t } = useTranslation();
  const [saved, save, loaded] = useDraft("request", null);

  if (!loaded) {
    return (
      <PageFrame title={t("brief.title")}>
        <Skeleton rows={4} />
      </PageFrame>
    );
  }
  return <DraftedRequest {...{ navigation, saved, save }} params={route.params} />;
};

export default RequestForm;
