import assert from "node:assert/strict";
import { test } from "node:test";
import { EVENTS } from "../../core/events.js";
import { eventually, formWith } from "../testing/client.js";
import { startMailbox } from "../testing/mailbox.js";
import { TINY_PNG } from "../testing/sampleFiles.js";
import { startTestServer } from "../testing/testServer.js";
import { changeUser, getUser } from "./users.js";

const applicant = {
  company: "Fir Tours",
  country: "Finland",
  contactName: "Aino Virtanen",
  email: "aino@fir.example",
};

test("an approved access request becomes a partner whose contact is invited", async (t) => {
  const mailbox = await startMailbox(t);
  const server = await startTestServer(t, { demo: false, env: { SMTP_URL: mailbox.url } });
  const ops = await server.as("ops");
  await server.anonymous.post("/access-requests", applicant);
  await server.anonymous.post("/access-requests", applicant);
  const { items } = await ops.get("/access-requests");
  assert.equal(items.length, 1);

  const path = `/access-requests/${items[0].id}`;
  const { partnerId, emailed } = await ops.post(`${path}/approve`, { tier: "gold" });
  assert.deepEqual([emailed, mailbox.mails[0].to], [true, applicant.email]);
  assert.equal((await ops.get(`/partners/${partnerId}`)).discountPct, 6);
  assert.equal((await ops.get(`/partners/${partnerId}/users`)).items[0].role, "admin");
  assert.equal((await ops.send("POST", `${path}/reject`)).status, 409);
});

test("an invitation never moves an account, and a failed one leaves nothing", async (t) => {
  const server = await startTestServer(t);
  const ops = await server.as("ops");
  const admin = { name: "Priya", email: "ELSEWHERE@partner.example" };
  const agency = { companyName: "Copy Tours", country: "Peru", tier: "none", admin };
  const { status, body } = await ops.send("POST", "/partners", agency);
  assert.equal(status, 409);
  assert.match(body.fields["admin.email"], /already has an account/);
  assert.deepEqual((await ops.get("/partners?search=copy")).items, []);
});

test("deactivation drops the user's socket and session at once", async (t) => {
  const server = await startTestServer(t);
  const [admin, member] = [await server.as("gold"), await server.as("member")];
  const socket = await member.connect();
  await admin.patch(`/users/${member.user.id}`, { active: false });
  await eventually(() => socket.disconnected);
  assert.equal((await member.send("GET", "/me")).status, 401);
  const again = await server.anonymous.send("POST", "/auth/login", { email: member.user.email });
  assert.equal(again.status, 403);

  await admin.patch(`/users/${member.user.id}`, { active: true });
  assert.equal((await member.send("GET", "/me")).status, 401);
  const self = await admin.send("PATCH", `/users/${admin.user.id}`, { active: false });
  assert.equal(self.status, 400);
  const staff = await admin.send("PATCH", `/users/${server.users.ops.id}`, { active: false });
  assert.equal(staff.status, 404);
});

test("a reassigned partner's news goes to the new manager only", async (t) => {
  const server = await startTestServer(t);
  const [gold, ops, ops2] = await Promise.all(["gold", "ops", "ops2"].map(server.as));
  const [partner, former, next] = await Promise.all([gold, ops, ops2].map((c) => c.connect()));
  await ops.patch(`/partners/${gold.user.partnerId}`, { managerId: ops2.user.id });

  const { askThreadId: threadId } = await gold.get("/me");
  await partner.emitWithAck(EVENTS.messageSend, { threadId, body: "@manager hello" });
  await next.waitFor(EVENTS.messageNew);
  const refused = await former.emitWithAck(EVENTS.messageSend, { threadId, body: "Still me" });
  assert.equal(refused.error.code, "not_found");
  assert.ok(!former.heard.some(({ event }) => event === EVENTS.messageNew));
});

