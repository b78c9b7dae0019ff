import {
  copyFile,
  DocumentDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  moveFile,
} from "@dr.pogodin/react-native-fs";
import { errorCodes, viewDocument } from "@react-native-documents/viewer";
import { checkDownload, signedRequest } from "./downloads";
import { fileUrl, safeFileName } from "./fileNames";
import { INBOX, OUTBOX, removePath, shareThroughOutbox } from "./folders";

const SAVED = `${DocumentDirectoryPath}/saved`;

const folderOf = (file) => `${SAVED}/${safeFileName(file.id)}`;
const pathOf = (file) => `${folderOf(file)}/${safeFileName(file.name)}`;

let downloadCount = 0;

/** Downloads under a temporary name, so that a broken download leaves nothing at `path`. */
async function download(file, path) {
  const { url, headers } = await signedRequest(file.path);
  const partial = `${path}~${++downloadCount}`;
  try {
    // The promise resolves on 401 and 404 too.
    const { statusCode } = await downloadFile({ fromUrl: url, toFile: partial, headers }).promise;
    checkDownload(statusCode);
    await removePath(path);
    await moveFile(partial, path);
  } finally {
    await removePath(partial);
  }
}

export async function saveFile(file) {
  await mkdir(folderOf(file), { NSURLIsExcludedFromBackupKey: true });
  await download(file, pathOf(file));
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

/** For a file that is not to be kept on the phone. */
export const shareDownload = (file) => shareThroughOutbox(file, (path) => download(file, path));

/** Not done straight after sharing, since the other app may still be reading the file. */
export const clearOutbox = () => removePath(OUTBOX);

export async function wipeSavedFiles() {
  await Promise.all([SAVED, INBOX, OUTBOX].map(removePath));
}
