import ROUTES from "@navigation/routeNames";
import { useQueue } from "./useReviewDesk";
import { useUnreadThreads } from "./useThreads";
import useViewer from "./useViewer";

const unreadIn = (threads) => threads.reduce((sum, { unread }) => sum + unread, 0);

/** What waits behind each tab, by route name. */
export default function useTabCounts() {
  const threads = useUnreadThreads();
  const { isOps } = useViewer();
  const toReview = useQueue({ enabled: isOps }).items;
  const flagged = useQueue({ enabled: isOps, flagged: true }).items;
  if (isOps) {
    return {
      [ROUTES.ReviewQueue]: toReview.length + flagged.length,
      [ROUTES.ManagerInbox]: unreadIn(threads),
    };
  }
  return {
    [ROUTES.AskAi]: unreadIn(threads.filter(({ bookingId }) => !bookingId)),
    [ROUTES.BookingList]: unreadIn(threads.filter(({ bookingId }) => bookingId)),
  };
}
