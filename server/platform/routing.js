import { z } from "zod";
import { idField } from "../../core/schemas/fields.js";
import {
  forbidden,
  invalid,
  invalidField,
  invalidIssues,
  parseOrRefuse,
  signedOut,
} from "./errors.js";

/** For a JSON body, and for a packet on the socket. */
export const MAX_BODY_BYTES = 1024 * 1024;

export const ACCESS = {
  any: { roles: ["member", "admin", "ops"] },
  partner: { roles: ["member", "admin"], refusal: "Only a partner can do this." },
  admin: { roles: ["admin"], refusal: "Only your agency's admin can do this." },
  adminOrOps: { roles: ["admin", "ops"], refusal: "Only your agency's admin can do this." },
  ops: { roles: ["ops"], refusal: "Only the operator's staff can do this." },
};

export const keyField = z.string().regex(/^[ -~]{1,200}$/, "A key has 1 to 200 plain characters.");

export function requireAccess(viewer, access) {
  if (!viewer) throw signedOut();
  const { roles, refusal } = ACCESS[access];
  if (!roles.includes(viewer.role)) throw forbidden(refusal);
}

// On first use, because compiling every route's schemas would slow the start.
function compiledLater(schema) {
  let fast;
  return () => (fast ??= z.compile(schema));
}

function validatorCompiler({ schema }) {
  const rules = compiledLater(schema);
  return (value) => {
    const { data, error } = rules().safeParse(value ?? {});
    return error ? { error: invalidIssues(error.issues) } : { value: data };
  };
}

/** Parsing drops every key that the answer's schema does not name. */
function serializerCompiler({ schema }) {
  const shape = compiledLater(schema);
  return (value) => JSON.stringify(shape().parse(value));
}

/** Given as Fastify's option, so that it does not load its own JSON Schema compilers. */
export const schemaController = {
  compilersFactory: {
    buildValidator: () => validatorCompiler,
    buildSerializer: () => serializerCompiler,
  },
};

async function readUpload(request, fieldsSchema) {
  if (!request.isMultipart()) throw invalidField("file", "Send the file as a multipart form.");
  const fields = {};
  let file;
  try {
    for await (const part of request.parts()) {
      if (part.type === "file") file = { name: part.filename ?? "", bytes: await part.toBuffer() };
      else fields[part.fieldname] = part.value;
    }
  } catch (error) {
    throw error.statusCode ? error : invalid("The upload was cut short or is malformed.");
  }
  if (!file) throw invalidField("file", "Choose a file.");
  if (file.bytes.length === 0) throw invalidField("file", "The file is empty.");
  return { file, body: fieldsSchema && parseOrRefuse(fieldsSchema, fields) };
}

const sendDownload = (reply, { name, mimeType, bytes }) =>
  reply
    .type(mimeType)
    .header("content-disposition", `attachment; filename="${name.replace(/[^\w.-]+/g, "-")}"`)
    .send(bytes);

/** What Fastify checks. An upload's fields are checked as they are read. */
export function schemaOf({ route, query, body, answer, upload, status = 200 }) {
  const names = route.match(/(?<=:)\w+/g);
  const answers = [status].flat();
  return {
    ...(names && { params: z.object(Object.fromEntries(names.map((name) => [name, idField]))) }),
    ...(query && { querystring: query }),
    ...(body && !upload && { body }),
    ...(answer && { response: Object.fromEntries(answers.map((code) => [code, answer])) }),
  };
}

/**
 * Registers `{ route: "GET /things/:id", access, summary, query?, body?, answer?, status?, upload?,
 * download?, handle }`. `handle(ctx, { viewer, params, query, body, key, file, address, reply })`
 * returns the answer, its JSON text, or `{ name, mimeType, bytes }` for a download. No `answer`
 * means 204.
 */
export function addRoute(app, ctx, definition) {
  const { route, access, body, answer, status, upload, download, handle } = definition;
  const [method, url] = route.split(" ");
  if (access !== "public" && !ACCESS[access]) throw new Error(`${route} must state its access.`);
  app.route({
    method,
    url,
    config: { access },
    schema: schemaOf(definition),
    async handler(request, reply) {
      const key = request.headers["idempotency-key"];
      const result = await handle(ctx, {
        viewer: request.viewer,
        params: request.params,
        query: request.query,
        body: request.body,
        key: key && parseOrRefuse(keyField, key),
        address: access === "public" ? request.ip : undefined,
        reply,
        ...(upload && (await readUpload(request, body))),
      });
      if (download) return sendDownload(reply, result);
      if (!answer) return reply.code(204).send();
      if (typeof status === "number") reply.code(status);
      if (typeof result === "string") reply.type("application/json; charset=utf-8");
      return result;
    },
  });
}
