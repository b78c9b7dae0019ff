// Runs each *.eval.js here, or those named: `npm run eval -- briefs`.
import { readdirSync } from "node:fs";

const wanted = process.argv.slice(2);
for (const file of readdirSync(new URL(".", import.meta.url)).sort()) {
  const name = file.replace(/\.eval\.js$/, "");
  if (name === file || (wanted.length > 0 && !wanted.includes(name))) continue;
  console.log(`\n== ${name} ==`);
  await import(`./${file}`);
}
