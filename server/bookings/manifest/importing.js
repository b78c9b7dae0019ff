import { getToday } from "../../accounts/operator.js";
import { conflict, invalidField } from "../../platform/errors.js";
import { transact } from "../../platform/transact.js";
import { announceChange, logAction } from "../changes.js";
import { findBookingRow } from "../records.js";
import { readUploadedManifest } from "./reading/file.js";
import { mentionsOneOf } from "./reading/names.js";
import { askAbout } from "./reading/questions.js";
import { matchRepeats } from "./repeats.js";
import {
  capMessage,
  insertTravellers,
  loadManifest,
  lockManifest,
  requireCountry,
} from "./travellers.js";

const MATCH_FAULTS = {
  clash: "passport_clash",
  contradiction: "listed_twice",
  tied: "several_namesakes",
  unsure: "namesakes",
};

const NEEDED = [
  { field: "nationality", missing: "missing_nationality", unread: "unknown_nationality" },
  { field: "roomType", missing: "missing_room", unread: "unknown_room" },
];

async function readFile(ctx, { bytes, dateOrder, namesakes, roomType, nationality }) {
  const fillers = { roomType, nationality: nationality && requireCountry(nationality) };
  const today = await getToday(ctx);
  return { ...(await readUploadedManifest(ctx, bytes, { today, dateOrder })), fillers, namesakes };
}

/** What importing would do to this manifest, and the questions that hold it back. */
async function planImport(ctx, booking, { entries, fillers, namesakes, dateQuestion, ...file }) {
  const manifest = await loadManifest(ctx, booking);
  const matches = matchRepeats(manifest, entries, namesakes);
  const isListed = mentionsOneOf(manifest.map(({ fullName }) => fullName));
  const faults = file.faults.filter(
    ({ code, text }) => code !== "unlisted_companion" || !isListed(text),
  );
  const rows = entries.map(({ row, traveller }, index) => {
    const { verdict, listed, changes } = matches[index];
    if (MATCH_FAULTS[verdict])
      faults.push({ code: MATCH_FAULTS[verdict], row, text: listed.fullName });
    const filled = { ...traveller };
    // Someone who is listed already keeps whatever the file leaves out.
    for (const { field, missing, unread } of verdict === "new" ? NEEDED : []) {
      if (filled[field] || faults.some((fault) => fault.row === row && fault.code === unread))
        continue;
      filled[field] = fillers[field] ?? null;
      if (!filled[field]) faults.push({ code: missing, row });
    }
    return { row, verdict, traveller: filled, listed, changes };
  });

  const added = rows.filter(({ verdict }) => verdict === "new");
  const overCap = capMessage(booking, added.length);
  const questions = [
    dateQuestion,
    ...askAbout(faults),
    overCap && { code: "manifest_full", message: overCap, rows: [] },
  ].filter(Boolean);
  return { rows, added, updated: rows.filter(({ verdict }) => verdict === "update"), questions };
}

export async function previewImport(ctx, viewer, bookingId, upload) {
  const booking = await findBookingRow(ctx, viewer, bookingId);
  const file = await readFile(ctx, upload);
  const { rows, questions } = await planImport(ctx, booking, file);
  return {
    travellers: rows.map(({ traveller }) => traveller),
    outcomes: rows.map(({ row, verdict, changes = {} }) => ({
      row,
      verdict,
      changed: Object.keys(changes),
    })),
    skippedRows: file.skippedRows,
    skippedSheets: file.skippedSheets,
    questions,
  };
}

/** All of the file or none of it. Sending it again changes nothing. */
export async function importManifest(ctx, viewer, bookingId, upload) {
  await findBookingRow(ctx, viewer, bookingId);
  const file = await readFile(ctx, upload);
  return transact(ctx, async (ctx) => {
    const booking = await lockManifest(ctx, viewer, bookingId);
    const { rows, added, updated, questions } = await planImport(ctx, booking, file);
    const [question] = questions;
    if (question?.code === "manifest_full") throw conflict(question.code, question.message);
    if (question) throw invalidField("file", question.message);

    if (added.length > 0)
      await insertTravellers(
        ctx,
        booking,
        added.map(({ traveller }) => traveller),
      );
    for (const { listed, changes } of updated) {
      const columns = { ...changes, version: listed.version + 1 };
      await ctx.db.updateTable("travellers").set(columns).where("id", "=", listed.id).execute();
    }
    const counts = { added: added.length, updated: updated.length };
    const unchanged = rows.length - added.length - updated.length;
    if (unchanged < rows.length) await logAction(ctx, booking, viewer, "importManifest", counts);
    if (updated.length > 0) announceChange(ctx, booking, "manifest");
    return { ...counts, unchanged };
  });
}
