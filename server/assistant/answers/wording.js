// An answer is `{ lines, links?, handOver? }`. Lines that are false or empty are left out.
import { formatDay, formatDayRange } from "../../../core/days.js";

export { formatAmount as usd } from "../../../core/money.js";
export { unique } from "../../planner/lists.js";
export { capitalised, dietName, languageName, listOf, plural } from "../../planner/words.js";

const MOST_LISTED = 8;

export const linkTo = ({ type, id, leadName, title, version, stage }, pane) => ({
  kind: type === "request" && version && stage === "ready" ? "proposal" : type,
  id,
  label: leadName ?? title,
  ...(pane && { pane }),
});

export const datesOf = ({ startDate, endDate }) => formatDayRange(startDate, endDate);

/** Days that come every year are kept as "MM-DD". */
export const yearlyDates = (from, to) =>
  [from, to].map((day) => formatDay(`2000-${day}`, "D MMM")).join(" to ");

/** One line for each item, and a count of those that did not fit. */
export const bullets = (items, describe = String, most = MOST_LISTED) => [
  ...items.slice(0, most).map((item) => `• ${describe(item)}`),
  items.length > most && `…and ${items.length - most} more.`,
];

export const handOver = (...lines) => ({ lines, handOver: true });

/** Several answers as one, with a blank line between them. */
export const joinAnswers = (answers) => ({
  lines: answers.flatMap(({ lines }, index) => (index > 0 ? ["\n", ...lines] : lines)),
  links: answers.flatMap(({ links = [] }) => links),
  handOver: answers.some((answer) => answer.handOver),
});
