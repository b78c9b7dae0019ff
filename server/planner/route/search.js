// Finds the most comfortable route by dynamic programming over the calendar. A state is what has
// been seen and where the group is; of two ways to reach one on the same day, the better is kept.
// A route finishes a region before it starts on the next, which keeps it running one way and the
// states few. The search is exact until a day has more states than BEAM_WIDTH.
import { MAX_TOUR_DAYS } from "../../../core/limits.js";
import { remembered, sum } from "../lists.js";
import { dayTour } from "./dayTour.js";
import { POINTS, pointsAhead, stayPoints } from "./discomfort.js";
import { eventNeeds } from "./eventNeeds.js";
import { movesFor } from "./moves.js";

const BEAM_WIDTH = 300;
const START = {
  done: 0,
  hosted: 0,
  region: -1,
  seen: 0,
  omitted: 0,
  points: 0,
  rushed: false,
  worn: false,
};

function searchSteps(trip) {
  const needs = eventNeeds(trip);
  const moves = movesFor(trip, needs);
  const { bitOf, regionOf, regionBits } = moves;
  const ahead = remembered((done) => {
    const places = trip.wanted.filter((place) => !(done & bitOf(place)));
    const nights = (place) => trip.nightsWishedAt(place) ?? place.usualNights;
    return {
      places: places.length,
      ifOmitted: sum(
        places,
        (place) => POINTS.omittedPlace + (place.highlight ? POINTS.omittedHighlight : 0),
      ),
      usualNights: sum(places, nights),
      travel: sum(places, moves.reachPoints),
    };
  });

  /** Marks a place as seen. Entering a new region gives up what is left of the old one. */
  function see(state, place) {
    const region = regionOf(place);
    if (state.region < 0) state.points += moves.startPoints(region);
    else if (state.region !== region) {
      const left = ahead(state.done | ~regionBits[state.region]);
      const [low, high] = [Math.min(region, state.region), Math.max(region, state.region)];
      const skips = regionBits.slice(low + 1, high).some((bits) => bits & ~state.done);
      state.done |= regionBits[state.region];
      state.omitted += left.places;
      state.points += left.ifOmitted + (skips ? POINTS.turningBack : 0);
    }
    state.region = region;
    state.done |= bitOf(place);
    state.seen += 1;
  }

  /** However the hours add up, a tour of more than one place a day is not worth selling. */
  const keepsPace = (state, day) => state.seen <= day + 1;

  const allows = (state, move) => !(move.viaBit & state.done) && !(state.worn && move.gruelling);

  function travel(state, move, day) {
    const stirs = move.via !== null || move.from !== move.to;
    const unseen = state.rushed && move.early;
    const points =
      state.points +
      move.points +
      needs.movePoints(day, stirs) +
      (state.rushed && move.late ? POINTS.hurriedPlace : 0) +
      (unseen ? POINTS.unseenPlace : 0);
    const { done, hosted, region, seen } = state;
    const omitted = state.omitted + unseen;
    const next = {
      done,
      hosted,
      region,
      seen,
      omitted,
      points,
      at: move.to,
      move,
      before: state,
      day,
      again: false,
      // A place reached too late yesterday takes this morning.
      late: state.rushed ? move.lateAfterVisit : move.late,
    };
    if (move.via) see(next, move.via);
    return next;
  }

  function arrive(state, move, day) {
    const again = !(move.toBit & ~state.done);
    if (!allows(state, move) || (again && !move.to.hub)) return null;
    const next = travel(state, move, day);
    // The visit on the way may have led out of the region of this stay.
    if (!again) see(next, move.to);
    next.again = again;
    // Tonight's place may wait for tomorrow.
    return keepsPace(next, day + 1) ? next : null;
  }

  const comfort = remembered(
    (place, nights, busy, late, first, again) =>
      stayPoints(trip, { place, nights, busy, late, first, again }),
    (place, nights, busy, late, first, again) =>
      ((place.index * 128 + nights) * 128 + busy) * 8 + late * 4 + first * 2 + again,
  );

  function stay(arrival, program, nights) {
    const { at, day, again, late, move } = arrival;
    const dated = needs.duringStay(at, day, nights);
    const busy = program.busy + dated.busy;
    if (nights <= busy) return null;
    const points = comfort(at, nights, busy, move.late, day === 0, again);
    const forItself = busy === program.trips.length && trip.nightsWishedAt(at) === undefined;
    const next = {
      done: arrival.done,
      seen: arrival.seen,
      hosted: arrival.hosted | program.blockBits | program.freeBits,
      region: arrival.region,
      omitted: arrival.omitted,
      points: arrival.points + points + program.points + dated.points,
      rushed: !again && forItself && late && nights - busy === 1,
      worn: move.gruelling && nights === 1,
      at,
      arrival,
      program,
      nights,
    };
    program.trips.forEach((place) => see(next, place));
    return next;
  }

  function depart(state, move, day) {
    if (!allows(state, move)) return null;
    const end = travel(state, move, day);
    if (!keepsPace(end, day)) return null;
    const left = ahead(end.done);
    end.omitted += left.places;
    end.points += left.ifOmitted + needs.endPoints(state);
    return end;
  }

  const programsFor = (arrival) =>
    moves
      .programsAt(arrival.at)
      .filter(
        ({ tripBits, blockBits }) => !(tripBits & arrival.done || blockBits & arrival.hosted),
      );

  return { needs, moves, ahead, arrive, stay, depart, programsFor };
}

