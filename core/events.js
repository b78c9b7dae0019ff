/** Socket events. All but `messageSend` come from the server, as hints to fetch again. */
export const EVENTS = {
  messageSend: "message:send",
  /** The stored message, with its `threadId` and `partnerId`. */
  messageNew: "message:new",
  /** `{ threadId }`: this user read the thread, perhaps on another phone. */
  threadRead: "thread:read",
  /** `{ rfqId, stage }` */
  rfqStage: "rfq:stage",
  /** `{ rfqId, change }`: a change that keeps the stage, such as "flagged" or "edited". */
  rfqUpdate: "rfq:update",
  /** `{ bookingId, change }`, where `change` names what happened, such as "confirmed". */
  bookingUpdate: "booking:update",
  /** `{ packageId }` */
  packageUpdate: "package:update",
  /** `{}`: places or rates changed. */
  catalogueUpdate: "catalogue:update",
  /** `{}`: a tier, manager, brand, user list or the operator's details changed. */
  accountUpdate: "account:update",
  /** The stored notification. */
  notificationNew: "notification:new",
};
