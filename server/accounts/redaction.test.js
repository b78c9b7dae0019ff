import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { foldText } from "../../core/text.js";
import { makeRedactor } from "./redaction.js";

const OPERATOR = {
  name: "Đông Dương Tours & Travel Co., Ltd",
  otherNames: ["DDT", "Sao Mai"],
  email: "groups@dongduong.example",
  phone: "+84 24 5550 0100 / 0903 555 017",
  website: "https://www.indochine.example/en",
};
const AGENCY = { name: "Acme $& Sons", email: "jo@acme.example" };

const redact = (text, operator = OPERATOR) => makeRedactor(operator, AGENCY).redact(text);

const becomes = (replacement, spellings) => {
  for (const typed of spellings) {
    assert.equal(redact(`Ask (${typed}), then go.`), `Ask (${replacement}), then go.`, typed);
  }
};

test("a name is found in any case, accents, spacing and company form", () => {
  becomes(AGENCY.name, [
    "Đông Dương Tours & Travel Co., Ltd",
    "DONG DUONG TOURS AND TRAVEL",
    "Đông Dương Tours & Travel".normalize("NFD"),
    "dong-duong tours&travel",
    "DongDuongToursTravel",
    "Sao\u00a0Mai",
    "Sa\u200bo M\u00adai",
    "ＳＡＯ ＭＡＩ",
    "Sao\nMaì",
    "ddt",
  ]);
  assert.equal(redact("🏮 Sao Mai's guide"), `🏮 ${AGENCY.name}'s guide`);
});

test("an address on the operator's domains, or with its name in it, goes whole", () => {
  becomes(AGENCY.email, [
    "groups@dongduong.example",
    "Linh.T@DongDuong.Example",
    "saomai@x.example",
  ]);
  becomes(AGENCY.name, [
    "indochine.example",
    "HTTPS://book.Indochine.example/tours?id=7",
    "www.dongduong.example",
    "social.example/saomai",
  ]);
});

test("each phone number is found in its local and international forms", () => {
  becomes(AGENCY.name, [
    "+84 24 5550 0100",
    "(+84) 24.5550.0100",
    "0084-24-5550-0100",
    "+84 (0)24 5550 0100",
    "(024) 5550 0100",
    "02455500100",
    "5550–0100",
    "+84 903 555 017",
    "0903555017",
  ]);
});

test("other words, numbers and addresses stay as typed", () => {
  const text =
    "Saola maize at Đông Ba, 24 guests, +84 24 5550 0199, oddtimes, info@museum.example.";
  assert.equal(redact(text), text);
  assert.equal(redact(text, { name: "", otherNames: [], email: "", phone: "", website: "" }), text);
});

test("what was replaced is listed once, with its count", () => {
  const { redact, replaced } = makeRedactor(OPERATOR, AGENCY);
  ["DDT gift, DDT hat", "groups@dongduong.example"].forEach(redact);
  assert.deepEqual(replaced(), [
    { found: "DDT", replacement: AGENCY.name, times: 2 },
    { found: "groups@dongduong.example", replacement: AGENCY.email, times: 1 },
  ]);
});

test("no text around a name hides it", () => {
  const around = fc.string({ unit: "grapheme", maxLength: 20 });
  const name = fc.mixedCase(fc.constantFrom("Sao Mai", "São Mại", "SaoMai"));
  const leavesNoName = fc.property(around, name, around, (before, typed, after) => {
    assert.doesNotMatch(foldText(redact(`${before} ${typed} ${after}`)), /sao ?mai/);
  });
  fc.assert(leavesNoName, { seed: 9, numRuns: 300 });
});
