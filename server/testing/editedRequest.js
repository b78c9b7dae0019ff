import { addedLine, approveAs, editAs, requestInReview } from "./requestSteps.js";

/** A request that ops approved after making `edits` to its draft. */
export async function editedRequest(server, partner, edits, overrides) {
  const { id } = await requestInReview(server, partner, overrides);
  const ops = await server.as("ops");
  for (const edit of edits) await editAs(ops, id, edit);
  await approveAs(ops, id);
  return partner.get(`/rfqs/${id}`);
}

/** The edit that adds a line for the whole group. */
export const groupLine = (label, unit, cost) => addedLine({ basis: "group", label, unit, cost });
