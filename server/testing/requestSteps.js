import assert from "node:assert/strict";
import { addDays, dayInZone } from "../../core/days.js";
import { draftInline } from "../requests/drafter.js";
import { eventually } from "./client.js";

const briefAfter = (today, overrides) => ({
  pax: 24,
  startDate: addDays(today, 60),
  endDate: addDays(today, 66),
  destinations: ["Hanoi", "Hoi An"],
  hotelTier: 4,
  ...overrides,
});

export const sampleBrief = async (server, overrides) =>
  briefAfter(await server.dayFromNow(0), overrides);

/** For a server in another process, which runs on the real clock. */
export const briefFromNow = (overrides) => briefAfter(dayInZone(new Date(), "UTC"), overrides);

/** The request once the pipeline has let go of it, in review or flagged. */
export const settledRequest = (client, id) =>
  eventually(async () => {
    const request = await client.get(`/rfqs/${id}`);
    return request.holder !== "ai" && request;
  }, "the pipeline");

async function submitAndSettle(server, partner, overrides) {
  const { id } = await partner.post("/rfqs", await sampleBrief(server, overrides));
  return settledRequest(partner, id);
}

export async function requestInReview(server, partner, overrides) {
  const request = await submitAndSettle(server, partner, overrides);
  assert.equal(request.stage, "review");
  return request;
}

export async function flaggedRequest(server, partner) {
  const request = await submitAndSettle(server, partner, { destinations: ["Atlantis"] });
  assert.equal(request.flagged, true);
  return request;
}

/** Approved as drafted. For a partner of the `ops` account. */
export async function readyRequest(server, partner, overrides) {
  const { id } = await requestInReview(server, partner, overrides);
  await (await server.as("ops")).post(`/rfqs/${id}/approve`, { version: 1 });
  return partner.get(`/rfqs/${id}`);
}

/** Applies one edit to the draft as it now stands, and gives the edited draft. */
export async function editAs(ops, rfqId, edit) {
  const { version, editCount } = await ops.get(`/rfqs/${rfqId}/proposal`);
  return ops.post(`/rfqs/${rfqId}/edits`, { version, editCount, edit });
}

export async function approveAs(ops, rfqId) {
  const { version, editCount } = await ops.get(`/rfqs/${rfqId}/proposal`);
  return ops.post(`/rfqs/${rfqId}/approve`, { version, editCount });
}

export const addedLine = (overrides) => ({
  type: "addLine",
  label: "Welcome gift",
  kind: "other",
  basis: "person",
  times: 1,
  unit: "10.00",
  ...overrides,
});

/** Makes every priced draft of this server break a hard rule that a reason can override. */
export function breakHardRule(server, message) {
  server.ctx.drafter = async (job) => {
    const answer = await draftInline(job);
    answer.result?.findings?.unshift({
      rule: "test",
      severity: "hard",
      message,
      day: 2,
      blocks: false,
    });
    return answer;
  };
}

/** Makes this server draft as if the rate card had no guides. */
export function dropGuideRates(server) {
  server.ctx.drafter = (job) => {
    const catalogueJson = JSON.stringify({ ...JSON.parse(job.catalogueJson), guides: [] });
    return draftInline({ ...job, catalogueJson });
  };
}
