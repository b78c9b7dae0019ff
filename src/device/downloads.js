import i18next from "i18next";
import { serverUrl } from "@config/environment";
import { readToken } from "./tokenVault";

/** Downloads bypass axios, so they need their own address and token. */
export async function signedRequest(path) {
  return { url: serverUrl + path, headers: { Authorization: `Bearer ${await readToken()}` } };
}

export function checkDownload(status) {
  if (status === 200) return;
  throw Object.assign(new Error(i18next.t("common.downloadFailed")), { status });
}
