import http from "../http";
import PATHS from "../paths";

const UPLOAD_TIMEOUT_MS = 60_000;

const at = (id, action = "") => `${PATHS.packages}/${id}${action}`;

export const listPackages = (params) => http.get(PATHS.packages, { params });

export const listPackageCities = () => http.get(at("cities"));

export const getPackage = (id) => http.get(at(id));

export const bookPackage = (order, once) => http.post(PATHS.bookings, order, once);

export const createPackage = (details, once) => http.post(PATHS.packages, details, once);

export const editPackage = (id, details) => http.put(at(id), details);

export const copyPackage = (id, once) => http.post(at(id, "/copy"), {}, once);

export const setOnSale = (id, onSale) => http.post(at(id, onSale ? "/restore" : "/retire"), {});

export function uploadCover(id, picked) {
  const form = new FormData();
  form.append("file", picked.part);
  return http.post(at(id, "/cover"), form, { timeout: UPLOAD_TIMEOUT_MS });
}

export const removeCover = (id) => http.delete(at(id, "/cover"));

/** As a data URI, because an image in a browser cannot send the session's token. */
export async function downloadCover(coverUrl) {
  const photo = await http.get(coverUrl, { responseType: "blob", timeout: UPLOAD_TIMEOUT_MS });
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(photo);
  });
}
