import { foldText } from "../../core/text.js";

/** "Hội An", "hoi an" and "Hoian" are one city. */
export const cityKeyOf = (name) => foldText(name).replace(/[\s-]+/g, "");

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
