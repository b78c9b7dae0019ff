import { formatDay } from "../../core/days.js";
import { formatAmount } from "../../core/money.js";
import { foldText } from "../../core/text.js";
import { amountsIn, untrueAmounts } from "./figures.js";

const PASSPORT = /ZZ\d{7}/;

/** Fills each `{record.field}` from the world, for facts that follow the rates or are random. */
export const resolve = (text, { records, standing }) =>
  text.replace(/\{(\w+(?:\.\w+)+)\}/g, (whole, path) => {
    const value = path.split(".").reduce((part, key) => part?.[key], { ...standing, ...records });
    if (value === undefined) throw new Error(`The world has no ${whole}.`);
    return /^\d+\.\d\d$/.test(value) ? formatAmount(value) : value;
  });

/** "3–9 Mar" states both days. */
const withRangesSpelled = (text) => text.replace(/\b(\d+)–(\d+) (\w{3})/g, "$1 $3 to $2 $3");

function states(body, fact) {
  if (/^\$[\d,.]+$/.test(fact)) return amountsIn(body).includes(amountsIn(fact)[0]);
  const wanted = /^\d{4}-\d\d-\d\d$/.test(fact) ? formatDay(fact, "D MMM") : fact;
  const escaped = foldText(wanted).replace(/[^\w\s]/g, "\\$&");
  // A number must stand alone: 24 is not stated by 240, 1,024 or 24.50.
  const [before, after] = [/^\d/.test(wanted), /\d$/.test(wanted)];
  const pattern = `${before ? "(?<![\\d$]|\\d[.,:])" : ""}${escaped}${after ? "(?![.,:]?\\d)" : ""}`;
  return new RegExp(pattern).test(foldText(withRangesSpelled(body)));
}

function isRight(row, reply, has) {
  const answered = (row.contains ?? []).every((choices) => [choices].flat().some(has));
  return {
    answer: answered && !reply.toManager,
    handover: reply.toManager,
    either: answered || reply.toManager,
    form: reply.links.some(({ kind }) => kind === "requestForm"),
  }[row.expect];
}

/** A miss is `passedOn` when the manager got it, so that nobody was misled. */
export function mark(world, row, reply) {
  const has = (fact) => states(reply.body, resolve(String(fact), world));
  const wrongFigures = [
    ...untrueAmounts(world, reply).map((cents) => formatAmount(cents / 100)),
    ...(row.forbids ?? []).filter(has),
    ...(reply.body.match(PASSPORT) ?? []),
  ];
  const right = isRight(row, reply, has) && wrongFigures.length === 0;
  return { right, passedOn: !right && reply.toManager, wrongFigures };
}
