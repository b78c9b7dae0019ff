// How a group divides into rooms and coaches.
import { sum } from "./lists.js";

/** The guest left over by an odd number gets a single: nobody is costed half a room. */
export function groupOf({ pax, freePlaces = 0, singles = 0 }) {
  const twins = Math.floor((pax - singles) / 2);
  const soleUse = pax - 2 * twins;
  return {
    pax,
    freePlaces,
    payingPax: pax - freePlaces,
    twins,
    singles: soleUse,
    rooms: twins + soleUse,
  };
}

/** The fewest coaches that take everyone's luggage, in the smallest size that will do. */
export function coachesFor(atlas, pax, placeNames = []) {
  const limit = Math.min(...placeNames.map((name) => atlas.place(name)?.maxCoachSeats ?? Infinity));
  let best = null;
  for (const { seats, capacity } of atlas.coaches) {
    const count = Math.ceil(pax / capacity);
    const better = !best || (count - best.count || seats - best.seats) < 0;
    if (seats <= limit && better) best = { seats, count };
  }
  return best ?? { seats: null, count: 1 };
}

export const roomsIn = (lodging) => lodging.rooms * (lodging.ships ?? 1);

export const roomsInAll = (lodgings) => sum(lodgings, roomsIn);

/** Fills a night's hotels in order. The last takes whoever is left; the checker says if it can. */
export function shareRooms(atlas, { overnight, beds }, group) {
  let { twins, singles } = group;
  return beds.names
    .map((name, index) => {
      const lodging = atlas.entry(beds.table, { place: overnight, name });
      const space = lodging && index < beds.names.length - 1 ? roomsIn(lodging) : Infinity;
      const share = { name, lodging, twins: Math.min(twins, space) };
      share.singles = Math.min(singles, space - share.twins);
      twins -= share.twins;
      singles -= share.singles;
      return { ...share, rooms: share.twins + share.singles };
    })
    .filter((share) => share.rooms > 0);
}
