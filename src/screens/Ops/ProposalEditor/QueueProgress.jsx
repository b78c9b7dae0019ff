import { View } from "react-native";
import { useTranslation } from "react-i18next";
import CircleCheck from "lucide-react-native/icons/circle-check";
import IconLine from "@components/IconLine";
import { useQueue } from "@hooks/useReviewDesk";

/** What became of the last request, and how many are left. */
const QueueProgress = ({ news }) => {
  const { t } = useTranslation();
  const { items, hasNextPage } = useQueue();
  const left = t(hasNextPage ? "desk.waitingOver" : "desk.waiting", { count: items.length });

  return (
    <View accessible role="alert" aria-live="polite">
      <IconLine icon={CircleCheck} tone="good" text={`${news} · ${left}`} />
    </View>
  );
};

export default QueueProgress;
