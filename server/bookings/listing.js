import { centsToAmount } from "../../core/money.js";
import { getToday } from "../accounts/operator.js";
import { compiledPage } from "../platform/paging.js";
import { inScope, isOps } from "../platform/scope.js";

const BY_START = ["startDate", "bookings.id"];

const partnerName = (eb) =>
  eb
    .selectFrom("partners")
    .select("companyName")
    .whereRef("partners.id", "=", "bookings.partnerId")
    .as("partnerName");

const cardOf = ({ card, partnerName }) =>
  partnerName ? JSON.stringify({ ...JSON.parse(card), partnerName }) : card;

const listOf = (segment, order) =>
  compiledPage(
    (db, viewer) =>
      db
        .selectFrom("bookings")
        .select(["card", ...order.keys])
        .where(inScope(viewer))
        .$if(Boolean(segment), (all) => all.where("segment", "=", segment))
        .$if(isOps(viewer), (all) => all.select(partnerName)),
    { ...order, present: cardOf },
  );

const LISTS = {
  upcoming: listOf("upcoming", { keys: BY_START }),
  live: listOf("live", { keys: BY_START }),
  past: listOf("past", { keys: BY_START, direction: "desc" }),
  all: listOf(null, { keys: ["bookings.id"], direction: "desc" }),
};

/** A segment lists the tours nearest to today first. Without one, the newest booking leads. */
export async function listBookingsAsJson(ctx, viewer, { segment = "all", ...page } = {}) {
  const { items, nextCursor } = await LISTS[segment](ctx, viewer, page);
  return `{"items":[${items.join()}],"nextCursor":${JSON.stringify(nextCursor)}}`;
}

export const listBookings = async (ctx, viewer, query) =>
  JSON.parse(await listBookingsAsJson(ctx, viewer, query));

/** What was booked since 1 January, whenever it travels, without cancelled bookings. */
export async function sumYearToDate(ctx, viewer) {
  const year = (await getToday(ctx)).slice(0, 4);
  const { bookings, pax, cents } = await ctx.db
    .selectFrom("bookings")
    .select(({ fn }) => [
      fn.countAll().as("bookings"),
      fn.sum("pax").as("pax"),
      fn.sum("netCents").as("cents"),
    ])
    .where(inScope(viewer))
    .where("bookedOn", ">=", `${year}-01-01`)
    .where("status", "!=", "cancelled")
    .executeTakeFirst();
  return { year: Number(year), bookings, pax: pax ?? 0, value: centsToAmount(cents ?? 0) };
}
