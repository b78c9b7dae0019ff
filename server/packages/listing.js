import { readPage } from "../platform/paging.js";
import { isOps } from "../platform/scope.js";
import { hasWords } from "../platform/search.js";
import { cityKeyOf } from "./cities.js";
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

const visiting = (cityKey) => (eb) =>
  eb("id", "in", eb.selectFrom("packageCities").select("packageId").where("cityKey", "=", cityKey));

/** Only ops can list retired packages. */
export async function listPackages(ctx, viewer, query = {}) {
  const { city, kind, minDays, maxDays, search, retired, sort = "listed", ...page } = query;
  const discountPct = await discountFor(ctx, viewer);
  const packages = ctx.db
    .selectFrom("packages")
    .select(CARD_COLUMNS)
    .where("active", "=", retired && isOps(viewer) ? 0 : 1)
    .where(hasWords("searchText", search))
    .$if(Boolean(city), (list) => list.where(visiting(cityKeyOf(city))))
    .$if(Boolean(kind), (list) => list.where("kind", "=", kind))
    .$if(minDays !== undefined, (list) => list.where("days", ">=", minDays))
    .$if(maxDays !== undefined, (list) => list.where("days", "<=", maxDays));
  const present = (row) => presentCard(row, discountPct);
  return readPage(packages, page, { ...ORDERS[sort], present });
}
