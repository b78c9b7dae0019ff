import assert from "node:assert/strict";
import { test } from "node:test";
import { routes } from "./features.js";
import { accessTable, makeCall } from "./testing/accessTable.js";
import { startTestServer } from "./testing/testServer.js";

function assertBodyDescribed({ requestBody }, body) {
  if (!(body instanceof FormData)) return assert.ok(!requestBody?.content["multipart/form-data"]);
  const { properties, required } = requestBody.content["multipart/form-data"].schema;
  assert.equal(properties.file.format, "binary");
  for (const name of body.keys()) assert.ok(properties[name], name);
  for (const name of required) assert.ok(body.has(name), name);
}

test("the reference agrees with what every route takes and answers", async (t) => {
  const server = await startTestServer(t);
  const { paths } = await server.anonymous.get("/docs/json");
  for (const { route } of routes) {
    await t.test(route, async () => {
      const { method, path, body } = await makeCall(server, route);
      const described = paths[route.split(" ")[1].replace(/:(\w+)/g, "{$1}")][method.toLowerCase()];
      const client = await server.as(accessTable[route].for === "ops" ? "ops" : "gold");
      const send = () => client.send(method, path, body, { "Idempotency-Key": route });
      const answer = await send();

      assertBodyDescribed(described, body);
      const { content = {} } = described.responses[answer.status];
      const type = Buffer.isBuffer(answer.body) ? "*/*" : "application/json";
      assert.deepEqual(Object.keys(content), answer.status === 204 ? [] : [type]);
      const { schema } = described.responses.default.content["application/json"];
      assert.deepEqual(schema.required, ["code", "message"]);
      if (answer.status !== 201) return;
      assert.equal(described.parameters.find((it) => it.in === "header").name, "Idempotency-Key");
      const repeat = await send();
      assert.deepEqual([repeat.status, repeat.body.id], [201, answer.body.id]);
    });
  }
});

test("the reference's page and files are served, also to first visitors who come together", async (t) => {
  const { anonymous } = await startTestServer(t, { empty: true });
  const paths = ["/docs", "/docs/", "/docs/static/swagger-ui-bundle.js", "/docs/yaml"];
  for (const answer of await Promise.all(paths.map((path) => anonymous.send("GET", path)))) {
    assert.equal(answer.status, 200);
    assert.match(answer.headers.get("content-security-policy"), /default-src 'self'/);
  }
  assert.equal((await anonymous.send("GET", "/docs/nothing")).body.code, "not_found");
});
