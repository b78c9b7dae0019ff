import http from "../http";
import keepingKey from "../keepingKey";
import PATHS from "../paths";

const pathOf = (rfqId, tail = "") => `${PATHS.requests}/${rfqId}${tail}`;

export const listRequests = (params) => http.get(PATHS.requests, { params });

export const listQueue = (params) => http.get(PATHS.queue, { params });

export const submitRequest = keepingKey("request", (fields, once) =>
  http.post(PATHS.requests, fields, once),
);

export const readRequest = (rfqId) => http.get(pathOf(rfqId));

export const readProposal = (rfqId, version) =>
  http.get(pathOf(rfqId, "/proposal"), { params: { version } });

export const listSwapChoices = (rfqId, params) => http.get(pathOf(rfqId, "/choices"), { params });

/** `action` is the last word of a route such as POST /rfqs/:id/accept. */
export const actOnRequest = (rfqId, action, body = {}, once) =>
  http.post(pathOf(rfqId, `/${action}`), body, once);
