import { aboutBooking } from "./booking.js";
import { aboutRequest } from "./requests.js";
import { bullets, handOver, joinAnswers, linkTo } from "./wording.js";

const MOST_AT_ONCE = 3;

const linksTo = (records) => records.map((record) => linkTo(record));

/** Hands over, with a link that shows the manager what it is about. */
export const refusing =
  (line) =>
  ({ records }) => ({ ...handOver(line), links: linksTo(records.slice(0, 1)) });

export const dontKnow = refusing("I don't know that.");

export async function aboutRecords(question, knowledge) {
  const { records } = question;
  if (records.length > MOST_AT_ONCE) {
    const links = linksTo(records);
    return { lines: ["Which do you mean?", ...bullets(links, ({ label }) => label)], links };
  }
  const about = (record) =>
    (record.type === "booking" ? aboutBooking : aboutRequest)(record, question, knowledge);
  return joinAnswers(await Promise.all(records.map(about)));
}
