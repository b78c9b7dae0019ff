import assert from "node:assert/strict";
import { test } from "node:test";
import { EVENTS } from "../core/events.js";
import { eventually } from "./testing/client.js";
import { startTestServer, TEST_TIME } from "./testing/testServer.js";

const daysLater = (days) => Date.parse(TEST_TIME) + days * 86_400_000;

test("a socket lasts as long as its session, also when the news of its end is lost", async (t) => {
  const server = await startTestServer(t);
  const clients = await Promise.all(["gold", "silver", "platinum"].map(server.as));
  const [busy, idle, ended] = await Promise.all(clients.map((client) => client.connect()));
  server.setTime(daysLater(29));
  await Promise.all([clients[0].get("/me"), clients[2].get("/me")]);
  await server.ctx.db.deleteFrom("sessions").where("userId", "=", clients[2].user.id).execute();

  server.setTime(daysLater(31));
  await server.sweepSockets();
  await eventually(() => idle.disconnected && ended.disconnected);
  const { error } = await busy.timeout(5000).emitWithAck(EVENTS.messageSend, {});
  assert.equal(error.code, "invalid");
});

test("a user's sockets share one limit, which leaves a colleague alone", async (t) => {
  const server = await startTestServer(t, { demo: false });
  const [gold, member] = [await server.as("gold"), await server.as("member")];
  const codeFrom = async (socket) => (await socket.emitWithAck(EVENTS.messageSend, {})).error.code;
  const [first, second] = [await gold.connect(), await gold.connect()];
  // The count starts again each minute, which may fall inside the first round.
  await eventually(async () => {
    await Promise.all(Array.from({ length: 300 }, () => codeFrom(first)));
    return (await codeFrom(second)) === "too_many";
  });
  assert.equal(await codeFrom(await member.connect()), "invalid");
  await server.sweepSockets();
  assert.equal(await codeFrom(second), "invalid");
});
