// The engine words these itself. Any other message may quote something that a user typed.
const ENGINE_ERRORS = [TypeError, ReferenceError, RangeError];

let record = null;

/**
 * Also installs Crashlytics' handler for uncaught errors. Call it while the entry file loads: later,
 * Metro treats a `require` that throws as fatal, even inside `try`.
 */
export function startCrashReports() {
  try {
    const { getCrashlytics, recordError } = require("@react-native-firebase/crashlytics");
    const crashlytics = getCrashlytics();
    record = (error) => recordError(crashlytics, error);
  } catch {
    // A build without the operator's Firebase files does not link the library.
    record = null;
  }
}

/** Sends the kind of error and where it happened: no user, request or token. */
export function reportError(error) {
  if (!record || !(error instanceof Error)) return;
  const isEngineError = ENGINE_ERRORS.some((kind) => error instanceof kind);
  const report = new Error(isEngineError ? error.message : error.name);
  report.stack = error.stack?.replace(error.message, () => report.message);
  record(report);
}
