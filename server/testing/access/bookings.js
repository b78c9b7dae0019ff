import { sampleBooking, sampleOrder } from "../bookingSteps.js";

export const cases = {
  "POST /bookings": {
    for: "partner",
    shared: true,
    make: async ({ server, owner }) => ({ body: await sampleOrder(server, owner) }),
  },
  "GET /bookings": {
    for: "any",
    make: async ({ server, owner }) => ({ secret: (await sampleBooking(server, owner)).id }),
  },
  "GET /bookings/:id": {
    for: "any",
    make: async ({ server, owner }) => ({
      path: `/bookings/${(await sampleBooking(server, owner)).id}`,
    }),
  },
};
