import { z } from "zod";
import {
  importAnswersSchema,
  travellerEditSchema,
  travellerFields,
} from "../../../core/schemas/traveller.js";
import { pageOf, pageQuery } from "../../platform/paging.js";
import { exportManifest } from "./exporting.js";
import { importManifest, previewImport } from "./importing.js";
import {
  addTraveller,
  editTraveller,
  listTravellers,
  removeTraveller,
  revealPassport,
} from "./travellers.js";

const text = z.string();
const numbers = z.array(z.number());

const person = z.object({
  fullName: text,
  passportNo: text.nullable(),
  nationality: text.nullable(),
  dob: text.nullable(),
  roomType: text.nullable(),
});

const travellerAnswer = person.extend({ id: text, bookingId: text, version: z.number() });

const previewAnswer = z.object({
  travellers: z.array(person),
  outcomes: z.array(z.object({ row: z.number(), verdict: text, changed: z.array(text) })),
  skippedRows: numbers,
  skippedSheets: z.array(text),
  questions: z.array(
    z.object({ code: text, message: text, rows: numbers, answer: text.optional() }),
  ),
});

export const manifestRoutes = [
  {
    route: "GET /bookings/:id/manifest",
    access: "any",
    summary: "The travellers in the order of entry, with passport numbers masked",
    query: pageQuery,
    answer: pageOf(travellerAnswer),
    handle: (ctx, { viewer, params, query }) => listTravellers(ctx, viewer, params.id, query),
  },
  {
    route: "POST /bookings/:id/manifest",
    access: "any",
    summary: "Add a traveller; 409 when every place is taken",
    body: travellerFields,
    answer: travellerAnswer,
    status: 201,
    handle: (ctx, { viewer, params, body, key }) => addTraveller(ctx, viewer, params.id, body, key),
  },
  {
    route: "PATCH /bookings/:id/manifest/:travellerId",
    access: "any",
    summary: "Change the fields sent; 409 if `version` is no longer the newest",
    body: travellerEditSchema,
    answer: travellerAnswer,
    handle: (ctx, { viewer, params, body }) =>
      editTraveller(ctx, viewer, params.id, params.travellerId, body),
  },
  {
    route: "DELETE /bookings/:id/manifest/:travellerId",
    access: "any",
    summary: "Remove a traveller",
    handle: (ctx, { viewer, params }) =>
      removeTraveller(ctx, viewer, params.id, params.travellerId),
  },
  {
    route: "POST /bookings/:id/manifest/:travellerId/passport",
    access: "any",
    summary: "Show one passport number in full, and log who asked",
    answer: z.object({ passportNo: text.nullable() }),
    handle: (ctx, { viewer, params }) => revealPassport(ctx, viewer, params.id, params.travellerId),
  },
  {
    route: "GET /bookings/:id/manifest/export",
    access: "any",
    summary: "The manifest as CSV with passport numbers in full, and log who asked",
    download: true,
    handle: (ctx, { viewer, params }) => exportManifest(ctx, viewer, params.id),
  },
  {
    route: "POST /bookings/:id/manifest/preview",
    access: "any",
    summary:
      "Read a CSV or xlsx list, storing nothing; a question's `answer` names the form field that settles it",
    upload: true,
    body: importAnswersSchema,
    answer: previewAnswer,
    handle: (ctx, { viewer, params, body, file }) =>
      previewImport(ctx, viewer, params.id, { ...body, bytes: file.bytes }),
  },
  {
    route: "POST /bookings/:id/manifest/import",
    access: "any",
    summary: "Import a list whose preview has no questions left, whole or not at all",
    upload: true,
    body: importAnswersSchema,
    answer: z.object({ added: z.number(), updated: z.number(), unchanged: z.number() }),
    handle: (ctx, { viewer, params, body, file }) =>
      importManifest(ctx, viewer, params.id, { ...body, bytes: file.bytes }),
  },
];
