// The work of the automatic stages. Each works outside any transaction, then commits its result.
import { AUTOMATIC_STAGES } from "../../core/requestStages.js";
import { getToday } from "../accounts/operator.js";
import { transact } from "../platform/transact.js";
import { briefOf, detailColumns, loadDetails, saveDetails } from "./brief.js";
import { isDraftRefusal, runDrafting } from "./drafter.js";
import { renewedLease } from "./leases.js";
import { moveRequest, NO_WORK, noteChange, updateRequest } from "./moves.js";
import { addVersion } from "./versions.js";

const MAX_ATTEMPTS = 3;
const MAX_CAUSE_CHARS = 500;

const STAGES = {
  intake: {
    move: "plan",
    async work(ctx, request, { wishes, notes }) {
      if (wishes || !notes) return { wishes };
      const read = await runDrafting(ctx, "readWishes", {
        text: notes,
        today: await getToday(ctx),
      });
      return { wishes: detailColumns({ wishes: read }).wishes };
    },
    store: saveDetails,
  },
  itinerary: {
    move: "price",
    work: (ctx, request, details) =>
      runDrafting(ctx, "planDraft", { brief: briefOf(request, details) }),
    store: (ctx, id, draft) => saveDetails(ctx, id, { itinerary: JSON.stringify(draft) }),
  },
  pricing: {
    move: "sendToReview",
    isLast: true,
    work: (ctx, request, { itinerary }) =>
      runDrafting(ctx, "priceDraft", { draft: JSON.parse(itinerary) }),
    async store(ctx, id, draft) {
      await saveDetails(ctx, id, { itinerary: null });
      await addVersion(ctx, id, { version: 1, draft });
    },
  },
};

const whileLeased = ({ leaseToken }) => ({ stages: AUTOMATIC_STAGES, when: { leaseToken } });

/** Gives `{ result }`, or `{ failure }` once trying again is pointless. */
async function attemptStage(ctx, request) {
  const { id, stage, leaseToken } = request;
  const details = await loadDetails(ctx, id);
  for (let attempt = 1; ; attempt += 1) {
    try {
      return { result: await STAGES[stage].work(ctx, request, details) };
    } catch (err) {
      if (isDraftRefusal(err)) return { failure: err.message };
      ctx.log.error({ err, rfqId: id, stage, attempt }, "A pipeline stage failed");
      if (attempt === MAX_ATTEMPTS) return { failure: err.message.slice(0, MAX_CAUSE_CHARS) };
    }
    await updateRequest(ctx, id, { ...whileLeased(request), set: renewedLease(ctx, leaseToken) });
  }
}

async function flag(ctx, request, cause) {
  const set = { flagged: 1, ...NO_WORK };
  const flagged = await updateRequest(ctx, request.id, { ...whileLeased(request), set });
  await noteChange(ctx, flagged, { change: "flagged", action: "flag", note: cause });
  return flagged;
}

async function advance(ctx, { id, stage, leaseToken }, result) {
  const { move, store, isLast } = STAGES[stage];
  const set = isLast ? NO_WORK : renewedLease(ctx, leaseToken);
  const moved = await moveRequest(ctx, id, move, { when: { leaseToken }, set });
  await store(ctx, id, result);
  return moved;
}

/** Takes a leased request to review, unless it is flagged, cancelled or leased to another first. */
export async function workThrough(ctx, leased) {
  let request = leased;
  try {
    while (request.leaseToken) {
      const { result, failure } = await attemptStage(ctx, request);
      request = await transact(ctx, (ctx) =>
        failure === undefined ? advance(ctx, request, result) : flag(ctx, request, failure),
      );
    }
  } catch (error) {
    if (error.code !== "wrong_stage") throw error;
  }
}
