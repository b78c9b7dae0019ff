import { existsSync, readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import helmet from "@fastify/helmet";
import multipart from "@fastify/multipart";
import rateLimit from "@fastify/rate-limit";
import Fastify from "fastify";
import { MAX_UPLOAD_BYTES } from "../core/limits.js";
import { findViewer } from "./accounts/sessions.js";
import { routes } from "./features.js";
import { notFound, tooMany } from "./platform/errors.js";
import { asRefusal, refusalBody } from "./platform/failures.js";
import { addRoute, MAX_BODY_BYTES, requireAccess, schemaController } from "./platform/routing.js";

const UPLOAD_LIMITS = { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 20, fieldSize: 10_000 };

// Answers are private data and never pages, so they need none of helmet's other headers.
const API_HEADERS = {
  "cache-control": "no-store",
  "content-security-policy": "default-src 'none'; frame-ancestors 'none'",
  "x-content-type-options": "nosniff",
};

export const { version } = JSON.parse(readFileSync(new URL("../package.json", import.meta.url)));

// Built on the first visit, since its libraries would slow every start.
function addReference(app) {
  let reference;
  const handOver = async (request, reply) => {
    reference ??= import("./apiReference.js").then(({ buildReference }) => buildReference(version));
    const pages = await reference;
    reply.hijack();
    pages.routing(request.raw, reply.raw);
  };
  app.get("/docs", handOver).get("/docs/*", handOver);
}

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
  addReference(app);
  if (!ctx.config.preview) return;
  const root = fileURLToPath(new URL("../web/dist", import.meta.url));
  if (!existsSync(root)) throw new Error("The browser view is not built. Run: npm run build:web");
  await app.register(import("@fastify/static"), { root });
}

// Colleagues share an address, so each user has a count of their own. Refused tokens are counted
// apart from the public routes, so that one stale script cannot stop an office signing in.
function counterOf(request) {
  if (request.viewer) return request.viewer.id;
  return `${request.routeOptions.config.access === "public" ? "public" : "refused"}:${request.ip}`;
}

async function createLimiter(api, { config }) {
  await api.register(rateLimit, {
    global: false,
    timeWindow: 60_000,
    keyGenerator: counterOf,
    max: (request) => config.rateLimit * (request.viewer ? 1 : 5),
    errorResponseBuilder: (_, { after }) => tooMany(`Too many requests. Try again in ${after}.`),
  });
  return api.rateLimit();
}

async function addApi(api, ctx) {
  const limit = ctx.config.demo ? null : await createLimiter(api, ctx);
  api.decorateRequest("viewer", null);
  api.addHook("onRequest", async (request, reply) => {
    reply.headers(API_HEADERS);
    const { access } = request.routeOptions.config;
    if (access === "public") return limit?.(request, reply);
    request.viewer = await findViewer(ctx, request.headers.authorization?.replace(/^Bearer /i, ""));
    // Before the check, so that refused calls count too.
    if (limit) await limit(request, reply);
    requireAccess(request.viewer, access);
  });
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
    schemaController,
  });
  app.setErrorHandler(refuse);
  app.setNotFoundHandler((request, reply) => refuse(notFound("address"), request, reply));

  await app.register((pages) => addPages(pages, ctx));
  await app.register((api) => addApi(api, ctx));
  return app;
}
