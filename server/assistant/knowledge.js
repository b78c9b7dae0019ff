// All that the assistant may know. Records come only from the services that the partner's own
// screens use, and the catalogue only by the columns listed here, so no draft or cost is in reach.
import { SEGMENTS } from "../../core/bookingStatuses.js";
import { MAX_PAGE_SIZE, MAX_PAX } from "../../core/limits.js";
import { getToday } from "../accounts/operator.js";
import { getProfile } from "../accounts/profile.js";
import { getBookingDetail } from "../bookings/detail.js";
import { listBookings, sumYearToDate } from "../bookings/listing.js";
import { listTravellers } from "../bookings/manifest/travellers.js";
import { loadCatalogue } from "../catalogue/index.js";
import { listPackages } from "../packages/listing.js";
import { getPackage } from "../packages/reading.js";
import { requestCardAnswer } from "../requests/answers.js";
import { listRequests } from "../requests/listing.js";
import { getApprovedProposal } from "../requests/proposals.js";
import { nameWords } from "./reading/names.js";

const PUBLIC_COLUMNS = {
  places: `name localName aliases region airport airportMinutes gateway minNights usualNights
    maxGroup maxCoachSeats badWeather weatherNote interests phrase`,
  links: "from to mode hours dayTripHours",
  sights:
    "name place text rank interests hours opens closes weekdays closedFrom closedTo strenuous capacity",
  hotels: "name place tier phrase rooms",
  cruises: "name place tier phrase rooms ships boards lands",
  venues: "name place kind phrase capacity minGuests outdoor",
  restaurants: "name place phrase diets capacity",
  guides: "language",
  coaches: "seats capacity",
  seasons: "name place from to surchargePct appliesTo notice",
  holidays: "name from to shutFrom shutTo surchargePct appliesTo notice",
};

const NAMED_TABLES = ["sights", "hotels", "cruises", "venues", "restaurants"];

const publicViews = new WeakMap();

function publicViewOf(catalogue) {
  if (publicViews.has(catalogue)) return publicViews.get(catalogue);
  const view = {};
  for (const [table, columns] of Object.entries(PUBLIC_COLUMNS)) {
    const keep = (row) => Object.fromEntries(columns.split(/\s+/).map((key) => [key, row[key]]));
    // A supplier has a row for each period of its rates, and they are alike without the rates.
    const rows = catalogue[table].map(keep);
    view[table] = [...new Map(rows.map((row) => [JSON.stringify(row), row])).values()];
  }
  const nowhere = [];
  // "Hoi An old town" is named by "old town", and not by "Hoi An".
  const ownWords = ({ name, place }) => nameWords(name.replace(place, ""), nowhere);
  view.entries = NAMED_TABLES.flatMap((table) =>
    view[table].map((row) => ({ ...row, table, words: ownWords(row) })),
  );
  view.entryWords = new Set(view.entries.flatMap(({ words }) => words));
  const spellings = view.places.flatMap(({ name, aliases }) => [name, ...aliases]);
  view.placeWords = new Set(nameWords(spellings.join(" "), nowhere));
  publicViews.set(catalogue, view);
  return view;
}

/** Every page, up to `most` items. */
async function readAll(list, most) {
  const items = [];
  let cursor;
  do {
    const page = await list({ limit: MAX_PAGE_SIZE, cursor });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor && items.length < most);
  return { items, isCut: Boolean(cursor) };
}

const MOST_OPEN = 300;

export async function gatherKnowledge(ctx, viewer) {
  const catalogue = publicViewOf(await loadCatalogue(ctx));
  const mostOf = (isOpen) => (isOpen ? MOST_OPEN : MAX_PAGE_SIZE);
  const bookingLists = await Promise.all(
    SEGMENTS.map((segment) =>
      readAll(
        (page) => listBookings(ctx, viewer, { segment, ...page }),
        mostOf(segment !== "past"),
      ),
    ),
  );
  const requestLists = await Promise.all(
    [true, false].map((inProgress) =>
      readAll((page) => listRequests(ctx, viewer, { inProgress, ...page }), mostOf(inProgress)),
    ),
  );
  const packageList = await readAll((page) => listPackages(ctx, viewer, page), MOST_OPEN);
  const named = (lists, type, nameOf) =>
    lists
      .flatMap(({ items }) => items)
      .map((item) => ({ ...item, type, words: nameWords(nameOf(item), catalogue.places) }));
  const bookings = named(bookingLists, "booking", ({ source, leadName, title }) =>
    source === "package" ? leadName : `${leadName} ${title}`,
  );
  const requests = named(requestLists, "request", ({ title }) => title).map(
    ({ type, words, ...card }) => ({ ...requestCardAnswer.parse(card), type, words }),
  );
  const packages = named([packageList], "package", ({ title }) => title);

  return {
    ...(await getProfile(ctx, viewer)),
    now: ctx.now(),
    today: await getToday(ctx),
    catalogue,
    bookings,
    requests,
    packages,
    /** There were too many bookings to read them all. */
    isPartial: bookingLists.some(({ isCut }) => isCut),
    nameWords: new Set([...bookings, ...requests, ...packages].flatMap(({ words }) => words)),
    bookingDetail: ({ id }) => getBookingDetail(ctx, viewer, id),
    proposal: ({ id }) => getApprovedProposal(ctx, viewer, id),
    packageDetail: ({ id }) => getPackage(ctx, viewer, id),
    yearToDate: () => sumYearToDate(ctx, viewer),
    async travellers({ id }) {
      const { items } = await readAll((page) => listTravellers(ctx, viewer, id, page), MAX_PAX);
      return items.map(({ fullName, roomType, nationality, passportNo }) => ({
        fullName,
        roomType,
        nationality,
        hasPassport: Boolean(passportNo),
      }));
    },
  };
}
