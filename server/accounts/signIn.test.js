import assert from "node:assert/strict";
import { test } from "node:test";
import { createClient, eventually } from "../testing/client.js";
import { startMailbox } from "../testing/mailbox.js";
import { startTestServer, TEST_TIME } from "../testing/testServer.js";
import { issueCode } from "./signIn.js";

const email = "gold@partner.example";
const minutesLater = (minutes) => Date.parse(TEST_TIME) + minutes * 60_000;
const daysLater = (days) => minutesLater(days * 24 * 60);
const otherCode = (code) => String((Number(code) + 1) % 1e6).padStart(6, "0");

async function startWithMail(t) {
  const mailbox = await startMailbox(t);
  const env = { SMTP_URL: mailbox.url };
  const server = await startTestServer(t, { demo: false, quiet: true, env });
  const login = (body, headers) => server.anonymous.send("POST", "/auth/login", body, headers);
  return { mailbox, server, login };
}

test("an invited address gets a code by mail, and the code gives one session", async (t) => {
  const { mailbox, server, login } = await startWithMail(t);
  const asked = await login({ email: " Gold@Partner.Example " });
  assert.deepEqual([asked.status, asked.body], [202, { delivery: "email" }]);
  assert.equal(mailbox.mails[0].to, email);

  const code = mailbox.lastCode();
  const uses = await Promise.all([login({ email, code }), login({ email, code })]);
  assert.deepEqual(uses.map(({ status }) => status).sort(), [200, 403]);
  const { token, role } = uses.find(({ status }) => status === 200).body;
  assert.equal(role, "admin");
  assert.equal((await createClient(server.url, token).get("/me")).user.email, email);
  const stored = await server.ctx.db.selectFrom("sessions").selectAll().execute();
  assert.ok(!JSON.stringify(stored).includes(token));
});

test("an uninvited address is refused and gets no mail", async (t) => {
  const { mailbox, server, login } = await startWithMail(t);
  const { status, body } = await login({ email: "stranger@elsewhere.example" });
  assert.deepEqual([status, body.code, mailbox.mails], [403, "not_invited", []]);
  assert.deepEqual((await server.anonymous.get("/welcome")).accounts, []);
});

test("a code fails on the sixth try, and after ten minutes", async (t) => {
  const { mailbox, server, login } = await startWithMail(t);
  await login({ email });
  for (let tries = 0; tries < 5; tries += 1) {
    assert.equal((await login({ email, code: otherCode(mailbox.lastCode()) })).status, 403);
  }
  assert.equal((await login({ email, code: mailbox.lastCode() })).status, 403);

  await login({ email });
  server.setTime(minutesLater(10));
  assert.equal((await login({ email, code: mailbox.lastCode() })).status, 403);
});

test("resends are limited for each address, for a while", async (t) => {
  const { server, login } = await startWithMail(t);
  for (let sent = 0; sent < 5; sent += 1) assert.equal((await login({ email })).status, 202);
  assert.equal((await login({ email })).status, 429);
  assert.equal((await login({ email: "member@partner.example" })).status, 202);
  server.setTime(minutesLater(15));
  assert.equal((await login({ email })).status, 202);
});

test("guesses are limited for each network, behind a proxy too, and spare the invited", async (t) => {
  const { mailbox, login } = await startWithMail(t);
  const [office, other] = ["203.0.113.7", "203.0.113.8"].map((ip) => ({ "x-forwarded-for": ip }));
  const guess = async (from) => (await login({ email: "guess@elsewhere.example" }, from)).status;
  for (let tries = 0; tries < 300; tries += 1) assert.equal(await guess(office), 403);
  assert.deepEqual([await guess(office), await guess(other)], [429, 403]);
  assert.equal((await login({ email }, office)).status, 202);
  assert.equal((await login({ email, code: mailbox.lastCode() }, office)).status, 200);
});

test("a dead mail server is named, spares a printed code, and recovers", async (t) => {
  const { mailbox, server, login } = await startWithMail(t);
  const code = await issueCode(server.ctx, email);
  mailbox.refusing = true;
  for (let tries = 0; tries < 6; tries += 1) {
    const { status, body } = await login({ email });
    assert.deepEqual([status, body.code], [503, "mail_unavailable"]);
  }
  assert.equal((await login({ email, code })).status, 200);
  mailbox.refusing = false;
  assert.equal((await login({ email })).status, 202);
});

test("without a mail server, asking for a code keeps the printed one", async (t) => {
  const { anonymous, ctx } = await startTestServer(t, { demo: false });
  const code = await issueCode(ctx, email);
  assert.deepEqual(await anonymous.post("/auth/login", { email }), { delivery: "manager" });
  assert.ok((await anonymous.post("/auth/login", { email, code })).token);
});

test("a session ends after 30 idle days, and after 90 in all", async (t) => {
  const server = await startTestServer(t);
  const [busy, idle] = [await server.as("gold"), await server.as("gold")];
  const statusOn = async (day, client) => {
    server.setTime(daysLater(day));
    return (await client.send("GET", "/me")).status;
  };
  assert.equal(await statusOn(29, busy), 200);
  assert.equal(await statusOn(30, idle), 401);
  assert.equal(await statusOn(58, busy), 200);
  assert.equal(await statusOn(87, busy), 200);
  assert.equal(await statusOn(90, busy), 401);
});

test("signing out ends that session and its socket, and no other", async (t) => {
  const server = await startTestServer(t);
  const [phone, tablet] = [await server.as("gold"), await server.as("gold")];
  const [phoneSocket, tabletSocket] = [await phone.connect(), await tablet.connect()];
  await phone.post("/auth/logout");
  await eventually(() => phoneSocket.disconnected);
  assert.equal((await phone.send("GET", "/me")).status, 401);
  assert.ok(tabletSocket.connected);
});

test("one user's rate limit leaves a colleague at the same address alone", async (t) => {
  const server = await startTestServer(t, { demo: false, env: { RATE_LIMIT: "3" } });
  const [gold, member] = [await server.as("gold"), await server.as("member")];
  for (const path of ["/me", "/threads", "/brand"]) await gold.get(path);
  const { status, body } = await gold.send("GET", "/me");
  assert.deepEqual([status, body.code], [429, "too_many"]);
  assert.equal((await member.send("GET", "/me")).status, 200);
});

test("refused calls are limited too, and leave the rest of the office alone", async (t) => {
  const server = await startTestServer(t, { demo: false, env: { RATE_LIMIT: "2" } });
  const statusOf = async (client) => (await client.send("GET", "/staff")).status;
  for (let tries = 0; tries < 12; tries += 1) {
    assert.equal(await statusOf(createClient(server.url, `bad${tries}`)), tries < 10 ? 401 : 429);
  }
  assert.equal(await statusOf(server.anonymous), 429);

  const member = await server.as("member");
  for (const status of [403, 403, 429]) assert.equal(await statusOf(member), status);
  assert.equal(await statusOf(await server.as("ops")), 200);
  assert.equal((await server.anonymous.send("POST", "/auth/login", { email })).status, 202);
});
