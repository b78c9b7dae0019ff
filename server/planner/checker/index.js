// Judges a finished plan against the catalogue and the brief. It reads the timed days and the
// lines, and takes nothing on trust from the search that made them.
import { groupBy, sortBy } from "../lists.js";
import { groupRules } from "./groupRules.js";
import { price } from "./priceRule.js";
import { routeRules } from "./routeRules.js";
import { timeRules } from "./timeRules.js";
import { judgeWishes } from "./wishes.js";

export const RULES = { ...routeRules, ...timeRules, ...groupRules, price };

/** A draft built by hand has no plan, and only its price can be judged. */
export function checkPlan({ trip, plan, priced }) {
  const subject = { trip, plan, days: plan?.days, priced };
  const all = Object.entries(plan ? RULES : { price }).flatMap(([rule, judge]) =>
    judge(subject)
      .filter(Boolean)
      .map((finding) => ({ rule, ...finding })),
  );
  // What holds for several days, such as the weather, is said once, on the first.
  const findings = [...groupBy(all, ({ message }) => message).values()].flatMap((same) =>
    ["capacity", "season", "beds", "pace"].includes(same[0].rule) ? [same[0]] : same,
  );
  return { findings, wishes: judgeWishes(subject) };
}

export const mostSeriousFirst = (findings) =>
  sortBy(
    findings,
    ({ blocks }) => !blocks,
    ({ severity }) => severity !== "hard",
  );
