import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import { deleteItem, getItem, setItem } from "react-native-sensitive-info";

const KEY = "session-token";
// The library's default policy would ask for a fingerprint on every read.
const OPTIONS = { service: "com.tourpartner.app", accessControl: "none" };

// The iOS Keychain outlives the app, so a token counts only if this installation saved it.
const installation = createAsyncStorage("installation");
const SAVED_HERE = "token-saved";

export async function readToken() {
  if (!(await installation.getItem(SAVED_HERE))) return null;
  return (await getItem(KEY, OPTIONS))?.value ?? null;
}

export async function saveToken(token) {
  await setItem(KEY, token, OPTIONS);
  await installation.setItem(SAVED_HERE, "yes");
}

export const clearToken = () => deleteItem(KEY, OPTIONS);
