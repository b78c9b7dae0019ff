// What an operator would refuse to send, although it breaks no hard rule.
import assert from "node:assert/strict";
import { test } from "node:test";
import { tourEnd } from "../../core/days.js";
import { catalogueOf, SMALL_TABLES, smallBrief } from "../testing/smallDestination.js";
import { planDraft, priceDraft } from "./index.js";

function draftFor({ days = 7, ...changes }, alter = () => {}) {
  const tables = structuredClone(SMALL_TABLES);
  alter(tables, (table, name) => tables[table].find((row) => row.name === name));
  const catalogue = catalogueOf(tables);
  const brief = smallBrief({ endDate: tourEnd("2031-05-05", days), ...changes });
  return priceDraft({ draft: planDraft({ brief, catalogue }), catalogue });
}
const textOf = (draft) => draft.days.flatMap((day) => day.items).join(" ");
const omittedFrom = (draft) => draft.omitted.map(({ place }) => place);

test("however short the tour, a place is either seen or listed as left out", () => {
  const proof = {
    Portavel: /Harbour Fort|Maritime Museum/,
    "Lake Orrin": /Lake Steamer|Board Orrin Star/,
    Highmoor: /Ridge Walk|Wool Mill/,
    "Sunder Isle": /Lighthouse/,
  };
  const destinations = Object.keys(proof);
  for (const days of [2, 3, 4, 5, 6]) {
    const draft = draftFor({ days, destinations });
    const kept = destinations.filter((place) => !omittedFrom(draft).includes(place));
    assert.ok(kept.length <= days);
    for (const place of kept) assert.match(textOf(draft), proof[place], `${days} days`);
  }
});

test("a highlight is the last place to be left out", () => {
  const brief = { days: 3, destinations: ["Portavel", "Lake Orrin", "Highmoor", "Sunder Isle"] };
  assert.deepEqual(omittedFrom(draftFor(brief)), ["Sunder Isle"]);
  const draft = draftFor(brief, (_, row) => (row("places", "Sunder Isle").highlight = true));
  assert.ok(!omittedFrom(draft).includes("Sunder Isle"));
});

test("a halal group eats only where its diet is cooked, or else at the hotel", () => {
  const brief = { days: 3, destinations: ["Portavel"] };
  const kitchens = (diet) => {
    const draft = draftFor(
      { ...brief, wishes: { diets: [diet] } },
      (_, row) => (row("restaurants", "Ropewalk").diets = ["halal"]),
    );
    return new Set(draft.lines.filter(({ kind }) => kind === "meal").map(({ item }) => item));
  };
  assert.deepEqual(kitchens({ kind: "halal" }), new Set(["Ropewalk", "Quay Hotel"]));
  assert.ok(kitchens({ kind: "halal", count: 2 }).has("The Net Loft"));
});

test("a season's notice is printed when the group sleeps through it", () => {
  const notice = "Hotels may require a festive dinner.";
  const notesWith = (day) =>
    draftFor({}, ({ seasons }) => seasons.push({ name: "Feast", from: day, to: day, notice }))
      .notes;
  assert.ok(notesWith("05-10").includes(notice));
  assert.ok(!notesWith("05-11").includes(notice));
});
