import assert from "node:assert/strict";
import { test } from "node:test";
import { readLines } from "../../testing/manifests/lines.js";
import { matchRepeats } from "./repeats.js";

const read = (lines) => readLines("Name|Passport|DOB|Room", ...lines);

function match(listed, lines, namesakes) {
  const manifest = listed.length > 0 ? read(listed).travellers : [];
  return matchRepeats(manifest, read(lines).entries, namesakes);
}

const verdictsOn = (...given) => match(...given).map(({ verdict }) => verdict);

const TWO_PEOPLE = [
  ["Nguyễn Thị Thúy|C1111111|2001-05-20", "Nguyễn Thị Thùy|C2222222|2001-05-20"],
  ["Nguyễn Thị Thúy||2001-05-20", "Nguyễn Thị Thùy||2001-05-20"],
  ["Nguyễn Văn Hùng", "Nguyễn Văn Hưng"],
  ["Mr J Brown", "Mrs J Brown"],
  ["Herr Berg", "Frau Berg"],
  ["John Cole||1960-01-20", "John Cole||1990-01-20"],
];

const PERHAPS_ONE = [
  ["NGUYEN THI THUY|C1111111|2001-05-20", "NGUYEN THI THUY|C2222222|2001-05-20"],
  ["Nguyễn Văn Thanh||2001-05-20", "Nguyễn Văn Thành||2001-05-20"],
  ["Li Wei", "Wei Li"],
  ["Mrs Brown", "Miss Brown"],
  ["J Brown|A1234567", "Mrs J Brown"],
];

test("people who differ by an accent, a title or a birthday are both added", () => {
  for (const [one, other] of TWO_PEOPLE) {
    assert.deepEqual(verdictsOn([], [one, other]), ["new", "new"], one);
    assert.deepEqual(verdictsOn([one], [other]), ["new"], one);
  }
});

test("where two could be one person, the user decides", () => {
  for (const [one, other] of PERHAPS_ONE) {
    assert.deepEqual(verdictsOn([], [one, other]), ["new", "unsure"], one);
    assert.deepEqual(verdictsOn([one], [other]), ["unsure"], one);
    assert.deepEqual(verdictsOn([one], [other], "different"), ["new"], one);
    assert.match(verdictsOn([one], [other], "same")[0], /update|repeat/, one);
  }
  assert.deepEqual(verdictsOn([], ["Le An", "Le An"]), ["new", "unsure"]);
  assert.deepEqual(verdictsOn([], ["Le An", "Le An"], "same"), ["new", "repeat"]);
});

test("a list that is sent again, in any order, changes nothing and asks nothing", () => {
  const others = [
    ["Le An|||Twin", "Le An|||Single"],
    ["Mr Alex Kim", "Ms Alex Kim"],
  ];
  for (const lines of [...TWO_PEOPLE, ...PERHAPS_ONE, ...others])
    for (const sent of [lines, lines.toReversed()])
      assert.deepEqual(verdictsOn(lines, sent), ["repeat", "repeat"], lines[0]);
});

test("a passport goes to the right twin, or to neither", () => {
  const twins = TWO_PEOPLE[1];
  const [{ listed, changes }] = match(twins, ["Nguyễn Thị Thuỳ|C2222222|2001-05-20"]);
  assert.deepEqual([listed.fullName, changes], ["Nguyễn Thị Thùy", { passportNo: "C2222222" }]);
  assert.deepEqual(verdictsOn(twins, ["NGUYEN THI THUY|C2222222|2001-05-20"]), ["tied"]);
  assert.deepEqual(verdictsOn(TWO_PEOPLE[0], ["Nguyễn Thị Thùy|C1111111"]), ["clash"]);
});

test("a name that is now spelt as in the passport is not added as a second person", () => {
  assert.deepEqual(verdictsOn(["Jörg Müller|C7K4R91T2"], ["MUELLER/JOERG MR|C7K4R91T2"]), [
    "repeat",
  ]);
  for (const short of ["Ada Marsh", "Mrs A Marsh", "Mrs Marsh"]) {
    const lists = [[short], ["Ada Jane Marsh|A1234567"]];
    assert.deepEqual(verdictsOn(...lists), ["unsure"], short);
    assert.deepEqual(match(...lists, "same")[0].changes, {
      fullName: "Ada Jane Marsh",
      passportNo: "A1234567",
    });
  }
});
