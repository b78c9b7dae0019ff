import { BUSH, HAT, sky, swells } from "./motifs";
import { band, box, dashes, DISC, fill, line, place, repeat, stamp } from "./shapes";

const QUAY = 212;
const ROOF = "M-8,-3Q2,-4 8,-19L5,-24L13,-20L57,-20L65,-24L62,-19Q68,-4 78,-3L75,2L-5,2Z";
const DOOR = "M-6,0L-6,-17C-6,-25 6,-25 6,-17L6,0Z";
const GLOBE = "M-7,4L7,4C25,9 24,31 6,40L-6,40C-24,31 -25,9 -7,4Z";
const GLOW = "M-3,4L3,4C12,11 11,31 2,40L-2,40C-11,31 -12,11 -3,4Z";
const FITTINGS = "M-7,0L7,0L7,5L-7,5ZM-6,39L6,39L6,43L-6,43ZM-1,43L1,43L3,58L-3,58Z";
const BOAT = "M-46,-12Q0,2 46,-12Q36,5 20,5L-20,5Q-36,5 -46,-12ZM14,-2L16,-19L24,-19L27,-4Z";

// Each house is [left, top, wall tone], and is 70 wide.
const houses = [
  [-12, 146, "amber"],
  [58, 166, "cream"],
  [128, 138, "gold"],
  [198, 162, "amber"],
  [268, 142, "gold"],
  [338, 164, "cream"],
];
const onHouses = (draw) => houses.map(([x, top]) => draw(x, top)).join("");
const upstairs = (draw) => onHouses((x, top) => (top < 150 ? draw(x, top) : ""));
const walls = (tone) =>
  fill(
    tone,
    houses.map(([x, top, wall]) => (wall === tone ? box(x, top, 70, QUAY - top) : "")).join(""),
  );

const cordHeight = (x) => 12 + (x * (400 - x)) / 1500;
const hang = (x, size) => [x, cordHeight(x), size];
const yellow = [hang(84, 0.95), hang(200, 1.25), hang(316, 0.95)];
const pale = [hang(28, 0.7), hang(139, 0.8), hang(261, 0.8), hang(372, 0.7)];
const all = [...yellow, ...pale];

export default () => [
  ...sky(240, 136, 22, [60, 118, 0.7], [350, 108, 0.6]),
  fill("mid", stamp(BUSH, [96, 160, 1.5], [372, 156, 1.3], [20, 140, 1])),
  ...["gold", "amber", "cream"].map(walls),
  fill(
    "ink",
    onHouses((x, top) => box(x, top, 70, 7)),
    0.2,
  ),
  fill(
    "deep",
    onHouses((x, top) => place(ROOF, x, top) + stamp(DOOR, [x + 35, QUAY, 1.2, 1.1])) +
      upstairs((x) => place("M0,0L70,0L75,8L-5,8Z", x, 172)),
  ),
  line(
    "mid",
    1,
    onHouses((x, top) =>
      repeat(9, (i) => `M${x + 13 + i * 5.5},${top - 16}L${x + 5 + i * 7.5},${top - 1}`),
    ),
    0.7,
  ),
  fill(
    "near",
    onHouses((x) => box(x + 8, 189, 12, 14) + box(x + 50, 189, 12, 14)) +
      upstairs((x, top) => repeat(3, (i) => box(x + 10 + i * 19, top + 11, 12, 14))),
  ),
  line(
    "cream",
    1,
    onHouses((x) => stamp("M0,0L0,14M-6,7L6,7", [x + 14, 189], [x + 56, 189])) +
      upstairs((x, top) => repeat(3, (i) => place("M0,0L0,14", x + 16 + i * 19, top + 11))),
  ),
  fill("water", band(QUAY)),
  fill("ink", box(0, QUAY, 400, 5)),
  ...swells(250),
  line(
    "gold",
    2.2,
    onHouses((x) => dashes([x + 10, 223, 48], [x + 22, 230, 30], [x + 26, 237, 14])),
    0.7,
  ),
  fill("ink", place(BOAT, 200, 246)),
  fill("cream", place(HAT, 220, 227, 0.85) + stamp(GLOBE, [166, 228, 0.26], [184, 231, 0.26])),
  line("ink", 1.2, "M0,12Q200,65.3 400,12"),
  fill("cream", stamp(place(DISC, 0, 22, 29), ...all), 0.22),
  fill("gold", stamp(GLOBE, ...yellow)),
  fill("mid", stamp(GLOBE, ...pale)),
  fill("cream", stamp(GLOW, ...all)),
  line("amber", 0.9, stamp("M0,4L0,40M-5,4C-19,11 -18,31 -4,40M5,4C19,11 18,31 4,40", ...yellow)),
  fill("ink", stamp(FITTINGS, ...all)),
];
