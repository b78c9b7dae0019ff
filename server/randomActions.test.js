// Plays seeded random actions against the server and a plain model of the rules, and compares.
import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { addDays } from "../core/days.js";
import { advanceBookings } from "./bookings/statusJob.js";
import { sampleOrder } from "./testing/bookingSteps.js";
import { readAll } from "./testing/client.js";
import { requestInReview } from "./testing/requestSteps.js";
import { startTestServer, TEST_TIME } from "./testing/testServer.js";

const PARTNERS = ["gold", "platinum", "elsewhere"];
const MANAGERS = ["ops", "ops2"];
const DISCOUNTS = { none: 0, silver: 3, gold: 6, platinum: 10 };

const toCents = (amount) => Number(amount.replace(".", ""));
const share = (cents, pct) => Math.floor((cents * pct + 50) / 100);
const pick = (list, number) => list[number % list.length];
const isOpen = ({ status }) => status === "pending_deposit" || status === "confirmed";

const sees = (world, account, { partner }) =>
  account === partner || world.managerOf[partner] === account;

function addBooking(world, partner, { id, startDate, endDate }, net) {
  world.bookings.push({ id, partner, startDate, endDate, net, paid: 0, status: "pending_deposit" });
}

function settle(world, booking) {
  if (booking.status === "pending_deposit" && booking.paid >= share(booking.net, 30)) {
    booking.status = "confirmed";
  }
  if (booking.status === "confirmed" && booking.startDate <= world.today) booking.status = "live";
  if (booking.status === "live" && booking.endDate < world.today) booking.status = "completed";
}

/** Sends the action, checks that it ends as the model says, and gives the answer if it worked. */
async function attempt(world, account, record, allowed, path, body) {
  const { status, body: answer } = await world.clients[account].send("POST", path, body);
  const told = `${account} got ${status} from ${path}: ${answer.message}`;
  if (!sees(world, account, record)) return assert.equal(status, 404, told);
  if (!allowed) return assert.ok(status === 400 || status === 409, told);
  assert.ok(status < 300, told);
  return answer;
}

// One time in four, someone other than the record's own people tries.
const partnerFor = (record, number) => (number % 4 ? record.partner : pick(PARTNERS, number));
const managerFor = (world, record, number) =>
  number % 4 ? world.managerOf[record.partner] : pick(MANAGERS, number >> 2);

