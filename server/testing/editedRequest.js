import { requestInReview } from "./requestSteps.js";

/** A request that ops approved after making `edits` to its draft. */
export async function editedRequest(server, partner, edits, overrides) {
  const { id } = await requestInReview(server, partner, overrides);
  const ops = await server.as("ops");
  for (const [editCount, edit] of edits.entries()) {
    await ops.post(`/rfqs/${id}/edits`, { version: 1, editCount, edit });
  }
  await ops.post(`/rfqs/${id}/approve`, { version: 1, editCount: edits.length });
  return partner.get(`/rfqs/${id}`);
}

/** The edit that adds a line for the whole group. */
export const groupLine = (label, unit, cost) => ({
  type: "addLine",
  kind: "other",
  basis: "group",
  times: 1,
  label,
  unit,
  cost,
});
