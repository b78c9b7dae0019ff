import { useTranslation } from "react-i18next";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import ManagerChat from "@components/chat/ManagerChat";
import PageFrame from "@components/frames/PageFrame";
import RoundButton from "@components/RoundButton";
import { useThread } from "@hooks/useThreads";
import useViewer from "@hooks/useViewer";
import { openLink } from "@navigation/openLink";

const ThreadView = ({ route }) => {
  const { t } = useTranslation();
  const { threadId, rfqId } = route.params;
  const viewer = useViewer();
  const thread = useThread(threadId).data;
  const otherSide = viewer.isOps ? thread?.partnerName : viewer.manager.name;
  const subject = rfqId ? t("chat.aboutRequest") : thread?.title;
  const openBooking = () => openLink({ kind: "booking", id: thread.bookingId }, viewer);

  return (
    <PageFrame
      title={otherSide ?? t("chat.title")}
      subtitle={subject}
      action={
        thread?.bookingId ? (
          <RoundButton icon={CalendarCheck} label={t("chat.openBooking")} onPress={openBooking} />
        ) : null
      }
      scroll={false}
    >
      <ManagerChat threadId={threadId} rfqId={rfqId} />
    </PageFrame>
  );
};

export default ThreadView;
