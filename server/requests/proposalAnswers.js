// The allow-lists of a proposal: a key that is not named here reaches nobody.
import { z } from "zod";
import { packageDayAnswer } from "../packages/answers.js";
import { tripAnswer } from "./answers.js";

const text = z.string();
const number = z.number();
const texts = z.array(text);
const listOf = (shape) => z.array(z.object(shape));

const day = packageDayAnswer.extend({ date: text });

const line = z.object({
  id: text,
  kind: text,
  label: text,
  basis: text,
  qty: number,
  unit: text.nullable(),
  total: text.nullable(),
  detail: text,
  days: z.array(number),
  date: text.nullable(),
});

const price = { totalNet: text, pricePerGuest: text };

const costing = z.object({
  pax: number,
  payingPax: number,
  freePlaces: number,
  rooms: z.object({ twins: number, singles: number }),
  coaches: z.object({ count: number, seats: number.nullable() }),
  byKind: listOf({ kind: text, total: text }),
  landTotal: text,
  flightTotal: text,
  pricePerGuest: text,
  singleSupplement: text.nullable(),
  twinSharePrice: text.nullable(),
  groupSizes: listOf({ pax: number, payingPax: number, ...price }),
  hotelTiers: listOf({ hotelTier: number, ...price }),
});

const changes = z.object({
  fromVersion: number,
  asked: text,
  totalDifference: text,
  perGuestDifference: text,
  summary: texts,
  lines: listOf({
    id: text,
    label: text,
    change: z.enum(["added", "removed", "changed"]),
    difference: text,
  }),
});

export const partnerProposal = z.object({
  id: text,
  rfqId: text,
  version: number,
  versions: z.array(number),
  approvedBy: text.nullable(),
  approvedByName: text.nullable(),
  approvedAt: text.nullable(),
  validUntil: text.nullable(),
  expired: z.boolean(),
  acceptable: z.boolean(),
  terms: text.nullable(),
  ...tripAnswer.shape,
  freePlaces: number,
  singles: number,
  title: text,
  intro: text,
  scene: text,
  route: listOf({ place: text, nights: number, day: number, scene: text }),
  days: z.array(day),
  lines: z.array(line),
  totalNet: text,
  depositDue: text,
  costing,
  inclusions: texts,
  exclusions: texts,
  notes: texts,
  omitted: listOf({ place: text, reason: text }),
  wishes: listOf({ label: text, status: text, note: text.nullish() }),
  changes: changes.nullable(),
});

const onlyForOps = (shape) => z.object(shape).partial().shape;

/** What ops see. A partner's answer has been through `partnerProposal`, and lacks the added keys. */
export const proposalAnswer = partnerProposal.extend({
  days: z.array(
    day.extend(
      onlyForOps({
        byHand: z.boolean(),
        activities: listOf({
          slot: number,
          kind: text,
          time: text.nullable(),
          name: text.nullable(),
        }),
      }),
    ),
  ),
  lines: z.array(
    line.extend(onlyForOps({ byHand: z.boolean(), sample: z.boolean(), cost: text.nullable() })),
  ),
  ...onlyForOps({
    editCount: number,
    planned: z.boolean().describe("False when built by hand"),
    brief: z.looseObject({}),
    margin: z
      .object({ cost: text, amount: text, pct: number.nullable(), linesWithoutCost: number })
      .nullable(),
    findings: listOf({
      rule: text,
      severity: text,
      message: text,
      day: number.nullable(),
      blocks: z.boolean(),
    }),
    removedLines: listOf({ id: text, label: text }),
    overrideReason: text.nullable(),
  }),
});

export const choicesAnswer = z.object({
  items: listOf({
    name: text,
    detail: text,
    current: z.boolean(),
    fits: z.boolean(),
    priceChange: text.nullable(),
  }),
});
