import { z } from "zod";
import { REQUEST_STAGES } from "../../core/requestStages.js";
import { requestFields } from "../../core/schemas/request.js";
import { acceptSchema, changeRequestSchema } from "../../core/schemas/requestActions.js";
import { bookingAnswer } from "../bookings/answers.js";
import { pageOf, pageQuery } from "../platform/paging.js";
import { searchField } from "../platform/search.js";
import { requestAnswer, requestCardAnswer } from "./answers.js";
import { askForChanges } from "./changeRequests.js";
import { acceptProposal, cancelRequest } from "./decisions.js";
import { deskRoutes } from "./deskRoutes.js";
import { getRequest } from "./detail.js";
import { listRequests } from "./listing.js";
import { proposalAnswer } from "./proposalAnswers.js";
import { getProposal } from "./proposals.js";
import { submitRequest } from "./submission.js";

const VERSION_HINT = "A version is a whole number from 1.";

export const requestRoutes = [
  {
    route: "POST /rfqs",
    access: "partner",
    summary: "Submit a request; without `wishes`, intake reads them from `notes`",
    body: requestFields,
    status: 201,
    answer: requestAnswer,
    handle: (ctx, { viewer, body, key }) => submitRequest(ctx, viewer, body, key),
  },
  {
    route: "GET /rfqs",
    access: "any",
    summary: "Requests, newest first",
    query: pageQuery.extend({
      inProgress: z.stringbool().optional(),
      stage: z.enum(REQUEST_STAGES).optional(),
      search: searchField,
    }),
    answer: pageOf(requestCardAnswer),
    handle: (ctx, { viewer, query }) => listRequests(ctx, viewer, query),
  },
  {
    route: "GET /rfqs/:id",
    access: "any",
    summary: "One request, with its brief and history",
    answer: requestAnswer,
    handle: (ctx, { viewer, params }) => getRequest(ctx, viewer, params.id),
  },
  {
    route: "GET /rfqs/:id/proposal",
    access: "any",
    summary: "The newest version, or the one named; a partner sees approved versions only",
    query: z.object({
      version: z.coerce.number(VERSION_HINT).int(VERSION_HINT).min(1, VERSION_HINT).optional(),
    }),
    answer: proposalAnswer,
    handle: (ctx, { viewer, params, query }) => getProposal(ctx, viewer, params.id, query.version),
  },
  {
    route: "POST /rfqs/:id/accept",
    access: "partner",
    summary: "Accept the newest approved version, which makes the booking",
    body: acceptSchema,
    status: 201,
    answer: bookingAnswer,
    handle: (ctx, { viewer, params, body, key }) =>
      acceptProposal(ctx, viewer, params.id, body, key),
  },
  {
    route: "POST /rfqs/:id/changes",
    access: "partner",
    summary: "Ask for changes, which posts to the manager and starts a new version",
    body: changeRequestSchema,
    answer: requestAnswer,
    handle: (ctx, { viewer, params, body, key }) =>
      askForChanges(ctx, viewer, params.id, body, key),
  },
  {
    route: "POST /rfqs/:id/cancel",
    access: "partner",
    summary: "Cancel a request that has not been accepted",
    answer: requestAnswer,
    handle: (ctx, { viewer, params }) => cancelRequest(ctx, viewer, params.id),
  },
  ...deskRoutes,
];
