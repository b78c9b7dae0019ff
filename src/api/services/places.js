import http from "../http";
import PATHS from "../paths";

export const listPlaces = () => http.get(PATHS.places);
