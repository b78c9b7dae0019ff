import http from "../http";
import PATHS from "../paths";
import upload from "../upload";

export const bookingPath = (bookingId, ...parts) => [PATHS.bookings, bookingId, ...parts].join("/");

export const listBookings = (params) => http.get(PATHS.bookings, { params });

export const getBooking = (id) => http.get(bookingPath(id));

export const cancelBooking = (id) => http.post(bookingPath(id, "cancel"), {});

export const recordDeposit = (id, payment, once) =>
  http.post(bookingPath(id, "deposits"), payment, once);

export const reverseDeposit = (id, depositId) =>
  http.post(bookingPath(id, "deposits", depositId, "reverse"), {});

export const setLiveStatus = (id, update) => http.post(bookingPath(id, "live"), update);

export const changePax = (id, change) => http.post(bookingPath(id, "pax"), change);

export const addDocument = (id, document, once) =>
  upload(bookingPath(id, "documents"), document, once);

export const removeDocument = (id, documentId) =>
  http.delete(bookingPath(id, "documents", documentId));
