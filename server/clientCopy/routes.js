import { z } from "zod";
import { markupField, paxField } from "../../core/schemas/fields.js";
import { versionField } from "../../core/schemas/requestActions.js";
import { clientCopyAnswer, ownCopyAnswer } from "./answers.js";
import { makeClientCopy, makeOwnCopy } from "./copies.js";
import { packageOffer, proposalOffer } from "./offers.js";

// A blank value is refused, where coercion would make it a markup of nothing.
const inQuery = (field) =>
  z.preprocess((text) => (String(text).trim() ? Number(text) : NaN), field);

const SOURCES = [
  {
    path: "/rfqs/:id",
    what: "an approved proposal",
    fields: { version: inQuery(versionField).optional() },
    findOffer: proposalOffer,
  },
  {
    path: "/packages/:id",
    what: "a package",
    fields: { pax: inQuery(paxField) },
    findOffer: packageOffer,
  },
];

export const clientCopyRoutes = SOURCES.flatMap(({ path, what, fields, findOffer }) => {
  const copyWith =
    (make) =>
    async (ctx, { viewer, params, query }) =>
      make(ctx, viewer, await findOffer(ctx, viewer, params.id, query), query.markupPct);

  return [
    {
      route: `GET ${path}/client-copy`,
      access: "partner",
      summary: `The white-label copy of ${what}, by default at the agency's own markup`,
      query: z.object({ ...fields, markupPct: inQuery(markupField).optional() }),
      answer: clientCopyAnswer,
      handle: copyWith(makeClientCopy),
    },
    {
      route: `GET ${path}/own-copy`,
      access: "partner",
      summary: `The agency's own copy of ${what}, at net prices`,
      query: z.object(fields),
      answer: ownCopyAnswer,
      handle: copyWith(makeOwnCopy),
    },
  ];
});
