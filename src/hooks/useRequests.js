import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { queryClient } from "@api/queryCache";
import KEYS from "@api/queryKeys";
import {
  actOnRequest,
  listRequests,
  readProposal,
  readRequest,
  submitRequest,
} from "@api/services/requests";
import useAction from "./useAction";
import usePagedList from "./usePagedList";

const requestKey = (rfqId) => [KEYS.requests, "one", rfqId];

export const proposalKey = (rfqId, version) => [
  KEYS.requests,
  "proposal",
  rfqId,
  version ?? "newest",
];

const showRequest = (request) => queryClient.setQueryData(requestKey(request.id), request);

/** `filters` are `inProgress`, `stage` and `search`. */
export const useRequestList = (filters) =>
  usePagedList({
    queryKey: [KEYS.requests, "list", filters],
    fetchPage: (page) => listRequests({ ...filters, ...page }),
    placeholderData: keepPreviousData,
  });

export const useRequest = (rfqId) =>
  useQuery({ queryKey: requestKey(rfqId), queryFn: () => readRequest(rfqId) });

/** Without `version`, the newest that this user may see. Other options go to react-query. */
export const useProposal = (rfqId, { version, ...options } = {}) =>
  useQuery({
    queryKey: proposalKey(rfqId, version),
    queryFn: () => readProposal(rfqId, version),
    ...options,
  });

/** An action on one request. Unless `options` say otherwise, its answer is the changed request. */
export const useRequestAction = (rfqId, action, options) =>
  useAction((body, once) => actOnRequest(rfqId, action, body, once), {
    refresh: [KEYS.requests, KEYS.threads, KEYS.messages],
    onSuccess: showRequest,
    ...options,
  });

export const useSubmitRequest = () =>
  useAction(submitRequest, { refresh: [KEYS.requests], onSuccess: showRequest });

/** Answers with the booking. */
export const useAcceptProposal = (rfqId) =>
  useRequestAction(rfqId, "accept", {
    refresh: [KEYS.requests, KEYS.bookings],
    onSuccess: undefined,
  });

export const useAskForChanges = (rfqId) => useRequestAction(rfqId, "changes");

export const useCancelRequest = (rfqId) => useRequestAction(rfqId, "cancel");
