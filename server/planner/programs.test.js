// Choices that a good operator makes, and that no hard rule would catch.
import assert from "node:assert/strict";
import { test } from "node:test";
import { tourEnd } from "../../core/days.js";
import { planDraft, priceDraft } from "../drafting/index.js";
import { catalogueOf, SMALL_TABLES, smallBrief } from "../testing/smallDestination.js";

function draftFor({ days = 7, ...changes }, rows = {}, alter = () => {}) {
  const tables = structuredClone(SMALL_TABLES);
  for (const row of Object.values(tables).flat()) Object.assign(row, rows[row.name]);
  alter(tables);
  const catalogue = catalogueOf(tables);
  const brief = smallBrief({ endDate: tourEnd("2031-05-05", days), ...changes });
  return priceDraft({ draft: planDraft({ brief, catalogue }), catalogue });
}
const textOf = (draft) => draft.days.flatMap((day) => day.items).join(" ");
const findingsOf = (draft) => draft.findings.map(({ message }) => message).join(" ");
const wishOf = (draft, label) => draft.wishes.find((wish) => wish.label === label);
const staysOf = (draft) => draft.route.map(({ place }) => place);

test("one day is an excursion from the hotel, unless the brief names a flight", () => {
  const brief = { days: 1, destinations: ["Lake Orrin"] };
  const draft = draftFor(brief);
  assert.match(textOf(draft), /hotel in Portavel.*Lake Steamer.*back at the hotel/);
  assert.deepEqual(draft.findings, []);
  assert.match(textOf(draftFor({ ...brief, wishes: { arrivalPlace: "Portavel" } })), /^Land at/);
  assert.deepEqual(draftFor({ days: 1, destinations: ["Sunder Isle"] }).omitted, []);
});

test("a one-day meeting can end with its gala", () => {
  const events = [{ kind: "conference" }, { kind: "gala" }];
  const draft = draftFor({ days: 1, destinations: ["Portavel"], wishes: { events } });
  assert.deepEqual(draft.days[0].meals, ["lunch", "dinner"]);
  assert.deepEqual(draft.findings, []);
});

test("spare nights break a very long drive, and a tight tour still keeps its places", () => {
  const farApart = ({ links }) => {
    links[1].hours = 6;
    links[2].hours = 8;
  };
  const tour = (days) => draftFor({ days, destinations: ["Lake Orrin", "Highmoor"] }, {}, farApart);
  assert.doesNotMatch(findingsOf(tour(8)), /of driving/);
  assert.deepEqual(tour(4).omitted, []);
});

test("nights that a place cannot fill go to the gateway, and ops hear of the rest", () => {
  const draft = draftFor({ days: 18, destinations: ["Highmoor"] });
  assert.deepEqual(staysOf(draft), ["Portavel", "Highmoor", "Portavel"]);
  assert.match(findingsOf(draft), /days have nothing to see/);
  assert.match(draft.days.at(-2).items.join(" "), /farewell dinner/);
});

test("an interest that only a minor sight serves still gets its day", () => {
  const golf = { "Salt Works": { interests: ["golf"], hours: 5.5, meal: "lunch" } };
  const wishes = { interests: ["golf"] };
  const golfIn = (place) =>
    wishOf(draftFor({ days: 3, destinations: [place], wishes }, golf), "Golf");
  assert.equal(golfIn("Portavel").status, "met");
  assert.match(golfIn("Sunder Isle").note, /can be had in Portavel/);
});

test("a beach wish chooses the beach hotel, and is not called met in the wet season", () => {
  const brief = { destinations: ["Portavel"], wishes: { interests: ["beach"] } };
  const interests = ["beach"];
  const dry = draftFor(brief, { Portavel: { interests }, "Tram Stop Hotel": { interests } });
  assert.match(dry.days[0].hotel, /^Tram Stop Hotel/);
  assert.equal(wishOf(dry, "Beach").status, "met");
  const wet = wishOf(draftFor(brief, { Portavel: { interests, badWeather: ["May"] } }), "Beach");
  assert.equal(wet.status, "changed");
  assert.match(wet.note, /Sunder Isle would suit/);
});

test("nobody is sent swimming in bad weather or with limited mobility", () => {
  const swims = (place, wishes) =>
    /swim/.test(
      textOf(
        draftFor(
          { destinations: ["Portavel"], wishes },
          { Portavel: { outdoors: ["swim"], ...place } },
        ),
      ),
    );
  assert.equal(swims({}), true);
  assert.equal(swims({ badWeather: ["May"] }), false);
  assert.equal(swims({}, { limitedMobility: true }), false);
});

test("a day trip leaves out what needs a night", () => {
  const visits = (needsNight) =>
    textOf(
      draftFor(
        { days: 1, destinations: ["Lake Orrin"] },
        { "Island Chapel": { cruise: null, needsNight } },
      ),
    );
  assert.match(visits(false), /Island Chapel/);
  assert.doesNotMatch(visits(true), /Island Chapel/);
});

test("the farewell dinner gets the best table", () => {
  const draft = draftFor({ days: 6, destinations: ["Portavel"] }, { Ropewalk: { tier: 5 } });
  assert.match(textOf(draft), /farewell dinner at Ropewalk/);
});

test("a place where the group only sleeps is not passed off as seen", () => {
  const stays = [{ place: "Highmoor", nights: 1 }];
  const shut = { closedFrom: "05-01", closedTo: "05-31" };
  const draft = draftFor({ wishes: { stays } }, { "Ridge Walk": shut, "Wool Mill": shut });
  assert.equal(wishOf(draft, "Highmoor").status, "changed");
  assert.match(findingsOf(draft), /shows nothing of Highmoor/);
});

test("half-day events get a day each when there is time", () => {
  const events = [{ kind: "conference", days: 0.5 }, { kind: "teamBuilding" }];
  const draft = draftFor({ days: 9, wishes: { events } });
  assert.equal(draft.days.filter(({ heading }) => /Conference|Team/.test(heading)).length, 2);
});
