// From a user's words to the assistant's reply. Nothing here writes.
import { readBrief } from "../brief/index.js";
import { offerForm } from "./answers/account.js";
import { handOver } from "./answers/wording.js";
import { gatherKnowledge } from "./knowledge.js";
import { readQuestion } from "./reading/index.js";
import { reword } from "./rewording.js";
import { chooseAnswer } from "./routing.js";
import { recordsMeant } from "./subjects.js";

const MAX_QUESTION_CHARS = 600;
const EMAIL_CHARS = 220;
const MOST_LINKS = 4;

/** A short text with a trip's details may still be about a package or a record that exists. */
function isBrief({ pax, startDate, nights, destinations, hotelTier }, question) {
  const { text, has, records, namesOffer, spellsOffer, month, days } = question;
  const size = pax ?? question.pax;
  const isDated = Boolean(startDate ?? (month && days));
  const stated = [size, startDate ?? nights, destinations.length, hotelTier].filter(Boolean).length;
  if (text.length > EMAIL_CHARS && stated >= 3) return true;
  if (stated === 4 && isDated && !(namesOffer && spellsOffer) && !has("package")) return true;
  if (has("package", "venue") || (records.length > 0 && !has("enquiry"))) return false;
  if (has("enquiry", "custom") && !(has("price") && (namesOffer || spellsOffer)))
    return stated >= (has("browsing", "asking") ? 3 : 2) && Boolean(size || startDate);
  return stated >= 3 && isDated && !namesOffer && !spellsOffer;
}

async function findAnswer(texts, knowledge) {
  const text = texts.at(-1);
  const { today, catalogue } = knowledge;
  const read = readQuestion(
    texts.map((one) => one.slice(0, MAX_QUESTION_CHARS)),
    knowledge,
  );
  const brief = readBrief({ text, today, places: catalogue.places });
  if (isBrief(brief, read)) return offerForm(brief, text);
  if (text.length > MAX_QUESTION_CHARS) return handOver("That is more than I can answer reliably.");
  return chooseAnswer({ ...read, records: recordsMeant(read, knowledge) }, knowledge);
}

/** `texts` are the viewer's recent messages, oldest first. Gives `{ body, links, toManager }`. */
export async function answerQuestion(ctx, viewer, texts) {
  const knowledge = await gatherKnowledge(ctx, viewer);
  const { lines, links = [], handOver: toManager = false } = await findAnswer(texts, knowledge);
  const passedOn =
    toManager && `I have passed this to ${knowledge.manager.name}, who will answer here.`;
  const body = [...lines, passedOn].filter(Boolean).join("\n").replaceAll("\n\n\n", "\n\n");
  return {
    body: toManager ? body : await reword(ctx, body),
    links: links.slice(0, MOST_LINKS),
    toManager: Boolean(toManager),
  };
}
