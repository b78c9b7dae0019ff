import assert from "node:assert/strict";
import { test } from "node:test";
import { readDestination } from "../catalogue/index.js";
import { readBrief } from "./index.js";

const { places } = await readDestination("vietnam");
const reply = (text) => `${text}\n\n> 30 guests, Hanoi and Sapa, 9-16 September, 4 star.`;

/** Rows of `[text, value]` that the composed emails do not cover. */
const STATEMENTS = {
  pax: [
    ["One of our clients wants to take his family to Hue.", null],
    ["Hue please. Call me on +65 8555 0312.", null],
    ["Hue. We have 300 members but I can't say how many will book.", null],
    ["After 400 jokes in the group chat we are 19 adults and 8 kids.", 27],
    ["14 adults, 3 children (3, 5 and 11) and they're bringing 2 nannies", 19],
    ["44 players, the conductor, 6 chaperones and 9 parents", 60],
    ["26 guests, which include 4 children", 26],
    ["Three staff will take 23 pupils.", 26],
    ["Twenty-five and a tour leader.", 26],
    ["There are 24 students, and my colleague and I will go with them.", 26],
    [reply("Please remove 4 guests."), 26],
    [reply("Six out, two in."), 26],
    [reply("Please remove 2 of the museums."), 30],
    [reply("Could you send 3 more hotel options?"), 30],
    [reply("Nobody has dropped out."), 30],
  ],
  startDate: [
    ["Hue from 24/7 to 31/7", "2027-07-24"],
    ["Hue, with support 24/7", null],
    ["Hue, 9-16 May, or 23-30 May if that's full", "2027-05-09"],
    ["Hue. From 1 February our accounts team moves to a new system.", null],
    ["Hue. They won't pick new dates until she sees the surgeon on 8 April.", null],
    ["The tour runs 2-16 May. They come in from Laos on 6 May and leave on 12 May.", "2027-05-06"],
  ],
  endDate: [
    ["Hue. It should last fifteen days, starting 10 November.", "2027-11-24"],
    ["Hue, 9 May (evening) - 16 May (morning)", "2027-05-16"],
  ],
  destinations: [
    ["Hoi An and Hue four star nothing flashy", ["Hoi An", "Hue"]],
    ["hanoi and sappa", ["Hanoi", "Sapa"]],
    ["Hanoi and Hue without internal flights", ["Hanoi", "Hue"]],
    ["Mrs May Hue Tran wants to see Sapa.", ["Sapa"]],
    ["The board has picked Hue and dropped the other two.", ["Hue"]],
    ['She got this from another operator:\n\n"Hanoi, 3 star"\n\nThey want Hue.', ["Hue"]],
    [reply("One change: swap Sapa for Hue."), ["Hanoi", "Hue"]],
    [reply("Substitute Hue for Sapa."), ["Hanoi", "Hue"]],
    [reply("Then on to Hue and Hoi An."), ["Hanoi", "Sapa", "Hue", "Hoi An"]],
  ],
  hotelTier: [["Four-star; three-star would not go down well.", 4]],
};

for (const [field, rows] of Object.entries(STATEMENTS)) {
  test(`${field} is not misled by the words around it`, () => {
    for (const [text, value] of rows) {
      const brief = readBrief({ text, today: "2027-01-06", places });
      assert.deepEqual([text, brief[field]], [text, value]);
    }
  });
}
