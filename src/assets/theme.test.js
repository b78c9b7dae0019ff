import { findInSource } from "../testing/sourceFiles";
import colors from "./colors";
import { radii } from "./metrics";
import statusTones from "./statusTones";
import type from "./type";

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [lighter, darker] = [luminance(one), luminance(other)].sort((a, b) => b - a);
  return (lighter + 0.05) / (darker + 0.05);
}

const GROUNDS_OF_TEXT = {
  ink: ["paper", "sky", "mist", "stone", "sun", "caution", "goodWash", "badWash", "cautionWash"],
  slate: ["paper", "sky", "mist", "stone"],
  paper: ["ink", "good", "bad", "note"],
  sky: ["ink"],
  good: ["paper", "stone"],
  bad: ["paper", "stone", "mist"],
  note: ["paper", "stone", "mist"],
};

const pairs = [
  ...Object.entries(GROUNDS_OF_TEXT).flatMap(([text, all]) => all.map((ground) => [text, ground])),
  ...Object.values(statusTones).map(({ text, fill }) => [text, fill]),
];

test.each(pairs)("%s text can be read on %s", (text, ground) => {
  expect(contrast(colors[text], colors[ground])).toBeGreaterThanOrEqual(4.5);
});

test("a caption can be read on the scrim, even over a white picture", () => {
  const opacity = Number(colors.scrim.match(/([\d.]+)\)$/)[1]);
  const grey = Math.round(255 * (1 - opacity))
    .toString(16)
    .repeat(3);
  expect(contrast(colors.paper, grey)).toBeGreaterThanOrEqual(4.5);
});

test.each([
  ["colour", /\bcolors\.(\w+)/g, colors],
  ["tone", /\b(?:tone|fill)="([a-z]\w+)"/g, { ...colors, none: true }],
  ["radius", /\bradii\.(\w+)/g, radii],
  ["text variant", /<AppText[^>]*\svariant="(\w+)"/g, type],
])("every %s that the app names exists", (_, pattern, table) => {
  const named = findInSource(pattern);
  expect(named).not.toEqual([]);
  expect(named.filter(({ word }) => !(word in table))).toEqual([]);
});
