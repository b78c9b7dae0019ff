import { useTranslation } from "react-i18next";
import MessageCircle from "lucide-react-native/icons/message-circle";
import useViewer from "@hooks/useViewer";
import EmptyNote from "../EmptyNote";
import Conversation from "./Conversation";

/** A conversation between a partner and their manager, seen from either side. */
const ManagerChat = ({ threadId, rfqId }) => {
  const { t } = useTranslation();
  const { isOps, manager } = useViewer();
  const text = isOps ? t("chat.emptyForOps") : t("chat.emptyForPartner", { name: manager.name });

  return (
    <Conversation
      key={threadId}
      threadId={threadId}
      rfqId={rfqId}
      renderEmpty={() => <EmptyNote icon={MessageCircle} title={t("chat.empty")} text={text} />}
    />
  );
};

export default ManagerChat;
