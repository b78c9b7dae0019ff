import http from "../http";
import keepingKey from "../keepingKey";
import PATHS from "../paths";
import upload from "../upload";

export const bookingPath = (bookingId, ...parts) => [PATHS.bookings, bookingId, ...parts].join("/");

export const listBookings = (params) => http.get(PATHS.bookings, { params });

export const getBooking = (id) => http.get(bookingPath(id));

export const cancelBooking = (id) => http.post(bookingPath(id, "cancel"), {});

export function recordDeposit(id, payment, fresh) {
  const send = (_, once) => http.post(bookingPath(id, "deposits"), payment, once);
  return keepingKey(`deposit:${id}`, send)(payment, fresh);
}

export const reverseDeposit = (id, depositId) =>
  http.post(bookingPath(id, "deposits", depositId, "reverse"), {});

export const setLiveStatus = (id, update) => http.post(bookingPath(id, "live"), update);

export const changePax = (id, change) => http.post(bookingPath(id, "pax"), change);

export function addDocument(id, document, fresh) {
  const send = (_, once) => upload(bookingPath(id, "documents"), document, once);
  // A file that is picked again has a new address, so it is known by its name and size.
  const { name, size } = document.file;
  return keepingKey(`document:${id}`, send)({ ...document, file: { name, size } }, fresh);
}

export const removeDocument = (id, documentId) =>
  http.delete(bookingPath(id, "documents", documentId));
