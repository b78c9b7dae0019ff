import { reportError } from "@device/crashReports";
import { clearOutbox } from "@device/savedFiles";
import { saveToken } from "@device/tokenVault";
import { readSession, restoreSession } from "./session";

test("starting clears the outbox, and signs in even if that fails", async () => {
  const failure = new Error("The folder is busy");
  clearOutbox.mockRejectedValueOnce(failure);
  await saveToken("kept");
  await restoreSession();

  expect(reportError).toHaveBeenCalledWith(failure);
  expect(readSession()).toMatchObject({ restored: true, token: "kept" });
});
