import assert from "node:assert/strict";
import { test } from "node:test";
import { MAX_UPLOAD_BYTES } from "../../core/limits.js";
import { sampleBooking, startWithBooking } from "../testing/bookingSteps.js";
import { formWith } from "../testing/client.js";
import { TINY_PNG } from "../testing/sampleFiles.js";

const storedFiles = ({ ctx }) => ctx.db.selectFrom("files").select("id").execute();

test("a document is typed by its content, stored once, and comes back as it was sent", async (t) => {
  const { server, gold, ops, path } = await startWithBooking(t);
  const form = formWith(TINY_PNG, "scan.pdf", { kind: "invoice", amount: "4700" });
  const upload = () => ops.post(`${path}/documents`, form, { "idempotency-key": "scan" });
  const [document] = await Promise.all([upload(), upload()]);
  assert.deepEqual([document.mimeType, document.amount], ["image/png", "4700.00"]);
  assert.deepEqual((await gold.get(path)).documents, [document]);
  assert.deepEqual(await gold.get(document.fileUrl), TINY_PNG);

  await ops.delete(document.fileUrl);
  assert.equal((await gold.send("GET", document.fileUrl)).status, 404);
  assert.deepEqual(await storedFiles(server), []);
});

test("an empty, mislabelled or oversized file leaves nothing behind", async (t) => {
  const { server, ops, path } = await startWithBooking(t);
  const oversized = Buffer.concat([TINY_PNG, Buffer.alloc(MAX_UPLOAD_BYTES)]);
  for (const [bytes, message] of [
    ["", /empty/],
    ["<html></html>", /PDF, PNG or JPEG/],
    [oversized, /10 MB/],
  ]) {
    const { body } = await ops.send(
      "POST",
      `${path}/documents`,
      formWith(bytes, "voucher.pdf", { kind: "voucher" }),
    );
    assert.match(body.message, message);
  }
  assert.deepEqual(await storedFiles(server), []);
});

test("a document is not served under another agency's own booking", async (t) => {
  const { server, ops, path } = await startWithBooking(t);
  const { id } = await ops.post(
    `${path}/documents`,
    formWith(TINY_PNG, "a.png", { kind: "voucher" }),
  );
  const silver = await server.as("silver");
  const own = await sampleBooking(server, silver);
  assert.equal((await silver.send("GET", `/bookings/${own.id}/documents/${id}`)).status, 404);
});
