import {
  copyFile,
  DocumentDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  writeFile,
} from "@dr.pogodin/react-native-fs";
import { errorCodes, viewDocument } from "@react-native-documents/viewer";
import { checkDownload, signedRequest } from "./downloads";
import { fileUrl, safeFileName } from "./fileNames";
import { INBOX, OUTBOX, removePath, shareThroughOutbox } from "./folders";

const SAVED = `${DocumentDirectoryPath}/saved`;

const folderOf = (file) => `${SAVED}/${safeFileName(file.id)}`;
const pathOf = (file) => `${folderOf(file)}/${safeFileName(file.name)}`;

let downloadCount = 0;

/** Downloads under a temporary name, so that a broken download never counts as saved. */
export async function saveFile(file) {
  const { url, headers } = await signedRequest(file.path);
  const partial = `${folderOf(file)}/.partial-${++downloadCount}`;
  await mkdir(folderOf(file), { NSURLIsExcludedFromBackupKey: true });
  try {
    // The promise resolves on 401 and 404 too.
    const { statusCode } = await downloadFile({ fromUrl: url, toFile: partial, headers }).promise;
    checkDownload(statusCode);
    await removePath(pathOf(file));
    await moveFile(partial, pathOf(file));
  } finally {
    await removePath(partial);
  }
}

export const isFileSaved = (file) => exists(pathOf(file));

export const shareSavedFile = (file) =>
  shareThroughOutbox(file, (path) => copyFile(pathOf(file), path));

export async function openSavedFile(file) {
  try {
    await viewDocument({
      uri: fileUrl(pathOf(file)),
      mimeType: file.mimeType,
      headerTitle: file.name,
    });
  } catch (error) {
    // An Android phone may have no app that shows this kind of file.
    if (error.code !== errorCodes.UNABLE_TO_OPEN_FILE_TYPE) throw error;
    await shareSavedFile(file);
  }
}

export const shareTextFile = ({ name, mimeType, text }) =>
  shareThroughOutbox({ name, mimeType }, (path) => writeFile(path, text, "utf8"));

export async function wipeSavedFiles() {
  await Promise.all([SAVED, INBOX, OUTBOX].map(removePath));
}
