import { cityKeyOf } from "../../core/packages.js";
import { loadCatalogue } from "../catalogue/index.js";
import { createPlaceFinder } from "../catalogue/places.js";

const finders = new WeakMap();

/** The catalogue's name for the place that is meant, such as by "HCMC" or "Sài Gòn", if any. */
export async function findPlaceName(ctx, typed) {
  const { places } = await loadCatalogue(ctx);
  if (!finders.has(places)) finders.set(places, createPlaceFinder(places));
  return finders.get(places)(typed);
}

/** For `.where(…)` on packages. */
export const visiting = (city) => (eb) =>
  eb(
    "id",
    "in",
    eb.selectFrom("packageCities").select("packageId").where("cityKey", "=", cityKeyOf(city)),
  );

export async function replaceCities(ctx, packageId, cities) {
  await ctx.db.deleteFrom("packageCities").where("packageId", "=", packageId).execute();
  await ctx.db
    .insertInto("packageCities")
    .values(cities.map((city) => ({ packageId, city, cityKey: cityKeyOf(city) })))
    .onConflict((clash) => clash.doNothing())
    .execute();
}

/** The cities that packages on sale visit, most visited first. */
export async function listCities(ctx) {
  const items = await ctx.db
    .selectFrom("packageCities")
    .innerJoin("packages", "packages.id", "packageId")
    .select((eb) => [eb.fn.min("city").as("name"), eb.fn.countAll().as("packages")])
    .where("active", "=", 1)
    .groupBy("cityKey")
    .orderBy((eb) => eb.fn.countAll(), "desc")
    .orderBy("cityKey")
    .execute();
  return { items };
}
