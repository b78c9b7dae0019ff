import http from "../http";
import keepingKey from "../keepingKey";
import PATHS from "../paths";
import upload from "../upload";

const PHOTO_TIMEOUT_MS = 60_000;

const at = (id, action = "") => `${PATHS.packages}/${id}${action}`;

export const listPackages = (params) => http.get(PATHS.packages, { params });

export const listPackageCities = () => http.get(at("cities"));

export const getPackage = (id) => http.get(at(id));

export const bookPackage = keepingKey("booking", (order, once) =>
  http.post(PATHS.bookings, order, once),
);

export const createPackage = (details, once) => http.post(PATHS.packages, details, once);

export const editPackage = (id, details) => http.put(at(id), details);

export const copyPackage = (id, once) => http.post(at(id, "/copy"), {}, once);

export const setOnSale = (id, onSale) => http.post(at(id, onSale ? "/restore" : "/retire"), {});

export const uploadCover = (id, file) => upload(at(id, "/cover"), { file });

export const removeCover = (id) => http.delete(at(id, "/cover"));

/** As a data URI, because an image in a browser cannot send the session's token. */
export async function downloadCover(coverUrl) {
  const photo = await http.get(coverUrl, { responseType: "blob", timeout: PHOTO_TIMEOUT_MS });
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(photo);
  });
}
