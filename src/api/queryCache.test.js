import { dehydrate, QueryObserver } from "@tanstack/react-query";
import { packCache } from "./packCache";
import { NEVER_STORED, persistence, queryClient, refreshRoots } from "./queryCache";

const DAY_MS = 86_400_000;

const storedKeys = () =>
  dehydrate(queryClient, persistence.dehydrateOptions).queries.map(({ queryKey }) => queryKey[0]);

const fetchAs = (name, queryFn, options) =>
  queryClient.prefetchQuery({ queryKey: [name], queryFn, retry: false, staleTime: 0, ...options });

afterEach(() => queryClient.clear());

test("an answer marked as never stored stays out of the phone's storage", async () => {
  await fetchAs("list", async () => ({ items: [] }));
  await fetchAs("passport", async () => "X1234567", { ...NEVER_STORED, gcTime: DAY_MS });
  expect(queryClient.getQueryData(["passport"])).toBe("X1234567");
  expect(storedKeys()).toEqual(["list"]);
});

test("a list outlives a failed refresh, but not 14 days or the record's removal", async () => {
  const storeAged = (name, days) =>
    queryClient.setQueryData([name], {}, { updatedAt: Date.now() - days * DAY_MS });
  storeAged("recent", 13);
  storeAged("old", 15);
  storeAged("gone", 1);
  await fetchAs("recent", () => Promise.reject({ status: 0 }));
  await fetchAs("gone", () => Promise.reject({ status: 404 }));
  expect(storedKeys()).toEqual(["recent"]);
});

test("news that arrives during a first fetch is not lost", async () => {
  let stage = "pricing";
  const queryFn = () => new Promise((resolve) => setTimeout(resolve, 10, stage));
  const stop = new QueryObserver(queryClient, { queryKey: ["requests"], queryFn }).subscribe(
    () => {},
  );
  stage = "review";
  await refreshRoots(["requests"]);
  expect(queryClient.getQueryData(["requests"])).toBe("review");
  stop();
});

test("a cache too big for Android keeps the viewer, the newest answers and a list's first pages", () => {
  queryClient.setQueryData(["viewer"], { name: "Linh" }, { updatedAt: 1 });
  for (const age of [1, 2, 3]) {
    queryClient.setQueryData([age], "ầ".repeat(250_000), { updatedAt: 100 - age });
  }
  const pages = [1, 2, 3, 4, 5, 6, 7];
  queryClient.setQueryData(["messages"], { pages, pageParams: pages });

  const packed = packCache({ clientState: dehydrate(queryClient) });
  const { queries } = JSON.parse(packed).clientState;
  expect(Buffer.byteLength(packed)).toBeLessThan(2_000_000);
  expect(queries.map(({ queryKey }) => queryKey[0])).toEqual(["viewer", "messages", 1, 2]);
  expect(queries[1].state.data.pages).toEqual([1, 2, 3, 4, 5]);
});
