// Scores the brief reader on the kept sets, or on a fresh one: `BRIEFS=file.jsonl npm run eval -- briefs`.
import { readBrief } from "../server/brief/index.js";
import { readDestination } from "../server/catalogue/index.js";
import { FIELDS, keptSets, readCases, TODAY, verdictOn } from "./briefs/cases.js";

const { places } = await readDestination("vietnam");
const fresh = process.env.BRIEFS;
const sets = fresh ? [{ name: fresh, cases: readCases(fresh) }] : keptSets();

function judge({ id, text, expect }) {
  const found = readBrief({ text, today: TODAY, places });
  const verdicts = FIELDS.map((field) => verdictOn(found[field], expect[field]));
  return { id, found, expect, verdicts };
}

function scoreOf(results) {
  const share = (test) =>
    `${((100 * results.filter(({ verdicts }) => test(verdicts)).length) / results.length).toFixed(1)}%`;
  return {
    emails: results.length,
    "all five right": share((verdicts) => verdicts.every((verdict) => verdict === "right")),
    "a wrong value": share((verdicts) => verdicts.includes("wrong")),
    ...Object.fromEntries(
      FIELDS.map((field, index) => [field, share((verdicts) => verdicts[index] === "right")]),
    ),
  };
}

const judged = sets.map(({ name, cases }) => [name, cases.map(judge)]);
console.table(Object.fromEntries(judged.map(([name, results]) => [name, scoreOf(results)])));
for (const { id, found, expect, verdicts } of judged.flatMap(([, results]) => results)) {
  for (const field of FIELDS.filter((_, index) => verdicts[index] !== "right")) {
    console.log(
      `${id} ${field}: read ${JSON.stringify(found[field])}, labelled ${JSON.stringify(expect[field])}`,
    );
  }
}
if (!fresh) {
  console.log(
    "The reader was improved on these emails. See docs/figures.md for its scores on unseen ones.",
  );
}
