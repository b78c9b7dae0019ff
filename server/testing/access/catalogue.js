import { randomUUID } from "node:crypto";
import { formWith } from "../client.js";

const season = () => ({ name: randomUUID(), from: "05-01", to: "05-31" });
const upload = () => ({ body: formWith("Rule,Value\nrestHours,11\n", "thresholds.csv") });

/** The catalogue belongs to the operator, so every manager shares it. */
const forOps = (make) => ({ for: "ops", shared: true, make });

const onRow = (body) =>
  forOps(async ({ manager }) => {
    const { id } = await manager.post("/rates", { table: "seasons", values: season() });
    return { path: `/rates/${id}`, body: body?.() };
  });

export const cases = {
  "GET /places": { for: "any", shared: true },
  "GET /rates/tables": forOps(),
  "GET /rates": forOps(() => ({ path: "/rates?table=hotels" })),
  "GET /rates/:id": onRow(),
  "POST /rates": forOps(() => ({ body: { table: "seasons", values: season() } })),
  "PUT /rates/:id": onRow(() => ({ version: 1, values: season() })),
  "DELETE /rates/:id": onRow(),
  "POST /rates/import/preview": forOps(upload),
  "POST /rates/import": forOps(upload),
  "GET /rates/export": forOps(),
  "POST /rates/samples": forOps(() => ({ body: { destination: "vietnam" } })),
};
