// Asks each batch of questions through the socket, as a partner does. SHOW=misses or SHOW=all
// prints the answers, and BATCH=FILE scores one file instead of those in eval/assistant.
import { readdirSync, readFileSync } from "node:fs";
import { basename, join } from "node:path";
import { EVENTS } from "../core/events.js";
import { linesOf } from "../core/text.js";
import { mark, resolve } from "./assistant/marking.js";
import { buildWorld } from "./assistant/world.js";

const TARGET_PCT = 85;
const FOLDER = new URL("assistant", import.meta.url).pathname;

const { BATCH, SHOW } = process.env;
const committed = readdirSync(FOLDER).filter((name) => name.endsWith(".jsonl"));
const files = BATCH ? [BATCH] : committed.sort().map((name) => join(FOLDER, name));

const world = await buildWorld();
const socket = await world.agent.connect();
const threadId = world.profile.askThreadId;

async function ask(question) {
  const body = resolve(question, world);
  const sent = await socket.emitWithAck(EVENTS.messageSend, { threadId, body });
  if (sent.toManager) return { body: "", links: [], toManager: true };
  return socket.waitFor(EVENTS.messageNew, ({ seq }) => seq === sent.seq + 1);
}

async function score(row) {
  // A greeting is about no record, so the row cannot lean on the one before it.
  for (const earlier of ["Hello", ...(row.before ?? [])]) await ask(earlier);
  const reply = await ask(row.question);
  const marks = mark(world, row, reply);
  if (SHOW === "all" || (SHOW === "misses" && !marks.right)) {
    const { id, before = [], question, expect, contains = [] } = row;
    console.log(`\n${marks.right ? "ok" : "MISS"} ${id}: ${[...before, question].join(" / ")}`);
    console.log(`  wanted ${expect} ${JSON.stringify(contains)} ${marks.wrongFigures.join(" ")}`);
    console.log(reply.body.replace(/^/gm, "  > "));
  }
  return marks;
}

for (const file of files) {
  const marks = [];
  for (const line of linesOf(readFileSync(file, "utf8"))) marks.push(await score(JSON.parse(line)));
  const count = (test) => marks.filter(test).length;
  const right = count((row) => row.right);
  const passedOn = count((row) => row.passedOn);
  const wrongFigures = count((row) => row.wrongFigures.length > 0);
  const pct = (100 * right) / marks.length;
  console.log(
    `${basename(file)}: ${right}/${marks.length} right or rightly handed over (${pct.toFixed(1)}%), ` +
      `${passedOn} handed over needlessly, ${marks.length - right - passedOn} off the point, ` +
      `${wrongFigures} with a wrong figure`,
  );
  if (pct < TARGET_PCT || wrongFigures > 0) process.exitCode = 1;
}

socket.close();
await world.server.stop();
