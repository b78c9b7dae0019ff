import { mkdir, moveFile } from "@dr.pogodin/react-native-fs";
import { errorCodes, keepLocalCopy, pick, types } from "@react-native-documents/picker";
import { Platform } from "react-native";
import { fileUrl, safeFileName } from "./fileNames";
import { INBOX, removePath } from "./folders";

// `types.images` would also offer HEIC, which the server does not take.
const PICTURES = Platform.select({
  ios: ["public.png", "public.jpeg"],
  default: ["image/png", "image/jpeg"],
});

const KINDS = {
  // Some Android providers label a CSV as plain text or as an old Excel file.
  table: [types.csv, types.xlsx, types.xls, types.plainText].flat(),
  document: [types.pdf, ...PICTURES],
  image: PICTURES,
};

async function choose(kind) {
  try {
    const [chosen] = await pick({ type: KINDS[kind] });
    return chosen;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}

/** Sign-out empties the inbox, so a passport list cannot linger after the app is closed on it. */
async function moveToInbox(localUri, fileName) {
  const copy = decodeURIComponent(localUri.slice("file://".length));
  // The picker puts each copy in a folder with a unique name.
  const folder = `${INBOX}/${copy.split("/").at(-2)}`;
  await mkdir(folder);
  await moveFile(copy, `${folder}/${fileName}`);
  await removePath(copy.slice(0, copy.lastIndexOf("/")));
  return folder;
}

/** Gives null when the user cancels. `part` goes into a FormData; `discard` deletes our copy. */
export async function pickFile(kind) {
  const chosen = await choose(kind);
  if (!chosen) return null;

  const name = chosen.name ?? "file";
  const fileName = safeFileName(name);
  const [copy] = await keepLocalCopy({
    files: [{ uri: chosen.uri, fileName }],
    destination: "cachesDirectory",
  });
  if (copy.status !== "success") throw new Error(copy.copyError);

  const folder = await moveToInbox(copy.localUri, fileName);
  const uri = fileUrl(`${folder}/${fileName}`);
  return {
    name,
    size: chosen.size,
    uri,
    // React Native would send each space in the name as "%20".
    part: { uri, name: fileName, type: chosen.type ?? "application/octet-stream" },
    discard: () => removePath(folder),
  };
}
