import { queryClient, refreshRoots } from "./queryCache";
import KEYS from "./queryKeys";

export const messagesKey = (threadId) => [KEYS.messages, threadId];

/** Adds a new message to its thread's history, which is fetched again only if it may have a gap. */
export function adoptMessage(message) {
  const key = messagesKey(message.threadId);
  const state = queryClient.getQueryState(key);
  if (!state) return;
  const [newest, ...older] = state.data?.pages ?? [];
  const lastSeq = newest?.items[0]?.seq ?? 0;
  if (message.seq <= lastSeq) return;
  // A fetch in flight would overwrite the addition with an answer that may predate it.
  if (!newest || message.seq > lastSeq + 1 || state.fetchStatus === "fetching") {
    refreshRoots([KEYS.messages]);
    return;
  }
  const pages = [{ ...newest, items: [message, ...newest.items] }, ...older];
  queryClient.setQueryData(key, { ...state.data, pages });
}

/** Drops the pages that were scrolled back to, so that the next visit refreshes only one. */
export function forgetOlderMessages(threadId) {
  const key = messagesKey(threadId);
  const { data, dataUpdatedAt } = queryClient.getQueryState(key) ?? {};
  if (!(data?.pages.length > 1)) return;
  const newest = { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
  queryClient.setQueryData(key, newest, { updatedAt: dataUpdatedAt });
}
