import { findInSource } from "../testing/sourceFiles";
import { english, translateMessage } from "./setup";

const keysOf = (texts, prefix = "") =>
  Object.entries(texts).flatMap(([name, text]) =>
    typeof text === "string"
      ? prefix + name.replace(/_(zero|one|other)$/, "")
      : keysOf(text, `${prefix}${name}.`),
  );

const keys = [...new Set(keysOf(english))];

// A key is written whole, or as a template in which each ${…} stands for part of a name.
const mention = new RegExp(
  `["\`]((?:${Object.keys(english).join("|")})\\.(?:[\\w.-]|\\$\\{[^}]*\\})+)["\`]`,
  "g",
);
const mentions = findInSource(mention).map((found) => ({
  ...found,
  pattern: new RegExp(
    `^${found.word.replace(/\$\{[^}]*\}|\./g, (part) => (part === "." ? "\\." : ".+"))}$`,
  ),
}));

test("every text that the app asks for exists", () => {
  const missing = mentions.filter(({ pattern }) => !keys.some((key) => pattern.test(key)));
  expect(missing.map(({ path, word }) => `${path}: ${word}`)).toEqual([]);
});

test("no text is asked for outside the known areas", () => {
  const asked = findInSource(/\bt\(\s*"([^"]+)"/g);
  expect(asked.length).toBeGreaterThan(100);
  expect(asked.filter(({ word }) => !(word.split(".")[0] in english))).toEqual([]);
});

test("every text is used", () => {
  expect(keys.filter((key) => !mentions.some(({ pattern }) => pattern.test(key)))).toEqual([]);
});

test("a sentence from the server is shown as it came", () => {
  const sentence = "Row 3: “{{name}} $t(common.save)” is not a date. Use 2027-03-09.";
  expect(translateMessage(sentence)).toBe(sentence);
});
