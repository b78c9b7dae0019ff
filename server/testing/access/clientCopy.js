import { readyRequest } from "../requestSteps.js";
import { samplePackage } from "../samplePackage.js";

const casesFor = (copy) => ({
  [`GET /rfqs/:id/${copy}`]: {
    for: "partner",
    async make({ server, owner }) {
      const { id } = await readyRequest(server, owner);
      return { path: `/rfqs/${id}/${copy}` };
    },
  },
  [`GET /packages/:id/${copy}`]: {
    for: "partner",
    shared: true,
    async make({ manager }) {
      const { id } = await manager.post("/packages", samplePackage());
      return { path: `/packages/${id}/${copy}?pax=20` };
    },
  },
});

export const cases = { ...casesFor("client-copy"), ...casesFor("own-copy") };
