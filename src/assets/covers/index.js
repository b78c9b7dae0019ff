import beach from "./beach";
import citadel from "./citadel";
import city from "./city";
import delta from "./delta";
import karst from "./karst";
import lantern from "./lantern";
import { LIGHTS } from "./lights";
import { HEIGHT, WIDTH } from "./shapes";
import terraces from "./terraces";

// A scene's first light is the one it has without a variant.
const scenes = {
  karst: { draw: karst, lights: ["day", "golden", "dusk"] },
  lantern: { draw: lantern, lights: ["dusk", "day"] },
  terraces: { draw: terraces, lights: ["day", "golden"] },
  citadel: { draw: citadel, lights: ["day", "dusk"] },
  delta: { draw: delta, lights: ["golden", "day", "dusk"] },
  beach: { draw: beach, lights: ["day", "golden"] },
  city: { draw: city, lights: ["dusk", "golden", "day"] },
};

export const SCENES = Object.keys(scenes);

export const FRAME = { viewBox: `0 0 ${WIDTH} ${HEIGHT}`, preserveAspectRatio: "xMidYMid slice" };

const drawn = {};

const hash = (text) => [...text].reduce((sum, char) => (sum * 31 + char.charCodeAt(0)) % 65521, 0);

function paint({ tone, d, opacity, width }, colours) {
  const colour = colours[tone];
  return width
    ? { d, fill: "none", stroke: colour, strokeOpacity: opacity, strokeWidth: width }
    : { d, fill: colour, fillOpacity: opacity };
}

/**
 * A scene as the attributes of one SVG group and its paths, for the screens and the PDF alike.
 * `variant`, such as a record's id, picks the time of day and whether the scene is mirrored.
 */
export function coverDrawing(scene, variant) {
  const name = SCENES.includes(scene) ? scene : SCENES[0];
  const { draw, lights } = scenes[name];
  const choice = hash(String(variant ?? "")) % (lights.length * 2);
  const colours = LIGHTS[lights[choice % lights.length]];
  drawn[name] ??= draw();
  return {
    group: {
      transform: choice < lights.length ? "scale(1)" : `matrix(-1 0 0 1 ${WIDTH} 0)`,
      strokeLinecap: "round",
    },
    paths: drawn[name].map((layer) => paint(layer, colours)),
  };
}

const attributes = (values) =>
  Object.entries(values)
    .map(([name, value]) => `${name.replace(/[A-Z]/g, "-$&").toLowerCase()}="${value}"`)
    .join(" ");

/** The same drawing as markup that fills its parent. */
export function coverSvg(scene, variant) {
  const { group, paths } = coverDrawing(scene, variant);
  const body = paths.map((path) => `<path ${attributes(path)}/>`).join("");
  return `<svg xmlns="http://www.w3.org/2000/svg" width="100%" height="100%" viewBox="${FRAME.viewBox}" preserveAspectRatio="${FRAME.preserveAspectRatio}"><g ${attributes(group)}>${body}</g></svg>`;
}
