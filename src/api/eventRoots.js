import { EVENTS } from "@core/events";
import KEYS from "./queryKeys";

/** The key roots that each event from the server makes stale. */
const EVENT_ROOTS = {
  // The message itself is added to its thread by `adoptMessage`.
  [EVENTS.messageNew]: [KEYS.threads, KEYS.overview],
  [EVENTS.threadRead]: [KEYS.threads, KEYS.overview],
  [EVENTS.rfqStage]: [KEYS.requests, KEYS.overview],
  [EVENTS.rfqUpdate]: [KEYS.requests, KEYS.overview],
  [EVENTS.bookingUpdate]: [KEYS.bookings, KEYS.threads, KEYS.overview],
  [EVENTS.packageUpdate]: [KEYS.packages, KEYS.overview],
  [EVENTS.catalogueUpdate]: [KEYS.catalogue, KEYS.places, KEYS.overview],
  // A new tier or manager changes prices, and who may see what.
  [EVENTS.accountUpdate]: Object.values(KEYS),
  [EVENTS.notificationNew]: [KEYS.notifications],
};

export default EVENT_ROOTS;
