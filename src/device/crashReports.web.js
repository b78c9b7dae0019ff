// The browser view sends no crash reports: errors go to the browser's own console.
export function startCrashReports() {}

export const reportError = (error) => window.reportError(error);
