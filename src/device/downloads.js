import { serverUrl } from "@config/environment";
import { readToken } from "./tokenVault";

/** Downloads bypass axios, so they need their own address and token. */
export async function signedRequest(path) {
  return { url: serverUrl + path, headers: { Authorization: `Bearer ${await readToken()}` } };
}

export function checkDownload(status) {
  if (status === 200) return;
  throw Object.assign(new Error(`The download was refused with status ${status}.`), { status });
}
