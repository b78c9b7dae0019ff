import { useEffect } from "react";
import { useIsFocused } from "@react-navigation/native";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { MAX_PAGE_SIZE } from "@core/limits";
import { forgetOlderMessages, messagesKey } from "@api/messageCache";
import KEYS from "@api/queryKeys";
import { getThread, listMessages, listThreads, markThreadRead } from "@api/services/threads";
import useInForeground from "./useInForeground";
import useOnline from "./useOnline";
import usePagedList from "./usePagedList";

const MESSAGES_A_PAGE = 50;

let watchedThreadId = null;

/** Whether the user is looking at this thread, and so needs no notification of it. */
export const isWatching = (threadId) => threadId === watchedThreadId;

export const useThreadList = ({ unread }) =>
  usePagedList({
    queryKey: [KEYS.threads, "list", unread],
    fetchPage: (page) => listThreads({ unread, ...page }),
    placeholderData: keepPreviousData,
  });

export const useThread = (threadId) =>
  useQuery({ queryKey: [KEYS.threads, "one", threadId], queryFn: () => getThread(threadId) });

/** The threads with something unread: a full page of them is more than any count shows. */
export const useUnreadThreads = () =>
  useQuery({
    queryKey: [KEYS.threads, "unread"],
    queryFn: () => listThreads({ unread: true, limit: MAX_PAGE_SIZE }),
  }).data?.items ?? [];

export const useUnreadInBooking = (bookingId) =>
  useUnreadThreads().find((thread) => thread.bookingId === bookingId)?.unread ?? 0;

/** A thread's messages, newest first. What arrives while it is on screen is marked as read. */
export function useMessages(threadId) {
  const query = usePagedList({
    queryKey: messagesKey(threadId),
    fetchPage: (page) => listMessages(threadId, { limit: MESSAGES_A_PAGE, ...page }),
    refetchOnMount: "always",
  });
  const [focused, inForeground, online] = [useIsFocused(), useInForeground(), useOnline()];
  const watching = focused && inForeground;
  const newestSeq = query.items[0]?.seq;

  useEffect(() => () => forgetOlderMessages(threadId), [threadId]);

  useEffect(() => {
    if (!watching) return undefined;
    watchedThreadId = threadId;
    return () => {
      if (isWatching(threadId)) watchedThreadId = null;
    };
  }, [watching, threadId]);

  useEffect(() => {
    // If this fails the thread stays unread, and the next visit tries again.
    if (watching && online && newestSeq) markThreadRead(threadId).catch(() => {});
  }, [watching, online, newestSeq, threadId]);

  return query;
}
