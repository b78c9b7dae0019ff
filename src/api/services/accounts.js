import http from "../http";
import PATHS from "../paths";

export const fetchWelcome = () => http.get(PATHS.welcome);

export const logIn = (credentials) => http.post(`${PATHS.auth}/login`, credentials);

export const logOut = () => http.post(`${PATHS.auth}/logout`, {}, { timeout: 3000 });

export const askForAccess = (details, once) => http.post(PATHS.accessRequests, details, once);

export const fetchViewer = () => http.get(PATHS.me);

export const fetchHome = () => http.get(PATHS.home);

export const fetchStanding = () => http.get(`${PATHS.me}/standing`);

export const chooseAlerts = (choices) => http.patch(`${PATHS.me}/alerts`, choices);
