import { birds, palm, sky } from "./motifs";
import { band, dashes, DISC, fill, line, place, stamp } from "./shapes";

const HORIZON = 146;
const SHORE =
  "M0,186C50,178 84,196 140,196C200,196 220,214 280,214C330,214 360,230 400,226L400,330L0,330Z";
const CANOPY = "M-38,0C-32,-26 32,-26 38,0Q28,-5 19,0Q10,-5 0,0Q-10,-5 -19,0Q-28,-5 -38,0Z";
const STRIPES = "M0,-19.5Q-16,-16 -19,0Q-10,-5 0,0ZM0,-19.5Q32,-19 38,0Q28,-5 19,0Q16,-16 0,-19.5Z";
const LOUNGER = "M-18,-14L-8,-4L18,-4M-8,-4L-11,2M12,-4L14,2";
const BASKET_BOAT = "M-22,-12L22,-12C20,6 -20,6 -22,-12Z";
const YACHT = "M0,-4L0,-34Q12,-22 15,-4ZM-2,-4L-13,-4L-2,-27Z";

const parasol = [186, 180, 1.15, 1.15, -8];
const baskets = [
  [288, 242, 1],
  [330, 250, 0.75],
];

export default () => [
  ...sky(236, 98, 29, [330, 62, 0.9], [180, 126, 0.55]),
  fill("far", "M226,147C250,140 262,126 284,128C300,130 312,112 336,112L400,124L400,147Z"),
  fill("mid", "M300,147C322,140 332,122 354,122C372,122 380,108 400,106L400,147Z"),
  birds(268, 46),
  fill("near", band(HORIZON)),
  fill("mid", place(SHORE, 0, 42, 1, 0.62)),
  fill("water", place(SHORE, 0, 4, 1, 0.89)),
  line(
    "shine",
    1.8,
    dashes(
      [208, 151, 56],
      [220, 158, 34],
      [228, 165, 16],
      [320, 180, 34],
      [40, 154, 30],
      [268, 194, 26],
    ),
    0.85,
  ),
  fill("white", place(SHORE, 0, -6) + place(YACHT, 300, 164)),
  fill("ink", place("M-15,-2L17,-2L12,3L-11,3Z", 300, 164)),
  fill("cream", SHORE),
  fill("gold", "M0,222C70,210 130,240 210,242C290,244 340,252 400,246L400,300L0,300Z"),
  fill("amber", stamp(DISC, [186, 228, 42, 5], [286, 245, 26, 4], [328, 252, 20, 3]), 0.6),
  line("ink", 2, place("M0,-22L0,40", ...parasol) + stamp(LOUNGER, [166, 224], [218, 228])),
  fill("white", place(CANOPY, ...parasol)),
  fill("deep", place(STRIPES, ...parasol) + stamp(BASKET_BOAT, ...baskets)),
  fill("mid", stamp(place(DISC, 0, -12, 23, 5), ...baskets)),
  fill("ink", stamp(place(DISC, 0, -12, 19, 3), ...baskets)),
  fill(
    "deep",
    palm(40, 122, 0.8, -22, 130) +
      "M0,244C80,232 150,262 240,264C310,266 360,268 400,260L400,300L0,300Z",
  ),
  fill("ink", palm(110, 68, 1.25, -52, 210) + "M0,266C90,256 180,288 400,282L400,300L0,300Z"),
  fill("gold", stamp(DISC, [105, 75, 4], [114, 76, 4])),
];
