import { band, DISC, fill, line, place, repeat, stamp } from "./shapes";

const CLOUD =
  "M-40,0C-40,-6 -33,-9 -27,-7C-25,-17 -11,-21 -4,-13C2,-18 14,-15 15,-7C24,-10 38,-7 40,0Z";
const BIRD = "M-7,-2Q-3,-4 0,1Q3,-5 8,-4";
const FROND = "M0,0C14,-17 40,-17 58,8L48,1L48,9L40,-1L38,8L32,-3L28,6L24,-4L19,4L16,-3L10,3L8,-1Z";
const SWELL = "M0,8C50,-8 90,-2 140,6C200,16 240,-6 300,-3C340,-1 370,8 400,2L400,90L0,90Z";

export const HAT = "M-12,0L0,-10L12,0Q0,3 -12,0Z";
export const BUSH =
  "M-30,0C-36,-10 -28,-20 -19,-18C-18,-30 -2,-34 4,-25C12,-31 24,-24 22,-15C32,-16 35,-6 30,0Z";
export const RANGE =
  "M0,-30C20,-34 34,-58 54,-60C74,-62 86,-36 108,-38C130,-40 146,-74 170,-72C196,-70 208,-38 236,-36C262,-34 276,-54 300,-56C326,-58 340,-30 364,-32C380,-33 390,-42 400,-44L400,0L0,0Z";

/** The sky, with rings of light round a sun at x, y. `clouds` are spots for `stamp`. */
export const sky = (x, y, radius, ...clouds) => [
  fill("sky", band(0)),
  ...[6.4, 4.4, 2.9, 1.7].map((ring) => fill("haze", place(DISC, x, y, radius * ring), 0.26)),
  line(
    "star",
    1.3,
    repeat(22, (i) => place("M0,0L.1,0", (i * 149 + 17) % 400, ((i * i * 37) % 96) + 6)),
  ),
  fill("sun", place(DISC, x, y, radius)),
  fill("cloud", stamp(CLOUD, ...clouds), 0.85),
];

export const birds = (x, y) =>
  line("deep", 1.2, stamp(BIRD, [x, y, 0.9], [x + 19, y - 9, 0.7], [x + 27, y + 6, 0.55]));

/** Water darkening towards the foot, where the caption goes. */
export const swells = (top) => [
  fill("near", place(SWELL, 400, top, -1), 0.55),
  fill("deep", place(SWELL, 0, top + 17)),
  fill("ink", place(SWELL, 400, top + 38, -1), 0.7),
];

/** A coconut palm whose crown is at x, y and whose trunk curves down by `lean` and `height`. */
export function palm(x, y, size, lean, height) {
  const fronds = [-62, -28, 4, 38].flatMap((degrees) => [
    [x, y, size, size, degrees],
    [x, y, -size, size, -degrees - 8],
  ]);
  const foot = 5 * size;
  const trunk = `M-2,0L2,0Q${lean * 0.8 + foot},${height * 0.4} ${lean + foot},${height}L${lean - foot},${height}Q${lean * 0.8 - foot},${height * 0.4} -2,0Z`;
  return place(trunk, x, y) + stamp(FROND, ...fronds);
}
