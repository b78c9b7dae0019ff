// A tour with no night sees one place.
import { sortBy, unique } from "../lists.js";
import { POINTS } from "./discomfort.js";
import { eventNeeds } from "./eventNeeds.js";
import { movesFor } from "./moves.js";

const BOTH_ENDS = { first: true, last: true };

function betweenFlights(trip) {
  const { remoteness } = movesFor(trip, eventNeeds(trip));
  const tours = trip.arrivals().flatMap((from) =>
    trip.departures().flatMap((to) =>
      [...trip.wanted, from].flatMap((via) => {
        const travel = trip.journeys.forDay({ from, via, to, ...BOTH_ENDS });
        if (!travel || trip.avoided.includes(via)) return [];
        const omission = trip.wanted.includes(via) ? 0 : POINTS.omittedPlace + remoteness(from);
        return [{ from, via, to, points: travel.effort + omission }];
      }),
    ),
  );
  return sortBy(tours, ({ points }) => points)[0];
}

/** From the hub that sells the place as a day trip, unless the place has guides of its own. */
function excursion({ atlas, journeys, wanted, avoided, events }) {
  const hubs = atlas.places.filter((place) => place.hub && !avoided.includes(place));
  const tours = unique([...wanted, ...hubs]).map((via) => {
    const sellsIt = (hub) =>
      (wanted.includes(hub) || !via.localGuides) &&
      journeys.hasDayTrip(hub, via) &&
      journeys.forDay({ from: hub, via, to: hub, ...BOTH_ENDS });
    const base = (events.length === 0 && hubs.find(sellsIt)) || via;
    return { from: base, via, to: base };
  });
  return sortBy(
    tours,
    ({ via }) => events.filter(({ hosts }) => !hosts.includes(via)).length,
    ({ via }) => !wanted.includes(via),
    ({ from, via }) => from === via || !wanted.includes(from),
    ({ via }) => !via.highlight,
  )[0];
}

export function dayTour(trip) {
  const tour = trip.isExcursion ? excursion(trip) : betweenFlights(trip);
  return (
    tour && { arrival: tour.from.name, departure: tour.to.name, stays: [], lastVia: tour.via.name }
  );
}
