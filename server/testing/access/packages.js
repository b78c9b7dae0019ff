import { formWith } from "../client.js";
import { TINY_PNG } from "../sampleFiles.js";
import { samplePackage } from "../samplePackage.js";

const photo = () => formWith(TINY_PNG, "cover.png");

/** Packages belong to the operator, so every agency and every manager shares them. */
const onPackage = (role, tail = "", makeBody) => ({
  for: role,
  shared: true,
  async make({ manager }) {
    const { id } = await manager.post("/packages", samplePackage());
    if (tail === "/cover") await manager.post(`/packages/${id}/cover`, photo());
    return { path: `/packages/${id}${tail}`, body: makeBody?.() };
  },
});

export const cases = {
  "GET /packages": { for: "any", shared: true },
  "GET /packages/cities": { for: "any", shared: true },
  "GET /packages/:id": onPackage("any"),
  "GET /packages/:id/cover": onPackage("any", "/cover"),
  "POST /packages": { for: "ops", shared: true, make: () => ({ body: samplePackage() }) },
  "PUT /packages/:id": onPackage("ops", "", () => samplePackage({ title: "New", version: 1 })),
  "POST /packages/:id/copy": onPackage("ops", "/copy"),
  "POST /packages/:id/retire": onPackage("ops", "/retire"),
  "POST /packages/:id/restore": onPackage("ops", "/restore"),
  "POST /packages/:id/cover": onPackage("ops", "/cover", photo),
  "DELETE /packages/:id/cover": onPackage("ops", "/cover"),
};
