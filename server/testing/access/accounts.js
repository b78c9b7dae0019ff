import { formWith } from "../client.js";
import { TINY_PNG } from "../sampleFiles.js";

let people = 0;
const person = () => ({ name: "Sam Example", email: `person${++people}@partner.example` });
const logo = () => formWith(TINY_PNG, "logo.png");
const agency = () => ({
  company: "Fir Tours",
  country: "Finland",
  contactName: "Aino",
  ...person(),
});

const ownPartner =
  (tail, body) =>
  ({ owner }) => ({ path: `/partners/${owner.user.partnerId}${tail}`, body: body?.() });

const decision =
  (verb) =>
  async ({ server }) => {
    const { id } = await server.anonymous.post("/access-requests", agency());
    return { path: `/access-requests/${id}/${verb}`, body: {} };
  };

export const cases = {
  "GET /health": { for: "public" },
  "GET /welcome": { for: "public" },
  "POST /auth/login": { for: "public", make: ({ owner }) => ({ body: owner.user }) },
  "POST /access-requests": { for: "public", make: () => ({ body: agency() }) },
  "POST /auth/logout": { for: "any", shared: true },
  "GET /me": { for: "any", make: ({ owner }) => ({ secret: owner.user.partnerId }) },
  "PATCH /me/alerts": { for: "any", shared: true, make: () => ({ body: { chat: true } }) },
  "GET /brand": { for: "partner", make: () => ({ secret: "Larkfield" }) },
  "PATCH /brand": {
    for: "admin",
    make: () => ({ body: { defaultMarkupPct: 15 }, secret: "Larkfield" }),
  },
  "POST /brand/logo": { for: "admin", make: () => ({ body: logo(), secret: "Larkfield" }) },
  "DELETE /brand/logo": { for: "admin", make: () => ({ secret: "Larkfield" }) },
  "GET /partners/:id/logo": {
    for: "any",
    async make({ owner }) {
      await owner.post("/brand/logo", logo());
      return { path: `/partners/${owner.user.partnerId}/logo` };
    },
  },
  "PATCH /operator": { for: "ops", shared: true, make: () => ({ body: { quoteValidDays: 14 } }) },
  "GET /access-requests": { for: "ops", shared: true },
  "POST /access-requests/:id/approve": { for: "ops", shared: true, make: decision("approve") },
  "POST /access-requests/:id/reject": { for: "ops", shared: true, make: decision("reject") },
  "GET /partners": { for: "ops", make: ({ owner }) => ({ secret: owner.user.partnerId }) },
  "POST /partners": {
    for: "ops",
    shared: true,
    make: () => ({ body: { companyName: "Elm", country: "Peru", tier: "gold", admin: person() } }),
  },
  "GET /partners/:id": { for: "any", make: ownPartner("") },
  "PATCH /partners/:id": { for: "ops", make: ownPartner("", () => ({ tier: "gold" })) },
  "GET /partners/:id/users": { for: "adminOrOps", make: ownPartner("/users") },
  "POST /partners/:id/users": { for: "adminOrOps", make: ownPartner("/users", person) },
  "GET /staff": { for: "ops", shared: true },
  "POST /staff": { for: "ops", shared: true, make: () => ({ body: person() }) },
  "PATCH /users/:id": {
    for: "adminOrOps",
    async make({ owner }) {
      const { id } = await owner.post(`/partners/${owner.user.partnerId}/users`, person());
      return { path: `/users/${id}`, body: { active: false } };
    },
  },
};
