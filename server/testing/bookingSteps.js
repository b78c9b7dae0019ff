import { startTestServer } from "./testServer.js";

/** An order for the sample package that costs 500.00 a traveller and lasts five days. */
export async function sampleOrder(server, client, overrides) {
  const { items } = await client.get("/packages?limit=100");
  return {
    packageId: items.find(({ pricePerPax }) => pricePerPax === "500.00").id,
    pax: 10,
    startDate: await server.dayFromNow(30),
    leadName: "Ada Brightwell",
    ...overrides,
  };
}

export const sampleBooking = async (server, client, overrides) =>
  client.post("/bookings", await sampleOrder(server, client, overrides));

/** A different fictional person for each number. */
export const sampleTraveller = (number, overrides) => ({
  fullName: `Traveller Number ${number}`,
  passportNo: `ZX${String(number).padStart(7, "0")}`,
  nationality: "GB",
  dob: "1980-03-14",
  roomType: "twin",
  ...overrides,
});

/** A server with one booking of the gold agency: 10 pax, net 4,700.00, deposit 1,410.00. */
export async function startWithBooking(t, overrides, options) {
  const server = await startTestServer(t, options);
  const [gold, ops] = [await server.as("gold"), await server.as("ops")];
  const booking = await sampleBooking(server, gold, overrides);
  return { server, gold, ops, booking, path: `/bookings/${booking.id}` };
}