const ACTIONS = {
  async book(world, a, b) {
    const [partner, pax] = [pick(PARTNERS, a), 10 + (b % 191)];
    const order = { ...world.order, pax, startDate: addDays(world.today, 1 + (a % 6)) };
    const booking = await world.clients[partner].post("/bookings", order);
    addBooking(
      world,
      partner,
      booking,
      share(50_000 * pax, 100 - DISCOUNTS[world.tierOf[partner]]),
    );
  },
  async deposit(world, a, b) {
    const booking = pick(world.bookings, a);
    const cents = share(booking.net, pick([7, 30, 45, 101], b >> 3));
    const allowed = booking.status !== "cancelled" && booking.paid + cents <= booking.net;
    const call = [`/bookings/${booking.id}/deposits`, { amount: (cents / 100).toFixed(2) }];
    if (await attempt(world, managerFor(world, booking, b), booking, allowed, ...call)) {
      booking.paid += cents;
      // A tour that is paid after its start goes live on the job's next run.
      await advanceBookings(world.server.ctx);
      settle(world, booking);
    }
  },
  async cancel(world, a, b) {
    const booking = pick(world.bookings, a);
    const call = [`/bookings/${booking.id}/cancel`, {}];
    if (await attempt(world, partnerFor(booking, b), booking, isOpen(booking), ...call)) {
      booking.status = "cancelled";
    }
  },
  async submit(world, a) {
    const partner = pick(PARTNERS, a);
    const { id } = await requestInReview(world.server, world.clients[partner]);
    world.requests.push({ id, partner, stage: "review", version: 1, approvedOn: null });
  },
  async approve(world, a, b) {
    const request = pick(world.requests, a);
    const call = [
      `/rfqs/${request.id}/approve`,
      { version: request.version, overrideReason: "Ok" },
    ];
    const allowed = request.stage === "review";
    if (await attempt(world, managerFor(world, request, b), request, allowed, ...call)) {
      Object.assign(request, { stage: "ready", approvedOn: world.today });
    }
  },
  async answer(world, a, b) {
    const request = pick(world.requests, a);
    const { id, stage, version, approvedOn } = request;
    const [verb, allowed, changes] = pick(
      [
        ["changes", stage === "ready", { stage: "review", version: version + 1 }],
        ["cancel", stage === "ready" || stage === "review", { stage: "cancelled" }],
        ...(stage === "accepted" ? [] : [0, 1]).map(() => [
          "accept",
          stage === "ready" && world.today <= addDays(approvedOn, 14),
          { stage: "accepted" },
        ]),
      ],
      b >> 3,
    );
    const account = partnerFor(request, b);
    const call = [`/rfqs/${id}/${verb}`, { version, message: "Another hotel, please" }];
    const answer = await attempt(world, account, request, allowed, ...call);
    if (!answer) return;
    Object.assign(request, changes);
    if (verb !== "accept") return;
    const { totalNet } = await world.clients[account].get(`/rfqs/${id}/proposal`);
    addBooking(world, account, answer, toCents(totalNet));
  },
  async reassign(world, a, b) {
    const [partner, manager] = [pick(PARTNERS, a), pick(MANAGERS, b)];
    const tier = pick(Object.keys(DISCOUNTS), b >> 1);
    const { partnerId } = world.server.users[partner];
    const changes = { tier, managerId: world.server.users[manager].id };
    await world.clients[world.managerOf[partner]].patch(`/partners/${partnerId}`, changes);
    world.managerOf[partner] = manager;
    world.tierOf[partner] = tier;
  },
  async nextDay(world) {
    world.today = addDays(world.today, 1);
    world.server.setTime(world.today + TEST_TIME.slice(10));
    await advanceBookings(world.server.ctx);
    world.bookings.forEach((booking) => settle(world, booking));
  },
};

async function assertAgreement(world) {
  for (const [account, client] of Object.entries(world.clients)) {
    const visible = (records) => records.filter((record) => sees(world, account, record));
    const bookings = (await readAll(client, "/bookings")).map((b) =>
      [b.id, b.status, ...[b.netPrice, b.depositDue, b.depositPaid].map(toCents)].join(),
    );
    const expected = visible(world.bookings).map(({ id, status, net, paid }) =>
      [id, status, net, share(net, 30), paid].join(),
    );
    assert.deepEqual(bookings.sort(), expected.sort(), account);
    const stages = (requests) => requests.map(({ id, stage }) => `${id} ${stage}`).sort();
    assert.deepEqual(stages(await readAll(client, "/rfqs")), stages(visible(world.requests)));
  }
}

const MIX = [...Object.keys(ACTIONS), "deposit", "deposit", "approve", "answer"];
const step = fc.tuple(fc.constantFrom(...MIX), fc.nat(), fc.nat());

for (const seed of [1, 2]) {
  test(`money, status and scope hold after each random action (seed ${seed})`, async (t) => {
    const server = await startTestServer(t);
    const world = {
      server,
      clients: {},
      today: await server.dayFromNow(0),
      managerOf: { gold: "ops", platinum: "ops", elsewhere: "ops2" },
      tierOf: { gold: "gold", platinum: "platinum", elsewhere: "silver" },
      bookings: [],
      requests: [],
    };
    for (const account of [...PARTNERS, ...MANAGERS])
      world.clients[account] = await server.as(account);
    world.order = await sampleOrder(server, world.clients.gold);

    const steps = fc.sample(step, { seed, numRuns: 150, unbiased: true });
    for (const [action, a, b] of [["book", 0, 0], ["submit", 0, 0], ...steps]) {
      await ACTIONS[action](world, a, b);
      await assertAgreement(world);
    }
    assert.ok(world.requests.some(({ stage }) => stage === "accepted"));
    assert.ok(world.bookings.some(({ status }) => status === "live" || status === "completed"));
  });
}
