import { z } from "zod";
import { SEGMENTS } from "../../core/bookingStatuses.js";
import { bookingFields } from "../../core/schemas/booking.js";
import {
  depositSchema,
  documentSchema,
  liveSchema,
  paxChangeSchema,
} from "../../core/schemas/bookingActions.js";
import { pageOf, pageQuery } from "../platform/paging.js";
import {
  bookingAnswer,
  bookingCardAnswer,
  bookingDetailAnswer,
  documentAnswer,
} from "./answers.js";
import { recordDeposit, reverseDeposit } from "./deposits.js";
import { getBookingDetail } from "./detail.js";
import { addDocument, downloadDocument, removeDocument } from "./documents.js";
import { listBookingsAsJson } from "./listing.js";
import { manifestRoutes } from "./manifest/routes.js";
import { bookPackage } from "./packageOrders.js";
import { changePax } from "./paxChange.js";
import { cancelBooking, setLiveStatus } from "./progress.js";

export const bookingRoutes = [
  {
    route: "POST /bookings",
    access: "partner",
    summary: "Book a package; 409 with the new `quote` if its net is no longer `expectedNet`",
    body: bookingFields,
    answer: bookingAnswer,
    status: 201,
    handle: (ctx, { viewer, body, key }) => bookPackage(ctx, viewer, body, key),
  },
  {
    route: "GET /bookings",
    access: "any",
    summary: "Bookings, newest first, or one segment by start date",
    query: pageQuery.extend({
      segment: z.enum(SEGMENTS, "Choose upcoming, live or past.").optional(),
    }),
    answer: pageOf(bookingCardAnswer),
    handle: (ctx, { viewer, query }) => listBookingsAsJson(ctx, viewer, query),
  },
  {
    route: "GET /bookings/:id",
    access: "any",
    summary: "One booking, with its day plan, payments, documents and history",
    answer: bookingDetailAnswer,
    handle: (ctx, { viewer, params }) => getBookingDetail(ctx, viewer, params.id),
  },
  {
    route: "POST /bookings/:id/cancel",
    access: "any",
    summary: "Cancel a booking that is not yet live",
    answer: bookingAnswer,
    handle: (ctx, { viewer, params }) => cancelBooking(ctx, viewer, params.id),
  },
  {
    route: "POST /bookings/:id/deposits",
    access: "ops",
    summary: "Record a payment; the booking is confirmed once its deposit is covered",
    body: depositSchema,
    answer: bookingAnswer,
    handle: (ctx, { viewer, params, body, key }) =>
      recordDeposit(ctx, viewer, params.id, body, key),
  },
  {
    route: "POST /bookings/:id/deposits/:depositId/reverse",
    access: "ops",
    summary: "Reverse a payment",
    answer: bookingAnswer,
    handle: (ctx, { viewer, params }) => reverseDeposit(ctx, viewer, params.id, params.depositId),
  },
  {
    route: "POST /bookings/:id/live",
    access: "ops",
    summary: "Set the live status, the live note or both",
    body: liveSchema,
    answer: bookingAnswer,
    handle: (ctx, { viewer, params, body }) => setLiveStatus(ctx, viewer, params.id, body),
  },
  {
    route: "POST /bookings/:id/pax",
    access: "ops",
    summary: "Change the group's size and reprice it; a custom program needs its new `netPrice`",
    body: paxChangeSchema,
    answer: bookingAnswer,
    handle: (ctx, { viewer, params, body }) => changePax(ctx, viewer, params.id, body),
  },
  {
    route: "POST /bookings/:id/documents",
    access: "ops",
    summary: "Upload a voucher or invoice, with the fields `kind`, `title` and `amount`",
    upload: true,
    body: documentSchema,
    answer: documentAnswer,
    status: 201,
    handle: (ctx, { viewer, params, body, file, key }) =>
      addDocument(ctx, viewer, params.id, { ...body, bytes: file.bytes }, key),
  },
  {
    route: "GET /bookings/:id/documents/:documentId",
    access: "any",
    summary: "Download a document",
    download: true,
    handle: (ctx, { viewer, params }) =>
      downloadDocument(ctx, viewer, params.id, params.documentId),
  },
  {
    route: "DELETE /bookings/:id/documents/:documentId",
    access: "ops",
    summary: "Remove a document",
    handle: (ctx, { viewer, params }) => removeDocument(ctx, viewer, params.id, params.documentId),
  },
  ...manifestRoutes,
];