/** Yields, for each day in turn, the finished routes that leave on it. */
function* finishedRoutes(trip, { nights, stayLengths, keeps, endsOn, guess }) {
  const { needs, moves, ahead, arrive, stay, depart, programsFor } = searchSteps(trip);
  const leaving = Array.from({ length: nights + 1 }, () => new Map());

  // No wider than it must be, since a Map is much quicker with small whole numbers for keys.
  const doneSpan = 1 << trip.wanted.length;

  function keepBetter(states, state, flags) {
    const where = ((state.hosted * 32 + state.region + 1) * 256 + state.at.index) * 8 + flags;
    const key = where * doneSpan + state.done;
    if (!(states.get(key)?.points <= state.points)) states.set(key, state);
  }

  function promising(states, day) {
    const all = [...states.values()];
    if (all.length <= BEAM_WIDTH) return all;
    const scored = all.map((state) => {
      const unhosted = needs.blocks.filter((block) => !(state.hosted & block.bit));
      const nightsLeft = nights - day - sum(unhosted, (block) => block.days);
      return { state, score: state.points + guess(ahead(state.done), nightsLeft) };
    });
    scored.sort((a, b) => a.score - b.score);
    return scored.slice(0, BEAM_WIDTH).map(({ state }) => state);
  }

  for (let day = 0; day <= nights; day += 1) {
    if (day > 0 && endsOn(day)) {
      const ends = [...leaving[day].values()].flatMap((state) =>
        moves.departures(state.at).map((move) => depart(state, move, day)),
      );
      yield { day, ends: ends.filter(Boolean), needs };
    }
    const arrivals = new Map();
    for (const state of day === 0 ? [START] : promising(leaving[day], day)) {
      for (const move of day === 0 ? moves.arrivals() : moves.onward(state.at)) {
        const next = arrive(state, move, day);
        if (next && keeps(next))
          keepBetter(arrivals, next, next.again * 4 + move.gruelling * 2 + next.late);
      }
    }
    for (const arrival of promising(arrivals, day)) {
      for (const program of programsFor(arrival)) {
        for (const length of stayLengths(arrival, program, needs)) {
          const next = day + length <= nights && stay(arrival, program, length);
          if (next) keepBetter(leaving[day + length], next, next.worn * 2 + next.rushed);
        }
      }
    }
  }
}

function toRoute(end) {
  const stays = [];
  let first = end;
  for (let state = end.before; state !== START; state = state.arrival.before) {
    first = state.arrival;
    stays.unshift({
      place: state.at.name,
      nights: state.nights,
      via: first.move.via?.name ?? null,
      trips: state.program.trips.map((place) => place.name),
      events: state.program.blocks.flatMap((block) => block.events.map((event) => event.index)),
    });
  }
  const lastVia = end.move.via?.name ?? null;
  return { arrival: first.move.from.name, departure: end.at.name, stays, lastVia };
}

/** The best route, or undefined when none joins the gateways in the time. */
export function searchRoute(trip) {
  const { nights } = trip;
  if (nights === 0) return dayTour(trip);

  function* stayLengths({ at, day }, { busy }, needs) {
    const most =
      trip.usualNightsAt(at) + busy + 1 + trip.spareNights + (needs.hasDates ? needs.days + 2 : 0);
    for (let length = busy + 1; length <= most; length += 1) yield length;
    if (nights - day > most) yield nights - day;
  }
  const endsOn = (day) => day === nights;
  const [{ ends }] = finishedRoutes(trip, {
    nights,
    stayLengths,
    keeps: () => true,
    endsOn,
    guess: pointsAhead,
  });
  const best = ends.reduce((a, b) => (b.points < a.points ? b : a), ends[0]);
  return best && toRoute(best);
}

/** The fewest days in which every wanted place and event fits, or null if none was found. */
export function fewestDays(trip) {
  const undated = { ...trip, nights: MAX_TOUR_DAYS - 1, spareNights: 0 };
  undated.events = trip.events.map((event) => ({ ...event, day: null }));
  const search = finishedRoutes(undated, {
    nights: Math.min(undated.nights, 2 * trip.wanted.length + eventNeeds(undated).days + 2),
    stayLengths: (_, { busy }) => [busy + 1],
    keeps: (state) => state.omitted === 0,
    endsOn: () => true,
    guess: ({ places, travel }) => places * POINTS.omittedPlace + 2 * travel,
  });
  for (const { day, ends, needs } of search) {
    const hostsAll = (end) => needs.blocks.every((block) => end.hosted & block.bit);
    if (ends.some((end) => end.omitted === 0 && hostsAll(end))) return day + 1;
  }
  return null;
}
