import { useEffect, useEffectEvent, useRef } from "react";
import { useQuery } from "@tanstack/react-query";
import { EVENTS } from "@core/events";
import { NEVER_STORED } from "@api/queryCache";
import KEYS from "@api/queryKeys";
import { listUnseen, markSeen } from "@api/services/notifications";
import { reportError } from "@device/crashReports";
import { onAlertTap, showAlert } from "@device/localAlerts";
import { openLink } from "@navigation/openLink";
import useSocketEvent from "./useSocketEvent";
import { isWatching } from "./useThreads";
import useViewer from "./useViewer";

// After a long absence only the newest are worth a notification; the lists show the rest.
const MAX_MISSED = 10;

/** Shows the signed-in user's notifications, and opens the screen of one that is tapped. */
export default function useAlerts() {
  const viewer = useViewer();
  const shownIds = useRef(new Set());
  const { data: unseen } = useQuery({
    queryKey: [KEYS.notifications],
    queryFn: () => listUnseen({ limit: MAX_MISSED }),
    ...NEVER_STORED,
  });

  const show = ({ id, title, body, link }) => {
    if (shownIds.current.has(id)) return;
    shownIds.current.add(id);
    if (isWatching(link.id)) return;
    // One notification for each record, so a busy thread does not fill the tray.
    showAlert({ id: link.id, title, body, data: link }).catch(reportError);
  };
  const showMissed = useEffectEvent(show);
  const open = useEffectEvent((link) => openLink(link, viewer));

  useSocketEvent(EVENTS.notificationNew, show);

  // Only what was fetched is marked as seen, so an event cannot hide an older one that was missed.
  useEffect(() => {
    if (!unseen?.items.length) return;
    [...unseen.items].reverse().forEach((notification) => showMissed(notification));
    // If this fails they are listed again, and marked then.
    markSeen(unseen.items[0].id).catch(() => {});
  }, [unseen]);

  useEffect(() => onAlertTap((link) => open(link)), []);
}
