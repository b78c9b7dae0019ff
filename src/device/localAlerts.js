import notifee, { AndroidImportance, AuthorizationStatus, EventType } from "@notifee/react-native";
import { Platform } from "react-native";

const CHANNEL = { id: "updates", name: "Updates", importance: AndroidImportance.HIGH };

let tapHandler = null;
let waitingTap = null;
let lastStamp = null;

function deliverTap(notification) {
  const { stamp, payload } = notification?.data ?? {};
  // A tap that starts the app is reported both as an event and as the initial notification.
  if (!stamp || stamp === lastStamp) return;
  lastStamp = stamp;
  if (tapHandler) tapHandler(JSON.parse(payload));
  else waitingTap = JSON.parse(payload);
}

async function handleEvent({ type, detail }) {
  if (type === EventType.PRESS) deliverTap(detail.notification);
}

// Android reads a notification's text as HTML.
const asPlainText = (text = "") =>
  Platform.OS === "android" ? text.replaceAll("&", "&amp;").replaceAll("<", "&lt;") : text;

function describe({ authorizationStatus }) {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return "undecided";
  return authorizationStatus === AuthorizationStatus.DENIED ? "denied" : "granted";
}

/** Called from the entry file: Android can report a tap before any screen exists. */
export function startAlerts() {
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
}

/** Android answers "denied" also when it has never asked. */
export const readAlertPermission = async () => describe(await notifee.getNotificationSettings());

export const askAlertPermission = async () => describe(await notifee.requestPermission());

/** Does nothing without permission. A later alert with the same id replaces the earlier one. */
export async function showAlert({ id, title, body, data = {} }) {
  if ((await readAlertPermission()) !== "granted") return;
  await notifee.displayNotification({
    id,
    title: asPlainText(title),
    body: asPlainText(body),
    data: { stamp: `${id}@${Date.now()}`, payload: JSON.stringify(data) },
    android: {
      channelId: await notifee.createChannel(CHANNEL),
      smallIcon: "ic_notification",
      pressAction: { id: "default" },
    },
    ios: { sound: "default" },
  });
}

/** `handler(data)` also gets a tap that came before it, such as the one that started the app. */
export function onAlertTap(handler) {
  tapHandler = handler;
  if (waitingTap) handler(waitingTap);
  waitingTap = null;
  notifee.getInitialNotification().then((initial) => deliverTap(initial?.notification));
  return () => {
    if (tapHandler === handler) tapHandler = null;
  };
}

export function clearAlerts() {
  waitingTap = null;
  return notifee.cancelAllNotifications();
}
