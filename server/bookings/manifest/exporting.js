import { TABLE_FORMATS, writeTableFile } from "../../platform/tableFiles/index.js";
import { logAction } from "../changes.js";
import { findBookingRow } from "../records.js";
import { countryName } from "./reading/countries.js";
import { loadManifest } from "./travellers.js";

const HEADER = ["No.", "Full name", "Passport number", "Nationality", "Date of birth", "Room type"];

/** A rooming list for hotels, with passport numbers in full. Import reads it back unchanged. */
export async function exportManifest(ctx, viewer, bookingId) {
  const booking = await findBookingRow(ctx, viewer, bookingId);
  const rows = (await loadManifest(ctx, booking)).map((traveller, index) => [
    index + 1,
    traveller.fullName,
    traveller.passportNo,
    countryName(traveller.nationality),
    traveller.dob,
    traveller.roomType,
  ]);
  await logAction(ctx, booking, viewer, "exportManifest");
  return {
    name: `${booking.reference}-manifest.csv`,
    mimeType: TABLE_FORMATS.csv,
    bytes: await writeTableFile("csv", [{ header: HEADER, rows }]),
  };
}
