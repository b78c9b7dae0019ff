import { claimDatabase } from "./accounts/operator.js";
import { buildApp } from "./app.js";
import { backgroundWork } from "./features.js";
import { closeContext } from "./platform/context.js";
import { transact } from "./platform/transact.js";
import { attachSocket } from "./socket.js";

/** One transaction, so a first run that is interrupted starts again from nothing. */
export const prepareDatabase = (ctx, seed) =>
  transact(ctx, async (ctx) => {
    if (await claimDatabase(ctx)) await seed?.(ctx);
  });

function explainListenFailure({ code, message }, { host, port }) {
  if (code === "EADDRINUSE")
    return `Port ${port} is taken. Stop what uses it, or choose another PORT.`;
  if (code === "EACCES") return `This user may not listen on port ${port}. Choose another PORT.`;
  return `Cannot listen on ${host}. HOST must be an address of this machine (${message}).`;
}

/** Listens and starts the background work. `stop` lets running work finish, then closes all. */
export async function launch(ctx) {
  const app = await buildApp(ctx);
  const socket = await attachSocket(app.server, ctx);
  const stoppers = [];
  for (const start of backgroundWork) stoppers.push(await start(ctx));

  async function stop() {
    socket.disconnectAll();
    await app.close();
    await Promise.all(stoppers.map((stopWork) => stopWork?.()));
    await ctx.bus.settled();
    await socket.close();
    await closeContext(ctx);
  }

  const { host, port } = ctx.config;
  await app.listen({ host, port }).catch(async (error) => {
    await stop();
    throw new Error(explainListenFailure(error, ctx.config));
  });
  const shownHost = host.includes(":") ? `[${host}]` : host;
  return { app, socket, stop, url: `http://${shownHost}:${app.server.address().port}` };
}
