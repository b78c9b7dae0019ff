import { EVENTS } from "@core/events";
import http from "../http";
import PATHS from "../paths";
import { askSocket } from "../socket";

export const listThreads = (params) => http.get(PATHS.threads, { params });

export const getThread = (id) => http.get(`${PATHS.threads}/${id}`);

export const listMessages = (id, params) => http.get(`${PATHS.threads}/${id}/messages`, { params });

export const markThreadRead = (id) => http.post(`${PATHS.threads}/${id}/read`, {});

export const postMessage = (message) => askSocket(EVENTS.messageSend, message);
