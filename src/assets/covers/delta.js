import { birds, BUSH, HAT, palm, sky, swells } from "./motifs";
import { band, box, dashes, DISC, fill, line, place, repeat, stamp } from "./shapes";

const HORIZON = 158;
const SAMPAN = "M-84,-22Q-50,-6 0,-6Q52,-6 86,-26Q70,10 36,10L-38,10Q-68,8 -84,-22Z";
const ROWER = "M-52,-8L-50,-32L-47,-52L-38,-54L-24,-41L-26,-38L-38,-44L-39,-30L-36,-6Z";
const STILT_ROOF = "M-26,-24L-16,-37L16,-37L26,-24Z";
const STILTS = `M-22,-9L22,-9${repeat(4, (i) => place("M0,-9L0,4", -18 + i * 12, 0))}`;

const boat = [204, 222, 1.1];
const farBoat = [236, 172, -0.3];

/** A heap of round fruit, `rows` high. */
const heap = (x, rows) =>
  repeat(rows, (row) =>
    repeat(rows - row, (i) => place(DISC, x + i * 9 + row * 4.5, -9 - row * 7.4, 4.5)),
  );

export default () => [
  ...sky(204, 104, 28, [150, 50, 0.75], [268, 128, 0.6]),
  fill(
    "far",
    repeat(10, (i) => place(BUSH, i * 44, HORIZON + 1, 0.9, 0.45 + (i % 3) * 0.16)) +
      palm(152, 126, 0.3, -3, 32) +
      palm(250, 130, 0.26, 3, 28),
  ),
  fill("water", band(HORIZON)),
  birds(226, 52),
  line("shine", 2, dashes([178, 164, 44], [186, 171, 22], [170, 179, 52], [196, 187, 36]), 0.85),
  fill("mid", stamp(BUSH, [106, 170, 1.1], [300, 170, 1.1], [56, 170, 1.5], [360, 170, 1.5])),
  fill("mid", palm(112, 104, 0.52, -8, 56) + palm(292, 100, 0.55, 8, 60)),
  fill(
    "near",
    "M0,170L140,170Q120,184 70,190Q40,214 0,216ZM400,170L266,170Q290,190 340,196Q360,214 400,218Z",
    0.35,
  ),
  fill("cream", box(294, 154, 38, 16)),
  fill("deep", place(STILT_ROOF, 313, 179) + box(300, 159, 7, 11) + box(316, 159, 10, 6)),
  line("deep", 1.8, place(STILTS, 313, 179)),
  fill("near", stamp(BUSH, [54, 194, 1.2], [366, 196, 1.1]) + place(SAMPAN + ROWER, ...farBoat)),
  fill("cream", place(place(HAT, -42, -54, 1.3), ...farBoat)),
  fill(
    "deep",
    palm(72, 66, 1.1, -48, 140) +
      palm(346, 58, 1, 40, 150) +
      stamp(BUSH, [8, 214, 1.4], [398, 216, 1.3]),
  ),
  ...swells(238),
  fill("gold", place(heap(-18, 4), ...boat)),
  fill("cream", place(heap(20, 3), ...boat)),
  fill("ink", place(SAMPAN, ...boat)),
  fill("ink", place(ROWER, ...boat)),
  line("gold", 1.4, place("M-72,-11Q-46,-1 0,-1Q48,-1 74,-14", ...boat)),
  line("ink", 2, place("M-18,-50L-78,20", ...boat)),
  fill("white", place(place(HAT, -42, -54, 1.2), ...boat)),
  line("shine", 1.6, dashes([98, 246, 34], [168, 240, 76], [190, 248, 38], [300, 226, 30]), 0.6),
];