test("a deactivated manager's partners pass to whoever deactivated them", async (t) => {
  const server = await startTestServer(t);
  const ops = await server.as("ops");
  await ops.patch(`/users/${server.users.ops2.id}`, { active: false });
  assert.equal((await ops.get("/partners")).items.length, 5);
});

test("a logo is judged by its content, and replacing it leaves no old file", async (t) => {
  const server = await startTestServer(t);
  const gold = await server.as("gold");
  const countFiles = async () =>
    (await server.ctx.db.selectFrom("files").select("id").execute()).length;
  const before = await countFiles();
  const fake = await gold.send("POST", "/brand/logo", formWith("<svg/>", "logo.png"));
  assert.equal(fake.body.fields.file, "The file must be a PNG or JPEG.");

  await gold.post("/brand/logo", formWith(TINY_PNG, "first.txt"));
  const { logo } = await gold.post("/brand/logo", formWith(TINY_PNG, "second.png"));
  assert.equal(logo, `data:image/png;base64,${TINY_PNG.toString("base64")}`);
  assert.deepEqual(await gold.get((await gold.get("/me")).partner.logoUrl), TINY_PNG);
  assert.equal(await countFiles(), before + 1);
});

test("today is the destination's day", async (t) => {
  const server = await startTestServer(t, { time: "2027-03-01T16:59:00Z" });
  assert.equal(await server.dayFromNow(0), "2027-03-01");
  server.setTime("2027-03-01T17:00:00Z");
  assert.equal(await server.dayFromNow(0), "2027-03-02");
  const ops = await server.as("ops");
  await ops.patch("/operator", { timeZone: "America/Lima" });
  assert.equal(await server.dayFromNow(0), "2027-03-01");
  assert.equal((await ops.send("PATCH", "/operator", { timeZone: "Nowhere" })).status, 400);
});

test("of two people who shut each other out at once, one stays", async (t) => {
  const server = await startTestServer(t);
  const { ctx, users } = server;
  const raceOf = async (first, second, change) => {
    const outcomes = await Promise.allSettled([
      changeUser(ctx, first, second.id, change),
      changeUser(ctx, second, first.id, change),
    ]);
    return outcomes.map(({ status }) => status).sort();
  };
  const admin = await changeUser(ctx, users.gold, users.member.id, { role: "admin" });
  assert.deepEqual(await raceOf(users.gold, admin, { role: "member" }), ["fulfilled", "rejected"]);
  const staff = [users.ops, users.ops2];
  assert.deepEqual(await raceOf(...staff, { active: false }), ["fulfilled", "rejected"]);
  const { manager } = await (await server.as("silver")).get("/me");
  assert.equal((await getUser(ctx, manager.id)).active, true);
});

test("changes to one user at the same moment all count", async (t) => {
  const server = await startTestServer(t);
  const [gold, ops] = [await server.as("gold"), await server.as("ops")];
  const { id } = server.users.member;
  const kinds = ["requests", "bookings", "chat", "email"];
  await Promise.all([
    gold.patch(`/users/${id}`, { active: false }),
    ops.patch(`/users/${id}`, { role: "admin" }),
    ...kinds.map((kind) => gold.patch("/me/alerts", { [kind]: false })),
  ]);
  const { active, role } = await getUser(server.ctx, id);
  assert.deepEqual([active, role], [false, "admin"]);
  assert.deepEqual(Object.values((await gold.get("/me")).user.alerts), [
    false,
    false,
    false,
    false,
  ]);
});

test("an agency can send 100 invitations a day", async (t) => {
  const gold = await (await startTestServer(t, { demo: false })).as("gold");
  const invite = (number) =>
    gold.send("POST", `/partners/${gold.user.partnerId}/users`, {
      name: "Colleague",
      email: `colleague${number}@partner.example`,
    });
  const answers = await Promise.all(Array.from({ length: 101 }, (_, number) => invite(number)));
  const refused = answers.filter(({ status }) => status !== 201);
  assert.deepEqual(
    refused.map(({ status }) => status),
    [429],
  );
});
