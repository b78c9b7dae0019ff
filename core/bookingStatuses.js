export const BOOKING_STATUSES = ["pending_deposit", "confirmed", "live", "completed", "cancelled"];

export const SEGMENTS = ["upcoming", "live", "past"];

/** Every change of status, with the list that the booking then belongs to. */
export const BOOKING_MOVES = {
  confirm: { from: ["pending_deposit"], to: "confirmed", segment: "upcoming" },
  // After a reversed deposit or a larger group, less is paid than is due.
  reopen: { from: ["confirmed"], to: "pending_deposit", segment: "upcoming" },
  start: { from: ["confirmed"], to: "live", segment: "live" },
  complete: { from: ["confirmed", "live"], to: "completed", segment: "past" },
  cancel: { from: ["pending_deposit", "confirmed"], to: "cancelled", segment: "past" },
};

export const canMoveBooking = (move, status) => BOOKING_MOVES[move].from.includes(status);

/** The group's size and manifest can change until the tour is over or called off. */
export const isBookingOpen = (status) => status !== "completed" && status !== "cancelled";

/** The statuses that ops may set by hand, each from one of the booking's days. */
export const LIVE_STEPS = {
  live: { move: "start", from: "startDate" },
  completed: { move: "complete", from: "endDate" },
};

/** `{ status, from }` for the step that comes next, if any does. */
export function nextLiveStatus(booking) {
  const status = Object.keys(LIVE_STEPS).find((step) =>
    canMoveBooking(LIVE_STEPS[step].move, booking.status),
  );
  return status && { status, from: booking[LIVE_STEPS[status].from] };
}
