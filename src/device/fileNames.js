// 60 characters of up to four bytes each fit a file system's limit of 255 bytes.
const MAX_NAME_LENGTH = 60;

/** Keeps a name readable, with its extension, but unable to leave its folder or break a file URL. */
export function safeFileName(name) {
  const [, stem, extension = ""] = /^(.*?)(\.[a-z0-9]{1,5})?$/is.exec(name.normalize("NFC"));
  const words = stem.match(/[\p{L}\p{N}_]+/gu) ?? ["file"];
  return [...words.join("-")].slice(0, MAX_NAME_LENGTH).join("") + extension;
}

export const fileUrl = (path) => `file://${encodeURI(path)}`;
