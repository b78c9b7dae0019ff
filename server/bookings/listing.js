import { centsToAmount } from "../../core/money.js";
import { getToday } from "../accounts/operator.js";
import { readPage } from "../platform/paging.js";
import { inScope, isOps } from "../platform/scope.js";
import { CARD_COLUMNS, presentCard } from "./records.js";

const BY_START = ["startDate", "bookings.id"];

const ORDERS = {
  upcoming: { keys: BY_START },
  live: { keys: BY_START },
  past: { keys: BY_START, direction: "desc" },
  all: { keys: ["bookings.id"], direction: "desc" },
};

const partnerName = (eb) =>
  eb
    .selectFrom("partners")
    .select("companyName")
    .whereRef("partners.id", "=", "bookings.partnerId")
    .as("partnerName");

/** A segment lists the tours nearest to today first. Without one, the newest booking leads. */
export function listBookings(ctx, viewer, { segment, ...page } = {}) {
  let bookings = ctx.db.selectFrom("bookings").select(CARD_COLUMNS).where(inScope(viewer));
  if (segment) bookings = bookings.where("segment", "=", segment);
  if (isOps(viewer)) bookings = bookings.select(partnerName);
  return readPage(bookings, page, { ...ORDERS[segment ?? "all"], present: presentCard });
}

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
