import { useQuery } from "@tanstack/react-query";
import { NEVER_STORED } from "@api/queryCache";
import { downloadCover } from "@api/services/packages";

const KEPT_MS = 5 * 60 * 1000;

/** A photo's address changes with the photo, so its key is outside the roots that events refresh. */
export default function useCoverPhoto(coverUrl) {
  const { data } = useQuery({
    queryKey: [coverUrl],
    queryFn: () => downloadCover(coverUrl),
    enabled: Boolean(coverUrl),
    // Photos would crowd the lists out of the phone's small offline store.
    ...NEVER_STORED,
    staleTime: Infinity,
    gcTime: KEPT_MS,
  });
  return data;
}
