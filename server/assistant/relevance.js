// An answer beside the point is worse than a hand-over, so each one is checked against the question.
import { mentions } from "./reading/words.js";
import { DEFINITE, OPEN_ENDED } from "./vocabulary/index.js";

/** How many of its words may go unanswered before a question counts as not understood. */
function slackOf({ topics, has, entries, pax, places, offers, records, namesOffer }) {
  const hasSubject = records.length > 0 || namesOffer;
  if (has(...DEFINITE) && hasSubject) return 2;
  if (has("foreign")) return 0;
  if (has(...DEFINITE)) return 1;
  if (entries.length > 0 || has(...OPEN_ENDED)) return 0;
  if (pax && offers.length > 0) return 3;
  const isJourney = has("journey") && places.length > 1 && !has("price");
  return topics.length > 0 && (hasSubject || isJourney) ? 1 : 0;
}

export function isToThePoint({ lines }, question) {
  const said = lines.filter(Boolean).join(" ");
  const unanswered = (words) => words.filter((word) => !mentions(said, word));
  return (
    unanswered(question.amenities).length === 0 &&
    unanswered(question.strangeWords).length <= slackOf(question)
  );
}
