jest.mock("@notifee/react-native", () => ({
  __esModule: true,
  AndroidImportance: { HIGH: 4 },
  AuthorizationStatus: { NOT_DETERMINED: -1, DENIED: 0 },
  EventType: { DISMISSED: 0, PRESS: 1 },
  default: {
    getNotificationSettings: jest.fn(async () => ({ authorizationStatus: 1 })),
    getInitialNotification: jest.fn(async () => null),
    createChannel: async (channel) => channel.id,
    displayNotification: jest.fn(),
    cancelAllNotifications: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
}));

const ready = { id: "n1", title: "Ready", body: "R&D <b>trip", data: { rfqId: "r1", pane: null } };
let notifee;
let alerts;

beforeEach(() => {
  jest.resetModules();
  notifee = require("@notifee/react-native").default;
  alerts = jest.requireActual("./localAlerts");
  alerts.startAlerts();
});

async function show() {
  await alerts.showAlert(ready);
  return notifee.displayNotification.mock.lastCall?.[0];
}

const raise = (listen, type, notification) =>
  listen.mock.lastCall[0]({ type, detail: { notification } });

test.each([
  [-1, "undecided"],
  [0, "denied"],
  [1, "granted"],
])("status %d reads as %s, and only a grant shows alerts", async (authorizationStatus, word) => {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
  expect(await alerts.readAlertPermission()).toBe(word);
  expect(Boolean(await show())).toBe(word === "granted");
});

test("on Android an alert has a channel, can be tapped and keeps markup as text", async () => {
  require("react-native").Platform.OS = "android";
  expect(await show()).toMatchObject({
    body: "R&amp;D &lt;b>trip",
    android: { channelId: "updates", pressAction: { id: "default" } },
  });
});

test("a tap hands over the alert's data, and a dismissal does not", async () => {
  const handler = jest.fn();
  const notification = await show();
  alerts.onAlertTap(handler);
  await raise(notifee.onForegroundEvent, 0, notification);
  expect(handler).not.toHaveBeenCalled();
  await raise(notifee.onForegroundEvent, 1, notification);
  expect(handler.mock.calls).toEqual([[ready.data]]);
});

test.each([true, false])("the tap that starts the app arrives once (event: %s)", async (event) => {
  const handler = jest.fn();
  const notification = await show();
  notifee.getInitialNotification.mockResolvedValue({ notification });
  if (event) await raise(notifee.onBackgroundEvent, 1, notification);
  alerts.onAlertTap(handler);
  await notifee.getInitialNotification();
  expect(handler.mock.calls).toEqual([[ready.data]]);
});

test("a tap from before sign-out does not reach the next user", async () => {
  const handler = jest.fn();
  await raise(notifee.onBackgroundEvent, 1, await show());
  await alerts.clearAlerts();
  alerts.onAlertTap(handler);
  expect(notifee.cancelAllNotifications).toHaveBeenCalled();
  expect(handler).not.toHaveBeenCalled();
});
