import {
  accessRequestSchema,
  alertsSchema,
  brandSchema,
  signInSchema,
} from "../../core/schemas/accounts.js";
import { requestAccess } from "./accessRequests.js";
import {
  accessRequestAnswer,
  alertsAnswer,
  brandAnswer,
  profileAnswer,
  signInAnswer,
  welcomeAnswer,
} from "./answers.js";
import { changeBrand, downloadLogo, getBrand, replaceLogo } from "./brand.js";
import { getProfile, getWelcome } from "./profile.js";
import { signOut } from "./sessions.js";
import { signIn } from "./signIn.js";
import { chooseAlerts } from "./users.js";

export const accountRoutes = [
  { route: "GET /health", access: "public", summary: "Answer 204", handle: () => {} },
  {
    route: "GET /welcome",
    access: "public",
    summary: "The operator's name and, in the demo, its accounts",
    answer: welcomeAnswer,
    handle: getWelcome,
  },
  {
    route: "POST /auth/login",
    access: "public",
    summary: "Sign in; 202 means that a code is needed, and 403 is a refusal",
    body: signInSchema,
    answer: signInAnswer,
    status: [200, 202],
    async handle(ctx, { body, address, reply }) {
      const outcome = await signIn(ctx, body, address);
      reply.code(outcome.token ? 200 : 202);
      return outcome;
    },
  },
  {
    route: "POST /auth/logout",
    access: "any",
    summary: "End this session",
    handle: (ctx, { viewer }) => signOut(ctx, viewer),
  },
  {
    route: "POST /access-requests",
    access: "public",
    summary: "Ask for an invitation",
    body: accessRequestSchema,
    answer: accessRequestAnswer,
    status: 201,
    handle: (ctx, { body, address, key }) => requestAccess(ctx, body, { address, key }),
  },
  {
    route: "GET /me",
    access: "any",
    summary: "The signed-in user, their agency and the operator",
    answer: profileAnswer,
    handle: (ctx, { viewer }) => getProfile(ctx, viewer),
  },
  {
    route: "PATCH /me/alerts",
    access: "any",
    summary: "Choose which notifications to get",
    body: alertsSchema,
    answer: alertsAnswer,
    handle: (ctx, { viewer, body }) => chooseAlerts(ctx, viewer, body),
  },
  {
    route: "GET /brand",
    access: "partner",
    summary: "The agency's name, logo and default markup",
    answer: brandAnswer,
    handle: (ctx, { viewer }) => getBrand(ctx, viewer.partnerId),
  },
  {
    route: "PATCH /brand",
    access: "admin",
    summary: "Set the default markup",
    body: brandSchema,
    answer: brandAnswer,
    handle: (ctx, { viewer, body }) => changeBrand(ctx, viewer, body),
  },
  {
    route: "POST /brand/logo",
    access: "admin",
    summary: "Upload the logo, as PNG or JPEG",
    upload: true,
    answer: brandAnswer,
    handle: (ctx, { viewer, file }) => replaceLogo(ctx, viewer, file),
  },
  {
    route: "DELETE /brand/logo",
    access: "admin",
    summary: "Remove the logo",
    answer: brandAnswer,
    handle: (ctx, { viewer }) => replaceLogo(ctx, viewer),
  },
  {
    route: "GET /partners/:id/logo",
    access: "any",
    summary: "Download an agency's logo",
    download: true,
    handle: (ctx, { viewer, params }) => downloadLogo(ctx, viewer, params.id),
  },
];
