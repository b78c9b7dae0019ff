import { createAsyncStorage } from "@react-native-async-storage/async-storage";

/** The signed-in user's cached lists and drafts. It is emptied when they sign out. */
export const sessionStore = createAsyncStorage("session");
