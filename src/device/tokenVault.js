import { deleteItem, getItem, setItem } from "react-native-sensitive-info";

const KEY = "session-token";
// The library's default policy would ask for a fingerprint on every read.
const OPTIONS = { service: "com.tourpartner.app", accessControl: "none" };

export const readToken = async () => (await getItem(KEY, OPTIONS))?.value ?? null;

export const saveToken = (token) => setItem(KEY, token, OPTIONS);

export const clearToken = () => deleteItem(KEY, OPTIONS);
