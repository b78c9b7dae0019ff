import { Server } from "socket.io";
import { EVENTS } from "../core/events.js";
import { getPartner } from "./accounts/partners.js";
import { ACCESS_ENDED, authenticate, findEndedSessions } from "./accounts/sessions.js";
import { socketEvents } from "./features.js";
import { parseOrRefuse, tooMany } from "./platform/errors.js";
import { asRefusal, refusalBody } from "./platform/failures.js";
import { MAX_BODY_BYTES } from "./platform/routing.js";
import { EVERY_MINUTE, repeat } from "./platform/schedule.js";

const MAX_EVENTS_A_MINUTE = 300;

const roomsOf = ({ id, partnerId, sessionId }) => [
  "everyone",
  `user:${id}`,
  `session:${sessionId}`,
  partnerId ? `partner:${partnerId}` : "ops",
];

/**
 * An audience is `{ partnerId, opsOnly? }`, `{ userId }`, `{ allOps }` or `{ everyone }`. The
 * manager is looked up each time, so a reassignment takes effect on sockets that are open.
 */
async function roomsFor(ctx, { partnerId, opsOnly, userId, allOps, everyone }) {
  if (everyone) return "everyone";
  if (allOps) return "ops";
  if (userId) return `user:${userId}`;
  const { managerId } = await getPartner(ctx, partnerId);
  return [`user:${managerId}`, ...(opsOnly ? [] : [`partner:${partnerId}`])];
}

function relayNews(io, ctx) {
  for (const event of Object.values(EVENTS)) {
    ctx.bus.on(event, async (payload, audience) => {
      io.to(await roomsFor(ctx, audience)).emit(event, payload);
    });
  }
  ctx.bus.on(ACCESS_ENDED, ({ userId, sessionId }) => {
    io.in(userId ? `user:${userId}` : `session:${sessionId}`).disconnectSockets(true);
  });
}

/** `ACCESS_ENDED` misses a socket that is just connecting, and can be lost between processes. */
async function dropEnded(ctx, sockets) {
  const sessionOf = (socket) => socket.data.viewer.sessionId;
  const ended = await findEndedSessions(ctx, sockets.map(sessionOf));
  for (const socket of sockets) if (ended.has(sessionOf(socket))) socket.disconnect(true);
}

/** `sent` counts this minute's events by user, so that reconnecting earns no more. */
function answerEvent(ctx, socket, sent, { body, handle }) {
  const answer = async (payload) => {
    const { id } = socket.data.viewer;
    sent.set(id, (sent.get(id) ?? 0) + 1);
    if (!ctx.config.demo && sent.get(id) > MAX_EVENTS_A_MINUTE) {
      throw tooMany("Too many messages. Try again in a minute.");
    }
    const viewer = await authenticate(ctx, socket.handshake.auth.token);
    return handle(ctx, { viewer, body: parseOrRefuse(body, payload) });
  };
  return (...args) => {
    const acknowledge = typeof args.at(-1) === "function" ? args.pop() : () => {};
    const refuse = (error) => acknowledge({ error: refusalBody(asRefusal(error, ctx.log)) });
    ctx.bus.inBackground(() => answer(args[0] ?? {}).then(acknowledge, refuse));
  };
}

async function admit(ctx, socket) {
  socket.data.viewer = await authenticate(ctx, socket.handshake.auth.token);
}

/** Adds Socket.IO to the HTTP server, and returns the function that closes its connections. */
export async function attachSocket(httpServer, ctx) {
  const io = new Server(httpServer, { serveClient: false, maxHttpBufferSize: MAX_BODY_BYTES });
  if (ctx.pool) {
    const { createAdapter } = await import("@socket.io/postgres-adapter");
    const errorHandler = (err) => ctx.log.warn({ err }, "An event did not reach other processes");
    io.adapter(createAdapter(ctx.pool, { errorHandler }));
  }
  io.use((socket, next) =>
    admit(ctx, socket).then(next, (error) => {
      const data = refusalBody(asRefusal(error, ctx.log));
      next(Object.assign(new Error(data.message), { data }));
    }),
  );
  const sent = new Map();
  io.on("connection", (socket) => {
    socket.join(roomsOf(socket.data.viewer));
    ctx.bus.inBackground(() => dropEnded(ctx, [socket]));
    for (const definition of socketEvents) {
      socket.on(definition.event, answerEvent(ctx, socket, sent, definition));
    }
  });
  relayNews(io, ctx);

  function sweep() {
    sent.clear();
    return dropEnded(ctx, [...io.sockets.sockets.values()]);
  }
  const stopSweeping = repeat(ctx, EVERY_MINUTE, sweep);
  return {
    sweep,
    disconnectAll() {
      stopSweeping();
      io.engine.close();
    },
    async close() {
      // The pool serves in order, so this lets events that are still queued go out first.
      await ctx.pool?.query("select 1").catch(() => {});
      await io.sockets.adapter.close();
    },
  };
}
