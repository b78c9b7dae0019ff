import { birds, BUSH, sky, swells } from "./motifs";
import { band, box, dashes, DISC, fill, line, place, repeat } from "./shapes";

const BANK = 212;
const BUD_TOWER = "M150,212C142,160 146,104 168,58C182,88 188,150 182,212Z";
const BUD_SHADE = "M168,58C182,88 188,150 182,212L168,212C174,160 174,104 168,58Z";
const HELIPAD = place(DISC, 148, 104, 14, 2.4);
const FERRY = "M-34,-5L36,-5L28,4L-30,4ZM-24,-14L18,-14L25,-5L-24,-5Z";

// Each block is [left, top, width].
const blocks = (list) => list.map(([x, top, width]) => box(x, top, width, BANK - top)).join("");
const far = Array.from({ length: 14 }, (_, i) => [i * 30 - 6, 118 + ((i * 37) % 46), 25]);
const middle = [
  [14, 128, 32],
  [72, 104, 30],
  [112, 138, 28],
  [190, 128, 28],
  [286, 116, 30],
  [352, 132, 34],
];
const front = [
  [-4, 164, 38],
  [44, 146, 38],
  [94, 170, 44],
  [192, 166, 38],
  [272, 172, 30],
];
const spire = [
  [228, 132, 44],
  [233, 96, 33],
  [238, 68, 22],
  [243, 48, 12],
  [248, 24, 2],
];

/** Windows in a grid, some of them left unlit. */
const windows = (list) =>
  list
    .map(([x, top, width]) =>
      repeat(Math.floor((BANK - top - 12) / 9), (row) =>
        repeat(Math.floor((width - 5) / 8), (column) =>
          (row * row + column * 3 + x) % 5 < 3
            ? dashes([x + 6 + column * 8, top + 8 + row * 9, 2])
            : "",
        ),
      ),
    )
    .join("");

export default () => [
  ...sky(204, 96, 28, [76, 62, 0.9], [326, 70, 0.75]),
  fill("far", blocks(far)),
  birds(290, 40),
  fill("mid", blocks(middle) + box(86, 90, 2, 14)),
  line("haze", 2, windows(middle), 0.7),
  fill("near", BUD_TOWER + blocks(spire)),
  fill(
    "deep",
    BUD_SHADE + blocks(spire.map(([x, top, width]) => [x + width * 0.55, top, width * 0.45])),
  ),
  line(
    "far",
    1,
    repeat(10, (i) => dashes([151, 122 + i * 9, 17])) +
      "M246,54L246,206M241,74L241,206M236,102L236,206",
    0.8,
  ),
  fill("white", HELIPAD),
  fill("gold", box(243, 48, 12, 3) + box(238, 68, 22, 3) + box(233, 96, 33, 3)),
  fill("deep", blocks(front)),
  line("gold", 2.6, windows(front)),
  fill(
    "ink",
    repeat(9, (i) => place(BUSH, 8 + i * 34, BANK, 0.55, 0.3 + (i % 3) * 0.09)),
  ),
  fill("water", band(BANK)),
  fill(
    "near",
    [...front, [148, 0, 36], [234, 0, 34]].map(([x, , width]) => box(x, BANK, width, 40)).join(""),
    0.35,
  ),
  line(
    "white",
    0.9,
    repeat(
      5,
      (i) =>
        `M${342 - i},${134 + i * 7}L${276 + i * 11},200M${342 - i},${134 + i * 7}L${408 - i * 12},200`,
    ),
  ),
  fill(
    "ink",
    "M331,222C332,180 336,148 346,120C341,152 339,184 341,222ZM264,201L400,199L400,205L264,206Z" +
      box(0, 210, 290, 4) +
      box(380, 204, 5, 14),
  ),
  ...swells(240),
  line(
    "gold",
    2,
    [44, 100, 232, 284]
      .map((x) => dashes([x, 221, 32], [x + 8, 228, 20], [x + 11, 235, 9]))
      .join(""),
    0.85,
  ),
  fill("white", place(FERRY, 182, 238)),
  line(
    "deep",
    3,
    repeat(5, (i) => dashes([164 + i * 7.5, 229, 2])),
  ),
];
