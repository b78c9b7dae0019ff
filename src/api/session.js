// Who is signed in on this phone, and the wiping of all that they leave behind.
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from "@tanstack/react-query-persist-client";
import { reportError } from "@device/crashReports";
import { clearAlerts } from "@device/localAlerts";
import { clearOutbox, wipeSavedFiles } from "@device/savedFiles";
import { sessionStore } from "@device/sessionStore";
import { clearToken, readToken, saveToken } from "@device/tokenVault";
import { persistence, queryClient } from "./queryCache";

const listeners = new Set();
let session = { restored: false, token: null, forcedOut: false };

function update(changes) {
  session = { ...session, ...changes };
  listeners.forEach((listener) => listener());
}

export const readSession = () => session;

export const currentToken = () => session.token;

export function watchSession(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** One failure must not stop the others, or keep the user from signing out. */
const attemptAll = (jobs) => Promise.all(jobs.map((job) => job.catch(reportError)));

function wipeUserData() {
  queryClient.clear();
  return attemptAll([sessionStore.clear(), wipeSavedFiles(), clearAlerts()]);
}

export async function restoreSession() {
  const [token] = await attemptAll([
    readToken(),
    persistQueryClientRestore(persistence),
    // An exported manifest holds full passport numbers.
    clearOutbox(),
  ]);
  // Events were missed while the app was closed, so even recent answers are fetched again.
  queryClient.invalidateQueries();
  update({ restored: true, token: token ?? null });
}

/** Copies answers to the phone's storage as they arrive. Returns a stop function. */
export const keepCacheStored = () => persistQueryClientSubscribe(persistence);

export async function startSession(token) {
  await wipeUserData();
  await saveToken(token);
  update({ token, forcedOut: false });
}

/** `forced` means that the server ended it, which the sign-in screen then explains. */
export async function endSession({ forced = false } = {}) {
  update({ token: null, forcedOut: forced });
  await Promise.all([attemptAll([clearToken()]), wipeUserData()]);
}
