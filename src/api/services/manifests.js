import { MAX_PAGE_SIZE } from "@core/limits";
import http from "../http";
import upload from "../upload";
import { bookingPath } from "./bookings";

const manifestPath = (bookingId, ...parts) => bookingPath(bookingId, "manifest", ...parts);

/** Every page at once, so that the whole manifest can be read offline. */
export async function getManifest(bookingId, cursor) {
  const params = { limit: MAX_PAGE_SIZE, cursor };
  const { items, nextCursor } = await http.get(manifestPath(bookingId), { params });
  return nextCursor ? [...items, ...(await getManifest(bookingId, nextCursor))] : items;
}

/** A kept key would store the passport number, and the server refuses the same person twice anyway. */
export const addTraveller = (bookingId, traveller, once) =>
  http.post(manifestPath(bookingId), traveller, once);

export const editTraveller = (bookingId, { id, ...changes }) =>
  http.patch(manifestPath(bookingId, id), changes);

export const removeTraveller = (bookingId, id) => http.delete(manifestPath(bookingId, id));

export const revealPassport = (bookingId, id) =>
  http.post(manifestPath(bookingId, id, "passport"), {});

export const exportPath = (bookingId) => manifestPath(bookingId, "export");

export const previewManifest = (bookingId, list) =>
  upload(manifestPath(bookingId, "preview"), list);

export const importManifest = (bookingId, list) => upload(manifestPath(bookingId, "import"), list);
