import { getCrashlytics, recordError } from "@react-native-firebase/crashlytics";

jest.mock("@react-native-firebase/crashlytics", () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const { reportError, startCrashReports } = jest.requireActual("./crashReports");

beforeEach(() => recordError.mockClear());

test("a report keeps the stack and drops the message and the request", () => {
  startCrashReports();
  const config = { headers: { Authorization: "Bearer secret" } };
  reportError(Object.assign(new Error("Passport X1234567 is taken"), { config }));

  const report = recordError.mock.lastCall[1];
  expect(report.stack).toContain("crashReports.test.js");
  expect(JSON.stringify([report.message, report.stack, report])).not.toMatch(/X1234567|secret/);
});

test("the engine's own messages are kept", () => {
  startCrashReports();
  reportError(new TypeError("undefined is not a function"));
  expect(recordError.mock.lastCall[1].message).toBe("undefined is not a function");
});

test("a build without Firebase runs and reports nothing", () => {
  getCrashlytics.mockImplementationOnce(() => {
    throw new Error("No Firebase App '[DEFAULT]' has been created");
  });
  startCrashReports();
  reportError(new Error("Broken"));
  expect(recordError).not.toHaveBeenCalled();
});
