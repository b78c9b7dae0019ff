import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

const ROOT = join(__dirname, "../..");

const isAppCode = (path) => /\.jsx?$/.test(path) && !/\.test\.|^src.testing/.test(path);

const sources = readdirSync(join(ROOT, "src"), { recursive: true })
  .map((path) => join("src", path))
  .concat("App.js")
  .filter(isAppCode)
  .map((path) => ({ path, code: readFileSync(join(ROOT, path), "utf8") }));

/** Each `{ path, word }` where the pattern's first group matches in the app's source. */
export const findInSource = (pattern) =>
  sources.flatMap(({ path, code }) =>
    [...code.matchAll(pattern)].map(([, word]) => ({ path, word })),
  );
