import { birds, BUSH, HAT, RANGE, sky } from "./motifs";
import { band, box, fill, line, place, repeat, stamp } from "./shapes";

const PINE = "M0,-34L6,-21L3,-21L9,-10L5,-10L11,0L-11,0L-5,-10L-9,-10L-3,-21L-6,-21Z";
const HUT_FRAME =
  "M-24,-20L-12,-37L12,-37L24,-20ZM-15,-8L-13,-8L-13,2L-15,2ZM13,-8L15,-8L15,2L13,2ZM-19,-9L19,-9L19,-6L-19,-6ZM-3,-18L4,-18L4,-8L-3,-8Z";
const FARMER =
  "M-4,-27L4,-27L7,-11L5,-11L6,0L2,0L0,-9L-3,0L-7,0L-5,-12ZM-21,-25L21,-27L21,-25L-21,-23ZM-26,-9L-12,-9Q-19,1 -26,-9ZM12,-11L26,-11Q19,-1 12,-11Z";
const STALK = "M0,0Q2,-34 16,-46Q24,-50 29,-40M0,0Q-3,-22 -14,-32M0,0Q8,-18 20,-22";

/** A paddy seen from above: its edge swings round the hill's two spurs. */
const PADDY =
  "M-100,-8C-80,-12 -40,-14 0,-13C40,-14 84,-12 98,-3C108,5 84,13 60,12C40,11 34,9 20,14C0,21 -30,22 -52,15C-66,10 -76,11 -88,8C-104,4 -108,-5 -100,-8Z";

/** Stacks paddies from the foot up, each on a dark bank. Flooded ones take the colour of water. */
function hill({ x, top, drift, step, grow, bank, tones }) {
  return tones
    .map((tone, level) => {
      const depth = level * (1 + level * 0.06);
      const wide = 0.34 + depth * grow;
      const high = 0.42 + depth * 0.13;
      const [left, y] = [x + depth * drift, top + depth * step];
      return [
        fill(bank, place(PADDY, left, y + 3.5 + level * 0.5, wide * 1.02, high)),
        fill(tone, place(PADDY, left, y, wide, high)),
      ];
    })
    .reverse()
    .flat();
}

export default () => [
  ...sky(270, 62, 23, [86, 46, 0.9], [352, 72, 0.6]),
  fill("far", place(RANGE, 0, 136) + band(135)),
  fill("cloud", place("M0,0C60,-14 120,4 200,-6C280,-16 340,0 400,-10L400,30L0,30Z", 0, 124), 0.5),
  fill("mid", place(RANGE, 400, 160, -1, 0.75) + band(159.5)),
  birds(176, 44),
  fill("near", stamp(BUSH, [260, 168, 1], [392, 150, 1.1]) + band(166)),
  ...hill({
    x: 336,
    top: 132,
    drift: 2,
    step: 8,
    grow: 0.13,
    bank: "near",
    tones: ["cream", "water", "cream", "gold", "water", "cream"],
  }),
  fill("deep", band(214)),
  ...hill({
    x: 140,
    top: 132,
    drift: 1.5,
    step: 8.6,
    grow: 0.2,
    bank: "deep",
    tones: ["gold", "cream", "gold", "water", "gold", "amber", "water", "near", "near"],
  }),
  fill("deep", stamp(PINE, [114, 131, 0.8], [172, 132, 0.6], [326, 133, 0.55], [340, 133, 0.7])),
  fill("white", box(127, 112, 30, 12)),
  fill("ink", place(HUT_FRAME, 142, 132) + place(FARMER, 232, 200, 1.15)),
  line("ink", 0.8, stamp("M-25,-9L-19,-24L-13,-9M13,-11L19,-26L25,-11", [232, 200, 1.15])),
  fill("white", place(HAT, 232, 169, 0.95)),
  fill("ink", "M0,262C70,250 120,282 210,280C290,278 340,244 400,238L400,300L0,300Z"),
  line(
    "amber",
    1.6,
    repeat(3, (i) => place(STALK, 350 + i * 20, 292 - i * 7, -0.8 - i * 0.1)),
  ),
];
