import { keepPreviousData, useQuery } from "@tanstack/react-query";
import KEYS from "@api/queryKeys";
import * as setup from "@api/services/setup";
import { MAX_PAGE_SIZE } from "@core/limits";
import useAction from "./useAction";
import usePagedList from "./usePagedList";

const changesAccounts = { refresh: [KEYS.accounts, KEYS.viewer] };

export const useChangeOperator = () => useAction(setup.changeOperator, changesAccounts);

export const useAccessRequests = (status) =>
  usePagedList({
    queryKey: [KEYS.accounts, "accessRequests", status],
    fetchPage: (page) => setup.listAccessRequests({ status, ...page }),
  });

export const useApproveAccess = () => useAction(setup.approveAccess, changesAccounts);

export const useRejectAccess = () => useAction(setup.rejectAccess, changesAccounts);

export const usePartners = (search = "") =>
  usePagedList({
    queryKey: [KEYS.accounts, "partners", search],
    fetchPage: (page) => setup.listPartners({ search: search || undefined, ...page }),
    placeholderData: keepPreviousData,
  });

export const usePartner = (id) =>
  useQuery({ queryKey: [KEYS.accounts, "partner", id], queryFn: () => setup.fetchPartner(id) });

export const useAddPartner = () => useAction(setup.addPartner, changesAccounts);

export const useChangePartner = (id) =>
  useAction((changes) => setup.changePartner(id, changes), changesAccounts);

/** A partner's users or, with no `partnerId`, the operator's staff. */
export const usePeople = (partnerId = null) =>
  usePagedList({
    queryKey: [KEYS.accounts, "people", partnerId],
    fetchPage: (page) => setup.listPeople(partnerId, { limit: MAX_PAGE_SIZE, ...page }),
  });

export const useInvite = (partnerId) =>
  useAction((person, once) => setup.invitePerson(partnerId, person, once), changesAccounts);

export const useChangePerson = () => useAction(setup.changePerson, changesAccounts);

export const useHasPackages = () =>
  useQuery({ queryKey: [KEYS.packages, "any"], queryFn: setup.hasPackagesOnSale });
