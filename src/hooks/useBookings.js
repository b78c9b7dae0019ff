import { useQuery } from "@tanstack/react-query";
import KEYS from "@api/queryKeys";
import * as bookings from "@api/services/bookings";
import useAction from "./useAction";
import usePagedList from "./usePagedList";

export const useBookingList = (segment) =>
  usePagedList({
    queryKey: [KEYS.bookings, "list", segment],
    fetchPage: (page) => bookings.listBookings({ segment, ...page }),
  });

export const useBooking = (bookingId) =>
  useQuery({
    queryKey: [KEYS.bookings, "detail", bookingId],
    queryFn: () => bookings.getBooking(bookingId),
  });

/** A write to one booking, through `send(bookingId, input, once)`. */
export const useBookingAction = (send, bookingId) =>
  useAction((input, once) => send(bookingId, input, once), { refresh: [KEYS.bookings] });

export const useCancelBooking = (id) => useBookingAction(bookings.cancelBooking, id);
export const useRecordDeposit = (id) => useBookingAction(bookings.recordDeposit, id);
export const useReverseDeposit = (id) => useBookingAction(bookings.reverseDeposit, id);
export const useSetLiveStatus = (id) => useBookingAction(bookings.setLiveStatus, id);
export const useChangePax = (id) => useBookingAction(bookings.changePax, id);
export const useAddDocument = (id) => useBookingAction(bookings.addDocument, id);
export const useRemoveDocument = (id) => useBookingAction(bookings.removeDocument, id);
