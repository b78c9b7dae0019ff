import { z } from "zod";
import { MAX_TOUR_DAYS } from "../../core/limits.js";
import {
  approvalSchema,
  declineSchema,
  editSchema,
  questionSchema,
} from "../../core/schemas/requestActions.js";
import { pageOf, pageQuery } from "../platform/paging.js";
import { queueCardAnswer, requestAnswer } from "./answers.js";
import { askPartner, buildByHand, declineRequest, retryRequest } from "./interventions.js";
import { listQueue } from "./listing.js";
import { choicesAnswer, proposalAnswer } from "./proposalAnswers.js";
import { approveProposal, editProposal, listChoices } from "./review.js";

const action = (name, summary, act, body) => ({
  route: `POST /rfqs/:id/${name}`,
  access: "ops",
  summary,
  body,
  answer: requestAnswer,
  handle: (ctx, { viewer, params, body, key }) => act(ctx, viewer, params.id, body, key),
});

export const deskRoutes = [
  {
    route: "GET /ops/queue",
    access: "ops",
    summary: "Requests in review by tier and then SLA; with `flagged`, those that need attention",
    query: pageQuery.extend({ flagged: z.stringbool().optional() }),
    answer: pageOf(queueCardAnswer),
    handle: (ctx, { viewer, query }) => listQueue(ctx, viewer, query),
  },
  {
    route: "GET /rfqs/:id/choices",
    access: "ops",
    summary: "What a day's hotel, or the activity in `slot`, can be swapped for",
    query: z.object({
      day: z.coerce.number().int().min(1).max(MAX_TOUR_DAYS),
      slot: z.coerce.number().int().min(0).optional(),
    }),
    answer: choicesAnswer,
    handle: (ctx, { viewer, params, query }) => listChoices(ctx, viewer, params.id, query),
  },
  {
    ...action("edits", "Edit the draft, which is repriced and rechecked", editProposal, editSchema),
    answer: proposalAnswer,
  },
  action("approve", "Approve the draft as it was seen", approveProposal, approvalSchema),
  action("questions", "Ask the partner a question, in their thread", askPartner, questionSchema),
  action("decline", "Decline a request, which cancels it", declineRequest, declineSchema),
  action("retry", "Run the stage of a flagged request again", retryRequest),
  action("build", "Give a flagged request an empty draft, to fill in by hand", buildByHand),
];
