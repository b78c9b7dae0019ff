// One fictional agency on a fixed day, with records made through the real API.
import { addDays } from "../../core/days.js";
import { simplePdf } from "../../server/demo/simplePdf.js";
import { sampleTravellers } from "../../server/demo/travellers.js";
import { formWith } from "../../server/testing/client.js";
import { approveAs, settledRequest } from "../../server/testing/requestSteps.js";
import { startTestServer, TEST_TIME } from "../../server/testing/testServer.js";

const HOUR_MS = 3_600_000;

const BOOKINGS = {
  thornbury: {
    order: ["Thornbury Garden Society", "Vietnam from north to south", 22, "2026-11-03"],
    bookedOn: "2026-08-10",
    listed: 22,
    payments: ["7723.98", "18022.62"],
    papers: ["invoice", "voucher"],
    moves: { live: "2026-11-03", completed: "2026-11-13" },
  },
  wexcombe: {
    order: ["Wexcombe Alumni Club", "Valleys and bays of the north", 18, "2027-01-04"],
    bookedOn: "2026-09-21",
    listed: 18,
    payments: ["2842.56", "6632.64"],
    papers: ["invoice", "voucher"],
    moves: { live: "2027-01-04" },
    liveNote: "Everyone is well. The coach leaves the hotel at 08:30 tomorrow.",
  },
  ferrers: {
    order: ["Ferrers family", "Saigon and the Mekong Delta", 12, "2027-03-15"],
    bookedOn: "2026-10-12",
    cancelled: true,
  },
  marlow: {
    order: ["Marlow Choral Society", "Hoi An lanterns and imperial Hue", 24, "2027-02-20"],
    bookedOn: "2026-11-18",
    listed: 21,
    payments: ["3688.56"],
    papers: ["invoice", "voucher"],
  },
  pennine: {
    order: ["Pennine Walkers", "Sapa rice terraces", 30, "2027-04-12"],
    bookedOn: "2027-01-02",
    listed: 4,
    payments: ["2000.00"],
    papers: ["invoice"],
  },
  kestrel: {
    order: ["Kestrel Software", "Da Nang beach incentive", 48, "2027-05-18"],
    bookedOn: "2027-01-05",
  },
};

// Title, pax, start, days, places, stars, hours since it was sent, and how far it has got.
const REQUESTS = {
  tennant: [
    "Tennant & Vale retreat",
    16,
    "2027-06-07",
    5,
    ["Hoi An", "Da Nang"],
    5,
    90,
    "accepted",
  ],
  copperPan: [
    "Copper Pan food tour",
    20,
    "2027-09-13",
    8,
    ["Hanoi", "Hue", "Hoi An"],
    4,
    50,
    "ready",
  ],
  ashgrove: ["Ashgrove School", 36, "2027-07-12", 6, ["Hanoi", "Ninh Binh"], 3, 30, "cancelled"],
  dentists: [
    "Northern Dentists congress",
    60,
    "2027-10-18",
    4,
    ["Ho Chi Minh City"],
    5,
    5,
    "review",
  ],
};

const PAPER = simplePdf({ title: "Sample", subtitle: "Fictional", rows: [], footer: "" });

/** Signs in afresh at each time, since a session would not last from one to the next. */
async function travelTo(server, time) {
  server.setTime(time);
  return { agent: await server.as("gold"), ops: await server.as("ops") };
}

async function makeBooking(server, packages, story) {
  const { order, bookedOn, listed = 0, payments = [], papers = [], moves = {}, liveNote } = story;
  const [leadName, title, pax, startDate] = order;
  const { agent, ops } = await travelTo(server, `${bookedOn}T03:00:00Z`);
  const packageId = packages.find((offered) => offered.title === title).id;
  const { id } = await agent.post("/bookings", { packageId, pax, startDate, leadName });
  const path = `/bookings/${id}`;
  for (const amount of payments) await ops.post(`${path}/deposits`, { amount });
  for (const kind of papers)
    await ops.post(`${path}/documents`, formWith(PAPER, "a.pdf", { kind }));
  for (const person of sampleTravellers(listed, "GB")) await agent.post(`${path}/manifest`, person);
  if (story.cancelled) await agent.post(`${path}/cancel`, {});
  for (const [status, day] of Object.entries(moves)) {
    const later = await travelTo(server, `${day}T03:00:00Z`);
    await later.ops.post(`${path}/live`, { status, liveNote });
  }
  return id;
}

async function makeRequest(server, story) {
  const [title, pax, startDate, days, destinations, hotelTier, age, stage] = story;
  const { agent, ops } = await travelTo(server, Date.parse(TEST_TIME) - age * HOUR_MS);
  const endDate = addDays(startDate, days - 1);
  const brief = { title, pax, startDate, endDate, destinations, hotelTier };
  const { id } = await agent.post("/rfqs", brief);
  await settledRequest(agent, id);
  if (stage === "cancelled") await agent.post(`/rfqs/${id}/cancel`, {});
  if (stage === "ready" || stage === "accepted") await approveAs(ops, id);
  if (stage === "accepted") {
    await agent.post(`/rfqs/${id}/accept`, { version: 1, leadName: "Oliver Tennant" });
  }
  return id;
}

/** `records` holds, by name, each booking and request as the agency's own screens get it. */
export async function buildWorld() {
  const server = await startTestServer(null);
  const packages = (await (await server.as("gold")).get("/packages?limit=100")).items;
  const ids = {};
  for (const [name, story] of Object.entries(BOOKINGS)) {
    ids[name] = await makeBooking(server, packages, story);
  }
  for (const [name, story] of Object.entries(REQUESTS))
    ids[name] = await makeRequest(server, story);

  const { agent } = await travelTo(server, TEST_TIME);
  const records = {};
  for (const name of Object.keys(BOOKINGS))
    records[name] = await agent.get(`/bookings/${ids[name]}`);
  for (const name of Object.keys(REQUESTS)) {
    const request = await agent.get(`/rfqs/${ids[name]}`);
    const proposal = request.version && (await agent.get(`/rfqs/${request.id}/proposal`));
    records[name] = { ...proposal, ...proposal?.costing, ...request };
    if (!request.bookingId) continue;
    records[`${name}Booking`] = await agent.get(`/bookings/${request.bookingId}`);
  }
  return {
    server,
    agent,
    records,
    packages: await Promise.all(packages.map(({ id }) => agent.get(`/packages/${id}`))),
    profile: await agent.get("/me"),
    standing: await agent.get("/me/standing"),
  };
}
