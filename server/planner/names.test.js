import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { test } from "node:test";
import { foldText } from "../../core/text.js";
import { readDestination } from "../catalogue/index.js";

test("the planner's code names no place of the shipped destination", async () => {
  const { places } = await readDestination("vietnam");
  const names = ["Vietnam", "Tet", ...places.flatMap(({ name, aliases }) => [name, ...aliases])];
  const pattern = new RegExp(`\\b(${names.map(foldText).join("|")})\\b`);
  const files = ["planner", "costing", "drafting"].flatMap((folder) => {
    const root = new URL(`../${folder}/`, import.meta.url);
    return readdirSync(root, { recursive: true })
      .filter((file) => file.endsWith(".js") && !file.endsWith(".test.js"))
      .map((file) => new URL(file, root));
  });
  assert.ok(files.length > 20);
  for (const file of files) {
    assert.equal(
      foldText(readFileSync(file, "utf8")).match(pattern)?.[0],
      undefined,
      file.pathname,
    );
  }
});
