import { CachesDirectoryPath, exists, mkdir, unlink } from "@dr.pogodin/react-native-fs";
import Share from "react-native-share";
import { fileUrl, safeFileName } from "./fileNames";

// Android's share sheet can serve only the cache folder.
export const OUTBOX = `${CachesDirectoryPath}/outbox`;

export const INBOX = `${CachesDirectoryPath}/inbox`;

/** The library's `unlink` rejects a path that is not there. */
export async function removePath(path) {
  if (await exists(path)) await unlink(path);
}

/** Lets `write(path)` make a file in the outbox, then offers it in the share sheet. */
export async function shareThroughOutbox({ name, mimeType }, write) {
  const path = `${OUTBOX}/${safeFileName(name)}`;
  await mkdir(OUTBOX);
  // iOS refuses to copy or move onto an earlier file of the same name.
  await removePath(path);
  await write(path);
  await Share.open({ url: fileUrl(path), type: mimeType, failOnCancel: false });
}
