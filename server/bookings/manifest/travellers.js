import { birthProblem } from "../../../core/schemas/traveller.js";
import { getToday } from "../../accounts/operator.js";
import { conflict, invalidField } from "../../platform/errors.js";
import { readPage } from "../../platform/paging.js";
import { createOnce, transact } from "../../platform/transact.js";
import {
  announceChange,
  findPart,
  lockBooking,
  logAction,
  partOf,
  requireOpen,
  updateBooking,
} from "../changes.js";
import { findBookingRow } from "../records.js";
import { readCountry } from "./reading/countries.js";
import { isSamePerson } from "./samePerson.js";

const SIGNS_SHOWN = 3;

const masked = (row) => ({
  ...row,
  passportNo: row.passportNo && `••••••${row.passportNo.slice(-SIGNS_SHOWN)}`,
});

const travellersOf = (ctx, booking) =>
  ctx.db.selectFrom("travellers").selectAll().where("bookingId", "=", booking.id);

/** With passport numbers in full, in the order of entry. */
export const loadManifest = (ctx, booking) => travellersOf(ctx, booking).orderBy("id").execute();

const findTraveller = (ctx, booking, id) =>
  findPart(ctx, booking, { table: "travellers", id, what: "traveller" });

export async function lockManifest(ctx, viewer, bookingId) {
  const booking = await lockBooking(ctx, viewer, bookingId);
  requireOpen(booking, "its manifest cannot change");
  return booking;
}

export function capMessage({ pax, travellerCount }, adding) {
  const free = pax - travellerCount;
  if (adding <= free) return undefined;
  const state =
    free === 0
      ? `All ${pax} places are taken.`
      : `This adds ${adding} travellers, but there is room for ${free} more of the ${pax} booked.`;
  return `${state} Ask your account manager to change the pax.`;
}

async function recount(ctx, booking, difference) {
  await updateBooking(ctx, booking, { travellerCount: booking.travellerCount + difference });
  announceChange(ctx, booking, "manifest");
}

/** `booking` comes from `lockManifest`, so the count cannot move under the check. */
export async function insertTravellers(ctx, booking, travellers) {
  const overCap = capMessage(booking, travellers.length);
  if (overCap) throw conflict("manifest_full", overCap);
  const rows = travellers.map((traveller) => ({ ...partOf(ctx, booking), ...traveller }));
  await ctx.db.insertInto("travellers").values(rows).execute();
  await recount(ctx, booking, travellers.length);
}

export function requireCountry(text) {
  const code = readCountry(text);
  if (code) return code;
  throw invalidField("nationality", "Enter a country's name or code, such as Germany or DE.");
}

/** The traveller as it will be stored, unless a field is wrong or they are listed already. */
async function vet(ctx, booking, entered, stored) {
  const traveller = { ...entered, nationality: requireCountry(entered.nationality) };
  const problem = birthProblem(traveller.dob, await getToday(ctx));
  if (problem) throw invalidField("dob", problem);
  const others = (await loadManifest(ctx, booking)).filter(({ id }) => id !== traveller.id);
  const holder = others.find(({ passportNo }) => passportNo && passportNo === traveller.passportNo);
  if (holder) throw invalidField("passportNo", `${holder.fullName} already has this number.`);
  // Namesakes whom an import was told to keep apart can still be edited.
  const wasNamesake = (other) => stored && isSamePerson(other, stored);
  if (others.some((other) => isSamePerson(other, traveller) && !wasNamesake(other))) {
    throw invalidField(
      "fullName",
      "This name is on the manifest already. For a namesake, give both a date of birth or a passport number.",
    );
  }
  return traveller;
}

export async function listTravellers(ctx, viewer, bookingId, page) {
  const booking = await findBookingRow(ctx, viewer, bookingId);
  return readPage(travellersOf(ctx, booking), page, { keys: ["id"], present: masked });
}

export async function addTraveller(ctx, viewer, bookingId, fields, key) {
  const creation = { key, action: "traveller", input: [bookingId, fields] };
  const id = await createOnce(ctx, viewer, creation, async (ctx, id) => {
    const booking = await lockManifest(ctx, viewer, bookingId);
    await insertTravellers(ctx, booking, [await vet(ctx, booking, { ...fields, id })]);
  });
  return masked(await findTraveller(ctx, await findBookingRow(ctx, viewer, bookingId), id));
}

export const editTraveller = (ctx, viewer, bookingId, id, { version, ...changes }) =>
  transact(ctx, async (ctx) => {
    const booking = await lockManifest(ctx, viewer, bookingId);
    const stored = await findTraveller(ctx, booking, id);
    if (stored.version !== version) {
      throw conflict("stale_version", "Someone else has just changed this traveller.");
    }
    const edited = { ...stored, ...changes, version: version + 1 };
    const traveller = await vet(ctx, booking, edited, stored);
    await ctx.db.updateTable("travellers").set(traveller).where("id", "=", id).execute();
    announceChange(ctx, booking, "manifest");
    return masked(traveller);
  });

export const removeTraveller = (ctx, viewer, bookingId, id) =>
  transact(ctx, async (ctx) => {
    const booking = await lockManifest(ctx, viewer, bookingId);
    await findTraveller(ctx, booking, id);
    await ctx.db.deleteFrom("travellers").where("id", "=", id).execute();
    await recount(ctx, booking, -1);
  });

export async function revealPassport(ctx, viewer, bookingId, id) {
  const booking = await findBookingRow(ctx, viewer, bookingId);
  const { fullName, passportNo } = await findTraveller(ctx, booking, id);
  await logAction(ctx, booking, viewer, "revealPassport", { fullName });
  return { passportNo };
}
