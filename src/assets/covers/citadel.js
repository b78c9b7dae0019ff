import { birds, BUSH, RANGE, sky, swells } from "./motifs";
import { band, box, dashes, DISC, fill, line, place, repeat, stamp } from "./shapes";

const ROOF = "M-56,-7Q-42,-2 -32,-19L32,-19Q42,-2 56,-7Q53,2 44,2L-44,2Q-53,2 -56,-7Z";
const RIDGE =
  "M-37,-26Q-39,-19 -30,-19L30,-19Q39,-19 37,-26M-5,-20Q0,-28 5,-20M-56,-7Q-53,2 -44,2L44,2Q53,2 56,-7";
const TILES = repeat(11, (i) => `M${(i - 5) * 5.6},-16L${(i - 5) * 7.8},0`);
const ARCH = "M-10,0L-10,-20C-10,-34 10,-34 10,-20L10,0Z";
const LOTUS =
  "M0,0C-8,-6 -6,-16 0,-22C6,-16 8,-6 0,0ZM0,0C-12,0 -17,-8 -17,-16C-8,-14 -3,-8 0,0ZM0,0C3,-8 8,-14 17,-16C17,-8 12,0 0,0Z";

const MOAT = 214;
const roofs = [
  [200, 98, 1.05],
  [200, 132, 1.5, 0.95],
  [92, 122, 0.56, 0.75],
  [92, 145, 0.78, 0.65],
  [308, 122, 0.56, 0.75],
  [308, 145, 0.78, 0.65],
];
const gates = [
  [200, MOAT, 1.4, 1.2],
  [158, MOAT, 0.95],
  [242, MOAT, 0.95],
  [90, MOAT, 0.85],
  [310, MOAT, 0.85],
];
const columns = (x, y, count, height) => repeat(count, (i) => box(x + i * 12, y, 2.4, height));

export default () => [
  ...sky(282, 68, 27, [84, 62, 0.95], [362, 100, 0.6]),
  fill("far", place(RANGE, 0, 180, 1, 0.9)),
  fill("mid", stamp(BUSH, [16, 186, 1.7, 2.1], [388, 186, 1.7, 1.9])),
  birds(128, 48),
  fill(
    "ink",
    box(162, 98, 76, 18) +
      box(138, 132, 124, 32) +
      stamp(box(-18, 122, 36, 14) + box(-28, 145, 56, 20), [92, 0], [308, 0]),
  ),
  fill(
    "amber",
    columns(169, 100, 6, 14) +
      columns(145, 134, 10, 28) +
      columns(67, 147, 5, 16) +
      columns(283, 147, 5, 16),
  ),
  fill("gold", stamp(ROOF, ...roofs)),
  line("amber", 1, stamp(TILES, ...roofs)),
  line("deep", 1.8, stamp(RIDGE, ...roofs)),
  fill("deep", band(184)),
  fill("near", "M52,166L348,166L354,214L46,214Z"),
  fill("deep", "M124,166L132,166L130,214L120,214ZM268,166L276,166L280,214L270,214Z", 0.6),
  line(
    "mid",
    1,
    repeat(16, (i) => dashes([58 + i * 18, 176 + ((i * 7) % 4) * 9, 9])),
  ),
  fill(
    "cream",
    box(49, 163, 302, 4) + box(51, 156, 298, 1.6) + repeat(38, (i) => box(51 + i * 8, 157, 1.8, 6)),
  ),
  fill("cream", stamp(place(ARCH, 0, 0, 1.25, 1.09), ...gates)),
  fill("ink", stamp(ARCH, ...gates)),
  fill("water", band(MOAT)),
  fill("near", "M46,214L354,214L346,250L54,250Z", 0.45),
  line("ink", 3, dashes([0, MOAT, 400])),
  ...swells(240),
  line(
    "gold",
    2,
    dashes([160, 224, 80], [176, 231, 50], [190, 238, 22], [72, 225, 36], [292, 225, 36]),
    0.8,
  ),
  fill(
    "mid",
    stamp(DISC, [318, 256, 26, 6], [362, 266, 22, 5], [286, 247, 14, 3.5], [52, 249, 20, 4.5]),
  ),
  fill("white", stamp(LOTUS, [320, 255, 1], [54, 248, 0.7], [362, 265, 0.6])),
];
