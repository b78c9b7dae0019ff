import assert from "node:assert/strict";
import { test } from "node:test";
import { setTimeout as pause } from "node:timers/promises";
import { EVENTS } from "../../core/events.js";
import { sampleBooking, sampleOrder } from "../../server/testing/bookingSteps.js";
import { scratchFolder, startChildServer } from "../../server/testing/childServer.js";
import { createClient, eventually, readAll } from "../../server/testing/client.js";
import { sampleBrief } from "../../server/testing/requestSteps.js";

const KILLS = 50;

/** Each kind of write, marked with its key, and the marks that are stored for it. */
async function prepareWrites(server) {
  const partner = await server.signIn("none@partner.example");
  const manager = await server.signIn("ops@operator.example");
  const tour = await sampleBooking(server, partner, { pax: 200, leadName: "The ledger's tour" });
  const [order, brief] = [await sampleOrder(server, partner), await sampleBrief(server)];
  const post = (url, { token }, path, body, key) =>
    createClient(url, token).post(path, body, { "idempotency-key": key });
  const list = (url, path) => readAll(createClient(url, partner.token), path);

  const kinds = {
    booking: {
      send: (url, key) => post(url, partner, "/bookings", { ...order, leadName: key }, key),
      stored: async (url) =>
        (await list(url, "/bookings")).filter(({ id }) => id !== tour.id).map((b) => b.leadName),
    },
    request: {
      send: (url, key) => post(url, partner, "/rfqs", { ...brief, title: key }, key),
      stored: async (url) => (await list(url, "/rfqs")).map(({ title }) => title),
    },
    deposit: {
      send: (url, key) =>
        post(url, manager, `/bookings/${tour.id}/deposits`, { amount: "1.00", note: key }, key),
      async stored(url) {
        const booking = await createClient(url, manager.token).get(`/bookings/${tour.id}`);
        assert.equal(booking.depositPaid, `${booking.deposits.length}.00`);
        return booking.deposits.map(({ note }) => note);
      },
    },
    message: {
      async send(url, key) {
        const socket = await createClient(url, partner.token).connect();
        const message = { threadId: tour.threadId, body: key, clientId: key };
        const ack = await socket.timeout(10_000).emitWithAck(EVENTS.messageSend, message);
        socket.close();
        assert.ok(ack.id, ack.error?.message);
      },
      stored: async (url) =>
        (await list(url, `/threads/${tour.threadId}/messages`)).map(({ body }) => body),
    },
  };
  return { kinds, requests: (url) => list(url, "/rfqs") };
}

// The write that a kill cuts off is sent again, with its key, to the next server.
async function writeUntilKilled(url, name, { send }, keys) {
  try {
    for (;;) {
      await send(url, `${name} ${keys.length}`);
      keys.push(`${name} ${keys.length}`);
      await pause(name === "request" ? 40 : 10);
    }
  } catch (error) {
    if (error instanceof assert.AssertionError) throw error;
  }
}

test(`${KILLS} kills under mixed writes lose nothing and double nothing`, async (t) => {
  const env = { DATA_DIR: scratchFolder() };
  let server = await startChildServer(t, { env });
  const { kinds, requests } = await prepareWrites(server);
  const acknowledged = Object.fromEntries(Object.keys(kinds).map((name) => [name, []]));

  for (let kill = 0; kill < KILLS; kill += 1) {
    const writers = Object.entries(kinds).map(([name, kind]) =>
      writeUntilKilled(server.url, name, kind, acknowledged[name]),
    );
    await pause(100 + ((kill * 97) % 300));
    await server.stop("SIGKILL");
    await Promise.all(writers);
    server = await startChildServer(t, { env });
  }

  for (const [name, keys] of Object.entries(acknowledged)) {
    const cutOff = `${name} ${keys.length}`;
    await kinds[name].send(server.url, cutOff);
    assert.ok(keys.length > 0, `no ${name} was ever acknowledged`);
    assert.deepEqual((await kinds[name].stored(server.url)).sort(), [...keys, cutOff].sort());
    t.diagnostic(`${keys.length} acknowledged: ${name}`);
  }
  await eventually(async () =>
    (await requests(server.url)).every(({ stage }) => stage === "review"),
  );
});
