import ManagerChat from "@components/chat/ManagerChat";

const ChatPane = ({ booking }) => <ManagerChat threadId={booking.threadId} />;

export default ChatPane;
