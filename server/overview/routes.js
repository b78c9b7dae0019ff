import { z } from "zod";
import { bookingCardAnswer } from "../bookings/answers.js";
import { listBookings, sumYearToDate } from "../bookings/listing.js";
import { threadAnswer } from "../chat/answers.js";
import { listThreads } from "../chat/threads.js";
import { packageCardAnswer } from "../packages/answers.js";
import { listPackages } from "../packages/listing.js";
import { requestCardAnswer } from "../requests/answers.js";
import { listRequests } from "../requests/listing.js";

const itemsOf = async (page) => (await page).items;

async function getHome(ctx, viewer) {
  const requests = await itemsOf(listRequests(ctx, viewer, { inProgress: true, limit: 5 }));
  const anyRequests = requests.length
    ? requests
    : await itemsOf(listRequests(ctx, viewer, { limit: 1 }));
  return {
    requests,
    hasRequests: anyRequests.length > 0,
    tours: await itemsOf(listBookings(ctx, viewer, { segment: "upcoming", limit: 3 })),
    unreadThreads: await itemsOf(listThreads(ctx, viewer, { unread: true, limit: 5 })),
    packages: await itemsOf(listPackages(ctx, viewer, { limit: 8 })),
  };
}

const getStanding = async (ctx, viewer) => ({
  yearToDate: await sumYearToDate(ctx, viewer),
  recentBookings: await itemsOf(listBookings(ctx, viewer, { limit: 3 })),
});

export const overviewRoutes = [
  {
    route: "GET /home",
    access: "partner",
    summary: "All that Home shows, in one answer",
    answer: z.object({
      requests: z.array(requestCardAnswer),
      hasRequests: z.boolean(),
      tours: z.array(bookingCardAnswer),
      unreadThreads: z.array(threadAnswer),
      packages: z.array(packageCardAnswer),
    }),
    handle: (ctx, { viewer }) => getHome(ctx, viewer),
  },
  {
    route: "GET /me/standing",
    access: "partner",
    summary: "Year-to-date figures without cancelled bookings, and the latest bookings",
    answer: z.object({
      yearToDate: z.object({
        year: z.number(),
        pax: z.number(),
        value: z.string(),
        bookings: z.number(),
      }),
      recentBookings: z.array(bookingCardAnswer),
    }),
    handle: (ctx, { viewer }) => getStanding(ctx, viewer),
  },
];
