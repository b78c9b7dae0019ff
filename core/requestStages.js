/** The server works through these by itself. */
export const AUTOMATIC_STAGES = ["intake", "itinerary", "pricing"];

/** The operator owes the partner a proposal, so the SLA runs. */
const WAITING_STAGES = [...AUTOMATIC_STAGES, "review"];

/** In order. A request in any of them is in progress. */
export const PIPELINE_STAGES = [...WAITING_STAGES, "ready"];

export const CLOSED_STAGES = ["accepted", "cancelled"];

export const REQUEST_STAGES = [...PIPELINE_STAGES, ...CLOSED_STAGES];

export const REQUEST_MOVES = {
  plan: { from: ["intake"], to: "itinerary" },
  price: { from: ["itinerary"], to: "pricing" },
  sendToReview: { from: ["pricing"], to: "review" },
  buildByHand: { from: AUTOMATIC_STAGES, to: "review" },
  approve: { from: ["review"], to: "ready" },
  askForChanges: { from: ["ready"], to: "review" },
  accept: { from: ["ready"], to: "accepted" },
  cancel: { from: PIPELINE_STAGES, to: "cancelled" },
  decline: { from: WAITING_STAGES, to: "cancelled" },
};

export const canMove = (move, stage) => REQUEST_MOVES[move].from.includes(stage);

export const isWaiting = (stage) => WAITING_STAGES.includes(stage);

export const isOverdue = ({ stage, dueAt }, now) => isWaiting(stage) && Date.parse(dueAt) < now;
