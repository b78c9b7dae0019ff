import { configure } from "@testing-library/react-native";
import "@locales/setup";

configure({ asyncUtilTimeout: 15_000 });

jest.mock("../config/environment", () => ({ serverUrl: "http://127.0.0.1:0" }));
jest.mock("../device/tokenVault", () => require("./phone").fakeTokenVault());
jest.mock("../device/savedFiles", () => require("./phone").fakeSavedFiles());
jest.mock("../device/localAlerts", () => require("./phone").fakeLocalAlerts());
jest.mock("../device/filePicker", () => require("./phone").fakeFilePicker());
jest.mock("../device/pdfExport", () => require("./phone").fakePdfExport());
jest.mock("../device/clipboard", () => require("./phone").fakeClipboard());
jest.mock("../device/crashReports", () => require("./phone").fakeCrashReports());

// Answers and socket events arrive from a real server at any moment, which `act` cannot wrap.
const EXPECTED_NOISE = /not wrapped in act|not configured to support act|InteractionManager/;

for (const level of ["error", "warn"]) {
  const print = globalThis.console[level];
  globalThis.console[level] = (first, ...rest) =>
    EXPECTED_NOISE.test(first) || print(first, ...rest);
}
