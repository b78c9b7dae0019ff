import swagger from "@fastify/swagger";
import swaggerUi from "@fastify/swagger-ui";
import Fastify from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import { z } from "zod";
import { routes } from "./features.js";
import { notFound } from "./platform/errors.js";
import { refusalBody } from "./platform/failures.js";
import { ACCESS, keyField, schemaController, schemaOf } from "./platform/routing.js";

const bytes = z.string().meta({ format: "binary" });

const refusal = z
  .looseObject({
    code: z.string(),
    message: z.string().describe("Fit to show to the user"),
    fields: z.record(z.string(), z.string()).optional().describe("A message for each faulty field"),
  })
  .describe("A refusal (4xx) or a failure (5xx)");

const keyHeader = z.object({
  "Idempotency-Key": keyField
    .optional()
    .describe("If this call creates a record, a repeat with the same key creates no second one."),
});

function successOf({ answer, download }, checked = {}) {
  if (download) return { 200: { description: "The file", content: { "*/*": { schema: bytes } } } };
  if (!answer) return { 204: z.undefined().describe("Done") };
  return Object.fromEntries(Object.keys(checked).map((code) => [code, answer.describe("Success")]));
}

/** What Fastify checks on a route, and what `addRoute` does beyond that. */
function describeRoute(definition) {
  const { route, summary, access, body = z.object(), upload } = definition;
  const [method, url] = route.split(" ");
  const { response, ...inputs } = schemaOf(definition);
  const schema = {
    ...inputs,
    summary,
    tags: [url.split("/")[1]],
    ...(access === "public"
      ? { security: [] }
      : { description: `Roles: ${ACCESS[access].roles.join(", ")}.` }),
    ...(method === "POST" && { headers: keyHeader }),
    ...(upload && { consumes: ["multipart/form-data"], body: body.safeExtend({ file: bytes }) }),
    response: { ...successOf(definition, response), default: refusal },
  };
  return { method, url, schema };
}

/** An app that never listens, and is handed the requests for `/docs`. */
export async function buildReference(version) {
  const app = Fastify({ schemaController });
  const refuse = (_, reply) => reply.code(404).send(refusalBody(notFound("address")));
  app.setNotFoundHandler(refuse);
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      info: { title: "Tour Partner API", version },
      components: { securitySchemes: { token: { type: "http", scheme: "bearer" } } },
      security: [{ token: [] }],
    },
  });
  await app.register(swaggerUi, { routePrefix: "/docs" });
  for (const definition of routes) app.route({ ...describeRoute(definition), handler: refuse });
  await app.ready();
  return app;
}
