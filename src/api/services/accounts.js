import http from "../http";
import PATHS from "../paths";

export const fetchViewer = () => http.get(PATHS.me);
