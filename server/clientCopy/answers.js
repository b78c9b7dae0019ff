// The allow-lists of the two copies. The client's names each of its keys itself, so that a key
// added to a proposal can never reach a client by accident.
import { z } from "zod";
import { partnerProposal } from "../requests/proposalAnswers.js";

const text = z.string();
const number = z.number();
const texts = z.array(text);
const listOf = (shape) => z.array(z.object(shape));

export const clientCopy = z.object({
  issuer: z.object({ name: text, contacts: texts }),
  title: text,
  intro: text,
  scene: text,
  pax: number,
  payingPax: number,
  freePlaces: number,
  hotelTier: number,
  startDate: text.optional(),
  endDate: text.optional(),
  validUntil: text.optional(),
  route: listOf({ place: text, nights: number, day: number, scene: text }),
  days: listOf({
    day: number,
    date: text.optional(),
    city: text,
    overnight: text.nullable(),
    heading: text,
    items: texts,
    hotel: text.nullable(),
    meals: texts,
  }),
  lines: listOf({ kind: text, label: text, detail: text, date: text.nullable(), total: text }),
  total: text,
  pricePerGuest: text.describe("The total over the paying guests, to the nearest cent"),
  twinSharePrice: text.nullish(),
  singleSupplement: text.nullish(),
  inclusions: texts,
  exclusions: texts,
  notes: texts,
});

export const clientCopyAnswer = z.object({
  copy: clientCopy,
  replaced: listOf({ found: text, replacement: text, times: number }),
  mentionsMoney: texts.describe("Texts with an amount in them, which the markup does not reach"),
});

export const ownCopyAnswer = clientCopy.extend({
  preparedFor: text,
  lines: partnerProposal.shape.lines,
  costing: partnerProposal.shape.costing.optional(),
  price: z.object({
    grossPrice: text,
    discountPct: number,
    discount: text,
    netPrice: text,
    depositDue: text,
  }),
  terms: texts,
});
