import http from "../http";
import PATHS from "../paths";

export const listUnseen = (params) => http.get(PATHS.notifications, { params });

export const markSeen = (upToId) => http.post(`${PATHS.notifications}/seen`, { upToId });
