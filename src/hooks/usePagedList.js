import { useMemo } from "react";
import { useInfiniteQuery } from "@tanstack/react-query";

/**
 * A list of `{ items, nextCursor }` pages, with all their `items` in one array.
 * `fetchPage({ cursor })` gets no cursor for the first. Other options go to react-query.
 */
export default function usePagedList({ fetchPage, ...options }) {
  const query = useInfiniteQuery({
    queryFn: ({ pageParam }) => fetchPage({ cursor: pageParam ?? undefined }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    ...options,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  return { ...query, items };
}
