// Status moves that people make. The ones that the calendar makes are in statusJob.js.
import { canMoveBooking, LIVE_STEPS } from "../../core/bookingStatuses.js";
import { formatDay } from "../../core/days.js";
import { getToday } from "../accounts/operator.js";
import { invalidField } from "../platform/errors.js";
import {
  announceChange,
  changeBooking,
  logAction,
  moveBooking,
  requireOpen,
  updateBooking,
  wrongStatus,
} from "./changes.js";

export const cancelBooking = (ctx, viewer, id) =>
  changeBooking(ctx, viewer, id, async (ctx, booking) => {
    // The status job may be up to a minute behind midnight.
    const hasBegun = booking.status === "confirmed" && booking.startDate <= (await getToday(ctx));
    if (hasBegun || !(await moveBooking(ctx, booking, viewer, "cancel"))) {
      throw wrongStatus(hasBegun ? { status: "live" } : booking, "it cannot be cancelled");
    }
  });

async function setStatus(ctx, viewer, booking, status) {
  const { move, from } = LIVE_STEPS[status];
  if (!canMoveBooking(move, booking.status))
    throw wrongStatus(booking, `it cannot be set to ${status}`);
  if (booking[from] > (await getToday(ctx))) {
    throw invalidField("status", `This tour can be ${status} from ${formatDay(booking[from])}.`);
  }
  await moveBooking(ctx, booking, viewer, move);
}

async function setNote(ctx, viewer, booking, note) {
  requireOpen(booking, "it takes no live note");
  const liveNoteAt = note ? ctx.now().toISOString() : null;
  await updateBooking(ctx, booking, { liveNote: note || null, liveNoteAt });
  if (note) await logAction(ctx, booking, viewer, "liveNote", { note });
  announceChange(ctx, booking, note ? "liveNote" : "liveNoteRemoved");
}

export const setLiveStatus = (ctx, viewer, id, { status, liveNote }) =>
  changeBooking(ctx, viewer, id, async (ctx, booking) => {
    const isNewNote = liveNote !== undefined && liveNote !== (booking.liveNote ?? "");
    if (isNewNote) await setNote(ctx, viewer, booking, liveNote);
    if (status && status !== booking.status) await setStatus(ctx, viewer, booking, status);
  });
