import { splitWords } from "../reading/words.js";
import { bullets, listOf, plural, unique } from "./wording.js";

const MOST_NAMES = 30;
const countries = new Intl.DisplayNames("en", { type: "region" });

const namesOf = (travellers) => travellers.map(({ fullName }) => fullName);

export function manifestCount({ pax, travellerCount }) {
  const missing = pax - travellerCount;
  const rest = missing > 0 ? `${missing} still missing` : "complete";
  return `${travellerCount} of ${pax} names, ${rest}`;
}

/** The travellers whose names the question comes closest to. */
export function travellersNamed(travellers, { otherWords }) {
  const hits = ({ fullName }) => splitWords(fullName).filter((w) => otherWords.includes(w)).length;
  const most = Math.max(1, ...travellers.map(hits));
  return travellers.filter((traveller) => hits(traveller) === most);
}

export const describeTraveller = ({ fullName, roomType, nationality, hasPassport }) =>
  `${fullName} is on the manifest: ${roomType} room, ${countries.of(nationality)}, ` +
  `passport number ${hasPassport ? "on file" : "missing"}.`;

function describePassports(travellers) {
  const without = namesOf(travellers.filter(({ hasPassport }) => !hasPassport));
  if (without.length === 0) return "Everyone listed has a passport number on file.";
  return `No passport number yet for ${plural(without.length, "traveller")}: ${listOf(without)}.`;
}

function tally(values, describe) {
  const countOf = (value) => values.filter((other) => other === value).length;
  return listOf(unique(values).map((value) => describe(countOf(value), value)));
}

export function describeManifest(booking, travellers, { has, words }) {
  const count = `The manifest has ${manifestCount(booking)}.`;
  if (travellers.length === 0) return [count];
  const rooms = travellers.map(({ roomType }) => roomType);
  const inRoomAsked = travellers.filter(
    ({ roomType }) => has("rooms") && words.some((w) => w.startsWith(roomType)),
  );
  const listed = inRoomAsked.length > 0 ? inRoomAsked : travellers;
  const wantsNames =
    words.some((word) => ["who", "show", "which"].includes(word)) || listed.length < 6;
  const nationalities = travellers.map(({ nationality }) => countries.of(nationality));
  return [
    count,
    describePassports(travellers),
    has("rooms") && `Travellers by room: ${tally(rooms, (n, room) => `${n} in ${room} rooms`)}.`,
    words.some((word) => word.startsWith("nationalit")) &&
      `Nationalities: ${tally(nationalities, (n, country) => `${n} ${country}`)}.`,
    ...(wantsNames && !has("passport") ? bullets(namesOf(listed), String, MOST_NAMES) : []),
  ];
}
