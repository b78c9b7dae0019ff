import assert from "node:assert/strict";
import { Server } from "node:net";
import { test } from "node:test";
import Fastify from "fastify";
import { readConfig } from "./config.js";
import { startTestServer } from "./testing/testServer.js";

const UNESCAPED_LOGINS = [
  "100%:secret",
  "me:secret%",
  "me:secret#1",
  "me:12#secret",
  "me:12/secret",
  "me:12?secret",
];
const withLogins = (scheme) => UNESCAPED_LOGINS.map((login) => `${scheme}://${login}@host.example`);

const UNFIT = {
  PORT: ["http", "-1", "65536", "80.5"],
  HOST: ["http://host.example", "127.0.0.1:4000", "[::1]", "4000", "300.1.1.1"],
  DATABASE_URL: [
    "data.sqlite",
    "mysql://host.example/tours",
    "postgres:tours",
    ...withLogins("postgres"),
  ],
  SMTP_URL: [
    "host.example:25",
    "smtp://",
    "smtp:host.example",
    "smtp://host.example:mail",
    ...withLogins("smtps"),
  ],
  MAIL_FROM: ["mai", "Mai <mai@operator.example>"],
  LLM_URL: [
    "host.example:8080",
    "http://",
    "http://me:secret@host.example",
    "http://host.example/v1?key=secret",
  ],
  TRUST_PROXY: [
    "true",
    "false",
    "1",
    "*",
    "proxy.example",
    "10.0.0",
    "10.0.0.0/33",
    "0.0.0.0/0",
    "::/129",
    "loopback,",
  ],
  RATE_LIMIT: ["0", "off", "1.5", "100/min"],
  LOG_LEVEL: ["debug"],
};

test("an unfit setting is named, and its value is not repeated", () => {
  for (const [name, values] of Object.entries(UNFIT)) {
    for (const value of values) {
      const isClear = ({ message }) =>
        message.startsWith(`${name} must `) && !/secret/.test(message);
      assert.throws(() => readConfig({ [name]: value }), isClear, `${name}=${value}`);
    }
  }
});

test("escaped logins, socket folders and host names are accepted, and blanks are unset", () => {
  const smtpUrl = "smtps://mai%40operator.example:100%25@host.example:465?name=tours";
  assert.equal(readConfig({ SMTP_URL: smtpUrl }).smtpUrl, smtpUrl);
  for (const url of [
    "postgres:///tours?host=/run/postgresql",
    "postgresql://db/tours?user=me@db",
  ]) {
    assert.equal(readConfig({ DATABASE_URL: url }).databaseUrl, url);
  }
  for (const HOST of ["0.0.0.0", "::", "app_1.example"])
    assert.equal(readConfig({ HOST }).host, HOST);
  assert.equal(readConfig({ PORT: " " }).port, 4000);
});

test("each way of naming a proxy trusts that proxy alone", async () => {
  for (const TRUST_PROXY of ["10.1.2.3", "10.0.0.0/8", "loopback, fd00::/8, uniquelocal"]) {
    const app = Fastify({ trustProxy: readConfig({ TRUST_PROXY }).trustProxy });
    app.get("/", (request) => request.ip);
    const headers = { "x-forwarded-for": "203.0.113.7" };
    const seenVia = async (remoteAddress) =>
      (await app.inject({ url: "/", headers, remoteAddress })).body;
    assert.equal(await seenVia("10.1.2.3"), "203.0.113.7");
    assert.equal(await seenVia("198.51.100.1"), "198.51.100.1");
  }
});

test("a failure to listen names the setting to change", async (t) => {
  for (const [code, setting] of [
    ["EACCES", /another PORT/],
    ["EADDRNOTAVAIL", /HOST must/],
  ]) {
    const listen = t.mock.method(Server.prototype, "listen", function () {
      process.nextTick(() => this.emit("error", Object.assign(new Error(code), { code })));
    });
    await assert.rejects(startTestServer(t, { empty: true }), setting);
    listen.mock.restore();
  }
});
