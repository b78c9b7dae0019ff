import { birds, sky, swells } from "./motifs";
import { band, dashes, fill, line, place, repeat, stamp } from "./shapes";

const TOWER =
  "M-44,0C-41,-5 -48,-9 -46,-20C-45,-32 -41,-38 -40,-50C-39,-60 -34,-63 -33,-73C-32,-84 -26,-86 -22,-93C-16,-102 -5,-102 1,-97C10,-96 13,-86 16,-77C24,-79 31,-71 32,-60C38,-54 37,-42 41,-32C46,-20 46,-9 41,-5L44,0Z";
const LIT_FACE =
  "M1,-97C10,-96 13,-86 16,-77C24,-79 31,-71 32,-60C38,-54 37,-42 41,-32C46,-20 46,-9 41,-5L24,-6C28,-18 18,-26 20,-40C14,-38 12,-28 11,-20C5,-36 12,-50 7,-62C3,-60 1,-54 0,-48C-4,-64 6,-80 1,-97Z";
const CRACKS = "M-22,-78L-24,-62M-30,-48L-32,-28M-14,-52L-15,-36M-20,-26L-20,-14M-6,-28L-5,-12";
const HULL = "M-52,-15L-34,-12L-32,-7L34,-7L56,-15C50,-2 42,5 32,6L-38,6C-46,2 -50,-6 -52,-15Z";
const SAIL = "M-4,-60L14,-72C27,-54 31,-28 28,-2L-13,0C-13,-22 -10,-44 -4,-60Z";
const BATTENS = "M-7,-49L22,-57M-10,-37L26,-43M-12,-25L28,-29M-13,-12L29,-15";

const HORIZON = 186;
const farTowers = [
  [96, 0.6, 0.72],
  [152, 0.5, 0.5],
  [196, 0.42, 0.34],
  [246, 0.46, 0.46],
  [306, 0.62, 0.8],
  [384, 0.6, 0.6],
].map(([x, ...scale]) => [x, HORIZON, ...scale]);
const midTowers = [
  [122, 191, 0.56, 0.84],
  [8, 191, 0.7, 0.9],
  [292, 190, -0.44, 0.56],
];
const nearTowers = [
  [62, 202, 1, 1.5],
  [354, 200, -0.86, 1.2],
];
const sails = [
  [202, 203, 1.12],
  [166, 202, 0.62],
  [243, 204, 0.72],
];
const reflections = [...midTowers, ...nearTowers].map(([x, y, wide, high]) => [
  x,
  y,
  wide,
  -high * 0.36,
]);

export default () => [
  ...sky(272, 76, 26, [160, 46, 0.9], [356, 40, 0.7]),
  fill("far", stamp(TOWER, ...farTowers)),
  fill("water", band(HORIZON)),
  fill("near", stamp(TOWER, ...reflections), 0.3),
  fill("mid", stamp(TOWER, ...midTowers)),
  fill("far", stamp(LIT_FACE, ...midTowers), 0.45),
  fill("deep", stamp(TOWER, ...nearTowers)),
  fill("near", stamp(LIT_FACE, ...nearTowers)),
  line("near", 1.6, stamp(CRACKS, ...nearTowers)),
  birds(132, 82),
  line("shine", 1.6, dashes([30, 208, 52], [104, 198, 30], [322, 206, 48], [270, 214, 30]), 0.75),
  ...swells(238),
  line("ink", 1.5, stamp("M2,12L2,-72", ...sails)),
  fill("gold", stamp(SAIL, ...sails)),
  fill("amber", stamp("M-4,-60L2,-64L2,-1L-13,0C-13,-22 -10,-44 -4,-60Z", ...sails)),
  line("ink", 0.9, stamp(BATTENS, ...sails), 0.6),
  fill("ink", place(`${HULL}M-28,-16L24,-16L21,-6L-25,-6Z`, 208, 222, 1.15)),
  line(
    "cream",
    3,
    repeat(6, (i) => dashes([184 + i * 8, 210, 2])),
  ),
  line("gold", 2, dashes([178, 235, 62], [192, 242, 40], [204, 249, 18]), 0.8),
];
