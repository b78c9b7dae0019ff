import { existsSync, readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import helmet from "@fastify/helmet";
import multipart from "@fastify/multipart";
import rateLimit from "@fastify/rate-limit";
import swagger from "@fastify/swagger";
import swaggerUi from "@fastify/swagger-ui";
import Fastify from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import { MAX_UPLOAD_BYTES } from "../core/limits.js";
import { authenticate } from "./accounts/sessions.js";
import { routes } from "./features.js";
import { notFound, tooMany } from "./platform/errors.js";
import { asRefusal, refusalBody } from "./platform/failures.js";
import {
  addRoute,
  requireAccess,
  serializerCompiler,
  validatorCompiler,
} from "./platform/routing.js";

const MAX_BODY_BYTES = 1024 * 1024;
const UPLOAD_LIMITS = { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 20, fieldSize: 10_000 };

// Answers are private data and never pages, so they need none of helmet's other headers.
const API_HEADERS = {
  "cache-control": "no-store",
  "content-security-policy": "default-src 'none'; frame-ancestors 'none'",
  "x-content-type-options": "nosniff",
};

export const { version } = JSON.parse(readFileSync(new URL("../package.json", import.meta.url)));

const describeApi = (app) =>
  app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      info: { title: "Tour Partner API", version },
      components: { securitySchemes: { token: { type: "http", scheme: "bearer" } } },
      security: [{ token: [] }],
    },
  });

/** The API reference and, when asked for, the app in a browser. */
async function addPages(app, ctx) {
  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", "data:", "blob:"],
        frameSrc: ["'self'", "blob:"],
        connectSrc: ["'self'", "data:", "blob:"],
        upgradeInsecureRequests: null,
      },
    },
  });
  await app.register(swaggerUi, { routePrefix: "/docs" });
  if (!ctx.config.preview) return;
  const root = fileURLToPath(new URL("../web/dist", import.meta.url));
  if (!existsSync(root)) throw new Error("The browser view is not built. Run: npm run build:web");
  await app.register(import("@fastify/static"), { root });
}

async function addApi(api, ctx) {
  api.decorateRequest("viewer", null);
  api.addHook("onRequest", async (request, reply) => {
    reply.headers(API_HEADERS);
    const { access } = request.routeOptions.config;
    if (access === "public") return;
    const token = request.headers.authorization?.replace(/^Bearer /i, "");
    request.viewer = await authenticate(ctx, token);
    requireAccess(request.viewer, access);
  });
  if (!ctx.config.demo) {
    await api.register(rateLimit, {
      timeWindow: 60_000,
      // Counted by user, so colleagues behind one address do not use up each other's share.
      keyGenerator: (request) => request.viewer?.id ?? request.ip,
      max: (request) => ctx.config.rateLimit * (request.viewer ? 1 : 5),
      errorResponseBuilder: (_, { after }) => tooMany(`Too many requests. Try again in ${after}.`),
    });
  }
  for (const route of routes.filter(({ upload }) => !upload)) addRoute(api, ctx, route);
  // In a scope of their own, so that the other routes refuse a multipart body.
  await api.register(async (uploads) => {
    await uploads.register(multipart, { limits: UPLOAD_LIMITS });
    for (const route of routes.filter(({ upload }) => upload)) addRoute(uploads, ctx, route);
  });
}

/** The HTTP side, not yet listening. */
export async function buildApp(ctx) {
  const refuse = (error, _, reply) => {
    const refusal = asRefusal(error, ctx.log);
    reply
      .code(refusal.status)
      .type("application/json")
      .send(JSON.stringify(refusalBody(refusal)));
  };
  const app = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 120_000,
    trustProxy: ctx.config.trustProxy,
    frameworkErrors: refuse,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(refuse);
  app.setNotFoundHandler((request, reply) => refuse(notFound("address"), request, reply));

  await describeApi(app);
  await app.register((pages) => addPages(pages, ctx));
  await app.register((api) => addApi(api, ctx));
  return app;
}
