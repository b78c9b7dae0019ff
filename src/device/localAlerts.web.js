const shown = new Map();
let tapHandler = null;

// Safari on an iPhone has no Notification at all.
const describe = (permission = "denied") => (permission === "default" ? "undecided" : permission);

// A page that is closed gets no taps, so there is nothing to listen for early.
export function startAlerts() {}

export const readAlertPermission = async () => describe(window.Notification?.permission);

export const askAlertPermission = async () =>
  describe(await window.Notification?.requestPermission());

export async function showAlert({ id, title, body, data = {} }) {
  if ((await readAlertPermission()) !== "granted") return;
  const notification = new Notification(title, { body, data, tag: id });
  notification.onclick = () => {
    window.focus();
    notification.close();
    tapHandler?.(data);
  };
  shown.set(id, notification);
}

export function onAlertTap(handler) {
  tapHandler = handler;
  return () => {
    if (tapHandler === handler) tapHandler = null;
  };
}

export async function clearAlerts() {
  shown.forEach((notification) => notification.close());
  shown.clear();
}
