import { addDays } from "../../../core/days.js";
import { getToday } from "../../accounts/operator.js";
import { repeat } from "../../platform/schedule.js";

const EVERY_DAY = "17 3 * * *";
const PASSPORTS_KEPT_DAYS = 90;

export async function forgetOldPassports(ctx) {
  const keptFrom = addDays(await getToday(ctx), -PASSPORTS_KEPT_DAYS);
  // From the passports that are left, since the bookings of past years far outnumber them.
  const longOver = ctx.db
    .selectFrom("bookings")
    .select("id")
    .where("id", "in", (eb) =>
      eb.selectFrom("travellers").select("bookingId").where("passportNo", "is not", null),
    )
    .where("endDate", "<", keptFrom);
  await ctx.db
    .updateTable("travellers")
    .set({ passportNo: null })
    .where("passportNo", "is not", null)
    .where("bookingId", "in", longOver)
    .execute();
}

export const startForgettingPassports = (ctx) =>
  repeat(ctx, EVERY_DAY, () => forgetOldPassports(ctx));
