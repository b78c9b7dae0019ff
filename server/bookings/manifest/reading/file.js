import { offloaded } from "../../../platform/offload.js";
import { isSmallFile, readSheets } from "../../../platform/tableFiles/index.js";
import { readManifest } from "./index.js";

export const readManifestFile = async (bytes, options) =>
  readManifest(await readSheets(bytes), options);

export const readUploadedManifest = offloaded(import.meta.url, readManifestFile, isSmallFile);
