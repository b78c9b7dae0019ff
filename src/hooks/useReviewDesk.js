import { useQuery } from "@tanstack/react-query";
import { NEVER_STORED, queryClient } from "@api/queryCache";
import KEYS from "@api/queryKeys";
import { actOnRequest, listQueue, listSwapChoices } from "@api/services/requests";
import useAction from "./useAction";
import usePagedList from "./usePagedList";
import { proposalKey } from "./useRequests";

/** Requests in review, or with `flagged` those that need attention. */
export const useQueue = ({ flagged = false, enabled } = {}) =>
  usePagedList({
    queryKey: [KEYS.requests, "queue", flagged],
    fetchPage: (page) => listQueue({ flagged, ...page }),
    enabled,
  });

/** Names a draft exactly, so that the server can refuse whoever has not seen the latest. */
export const seenState = ({ version, editCount }) => ({ version, editCount });

/** Its `run` takes one edit of `draft`. */
export const useDraftEdit = (draft) =>
  useAction((edit) => actOnRequest(draft.rfqId, "edits", { ...seenState(draft), edit }), {
    refresh: [KEYS.requests],
    onSuccess: (edited) => queryClient.setQueryData(proposalKey(draft.rfqId), edited),
  });

/** Its key is outside the requests' root: working out choices is too heavy to repeat on all news. */
export const useSwapChoices = ({ rfqId, version, editCount }, target) =>
  useQuery({
    queryKey: [KEYS.catalogue, "choices", rfqId, version, editCount, target],
    queryFn: () => listSwapChoices(rfqId, target),
    ...NEVER_STORED,
  });
