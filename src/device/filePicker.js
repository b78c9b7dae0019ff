import { errorCodes, keepLocalCopy, pick, types } from "@react-native-documents/picker";
import { Platform } from "react-native";
import { safeFileName } from "./fileNames";
import { removePath } from "./folders";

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

/** Gives null when the user cancels. `part` goes into a FormData; `discard` deletes our copy. */
export async function pickFile(kind) {
  const chosen = await choose(kind);
  if (!chosen) return null;

  const name = chosen.name ?? "file";
  const [copy] = await keepLocalCopy({
    files: [{ uri: chosen.uri, fileName: safeFileName(name) }],
    destination: "cachesDirectory",
  });
  if (copy.status !== "success") throw new Error(copy.copyError);

  const uri = copy.localUri;
  // Each copy sits in a folder of its own.
  const folder = decodeURIComponent(uri.slice("file://".length, uri.lastIndexOf("/")));
  return {
    name,
    size: chosen.size,
    uri,
    part: { uri, name, type: chosen.type ?? "application/octet-stream" },
    discard: () => removePath(folder),
  };
}
