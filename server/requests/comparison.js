// What changed between two versions of a draft.
import { formatDayRange } from "../../core/days.js";
import { subtractAmount } from "../../core/money.js";

const routeOf = ({ route }) =>
  route.map(({ place, nights }) => `${place} (${nights})`).join(", ") || "no overnight stay";

const placesOf = ({ brief }) => brief.destinations.join(", ");

const BRIEF_FACTS = {
  Travellers: ({ brief }) => brief.pax,
  "Free places": ({ brief }) => brief.freePlaces ?? 0,
  "Single rooms": ({ brief }) => brief.singles ?? 0,
  Dates: ({ brief }) => formatDayRange(brief.startDate, brief.endDate),
  Hotels: ({ brief }) => `${brief.hotelTier}-star`,
};

const differing = (facts, before, after) =>
  Object.entries(facts).filter(([, read]) => read(before) !== read(after));

const changedFacts = (before, after) =>
  differing({ ...BRIEF_FACTS, Nights: routeOf }, before, after).map(
    ([name, read]) => `${name}: now ${read(after)}; was ${read(before)}`,
  );

/** A sentence for each fact in which the `wanted` brief differs from the draft's. */
export const describeAsked = (draft, wanted) =>
  differing({ ...BRIEF_FACTS, Places: placesOf }, draft, wanted).map(
    ([name, read]) => `${name} asked for: ${read(wanted)}.`,
  );

/** 1, 2, 3, 5 and 6 give "1–3", "5" and "6". */
function inRuns(days) {
  const lastOfRun = (day) => (days.includes(day + 1) ? lastOfRun(day + 1) : day);
  return days
    .filter((day) => !days.includes(day - 1))
    .flatMap((first) => {
      const last = lastOfRun(first);
      return last - first > 1 ? `${first}–${last}` : [...new Set([first, last])].map(String);
    });
}

function changedDays(before, after) {
  const textOf = (day) => day && JSON.stringify([day.heading, day.items, day.hotel]);
  const days = after.days
    .filter((day, index) => textOf(day) !== textOf(before.days[index]))
    .map(({ day }) => day);
  if (days.length === 0) return [];
  const list = new Intl.ListFormat("en-GB").format(inRuns(days));
  return [`The program changed on ${days.length === 1 ? "day" : "days"} ${list}`];
}

function changedLines(before, after) {
  const [earlier, later] = [before, after].map(
    ({ lines }) => new Map(lines.map((line) => [line.id, line])),
  );
  return [...new Set([...later.keys(), ...earlier.keys()])].flatMap((id) => {
    const [was, now] = [earlier.get(id), later.get(id)];
    if (["label", "qty", "unit"].every((key) => was?.[key] === now?.[key])) return [];
    const change = was && now ? "changed" : now ? "added" : "removed";
    const difference = subtractAmount(now?.total ?? 0, was?.total ?? 0);
    return { id, label: (now ?? was).label, change, difference };
  });
}

/** The lines' differences add up to `totalDifference`. */
export const compareDrafts = (before, after) => ({
  totalDifference: subtractAmount(after.totalNet, before.totalNet),
  perGuestDifference: subtractAmount(after.costing.pricePerGuest, before.costing.pricePerGuest),
  summary: [...changedFacts(before, after), ...changedDays(before, after)],
  lines: changedLines(before, after),
});
