import { coverDrawing, coverSvg, SCENES } from "./index";

describe.each(SCENES)("the %s cover", (scene) => {
  const variants = Array.from({ length: 12 }, (_, index) => index);

  test("has a colour and finite points for every path, in every light", () => {
    for (const path of variants.flatMap((variant) => coverDrawing(scene, variant).paths)) {
      expect(path.d).toMatch(/^M[MLCQZ\d,. -]+$/);
      expect(path.strokeWidth ? path.stroke : path.fill).toMatch(/^(#[0-9A-F]{6}|none)$/);
    }
  });

  test("varies from record to record, and stays the same for one", () => {
    const looks = new Set(variants.map((variant) => coverSvg(scene, variant)));
    expect(looks.size).toBeGreaterThanOrEqual(4);
    expect(coverSvg(scene, "a-record")).toBe(coverSvg(scene, "a-record"));
  });
});

test.each([null, "tundra", "constructor"])("the unknown scene %s gets the first cover", (scene) => {
  expect(coverSvg(scene)).toBe(coverSvg(SCENES[0]));
});
