import { z } from "zod";
import { SEGMENTS } from "../../core/bookingStatuses.js";
import { bookingFields } from "../../core/schemas/booking.js";
import { pageOf, pageQuery } from "../platform/paging.js";
import { bookingAnswer, bookingCardAnswer } from "./answers.js";
import { listBookings } from "./listing.js";
import { bookPackage } from "./packageOrders.js";
import { getBooking } from "./records.js";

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
    handle: (ctx, { viewer, query }) => listBookings(ctx, viewer, query),
  },
  {
    route: "GET /bookings/:id",
    access: "any",
    summary: "One booking",
    answer: bookingAnswer,
    handle: (ctx, { viewer, params }) => getBooking(ctx, viewer, params.id),
  },
];
