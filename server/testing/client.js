import assert from "node:assert/strict";
import { io } from "socket.io-client";

const WAIT_MS = 15_000;

/** Waits until `probe` returns something truthy, and returns that. */
export async function eventually(probe, what = String(probe)) {
  const deadline = performance.now() + WAIT_MS;
  for (;;) {
    const found = await probe();
    if (found) return found;
    assert.ok(performance.now() < deadline, `Gave up waiting for ${what}`);
    await new Promise((resolve) => setTimeout(resolve, 10));
  }
}

/** A multipart body with one file. */
export function formWith(bytes, name, fields = {}) {
  const form = new FormData();
  for (const [field, value] of Object.entries(fields)) form.set(field, value);
  form.set("file", new Blob([bytes]), name);
  return form;
}

async function connect(url, token) {
  const socket = io(url, { auth: { token }, transports: ["websocket"], reconnection: false });
  const heard = [];
  socket.onAny((event, payload) => heard.push({ event, payload }));
  // A server that dies during the handshake gives only a disconnect.
  await new Promise((resolve, reject) =>
    socket.on("connect", resolve).on("connect_error", reject).on("disconnect", reject),
  );
  const find = (name, matches) =>
    heard.find((item) => item.event === name && matches(item.payload));
  return Object.assign(socket, {
    heard,
    /** The payload of the first such event, whether it has come already or is still to come. */
    waitFor: async (name, matches = () => true) =>
      (await eventually(() => find(name, matches), name)).payload,
  });
}

/** `send` gives `{ status, body, headers }`; the other verbs assert success and give the body. */
export function createClient(url, token) {
  async function send(method, path, body, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { "content-type": "application/json" }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJsonAnswer = response.headers.get("content-type")?.includes("json");
    const answer = isJsonAnswer ? JSON.parse(bytes) : bytes;
    return { status: response.status, body: answer, headers: response.headers };
  }
  const succeed = (method) => async (path, sent, headers) => {
    const { status, body } = await send(method, path, sent, headers);
    if (status >= 300) assert.fail(`${method} ${path} gave ${status}: ${JSON.stringify(body)}`);
    return body;
  };
  return {
    token,
    send,
    get: succeed("GET"),
    post: succeed("POST"),
    put: succeed("PUT"),
    patch: succeed("PATCH"),
    delete: succeed("DELETE"),
    connect: () => connect(url, token),
  };
}

/** Every item of a paged list. */
export async function readAll(client, path) {
  const items = [];
  for (let cursor = ""; cursor !== null;) {
    const page = await client.get(`${path}?limit=100&cursor=${cursor}`);
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}
