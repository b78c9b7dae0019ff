import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";
import { translateMessage } from "@locales/setup";

// Long enough for a closing sheet to hand toasts back to the page.
const HANDOVER_MS = 80;

/** Shows a toast. `kind` is success, info or error. */
export function announce(text, kind = "success") {
  const visibilityTime = kind === "error" ? 6000 : 3000;
  setTimeout(() => Toast.show({ type: kind, text1: text, visibilityTime }), HANDOVER_MS);
  AccessibilityInfo.announceForAccessibility(text);
}

export const announceFailure = (error) => announce(translateMessage(error.message), "error");
