// One line of history for each kind of edit.
import { formatAmount } from "../../core/money.js";

function nameOfLine({ lines, removedLines }, { lineId }) {
  return [...lines, ...removedLines].find(({ id }) => id === lineId).label;
}

const NOTES = {
  addLine: (draft, { label }) => `Added the line “${label}”`,
  editLine: (draft, edit) => `Changed the line “${nameOfLine(draft, edit)}”`,
  removeLine: (draft, edit) => `Removed the line “${nameOfLine(draft, edit)}”`,
  resetLine: (draft, edit) => `Put “${nameOfLine(draft, edit)}” back to the rate card`,
  swapHotel: (draft, { day, name }) => `Changed the hotel on day ${day} to ${name}`,
  swapActivity: (draft, { day, name }) =>
    name ? `Put ${name} on day ${day}` : `Took an item off day ${day}`,
  moveNight: ({ route }, { fromStay, toStay }) =>
    `Moved a night from ${route[fromStay].place} to ${route[toStay].place}`,
  editDay: (draft, { day }) => `Rewrote day ${day}`,
  editProgram: () => "Rewrote the title or introduction",
  replan: () => "Planned again",
};

export function describeEdit(edit, before, after) {
  const note = NOTES[edit.type](before, edit);
  if (before.totalNet === after.totalNet) return note;
  return `${note}. Total: now ${formatAmount(after.totalNet)}; was ${formatAmount(before.totalNet)}`;
}
