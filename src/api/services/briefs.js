import http from "@api/http";
import PATHS from "@api/paths";

export const extractBrief = (text) => http.post(`${PATHS.requests}/extract`, { text });
