import { reportError } from "@device/crashReports";
import { sessionStore } from "@device/sessionStore";

// Later than this, the same input is more likely a second payment or order than a retry.
const RETRY_WINDOW_MS = 86_400_000;

/**
 * Wraps a `useAction` write whose idempotency key must outlast its screen. Until the server has
 * answered, the same input goes with the same key, even after a restart. The input is stored on the
 * phone meanwhile, so it must hold no passport number.
 */
export default function keepingKey(name, send) {
  const slot = `unanswered:${name}`;
  const forget = () => sessionStore.removeItem(slot).catch(reportError);

  return async (input, fresh) => {
    const sent = JSON.stringify(input);
    const earlier = await sessionStore.getItem(slot).then(JSON.parse).catch(reportError);
    const at = Date.now();
    const once = earlier?.sent === sent && at - earlier.at < RETRY_WINDOW_MS ? earlier.once : fresh;
    await sessionStore.setItem(slot, JSON.stringify({ sent, once, at })).catch(reportError);
    try {
      const answer = await send(input, once);
      await forget();
      return answer;
    } catch (error) {
      if (error.status >= 400 && error.status < 500) await forget();
      throw error;
    }
  };
}
