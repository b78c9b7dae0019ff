const askThreadOf = async (client) => (await client.get("/me")).askThreadId;

const ownThread =
  (tail) =>
  async ({ owner }) => ({ path: `/threads/${await askThreadOf(owner)}${tail}` });

export const cases = {
  "GET /threads": { for: "any", make: async ({ owner }) => ({ secret: owner.user.partnerId }) },
  "GET /threads/:id": { for: "any", make: ownThread("") },
  "GET /threads/:id/messages": { for: "any", make: ownThread("/messages") },
  "POST /threads/:id/read": { for: "any", make: ownThread("/read") },
  "SOCKET message:send": {
    for: "any",
    make: async ({ owner }) => ({ body: { threadId: await askThreadOf(owner), body: "Hello" } }),
  },
};
