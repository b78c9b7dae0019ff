import assert from "node:assert/strict";
import { test } from "node:test";
import { MAX_UPLOAD_BYTES } from "../core/limits.js";
import { routes } from "./features.js";
import { accessTable, makeCall, sendCall } from "./testing/accessTable.js";
import { formWith } from "./testing/client.js";
import { startTestServer } from "./testing/testServer.js";

const UNFIT_VALUES = [
  null,
  true,
  -1,
  0.5,
  1e308,
  "",
  "\0",
  "\ud800",
  "0000-00-00",
  "9999-12-31",
  "99999999999999999999.99",
  "constructor",
  "x".repeat(200_000),
  [],
  [[null]],
  { toString: 1 },
];

const cursorOf = (values) => Buffer.from(JSON.stringify(values)).toString("base64url");
const UNFIT_CURSORS = [["a"], ["a", "b"], ["a", "b", "c"], ["\0"], [1e308, 0.5], {}].map(cursorOf);

const UNREADABLE_BODIES = [
  ["application/json", "{"],
  ["application/json", '"text"'],
  ["application/json", '{"__proto__":{"role":"ops"}}'],
  ["application/json", "[".repeat(200_000) + "]".repeat(200_000)],
  ["application/json", JSON.stringify({ text: "x".repeat(2_000_000) })],
  ["application/xml", "<a/>"],
  ["multipart/form-data", "no boundary"],
  ["multipart/form-data; boundary=b", '--b\r\ncontent-disposition: form-data; name="file"\r\n\r\n'],
];

/** The body with one value at a time, at any depth, made unfit. */
function* spoilt(value) {
  if (value === null || typeof value !== "object") return;
  for (const key of Array.isArray(value) ? Object.keys(value).slice(0, 1) : Object.keys(value)) {
    for (const unfit of [...UNFIT_VALUES, ...spoilt(value[key])]) {
      yield Object.assign(Array.isArray(value) ? [...value] : { ...value }, { [key]: unfit });
    }
  }
}

function* unfitQueries(query) {
  for (const key of Object.keys(query?.shape ?? {})) {
    const values = key === "cursor" ? UNFIT_CURSORS : ["%00", "-1", "1e99", "%25_!", "%E0%A4"];
    for (const value of values) yield `${key}=${value}`;
    yield `${key}=1&${key}=2`;
  }
}

function* unfitCalls(call, { route, query, upload }) {
  const { path, body } = call;
  for (const search of unfitQueries(query)) yield { path: `${path.split("?")[0]}?${search}` };
  for (const id of route.includes("/:") ? ["%00", "%E0%A4", "constructor", "9".repeat(60)] : []) {
    yield { path: route.split(" ")[1].replace(/:\w+/g, id) };
  }
  if (upload) {
    const fields = Object.fromEntries([...body].filter(([name]) => name !== "file"));
    for (const bytes of ["", "\0\0\0", "PK\x03\x04 cut short", "a,b\n\0,\0"]) {
      yield { body: formWith(bytes, "../file.xlsx", fields) };
    }
  } else {
    for (const unfit of [...UNFIT_VALUES, ...spoilt(body)]) if (body) yield { body: unfit };
  }
}

async function assertUnreadableRefused(server, client, { method, path }, { upload }) {
  const oversized = new Response(formWith(Buffer.alloc(MAX_UPLOAD_BYTES + 1), "large.pdf"));
  const tooLarge = [oversized.headers.get("content-type"), Buffer.from(await oversized.bytes())];
  for (const [type, payload] of [...UNREADABLE_BODIES, ...(upload ? [tooLarge] : [])]) {
    const headers = { "content-type": type, authorization: `Bearer ${client.token}` };
    const answer = await server.app.inject({ method, url: path, headers, payload });
    const told = `${type} ${payload.slice(0, 30)} gave ${answer.statusCode}`;
    assert.ok(answer.statusCode >= 400 && answer.statusCode < 500, told);
    assert.ok(answer.json().message, told);
  }
}

test("malformed and oversized input is refused, and never causes a 500", async (t) => {
  const server = await startTestServer(t);
  for (const [route, rule] of Object.entries(accessTable)) {
    await t.test(route, async () => {
      const definition = routes.find((served) => served.route === route) ?? { route };
      const client = await server.as(rule.for === "ops" ? "ops" : "gold");
      const call = await makeCall(server, route);
      if (definition.body || definition.upload) {
        await assertUnreadableRefused(server, client, call, definition);
      }
      for (const change of [...unfitCalls(call, definition), {}]) {
        const { status } = await sendCall(client, { ...call, ...change });
        assert.ok(status < 500, `${JSON.stringify(change).slice(0, 300)} gave ${status}`);
      }
    });
  }
});
