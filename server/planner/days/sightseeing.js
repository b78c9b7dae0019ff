// Chooses and orders the sights for a stretch of a day, trying every order of the best few.
import { hasBadWeather, hasRateOn, openingHours, sightOpensOn } from "../calendar.js";
import { at, HOUR, minutesOf } from "../clock.js";
import { stopMinutes } from "../journeys.js";
import { sortBy } from "../lists.js";
import { isMustSee, isSignature } from "../mustSees.js";
import { placesIn } from "../planned.js";

export const LUNCH = { from: at("11:00"), usual: at("12:00"), last: at("13:30"), minutes: HOUR };
const RANK_WORTH = { 1: 10, 2: 4.5, 3: 2 };
const ONLY_IF_ASKED = ["golf"];
const SHORTLIST = 7;
const MOST_IN_A_ROW = 4;
const RIDE_MINUTES = 15;
const WORTH_OF_AN_IDLE_HOUR = 0.6;

export const gapAfterStop = (trip) => RIDE_MINUTES + stopMinutes(trip.limits, trip.group.pax);

/** Remembers what the tour has seen, so that nothing comes twice. */
export function sightLog(trip, days) {
  const seen = new Set();
  const keysOf = (sight) => [`${sight.place}|${sight.name}`, `${sight.place}|${sight.choiceOf}|`];
  const afloatAt = new Set(days.filter((day) => day.afloat).map((day) => day.overnight));
  const unasked = (interest) =>
    ONLY_IF_ASKED.includes(interest) && !trip.wishes.interests?.includes(interest);
  const suits = (sight) =>
    !sight.interests.some(unasked) &&
    !(trip.wishes.limitedMobility && sight.strenuous) &&
    !(sight.meal && sight.rank > 1 && trip.strictDiets.length > 0) &&
    !(sight.cruise === "instead" && afloatAt.has(sight.place)) &&
    !keysOf(sight).some((key) => seen.has(key));
  const unseen = (place) => trip.atlas.place(place).sights.filter(suits);
  const mustSees = placesIn(days).flatMap(unseen).filter(isMustSee);
  const unmet = new Set(
    trip.wishes.interests?.filter((wish) => !mustSees.some((s) => s.interests.includes(wish))),
  );
  return {
    mark(sight) {
      keysOf(sight)
        .slice(0, sight.choiceOf ? 2 : 1)
        .forEach((key) => seen.add(key));
      sight.interests.forEach((interest) => unmet.delete(interest));
    },
    /** A minor sight is a must while the client has an interest that only such sights can meet. */
    rankOf: (sight) => (sight.interests.some((interest) => unmet.has(interest)) ? 1 : sight.rank),
    hasShown: (place) =>
      afloatAt.has(place) ||
      trip.atlas
        .place(place)
        .sights.some((sight) => isMustSee(sight) && seen.has(keysOf(sight)[0])),
    ashore: (place) => unseen(place).filter((sight) => sight.cruise !== "aboard"),
    aboard: (place) => unseen(place).filter((sight) => sight.cruise === "aboard"),
  };
}

function worthOf(trip, sight, rank, date) {
  const interests = trip.wishes.interests ?? [];
  const factors = [
    [isSignature(trip.atlas, sight), 2],
    [sight.interests.some((interest) => interests.includes(interest)), 2.3],
    // Few chances, so take this one.
    [sight.weekdays.length > 0 && sight.weekdays.length <= 3, 1.3],
    [sight.indoor && hasBadWeather(trip.atlas.place(sight.place), date), 1.2],
    [(sight.capacity ?? Infinity) < trip.group.pax, 0.6],
    [!hasRateOn(sight, date), 0.1],
  ];
  return factors.reduce(
    (worth, [applies, factor]) => (applies ? worth * factor : worth),
    RANK_WORTH[rank] * sight.hours ** 0.8,
  );
}

/** A group takes at most this many turns at a sight that is too small for it. */
const MOST_TURNS = 3;

export const canTake = (trip, sight) =>
  (sight?.capacity ?? Infinity) * MOST_TURNS >= trip.group.pax;

/** The sights that are open on a date and suit the group, best first. */
export const openSights = (trip, log, sights, date) =>
  sortBy(
    sights
      .filter((sight) => sightOpensOn(trip.atlas, sight, date))
      .filter((sight) => canTake(trip, sight))
      .map((sight) => ({
        sight,
        rank: log.rankOf(sight),
        worth: worthOf(trip, sight, log.rankOf(sight), date),
        minutes: minutesOf(sight.hours),
        ...openingHours(sight),
      })),
    ({ worth }) => -worth,
  );

/** When a sight would start after `state`, and when lunch must come before it. */
function timeVisit(state, { sight, minutes, opens, closes }, { until, earliest, gap }) {
  const spansLunch = sight.meal === "lunch" || minutes >= 5 * HOUR;
  if (sight.meal === "lunch" && state.lunched) return null;
  const hungry = !state.lunched && !spansLunch;
  let start = Math.max(state.now, opens);
  // The day's first sight may bring the start forward: a dawn market, or a long morning.
  if (state.visits.length === 0 && earliest !== undefined) {
    const latest = Math.min(closes, until, hungry ? LUNCH.last - gap : closes) - minutes;
    if (latest >= Math.max(earliest, opens)) start = Math.min(start, latest);
  }
  const lunchFirst = hungry && (start >= LUNCH.usual || start + minutes + gap > LUNCH.last);
  const lunchAt = lunchFirst ? Math.max(state.now, at("11:30")) : null;
  if (lunchFirst) start = Math.max(lunchAt + LUNCH.minutes + RIDE_MINUTES, opens);
  if (sight.meal === "lunch" && start > LUNCH.last) return null;
  const end = start + minutes;
  if (end > Math.min(closes, until)) return null;
  return { sight, start, end, lunchAt, lunched: state.lunched || lunchFirst || spansLunch };
}

/**
 * The best run of visits from `now` to `until`, within `budget` minutes of sightseeing. One sight
 * alone may run to `longest`.
 */
export function chooseVisits(trip, options, { now, lunched, budget, longest = budget, ...window }) {
  const gap = gapAfterStop(trip);
  const shortlist = options
    .filter(({ evening, minutes }) => !evening && minutes <= Math.max(budget, longest))
    .slice(0, SHORTLIST);
  let best = { visits: [], worth: 0 };

  function extend(state) {
    if (state.worth > best.worth) best = state;
    if (state.visits.length === MOST_IN_A_ROW) return;
    for (const option of shortlist) {
      const { sight, minutes } = option;
      const clashes = (visit) =>
        visit.sight === sight || (sight.choiceOf && visit.sight.choiceOf === sight.choiceOf);
      if (state.visits.some(clashes)) continue;
      if (state.spent > 0 && state.spent + minutes > budget) continue;
      const visit = timeVisit(state, option, { ...window, gap });
      if (!visit) continue;
      const idle = Math.abs(visit.start - state.now) - (visit.lunchAt === null ? 0 : LUNCH.minutes);
      extend({
        now: visit.end + gap,
        lunched: visit.lunched,
        spent: state.spent + minutes,
        worth: state.worth + option.worth - (idle / HOUR) * WORTH_OF_AN_IDLE_HOUR,
        visits: [...state.visits, visit],
      });
    }
  }
  extend({ now, lunched: lunched || now > LUNCH.last, spent: 0, worth: 0, visits: [] });
  return best.visits;
}
