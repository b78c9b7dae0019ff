import { reportError } from "@device/crashReports";
import { askAlertPermission, readAlertPermission } from "@device/localAlerts";
import { sessionStore } from "@device/sessionStore";

const ASKED_KEY = "alerts:asked";

// Android reports "denied" before it has ever asked, so having asked is remembered here.
async function askOnce() {
  if ((await sessionStore.getItem(ASKED_KEY)) || (await readAlertPermission()) === "granted")
    return;
  await sessionStore.setItem(ASKED_KEY, "yes");
  await askAlertPermission();
}

/** Asks to show notifications once for each sign-in, after its first request is sent. */
export const askForAlertsOnce = () => askOnce().catch(reportError);
