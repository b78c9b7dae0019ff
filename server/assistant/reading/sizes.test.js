import assert from "node:assert/strict";
import { test } from "node:test";
import { readSizes } from "./sizes.js";
import { splitWords } from "./words.js";

const read = (text) => readSizes(` ${splitWords(text).join(" ")} `);

const SIZES = {
  "42 winners": [42],
  "15 couples": [30],
  "32 students and 14 teachers": [46],
  "20 + 2": [22],
  "20 pax and 2 leaders": [22],
  "20 pax and 2 are vegan": [20],
  "for 20 pax and 25": [20, 25],
  "20/25/30 pax": [20, 25, 30],
  "22, not 20": [22],
  "down from 20 to 15": [15],
  "for 8": [8],
  "24 pax, 9-13 Oct, 12 nights, 11 singles": [24],
  "on the 23rd at 10:30, for $250 or 15%": [],
};

test("a group's size is told from the other numbers in a question", () => {
  for (const [text, sizes] of Object.entries(SIZES))
    assert.deepEqual(read(text).sizes, sizes, text);
});

test("a change of size counts only when it is of people and no total is given", () => {
  const changes = { "add 5": 5, "2 dropped out": -2, "2 dropped out so 18": 0, "2 more nights": 0 };
  for (const [text, by] of Object.entries(changes)) assert.equal(read(text).sizeChange, by, text);
});
