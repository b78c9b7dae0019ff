import { formatDay } from "../../core/days.js";
import { getToday } from "../accounts/operator.js";
import { readBrief } from "../brief/index.js";
import { loadCatalogue } from "../catalogue/index.js";
import { offloaded } from "../platform/offload.js";
import { fillBlanks, isBlank } from "./modelFill.js";

const LONG_EMAIL_CHARS = 6000;

const readEmail = offloaded(
  new URL("../brief/index.js", import.meta.url).href,
  readBrief,
  ({ text }) => text.length < LONG_EMAIL_CHARS,
);

/** Worded for the client, since the agent copies them into a reply. */
const QUESTIONS = {
  pax: "How many people will travel, counting children and leaders?",
  startDate: "On which date would the group arrive?",
  endDate: "On which date would the group leave?",
  destinations: "Which places would you like to visit?",
  hotelTier: "Would you like 3-, 4- or 5-star hotels?",
};

function suggestTitle({ destinations, startDate, wishes }) {
  if (destinations.length === 0) return "";
  const route = [...new Set([destinations[0], destinations.at(-1)])];
  const places = route.join(destinations.length > 2 ? " to " : " and ");
  const name = [places, wishes.programType].filter(Boolean).join(" ");
  return startDate ? `${name}, ${formatDay(startDate, "MMMM YYYY")}` : name;
}

/** What the reader finds in an email, with a name for the request and what is left to ask. */
export async function extractRequest(ctx, text) {
  const [today, { places }] = await Promise.all([getToday(ctx), loadCatalogue(ctx)]);
  const source = { text, today, places };
  const brief = await fillBlanks(ctx, await readEmail(ctx, source), source);
  const questions = Object.entries(QUESTIONS)
    .filter(([field]) => isBlank(brief[field]))
    .map(([field, question]) => ({ field, text: question }));
  const outside =
    brief.unknownPlaces.length > 0 && `Also asked for: ${brief.unknownPlaces.join(", ")}`;
  const notes = [outside, brief.notes].filter(Boolean).join("\n");
  // POST /rfqs takes these two left out, and not null, so a full answer can be posted as it is.
  const rooming = {
    freePlaces: brief.freePlaces ?? undefined,
    singles: brief.singles ?? undefined,
  };
  return { ...brief, ...rooming, notes, title: suggestTitle(brief), questions };
}
