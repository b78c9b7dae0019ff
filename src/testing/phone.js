// A stand-in for each module in src/device. Tests import those as usual to set or read the mocks.
const resolving = (value) => jest.fn(async () => value);

export function fakeTokenVault() {
  let kept = null;
  return {
    readToken: async () => kept,
    saveToken: async (token) => (kept = token),
    clearToken: async () => (kept = null),
  };
}

export function fakeSavedFiles() {
  const saved = new Set();
  return {
    saveFile: jest.fn(async ({ id }) => void saved.add(id)),
    isFileSaved: jest.fn(async ({ id }) => saved.has(id)),
    openSavedFile: resolving(),
    shareSavedFile: resolving(),
    shareDownload: resolving(),
    clearOutbox: resolving(),
    wipeSavedFiles: jest.fn(async () => saved.clear()),
  };
}

export const fakeLocalAlerts = () => ({
  startAlerts: jest.fn(),
  readAlertPermission: resolving("undecided"),
  askAlertPermission: resolving("granted"),
  showAlert: resolving(),
  onAlertTap: jest.fn(() => () => {}),
  clearAlerts: resolving(),
});

export const fakeFilePicker = () => ({ pickFile: resolving(null) });

export const fakePdfExport = () => ({ exportPdf: resolving() });

export const fakeClipboard = () => ({ readClipboard: resolving(""), copyText: resolving() });

export const fakeCrashReports = () => ({ startCrashReports: jest.fn(), reportError: jest.fn() });
