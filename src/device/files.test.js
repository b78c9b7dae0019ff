import { keepLocalCopy, pick } from "@react-native-documents/picker";
import { viewDocument } from "@react-native-documents/viewer";
import { generatePDF } from "react-native-html-to-pdf";
import Share from "react-native-share";
import { english } from "@locales/setup";
import { downloadFile, files } from "../testing/fakeFileSystem";
import { safeFileName } from "./fileNames";

jest.mock("@dr.pogodin/react-native-fs", () => require("../testing/fakeFileSystem"));
jest.mock("@react-native-documents/picker", () => ({
  errorCodes: { OPERATION_CANCELED: "OPERATION_CANCELED" },
  types: {},
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));
jest.mock("@react-native-documents/viewer", () => ({
  errorCodes: { UNABLE_TO_OPEN_FILE_TYPE: "UNABLE_TO_OPEN_FILE_TYPE" },
  viewDocument: jest.fn(),
}));
jest.mock("react-native-html-to-pdf", () => ({ generatePDF: jest.fn() }));
jest.mock("react-native-share", () => ({ open: jest.fn() }));
jest.mock("./tokenVault", () => ({ readToken: async () => "secret" }));
jest.mock("@config/environment", () => ({ serverUrl: "https://operator.example" }));

const { clearOutbox, isFileSaved, openSavedFile, saveFile, shareDownload, wipeSavedFiles } =
  jest.requireActual("./savedFiles");
const { pickFile } = jest.requireActual("./filePicker");
const { exportPdf } = jest.requireActual("./pdfExport");

const voucher = { id: "d1", name: "Hội An #2.pdf", mimeType: "application/pdf", path: "/files/d1" };
const manifest = { name: "manifest.csv", mimeType: "text/csv", path: "/export" };

const contentAt = (url) => files.get(decodeURI(url).replace("file://", ""));
const lastShared = () => Share.open.mock.lastCall[0];

function serverAnswers(body, outcome = async () => ({ statusCode: 200 })) {
  downloadFile.mockImplementationOnce(({ toFile }) => {
    files.set(toFile, body);
    return { promise: outcome() };
  });
}

beforeEach(() => files.clear());

describe("saved files", () => {
  test("a file is downloaded with the token, and then opens from the phone", async () => {
    expect(await isFileSaved(voucher)).toBe(false);
    serverAnswers("voucher");
    await saveFile(voucher);
    await openSavedFile(voucher);

    expect(downloadFile.mock.lastCall[0]).toMatchObject({
      fromUrl: "https://operator.example/files/d1",
      headers: { Authorization: "Bearer secret" },
    });
    expect(await isFileSaved(voucher)).toBe(true);
    expect(contentAt(viewDocument.mock.lastCall[0].uri)).toBe("voucher");
  });

  test.each([
    ["save", saveFile],
    ["share", shareDownload],
  ])("a refused %s is explained, carries its status and leaves nothing", async (_, fetchFile) => {
    serverAnswers("error page", async () => ({ statusCode: 401 }));
    const refusal = { status: 401, message: english.common.downloadFailed };
    await expect(fetchFile(voucher)).rejects.toMatchObject(refusal);
    expect(files.size).toBe(0);
  });

  test("only a finished download replaces the saved copy", async () => {
    serverAnswers("first");
    await saveFile(voucher);
    serverAnswers("sec", () => Promise.reject(new Error("Connection lost")));
    await expect(saveFile(voucher)).rejects.toThrow("Connection lost");
    expect([...files.values()]).toEqual(["first"]);

    serverAnswers("second");
    await saveFile(voucher);
    expect([...files.values()]).toEqual(["second"]);
  });

  test("a phone with no viewer shares the file from the cache folder", async () => {
    serverAnswers("voucher");
    await saveFile(voucher);
    viewDocument.mockRejectedValueOnce({ code: "UNABLE_TO_OPEN_FILE_TYPE" });
    await openSavedFile(voucher);

    expect(lastShared().url).toMatch(/^file:\/\/\/caches\//);
    expect(contentAt(lastShared().url)).toBe("voucher");
  });

  test("clearing the outbox removes an export and keeps saved files", async () => {
    serverAnswers("voucher");
    await saveFile(voucher);
    serverAnswers("Name");
    await shareDownload(manifest);

    await clearOutbox();
    expect([...files.values()]).toEqual(["voucher"]);
  });

  test("wiping removes downloads and shared copies, and can be repeated", async () => {
    serverAnswers("voucher");
    await saveFile(voucher);
    serverAnswers("Name");
    await shareDownload(manifest);
    expect(contentAt(lastShared().url)).toBe("Name");

    await wipeSavedFiles();
    await wipeSavedFiles();
    expect(files.size).toBe(0);
  });
});

test("a PDF is A4 and is shared under its own name, each time", async () => {
  generatePDF.mockImplementation(async ({ html }) => {
    files.set("/caches/export123.pdf", html);
    return { filePath: "/caches/export123.pdf" };
  });
  await exportPdf({ html: "first", name: "Spring tour" });
  await exportPdf({ html: "second", name: "Spring tour" });

  expect(generatePDF.mock.lastCall[0]).toMatchObject({ width: 595, height: 842 });
  expect(lastShared()).toMatchObject({ type: "application/pdf", failOnCancel: false });
  expect(lastShared().url).toMatch(/\/Spring-tour\.pdf$/);
  expect([...files.values()]).toEqual(["second"]);
});

describe("picking a file", () => {
  const chosen = { uri: "content://7", name: "pax list.csv", type: "text/csv", size: 4 };

  function pickList() {
    const localUri = "file:///caches/my%20copy/pax-list.csv";
    files.set("/caches/my copy/pax-list.csv", "Name").set("/caches/other", "kept");
    pick.mockResolvedValueOnce([chosen]);
    keepLocalCopy.mockResolvedValueOnce([{ status: "success", localUri }]);
    return pickFile("table");
  }

  test("gives a form part, and a way to delete the copy", async () => {
    const picked = await pickList();
    expect(picked.part).toMatchObject({ name: "pax-list.csv", type: "text/csv" });
    expect(contentAt(picked.part.uri)).toBe("Name");
    await picked.discard();
    expect([...files.values()]).toEqual(["kept"]);
  });

  test("leaves no copy behind after sign-out", async () => {
    await pickList();
    await wipeSavedFiles();
    expect([...files.values()]).toEqual(["kept"]);
  });

  test("gives null on cancel", async () => {
    pick.mockRejectedValueOnce({ code: "OPERATION_CANCELED" });
    expect(await pickFile("image")).toBeNull();
  });

  test("names the cause when the file cannot be copied", async () => {
    pick.mockResolvedValueOnce([chosen]);
    keepLocalCopy.mockResolvedValueOnce([{ status: "error", copyError: "No space left" }]);
    await expect(pickFile("table")).rejects.toThrow("No space left");
  });
});

test.each([
  ["../../token.pdf", "token.pdf"],
  ["Hội An: 50% #2.pdf", "Hội-An-50-2.pdf"],
  ["..", "file"],
  [`${"a".repeat(300)}.csv`, `${"a".repeat(60)}.csv`],
])("file name %# is made safe", (name, safe) => expect(safeFileName(name)).toBe(safe));
