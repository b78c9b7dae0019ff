import ROUTES from "@navigation/routeNames";
import { useUnreadThreads } from "./useThreads";
import useViewer from "./useViewer";

const unreadIn = (threads) => threads.reduce((sum, { unread }) => sum + unread, 0);

/** Unread messages behind each tab, by route name. */
export default function useTabCounts() {
  const threads = useUnreadThreads();
  if (useViewer().isOps) return { [ROUTES.ManagerInbox]: unreadIn(threads) };
  return {
    [ROUTES.AskAi]: unreadIn(threads.filter(({ bookingId }) => !bookingId)),
    [ROUTES.BookingList]: unreadIn(threads.filter(({ bookingId }) => bookingId)),
  };
}
