import { StackActions } from "@react-navigation/native";
import { navigationRef, openTab } from "./navigationRef";
import ROUTES from "./routeNames";

const PARTNER_SCREENS = {
  request: ({ id }) => [ROUTES.RequestView, { rfqId: id }],
  proposal: ({ id }) => [ROUTES.ProposalView, { rfqId: id }],
  booking: ({ id, pane }) => [ROUTES.BookingView, { bookingId: id, pane }],
  package: ({ id }) => (id ? [ROUTES.PackageView, { packageId: id }] : [ROUTES.PackageList]),
  requestForm: ({ text }) => [ROUTES.RequestForm, { text }],
  thread: ({ id }) => [ROUTES.ThreadView, { threadId: id }],
};

const openReview = ({ id }) => [ROUTES.ProposalEditor, { rfqId: id }];

const OPS_SCREENS = {
  request: openReview,
  proposal: openReview,
  booking: PARTNER_SCREENS.booking,
  thread: PARTNER_SCREENS.thread,
};

const screensOf = ({ isOps }) => (isOps ? OPS_SCREENS : PARTNER_SCREENS);

export const canOpenLink = (link, viewer) => link.kind in screensOf(viewer);

/** Opens what a message or a notification points to. */
export function openLink(link, viewer) {
  if (link.kind === "thread" && link.id === viewer.askThreadId) return openTab(ROUTES.AskAi);
  const [name, params] = screensOf(viewer)[link.kind](link);
  // Pushed, so that a screen of the same name keeps what was being done in it.
  return navigationRef.dispatch(StackActions.push(name, params));
}
