import { isOutsideLimits } from "./answers/packages.js";
import { periodsNamed } from "./answers/periods.js";
import { interestsIn } from "./answers/places.js";
import { dontKnow } from "./answers/records.js";
import { isToThePoint } from "./relevance.js";
import { RULES } from "./rules.js";
import { VAGUE } from "./vocabulary/index.js";

/** What a rule can test besides the vocabulary's tags. */
export const SIGNS = {
  record: ({ records }) => records.length > 0,
  entry: ({ entries }) => entries.length > 0,
  place: ({ places }) => places.length > 0,
  places: ({ places }) => places.length > 1,
  namesOffer: ({ namesOffer }) => namesOffer,
  spellsOffer: ({ spellsOffer }) => spellsOffer,
  unknownReference: ({ unknownReference }) => unknownReference,
  statement: ({ isStatement }) => isStatement,
  size: ({ pax }) => pax,
  oddSize: ({ pax }) => isOutsideLimits(pax),
  shape: ({ days, stars, budget }) => days || stars || budget,
  duration: ({ days }) => days,
  month: ({ month }) => month,
  year: ({ year }) => year,
  otherYear: ({ year }, { today }) => year && !today.startsWith(year),
  vague: ({ topics }) => topics.every((topic) => VAGUE.has(topic)),
  topic: ({ topics }) => topics.length > 0,
  interest: (question) => interestsIn(question).length > 0,
  period: (question, knowledge) => periodsNamed(question, knowledge).length > 0,
  strange: ({ strangeWords }) => strangeWords.length > 0,
  // A proposal holds prices for other sizes and hotels, so asking for one changes nothing.
  variant: ({ records, pax, stars }) =>
    (pax || stars) && records.some(({ stage }) => stage === "ready"),
  // "Can I still accept it?" and "what if we cancel?" ask about a deed, and not for one.
  wantsDeed: ({ has, records }) =>
    (has("deed") || (has("correction") && records.length > 0 && !has("price", "supposing"))) &&
    !(has("permitted") && (has("validity") || records.length === 0)) &&
    !(has("cancelling") && has("supposing")) &&
    !(has("howTo") && has("colleagues", "markup", "whiteLabel")),
};

export async function chooseAnswer(question, knowledge) {
  const holds = (name) => (name in SIGNS ? SIGNS[name](question, knowledge) : question.has(name));
  const isMet = (part) => part.replace("!", "").split("|").some(holds) !== part.startsWith("!");
  for (const [condition, answer] of RULES) {
    const found = condition.split(" ").every(isMet) && (await answer(question, knowledge));
    if (found) return found.handOver || isToThePoint(found, question) ? found : dontKnow(question);
  }
  return dontKnow(question);
}
