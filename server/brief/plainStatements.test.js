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
    ["8 adults, 6 children and 2 nannies", 16],
    ["7 children, 3 teachers and 10 parents", 20],
    ["20 family members, 12 adults and 8 children", 20],
    ["20 members, 18 children and 2 leaders", 20],
    ["Our group (30 pax, Hue) is handled by Jane.", 30],
    ["Hue. Eighteen sponsors and their host.", 19],
    ["Hue. Our magazine has 180 subscribers.", null],
    ["Do you have room for 28 walkers in Sapa?", 28],
    ["Ref: AB/TL/019\n\nA group of 24 to Hue.", 24],
    ["26 students and a counsellor", 27],
    ["Hue. By 2 March I need 30 large pictures.", null],
    ["Hue. 60 parents will be told but are not coming.", null],
    ["Client\tPax\tCity\nAcme\t64\tHue", 64],
    ["The summit (Hanoi, 150 delegates) is handled by others. 30 doctors go to Hue.", 30],
    ["The Lee party (40 pax, Sapa) has paid. Here is a fresh one: 22 golfers, Hue.", 22],
    [reply("Please remove 4 guests."), 26],
    [reply("Six out, two in."), 26],
    [reply("Please remove 2 of the museums."), 30],
    [reply("Could you send 3 more hotel options?"), 30],
    [reply("Nobody has dropped out."), 30],
  ],
  startDate: [
    ["Hue from 24/7 to 31/7", "2027-07-24"],
    ["Hue: out Friday 7 May, back the next day.", "2027-05-07"],
    ["Hue from Monday 3 May to Friday 7 May. The programme is broadcast in 2028.", "2027-05-03"],
    ["Hue from Wednesday 3 May to Sunday 7 May. This is for 2028.", "2028-05-03"],
    ["12 buyers go to Hanoi for the trade show, 3-7 May.", "2027-05-03"],
    ["12 buyers for Hue. I have a trade show in Hanoi, 3-7 May.", null],
    ["Somos 20 personas para Hue. La agencia cierra por obras del 3 al 9 de mayo.", null],
    ["20 pax for Hue. Supplier interviews 3-5 May.", null],
    ["Pax\tArrival\tDeparture\n64\t3-May-27\t7-May-27", "2027-05-03"],
    ["Hue, with support 24/7", null],
    ["Hue, 9-16 May, or 23-30 May if that's full", "2027-05-09"],
    ["Hue. From 1 February our accounts team moves to a new system.", null],
    ["Hue. They won't pick new dates until she sees the surgeon on 8 April.", null],
    ["The tour runs 2-16 May. They come in from Laos on 6 May and leave on 12 May.", "2027-05-06"],
  ],
  endDate: [
    ["Hue. It should last fifteen days, starting 10 November.", "2027-11-24"],
    ["Arrive 3 May. 2 nights Hanoi, 3 nights Hue, and home the next day.", "2027-05-08"],
    ["Hue, 9 May (evening) - 16 May (morning)", "2027-05-16"],
  ],
  destinations: [
    ["Hoi An and Hue four star nothing flashy", ["Hoi An", "Hue"]],
    ["Hanoi and Hue. One guest asked about Sapa and I said no.", ["Hanoi", "Hue"]],
    ["Đoàn 20 khách đi Huế, các con đã đồng ý.", ["Hue"]],
    ["20 pax for Hue.\n*** FLASH SALE: Sapa ***", ["Hue"]],
    [reply("Sapa skip, rest ok"), ["Hanoi"]],
    [reply("Thanks for your newsletter. We have 40 golfers, in Hue first."), ["Hue"]],
    ["Wir sind 20 Personen. Die Ziele wären Hanoi und Hue.", ["Hanoi", "Hue"]],
    ["hanoi and sappa", ["Hanoi", "Sapa"]],
    ["Hanoi and Hue without internal flights", ["Hanoi", "Hue"]],
    ["Mrs May Hue Tran wants to see Sapa.", ["Sapa"]],
    ["The board has picked Hue and dropped the other two.", ["Hue"]],
    ['She got this from another operator:\n\n"Hanoi, 3 star"\n\nThey want Hue.', ["Hue"]],
    [reply("One change: swap Sapa for Hue."), ["Hanoi", "Hue"]],
    [reply("Substitute Hue for Sapa."), ["Hanoi", "Hue"]],
    [reply("Then on to Hue and Hoi An."), ["Hanoi", "Sapa", "Hue", "Hoi An"]],
  ],
  doubtfulPlaces: [["Hanoi pickup, Hue drop.", ["Hue"]]],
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
