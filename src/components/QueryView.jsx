import { useTranslation } from "react-i18next";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { translateMessage } from "@locales/setup";
import EmptyNote from "./EmptyNote";
import PillButton from "./PillButton";
import Skeleton from "./Skeleton";

/** Calls `children` with a query's data, cached or fresh, and otherwise says why there is none. */
const QueryView = ({ query, skeleton = <Skeleton />, children }) => {
  const { t } = useTranslation();
  const isGone = query.error?.status === 404;

  if (query.data !== undefined && !isGone) return children?.(query.data);
  if (query.fetchStatus === "paused") {
    return (
      <EmptyNote icon={WifiOff} title={t("common.notSaved")} text={t("common.notSavedText")} />
    );
  }
  if (!query.isError) return skeleton;

  return (
    <EmptyNote
      icon={CircleAlert}
      title={t("common.loadFailed")}
      text={translateMessage(query.error.message)}
    >
      <PillButton
        kind="second"
        title={t("common.tryAgain")}
        busy={query.isFetching}
        onPress={() => query.refetch()}
      />
    </EmptyNote>
  );
};

export default QueryView;
