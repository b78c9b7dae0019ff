import { sampleBooking, sampleOrder, sampleTraveller } from "../bookingSteps.js";
import { formWith } from "../client.js";
import { TINY_PNG } from "../sampleFiles.js";

const voucher = () => formWith(TINY_PNG, "voucher.png", { kind: "voucher" });
const list = () => formWith("Name,Nationality,Room\nAda Brightwell,GB,Single\n", "list.csv");

const addDeposit = async ({ manager }, path) => {
  await manager.post(`${path}/deposits`, { amount: "100.00" });
  return (await manager.get(path)).deposits[0];
};
const addDocument = ({ manager }, path) => manager.post(`${path}/documents`, voucher());
const addTraveller = ({ owner }, path) => owner.post(`${path}/manifest`, sampleTraveller(1));

/** A call under a new booking. `addPart` makes the record whose id stands for the * in `tail`. */
const onBooking = (role, tail, { body, addPart } = {}) => ({
  for: role,
  async make(parties) {
    const path = `/bookings/${(await sampleBooking(parties.server, parties.owner)).id}`;
    const part = await addPart?.(parties, path);
    return { path: path + tail.replace("*", part?.id), body };
  },
});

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
  "GET /bookings/:id": onBooking("any", ""),
  "POST /bookings/:id/cancel": onBooking("any", "/cancel"),
  "POST /bookings/:id/deposits": onBooking("ops", "/deposits", { body: { amount: "100.00" } }),
  "POST /bookings/:id/deposits/:depositId/reverse": onBooking("ops", "/deposits/*/reverse", {
    addPart: addDeposit,
  }),
  "POST /bookings/:id/live": onBooking("ops", "/live", { body: { liveNote: "Coach at 08:00" } }),
  "POST /bookings/:id/pax": onBooking("ops", "/pax", { body: { pax: 12 } }),
  "POST /bookings/:id/documents": onBooking("ops", "/documents", { body: voucher() }),
  "GET /bookings/:id/documents/:documentId": onBooking("any", "/documents/*", {
    addPart: addDocument,
  }),
  "DELETE /bookings/:id/documents/:documentId": onBooking("ops", "/documents/*", {
    addPart: addDocument,
  }),
  "GET /bookings/:id/manifest": onBooking("any", "/manifest"),
  "POST /bookings/:id/manifest": onBooking("any", "/manifest", { body: sampleTraveller(1) }),
  "PATCH /bookings/:id/manifest/:travellerId": onBooking("any", "/manifest/*", {
    addPart: addTraveller,
    body: { version: 1, roomType: "single" },
  }),
  "DELETE /bookings/:id/manifest/:travellerId": onBooking("any", "/manifest/*", {
    addPart: addTraveller,
  }),
  "POST /bookings/:id/manifest/:travellerId/passport": onBooking("any", "/manifest/*/passport", {
    addPart: addTraveller,
  }),
  "GET /bookings/:id/manifest/export": onBooking("any", "/manifest/export"),
  "POST /bookings/:id/manifest/preview": onBooking("any", "/manifest/preview", { body: list() }),
  "POST /bookings/:id/manifest/import": onBooking("any", "/manifest/import", { body: list() }),
};
