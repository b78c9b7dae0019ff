import { addDays, formatDay } from "../../../core/days.js";
import { linesOf } from "../../../core/text.js";
import { tagsOf } from "../reading/tags.js";
import { splitWords } from "../reading/words.js";

const TOPICS = ["cancelling", "availability", "manifest", "passport", "deposit", "owing"];
const BEFORE_ARRIVAL = /\b(\w+) (day|week)s? before arrival/g;

/** "30 days before arrival" gains the day that this is for a tour. */
const withDays = (line, startDate) =>
  line.replace(BEFORE_ARRIVAL, (phrase, count, unit) => {
    const days = Number(splitWords(count)[0]) * (unit === "week" ? 7 : 1);
    return days ? `${phrase} (${formatDay(addDays(startDate, -days))})` : phrase;
  });

/** The operator's terms are free text, so the lines on a topic are quoted, never interpreted. */
export function termsOn(topic, { operator }, startDate) {
  const lines = linesOf(operator.terms).filter((line) => tagsOf(splitWords(line)).has(topic));
  return lines.map((line) => (startDate ? withDays(line, startDate) : line));
}

export function aboutTerms({ has }, knowledge) {
  const topic = TOPICS.find((one) => has(one)) ?? (has("paid") && "deposit");
  const lines = topic ? termsOn(topic, knowledge) : linesOf(knowledge.operator.terms);
  return lines.length > 0 && { lines: ["The terms say:", ...lines] };
}
