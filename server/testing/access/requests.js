import { flaggedRequest, readyRequest, requestInReview, sampleBrief } from "../requestSteps.js";

const on =
  (makeRequest, tail, body) =>
  async ({ server, owner }) => {
    const { id } = await makeRequest(server, owner);
    return { path: `/rfqs/${id}${tail}`, body };
  };

const listed = async ({ server, owner }) => {
  await requestInReview(server, owner);
  return { secret: owner.user.partnerId };
};

const edit = { type: "editProgram", title: "Lanterns and lakes" };

export const cases = {
  "POST /rfqs": {
    for: "partner",
    shared: true,
    make: async ({ server }) => ({ body: await sampleBrief(server) }),
  },
  "GET /rfqs": { for: "any", make: listed },
  "GET /rfqs/:id": { for: "any", make: on(requestInReview, "") },
  "GET /rfqs/:id/proposal": { for: "any", make: on(readyRequest, "/proposal") },
  "POST /rfqs/:id/accept": { for: "partner", make: on(readyRequest, "/accept", { version: 1 }) },
  "POST /rfqs/:id/changes": {
    for: "partner",
    make: on(readyRequest, "/changes", { version: 1, message: "One more night, please." }),
  },
  "POST /rfqs/:id/cancel": { for: "partner", make: on(requestInReview, "/cancel", {}) },
  "GET /ops/queue": { for: "ops", make: listed },
  "GET /rfqs/:id/choices": { for: "ops", make: on(requestInReview, "/choices?day=1") },
  "POST /rfqs/:id/edits": { for: "ops", make: on(requestInReview, "/edits", { version: 1, edit }) },
  "POST /rfqs/:id/approve": { for: "ops", make: on(requestInReview, "/approve", { version: 1 }) },
  "POST /rfqs/:id/questions": {
    for: "ops",
    make: on(requestInReview, "/questions", { message: "Which flight do they arrive on?" }),
  },
  "POST /rfqs/:id/decline": {
    for: "ops",
    make: on(requestInReview, "/decline", { reason: "Our hotels are full that week." }),
  },
  "POST /rfqs/:id/retry": { for: "ops", make: on(flaggedRequest, "/retry", {}) },
  "POST /rfqs/:id/build": { for: "ops", make: on(flaggedRequest, "/build", {}) },
};
