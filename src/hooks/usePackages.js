import { keepPreviousData, useQuery, useQueryClient } from "@tanstack/react-query";
import KEYS from "@api/queryKeys";
import { bookPackage, getPackage, listPackageCities, listPackages } from "@api/services/packages";
import useAction from "./useAction";
import useOnline from "./useOnline";
import usePagedList from "./usePagedList";

export function usePackageList(filters) {
  const online = useOnline();
  return usePagedList({
    queryKey: [KEYS.packages, "list", filters],
    fetchPage: (page) => listPackages({ ...filters, ...page }),
    // Offline, the last results would stay for good and pass for those of the new filter.
    placeholderData: online ? keepPreviousData : undefined,
  });
}

export function usePackageCities() {
  const { data } = useQuery({ queryKey: [KEYS.packages, "cities"], queryFn: listPackageCities });
  return data?.items ?? [];
}

export const packageKey = (id) => [KEYS.packages, "detail", id];

export const usePackage = (id) =>
  useQuery({
    queryKey: packageKey(id),
    queryFn: () => getPackage(id),
    enabled: Boolean(id),
  });

/** The package as the latest list showed it: enough to name a price at once, and offline. */
export function useListedPackage(id) {
  const cache = useQueryClient().getQueryCache();
  return [KEYS.packages, KEYS.overview]
    .flatMap((root) => cache.findAll({ queryKey: [root] }).map((query) => query.state))
    .sort((a, b) => b.dataUpdatedAt - a.dataUpdatedAt)
    .flatMap(({ data }) => data?.pages?.flatMap((page) => page.items) ?? data?.packages ?? [])
    .find((item) => item.id === id);
}

export const useBookPackage = () =>
  useAction(bookPackage, { refresh: [KEYS.bookings, KEYS.packages] });
