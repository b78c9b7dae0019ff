import { useQuery } from "@tanstack/react-query";
import { NEVER_STORED, queryClient } from "@api/queryCache";
import KEYS from "@api/queryKeys";
import { listQueue, listSwapChoices } from "@api/services/requests";
import usePagedList from "./usePagedList";
import { proposalKey, useRequestAction } from "./useRequests";

/** Requests in review, or with `flagged` those that need attention. */
export const useQueue = ({ flagged = false, enabled } = {}) =>
  usePagedList({
    queryKey: [KEYS.requests, "queue", flagged],
    fetchPage: (page) => listQueue({ flagged, ...page }),
    enabled,
  });

export const useDraftEdit = (rfqId) =>
  useRequestAction(rfqId, "edits", {
    refresh: [KEYS.requests],
    onSuccess: (draft) => queryClient.setQueryData(proposalKey(rfqId), draft),
  });

/** Its key is outside the requests' root: working out choices is too heavy to repeat on all news. */
export const useSwapChoices = ({ rfqId, version, editCount }, target) =>
  useQuery({
    queryKey: [KEYS.catalogue, "choices", rfqId, version, editCount, target],
    queryFn: () => listSwapChoices(rfqId, target),
    ...NEVER_STORED,
  });
