import { isOutsideLimits } from "./answers/packages.js";
import { interestsIn, periodsNamed } from "./answers/places.js";
import { dontKnow } from "./answers/records.js";
import { RULES } from "./rules.js";

/** Topics too vague to answer on when the rest of the question is not understood. */
const VAGUE = `when counting price status dates pax booking browsing live next latest length journey
  supposing howTo opening permitted`.split(/\s+/);

/** What a rule can test besides the vocabulary's tags. */
export const SIGNS = {
  record: ({ records }) => records.length > 0,
  entry: ({ entries }) => entries.length > 0,
  place: ({ places }) => places.length > 0,
  places: ({ places }) => places.length > 1,
  namesOffer: ({ namesOffer }) => namesOffer,
  spellsOffer: ({ spellsOffer }) => spellsOffer,
  unknownReference: ({ unknownReference }) => unknownReference,
  size: ({ pax }) => pax,
  oddSize: ({ pax }) => isOutsideLimits(pax),
  shape: ({ days, stars, budget }) => days || stars || budget,
  duration: ({ days }) => days,
  month: ({ month }) => month,
  vague: ({ topics }) => topics.every((topic) => VAGUE.includes(topic)),
  topic: ({ topics }) => topics.length > 0,
  interest: (question) => interestsIn(question).length > 0,
  period: (question, knowledge) => periodsNamed(question, knowledge).length > 0,
  strange: ({ strangeWords }) => strangeWords.length > 0,
  obscure: ({ topics, strangeWords, pax, offers }) =>
    strangeWords.length > (topics.length > 0 ? 1 : 0) &&
    topics.every((topic) => VAGUE.includes(topic)) &&
    !(pax && offers.length > 0),
  // "Can I still accept it?" and "what if we cancel?" ask about a deed, and not for one.
  wantsDeed: ({ has, records }) =>
    (has("deed") || (has("correction") && records.length > 0)) &&
    !(has("correction") && records.length === 0 && !has("booking")) &&
    !has("idiom") &&
    !(has("permitted") && (has("validity") || records.length === 0)) &&
    !(has("cancelling") && has("supposing")) &&
    !(has("howTo") && has("colleagues", "markup", "whiteLabel")),
};

export async function chooseAnswer(question, knowledge) {
  const holds = (name) => (name in SIGNS ? SIGNS[name](question, knowledge) : question.has(name));
  const isMet = (part) => part.replace("!", "").split("|").some(holds) !== part.startsWith("!");
  for (const [condition, answer] of RULES) {
    const found = condition.split(" ").every(isMet) && (await answer(question, knowledge));
    if (found) return found;
  }
  return dontKnow(question);
}
