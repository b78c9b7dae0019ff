import assert from "node:assert/strict";
import { test } from "node:test";
import { FIELDS, keptSets, TODAY, verdictOn } from "../../eval/briefs/cases.js";
import { composedCases } from "../../eval/briefs/composed.js";
import { VARIANTS } from "../../eval/briefs/variants.js";
import { readDestination } from "../catalogue/index.js";
import { readBrief } from "./index.js";

const { places } = await readDestination("vietnam");

function judge({ text, expect }) {
  const found = readBrief({ text, today: TODAY, places });
  return { text, expect, verdicts: FIELDS.map((field) => verdictOn(found[field], expect[field])) };
}

const isWrong = ({ verdicts }) => verdicts.includes("wrong");
const isMissed = ({ verdicts }) => verdicts.some((verdict) => verdict !== "right");

function assertRare(results, fails, share) {
  const texts = results.filter(fails).map(({ text }) => text);
  assert.ok(texts.length <= results.length * share, texts.join("\n=====\n"));
}

test("a plain request is read however its fields are spelt, ordered and joined", () => {
  const results = composedCases(places, 2000, 2027).map(judge);
  assertRare(results, isWrong, 0.002);
  assertRare(results, isMissed, 0.01);
});

test("case, wrapping or a harmless sentence seldom turns a right value into a wrong one", () => {
  const readRightly = keptSets()
    .flatMap(({ cases }) => cases.filter((_, index) => index % 5 === 0))
    .filter((kept) => !isMissed(judge(kept)));
  const results = Object.values(VARIANTS).flatMap((vary) =>
    readRightly.map(({ text, expect }) => judge({ text: vary(text), expect })),
  );
  assertRare(results, isWrong, 0.003);
});
