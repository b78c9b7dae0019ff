// Each file in access/ says, for its routes, who may call them and how to make a valid call.
import { readdirSync } from "node:fs";

const folder = new URL("./access/", import.meta.url);
const tables = await Promise.all(readdirSync(folder).map((file) => import(folder + file)));

/**
 * `{ for, shared?, make? }` by route. `make({ server, owner, manager })` sets up a record of the
 * gold agency and returns `{ path?, body?, secret? }`. Outsiders get 404, unless the route is
 * `shared` by all, or has a `secret`: then they get an answer that lacks it.
 */
export const accessTable = Object.assign({}, ...tables.map(({ cases }) => cases));

export async function makeCall(server, route) {
  const [method, path] = route.split(" ");
  const parties = { server, owner: await server.as("gold"), manager: await server.as("ops") };
  return { method, path, ...(await accessTable[route].make?.(parties)) };
}

const SOCKET_STATUS = { invalid: 400, signed_out: 401, not_found: 404, too_many: 429 };

/** Sends over HTTP or the socket, and gives `{ status, body }` for either. */
export async function sendCall(client, { method, path, body }) {
  if (method !== "SOCKET") return client.send(method, path, body);
  const socket = await client.connect().catch((error) => error);
  const answer =
    socket instanceof Error ? { error: socket.data } : await socket.emitWithAck(path, body);
  socket.close?.();
  return { status: answer.error ? (SOCKET_STATUS[answer.error.code] ?? 500) : 200, body: answer };
}
