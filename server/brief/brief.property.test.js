import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { addDays, formatDay } from "../../core/days.js";
import { MAX_BRIEF_CHARS } from "../../core/limits.js";
import { dayField } from "../../core/schemas/fields.js";
import { requestFields } from "../../core/schemas/request.js";
import { wishesSchema } from "../../core/schemas/wishes.js";
import { readDestination } from "../catalogue/index.js";
import { readBrief } from "./index.js";
import { COMMON, LANGUAGES, phrasesOf } from "./vocabulary/index.js";

const { places } = await readDestination("vietnam");
const names = places.map(({ name }) => name);
const read = (text, today = "2027-01-06") => readBrief({ text, today, places });
const check = (property, numRuns) => fc.assert(property, { seed: 2027, numRuns });

function assertWellFormed(text) {
  const brief = read(text);
  assert.ok(brief.pax === null || (Number.isInteger(brief.pax) && brief.pax > 0));
  assert.ok([null, 3, 4, 5].includes(brief.hotelTier));
  assert.ok(brief.destinations.every((name) => names.includes(name)));
  for (const day of [brief.startDate, brief.endDate]) dayField("a day").nullable().parse(day);
  assert.ok(!brief.startDate || !brief.endDate || brief.startDate <= brief.endDate);
  wishesSchema.strict().parse(brief.wishes);
  requestFields.shape.notes.parse(brief.notes);
}

test("any text gives a well-formed brief", () => {
  check(fc.property(fc.string({ unit: "binary", maxLength: 300 }), assertWellFormed), 300);
});

test("any jumble of the reader's own words gives a well-formed brief", () => {
  const figure = fc.nat(40).map(String);
  const mark = fc.constantFrom(
    "\n",
    "\n> ",
    "\n\n",
    ",",
    ".",
    "-",
    "3/4",
    "31.2.",
    "29.02.2028",
    "3 May",
    "2099",
    "Hue",
  );
  for (const vocabulary of Object.values(LANGUAGES)) {
    const word = fc
      .constantFrom(...Object.values(vocabulary), ...Object.values(COMMON))
      .chain((entry) => fc.constantFrom(...phrasesOf(entry).map(([phrase]) => phrase)));
    const words = fc.array(fc.oneof(word, word, figure, mark), { maxLength: 40, size: "max" });
    check(
      fc.property(words, (list) => assertWellFormed(list.join(" "))),
      150,
    );
  }
});

test("the longest runs of one thing are read to the end", () => {
  for (const unit of ["7", " ", "-", "a", "Hue, ", "> ", "2 pax + "]) {
    assertWellFormed("".padEnd(MAX_BRIEF_CHARS, unit));
  }
});

test("a plain brief is read back exactly, on any day and however its dates are written", () => {
  const trip = fc.record({
    today: fc.nat(1500).map((days) => addDays("2026-01-01", days)),
    lead: fc.integer({ min: 1, max: 330 }),
    nights: fc.integer({ min: 1, max: 20 }),
    pax: fc.integer({ min: 10, max: 200 }),
    destinations: fc.shuffledSubarray(names, { minLength: 1, maxLength: 4 }),
    hotelTier: fc.constantFrom(3, 4, 5),
    pattern: fc.constantFrom(
      "D MMMM",
      "MMM D",
      "Do [of] MMMM YYYY",
      "YYYY-MM-DD",
      "DD/MM/YYYY",
      "DDMMM",
    ),
  });
  check(
    fc.property(trip, ({ today, lead, nights, pattern, ...fields }) => {
      const [startDate, endDate] = [addDays(today, lead), addDays(today, lead + nights)];
      const dates = `${formatDay(startDate, pattern)} to ${formatDay(endDate, pattern)}`;
      const text = `${fields.pax} guests, ${dates}, ${fields.destinations.join(", ")}, ${fields.hotelTier} star`;
      const brief = read(text, today);
      for (const [field, value] of Object.entries({ ...fields, startDate, endDate })) {
        assert.deepEqual(brief[field], value, text);
      }
    }),
    500,
  );
});
