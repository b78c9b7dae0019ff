import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryClient } from "@tanstack/react-query";
import { sessionStore } from "@device/sessionStore";
import { packCache } from "./packCache";

const KEPT_MS = 14 * 24 * 60 * 60 * 1000;

/** Change this when a stored answer's shape changes, so that an update starts afresh. */
const CACHE_VERSION = "1";

/** Spread into a query whose answer must never reach the phone's storage. */
export const NEVER_STORED = { meta: { stored: false }, gcTime: 0, staleTime: 0 };

const isPassing = (error) => error.status === 0 || error.status >= 500;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      gcTime: KEPT_MS,
      staleTime: 30_000,
      refetchOnWindowFocus: false,
      retry: (failures, error) => isPassing(error) && failures < 2,
    },
    // A write fails at once when offline, and is never queued or sent again on its own.
    mutations: { networkMode: "always", retry: false, gcTime: 0 },
  },
});

const isWorthStoring = ({ meta, state }) =>
  meta?.stored !== false &&
  state.data !== undefined &&
  state.error?.status !== 404 &&
  Date.now() - state.dataUpdatedAt < KEPT_MS;

export const persistence = {
  queryClient,
  persister: createAsyncStoragePersister({
    storage: sessionStore,
    key: "queries",
    serialize: packCache,
  }),
  maxAge: KEPT_MS,
  buster: CACHE_VERSION,
  dehydrateOptions: { shouldDehydrateQuery: isWorthStoring, shouldDehydrateMutation: () => false },
};

/** Marks everything under these key roots as stale, and fetches what is on screen again. */
export async function refreshRoots(roots) {
  const touched = queryClient
    .getQueryCache()
    .findAll({ predicate: ({ queryKey }) => roots.includes(queryKey[0]) });
  const invalidate = (queries) =>
    queryClient.invalidateQueries({ predicate: (query) => queries.includes(query) });
  // A first fetch in flight is joined, not restarted, and its answer may predate the news.
  const firstFetches = touched.filter(
    ({ state }) => state.fetchStatus === "fetching" && state.data === undefined,
  );
  await invalidate(touched);
  await invalidate(firstFetches);
}
