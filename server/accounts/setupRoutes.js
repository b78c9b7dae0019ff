import { z } from "zod";
import {
  accessApprovalSchema,
  invitationSchema,
  newPartnerSchema,
  operatorSchema,
  partnerSchema,
  personSchema,
  userChangeSchema,
} from "../../core/schemas/accounts.js";
import { pageOf, pageQuery } from "../platform/paging.js";
import { searchField } from "../platform/search.js";
import { approveAccess, listAccessRequests, rejectAccess } from "./accessRequests.js";
import {
  accessRequestAnswer,
  accessStatus,
  emailed,
  operatorAnswer,
  partnerAnswer,
  userAnswer,
} from "./answers.js";
import { updateOperator } from "./operator.js";
import { changePartner, findPartner, invitePartner, listPartners } from "./partners.js";
import { changeUser, inviteUser, listUsers } from "./users.js";

export const setupRoutes = [
  {
    route: "PATCH /operator",
    access: "ops",
    summary: "Change the operator's name, time zone and terms",
    body: operatorSchema.partial(),
    answer: operatorAnswer,
    handle: (ctx, { body }) => updateOperator(ctx, body),
  },
  {
    route: "GET /access-requests",
    access: "ops",
    summary: "Requests for an invitation; the new ones unless a status is given",
    query: pageQuery.extend({ status: accessStatus.optional() }),
    answer: pageOf(accessRequestAnswer),
    handle: (ctx, { query }) => listAccessRequests(ctx, query),
  },
  {
    route: "POST /access-requests/:id/approve",
    access: "ops",
    summary: "Make the agency a partner and invite its contact",
    body: accessApprovalSchema,
    answer: accessRequestAnswer.extend({ ...emailed, partnerId: z.string() }),
    handle: (ctx, { viewer, params, body }) => approveAccess(ctx, viewer, params.id, body),
  },
  {
    route: "POST /access-requests/:id/reject",
    access: "ops",
    summary: "Reject a request for an invitation",
    answer: accessRequestAnswer,
    handle: (ctx, { params }) => rejectAccess(ctx, params.id),
  },
  {
    route: "GET /partners",
    access: "ops",
    summary: "The partners that this manager looks after",
    query: pageQuery.extend({ search: searchField }),
    answer: pageOf(partnerAnswer),
    handle: (ctx, { viewer, query }) => listPartners(ctx, viewer, query),
  },
  {
    route: "POST /partners",
    access: "ops",
    summary: "Add a partner and invite its first admin",
    body: newPartnerSchema,
    answer: partnerAnswer.extend(emailed),
    status: 201,
    handle: (ctx, { viewer, body, key }) => invitePartner(ctx, viewer, body, key),
  },
  {
    route: "GET /partners/:id",
    access: "any",
    summary: "One partner",
    answer: partnerAnswer,
    handle: (ctx, { viewer, params }) => findPartner(ctx, viewer, params.id),
  },
  {
    route: "PATCH /partners/:id",
    access: "ops",
    summary: "Change a partner's name, tier or manager",
    body: partnerSchema.partial(),
    answer: partnerAnswer,
    handle: (ctx, { viewer, params, body }) => changePartner(ctx, viewer, params.id, body),
  },
  {
    route: "GET /partners/:id/users",
    access: "adminOrOps",
    summary: "A partner's users",
    query: pageQuery,
    answer: pageOf(userAnswer),
    handle: (ctx, { viewer, params, query }) =>
      listUsers(ctx, viewer, { ...query, partnerId: params.id }),
  },
  {
    route: "POST /partners/:id/users",
    access: "adminOrOps",
    summary: "Invite someone from the agency",
    body: invitationSchema,
    answer: userAnswer.extend(emailed),
    status: 201,
    handle: (ctx, { viewer, params, body, key }) =>
      inviteUser(ctx, viewer, { ...body, partnerId: params.id }, key),
  },
  {
    route: "GET /staff",
    access: "ops",
    summary: "The operator's staff",
    query: pageQuery,
    answer: pageOf(userAnswer),
    handle: (ctx, { viewer, query }) => listUsers(ctx, viewer, query),
  },
  {
    route: "POST /staff",
    access: "ops",
    summary: "Invite an account manager",
    body: personSchema,
    answer: userAnswer.extend(emailed),
    status: 201,
    handle: (ctx, { viewer, body, key }) => inviteUser(ctx, viewer, { ...body, role: "ops" }, key),
  },
  {
    route: "PATCH /users/:id",
    access: "adminOrOps",
    summary: "Deactivate or restore a user, or change their role",
    body: userChangeSchema,
    answer: userAnswer,
    handle: (ctx, { viewer, params, body }) => changeUser(ctx, viewer, params.id, body),
  },
];
