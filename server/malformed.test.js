import assert from "node:assert/strict";
import { test } from "node:test";
import { MAX_UPLOAD_BYTES } from "../core/limits.js";
import { routes, socketEvents } from "./features.js";
import { MAX_BODY_BYTES } from "./platform/routing.js";
import { accessTable, makeCall, sendCall } from "./testing/accessTable.js";
import { createClient, formWith } from "./testing/client.js";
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

const ask = (socket, ...sent) => socket.timeout(10_000).emitWithAck(...sent);

/** Resolves with the WebSocket's close code. */
const closing = (socket) =>
  new Promise((resolve) => socket.once("disconnect", (_, cause) => resolve(cause?.context?.code)));

for (const { event, body: schema } of socketEvents) {
  test(`malformed and oversized ${event} events harm nothing`, { timeout: 60_000 }, async (t) => {
    const server = await startTestServer(t);
    const client = await server.as("gold");
    const bystander = await client.connect();
    const { body } = await makeCall(server, `SOCKET ${event}`);

    await t.test("an unfit payload is refused in the acknowledgement", async () => {
      const socket = await client.connect();
      const bytes = Buffer.from("bytes");
      const nearlyTooLarge = "x".repeat(MAX_BODY_BYTES - 1000);
      const fields = Object.keys(schema.shape).flatMap((name) =>
        [0.5, "\0", [], { toString: 1 }, bytes, nearlyTooLarge].map((it) => ({
          ...body,
          [name]: it,
        })),
      );
      for (const payload of [...UNFIT_VALUES, bytes, ...fields]) {
        socket.emit(event, payload);
        const { error } = await ask(socket, event, payload);
        assert.equal(error?.code, "invalid", JSON.stringify(payload).slice(0, 300));
        assert.ok(error.message);
      }
      for (const unknown of ["unknown", "error", "constructor"]) socket.emit(unknown, body);
      socket.io.engine.write(`2["${event}",${"[".repeat(200_000)}${"]".repeat(200_000)}]`);
      assert.equal((await ask(socket, event)).error.code, "invalid");
    });

    await t.test("a packet over the limit closes its connection as too big", async () => {
      const socket = await client.connect();
      socket.emit(event, { ...body, padding: "x".repeat(MAX_BODY_BYTES) });
      assert.equal(await closing(socket), 1009);
    });

    await t.test("an unreadable packet closes its connection", async () => {
      for (const packet of ["9", "2{", "2[]", '2[{"toString":1}]', "5x-[]", "0"]) {
        const socket = await client.connect();
        socket.io.engine.write(packet);
        await closing(socket);
        assert.ok(bystander.connected, packet);
      }
    });

    assert.deepEqual([bystander.heard, server.logged], [[], []]);
    assert.equal((await ask(bystander, event, body)).error, undefined);
  });
}

test("a socket with an unfit token is turned away", async (t) => {
  const { url } = await startTestServer(t, { empty: true });
  for (const token of UNFIT_VALUES) {
    await assert.rejects(
      createClient(url, token).connect(),
      ({ data }) => data.code === "signed_out",
    );
  }
});
