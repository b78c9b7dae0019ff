import assert from "node:assert/strict";
import { once } from "node:events";
import { request } from "node:http";
import { json } from "node:stream/consumers";
import { test } from "node:test";
import { sampleOrder } from "../../server/testing/bookingSteps.js";
import { scratchFolder, startChildServer } from "../../server/testing/childServer.js";
import { createClient, eventually } from "../../server/testing/client.js";

test("SIGTERM finishes the booking under way, and it is there after the restart", async (t) => {
  const env = { DATA_DIR: scratchFolder() };
  const server = await startChildServer(t, { env });
  const partner = await server.signIn("none@partner.example");
  const socket = await partner.connect();
  const order = JSON.stringify(await sampleOrder(server, partner));

  const headers = {
    authorization: `Bearer ${partner.token}`,
    "content-type": "application/json",
    expect: "100-continue",
  };
  const underWay = request(`${server.url}/bookings`, { method: "POST", headers });
  await once(underWay, "continue");
  const exitCode = server.stop("SIGTERM");
  await eventually(() => socket.disconnected);
  const [response] = await once(underWay.end(order), "response");
  const booking = await json(response);
  assert.equal(response.statusCode, 201);
  assert.equal(await exitCode, 0);

  const restarted = await startChildServer(t, { env });
  const { items } = await createClient(restarted.url, partner.token).get("/bookings");
  assert.deepEqual(
    items.map(({ id }) => id),
    [booking.id],
  );
});
