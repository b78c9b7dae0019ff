import { EVENTS } from "../../core/events.js";
import { amountToCents } from "../../core/money.js";
import { cityKeyOf, numberDays } from "../../core/packages.js";
import { MAX_COVER_MB, MAX_PACKAGE_TITLE } from "../../core/schemas/package.js";
import { foldText } from "../../core/text.js";
import { conflict, invalidField, notFound } from "../platform/errors.js";
import { deleteFile, IMAGE_TYPES, loadFile, storeFile } from "../platform/files.js";
import { createOnce, transact } from "../platform/transact.js";
import { replaceCities } from "./cities.js";
import { findPackageRow, getPackage } from "./reading.js";

const COPY_MARK = " (copy)";

function toRow({ title, kind, hotelTier, pricePerPax, scene, ...details }) {
  const { summary, inclusions, exclusions } = details;
  const dayPlan = numberDays(details.dayPlan);
  const closedDates = details.closedDates.toSorted((a, b) => a.from.localeCompare(b.from));
  const cities = [...new Set(dayPlan.flatMap((day) => day.places))];
  const words = [
    title,
    kind,
    ...cities,
    ...cities.map(cityKeyOf),
    ...dayPlan.map((day) => day.heading),
  ];
  const row = {
    title,
    kind,
    hotelTier,
    scene,
    days: dayPlan.length,
    priceCents: amountToCents(pricePerPax),
    cities: JSON.stringify(cities),
    searchText: foldText(words.join(" ")),
    content: JSON.stringify({ summary, dayPlan, inclusions, exclusions, closedDates }),
  };
  return { row, cities };
}

const announceChange = (ctx, packageId) =>
  ctx.announce(EVENTS.packageUpdate, { packageId }, { everyone: true });

async function insertPackage(ctx, details, columns) {
  const { row, cities } = toRow(details);
  await ctx.db
    .insertInto("packages")
    .values({ ...row, ...columns })
    .execute();
  await replaceCities(ctx, columns.id, cities);
  announceChange(ctx, columns.id);
}

export async function createPackage(ctx, viewer, details, key) {
  const id = await createOnce(ctx, viewer, { key, action: "package", input: details }, (ctx, id) =>
    insertPackage(ctx, details, { id, active: 1 }),
  );
  return getPackage(ctx, viewer, id);
}

const storeCover = async (ctx, { bytes }) =>
  (await storeFile(ctx, { bytes, name: "cover", types: IMAGE_TYPES })).id;

/** The copy starts retired, so partners see it only once it has been made different. */
export async function copyPackage(ctx, viewer, sourceId, key) {
  const creation = { key, action: "package copy", input: sourceId };
  const id = await createOnce(ctx, viewer, creation, async (ctx, id) => {
    const source = await getPackage(ctx, viewer, sourceId);
    const title = source.title.slice(0, MAX_PACKAGE_TITLE - COPY_MARK.length) + COPY_MARK;
    const coverFileId =
      source.coverFileId && (await storeCover(ctx, await loadFile(ctx, source.coverFileId)));
    await insertPackage(ctx, { ...source, title }, { id, active: 0, coverFileId });
  });
  return getPackage(ctx, viewer, id);
}

/** Runs `change(ctx, row, update)` with the package locked, and answers with the changed package. */
const changePackage = (ctx, viewer, id, change) =>
  transact(ctx, async (ctx) => {
    const update = (columns) =>
      ctx.db.updateTable("packages").set(columns).where("id", "=", id).execute();
    await update((eb) => ({ version: eb.ref("version") }));
    await change(ctx, await findPackageRow(ctx, id), update);
    announceChange(ctx, id);
    return getPackage(ctx, viewer, id);
  });

export const editPackage = (ctx, viewer, id, { version, ...details }) =>
  changePackage(ctx, viewer, id, async (ctx, stored, update) => {
    const { row, cities } = toRow(details);
    // Also makes a repeat of the same save harmless.
    if (Object.keys(row).every((column) => row[column] === stored[column])) return;
    if (version !== stored.version) {
      const message = "Someone else changed this package while you were editing it.";
      throw conflict("stale_version", message, { version: stored.version });
    }
    await update({ ...row, version: version + 1 });
    await replaceCities(ctx, id, cities);
  });

export const setOnSale = (ctx, viewer, id, onSale) =>
  changePackage(ctx, viewer, id, (_, __, update) => update({ active: Number(onSale) }));

/** Without a file, goes back to the drawn scene. */
export function replaceCover(ctx, viewer, id, file) {
  if (file?.bytes.length > MAX_COVER_MB * 1024 * 1024) {
    throw invalidField("file", `A cover photo can be at most ${MAX_COVER_MB} MB.`);
  }
  return changePackage(ctx, viewer, id, async (ctx, { coverFileId }, update) => {
    await update({ coverFileId: file ? await storeCover(ctx, file) : null });
    if (coverFileId) await deleteFile(ctx, coverFileId);
  });
}

export async function downloadCover(ctx, id) {
  const { coverFileId } = await findPackageRow(ctx, id);
  if (!coverFileId) throw notFound("cover photo");
  return loadFile(ctx, coverFileId);
}
