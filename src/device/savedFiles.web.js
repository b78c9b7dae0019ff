import { checkDownload, signedRequest } from "./downloads";
import { safeFileName } from "./fileNames";

const PREFIX = "saved-files-";

// Each tab is its own sign-in, so each has its own store, and holds a lock to show that it is open.
const storeName = (sessionStorage.savedFilesStore ??= PREFIX + Math.random().toString(36).slice(2));
navigator.locks?.request(storeName, { mode: "shared" }, () => new Promise(() => {}));

const keyOf = (file) => `/saved/${encodeURIComponent(file.id)}`;
const findSaved = (file) => caches.match(keyOf(file), { cacheName: storeName });

async function dropStoresOfClosedTabs() {
  const open = (await navigator.locks.query()).held.map((lock) => lock.name);
  const closed = (await caches.keys()).filter(
    (name) => name.startsWith(PREFIX) && !open.includes(name),
  );
  await Promise.all(closed.map((name) => caches.delete(name)));
}

function handToBrowser(blob, name) {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement("a"), { href, download: safeFileName(name) }).click();
  URL.revokeObjectURL(href);
}

async function download(file) {
  const { url, headers } = await signedRequest(file.path);
  const response = await fetch(url, { headers });
  checkDownload(response.status);
  return response.blob();
}

export async function saveFile(file) {
  // Opened first, so that a download which outlives a sign-out lands in the deleted store.
  const store = await caches.open(storeName);
  await store.put(keyOf(file), new Response(await download(file)));
  await dropStoresOfClosedTabs();
}

export const isFileSaved = async (file) => Boolean(await findSaved(file));

export async function openSavedFile(file) {
  const response = await findSaved(file);
  handToBrowser(await response.blob(), file.name);
}

export const shareSavedFile = openSavedFile;

export const shareDownload = async (file) => handToBrowser(await download(file), file.name);

/** A browser takes shared files from memory, so no copy is left to clear. */
export async function clearOutbox() {}

export async function wipeSavedFiles() {
  // A page served over plain HTTP from another machine has no store, and must still sign out.
  await window.caches?.delete(storeName);
}
