// A rule returns findings, and may leave `false` in the list for each thing that was in order.
const finding = (severity, blocks) => (message, day) => ({
  severity,
  message,
  day: day ? day.index + 1 : null,
  blocks,
});

export const warning = finding("warning", false);
/** Approval needs a reason. */
export const hard = finding("hard", false);
/** No reason will do: it must be put right first. */
export const blocking = finding("hard", true);

// How a wish fared.
export const met = (label, note = null) => ({ label, status: "met", note });
export const changed = (label, note) => ({ label, status: "changed", note });
export const notIncluded = (label, note) => ({ label, status: "notIncluded", note });

export const slotsOf = (day, ...kinds) => day.slots.filter((slot) => kinds.includes(slot.kind));

/** Calls `judge(slot, day)` for every slot of the given kinds. */
export const eachSlot = (days, kinds, judge) =>
  days.flatMap((day) => slotsOf(day, ...kinds).flatMap((slot) => judge(slot, day)));
