import { readPage } from "../platform/paging.js";
import { isOps } from "../platform/scope.js";
import { hasWords } from "../platform/search.js";
import { findPlaceName, visiting } from "./cities.js";
import { discountFor, presentCard } from "./reading.js";

const CARD_COLUMNS = [
  "id",
  "active",
  "title",
  "kind",
  "days",
  "hotelTier",
  "priceCents",
  "scene",
  "coverFileId",
  "cities",
];

const ORDERS = {
  listed: { keys: ["id"] },
  cheapest: { keys: ["priceCents", "id"] },
  dearest: { keys: ["priceCents", "id"], direction: "desc" },
  shortest: { keys: ["days", "id"] },
  longest: { keys: ["days", "id"], direction: "desc" },
};

/** A place's name is taken whole: as loose words, "hoi an" would also find "An Thoi". */
async function matching(ctx, search) {
  const place = await findPlaceName(ctx, search);
  return place ? visiting(place) : hasWords("searchText", search);
}

/** Only ops can list retired packages. */
export async function listPackages(ctx, viewer, query = {}) {
  const { city, kind, minDays, maxDays, search, retired, sort = "listed", ...page } = query;
  let packages = ctx.db
    .selectFrom("packages")
    .select(CARD_COLUMNS)
    .where("active", "=", retired && isOps(viewer) ? 0 : 1);
  if (search) packages = packages.where(await matching(ctx, search));
  if (city) packages = packages.where(visiting((await findPlaceName(ctx, city)) ?? city));
  if (kind) packages = packages.where("kind", "=", kind);
  if (minDays !== undefined) packages = packages.where("days", ">=", minDays);
  if (maxDays !== undefined) packages = packages.where("days", "<=", maxDays);
  const discountPct = await discountFor(ctx, viewer);
  const present = (row) => presentCard(row, discountPct);
  return readPage(packages, page, { ...ORDERS[sort], present });
}
