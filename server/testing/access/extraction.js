export const cases = {
  "POST /rfqs/extract": {
    for: "any",
    shared: true,
    make: async () => ({ body: { text: "24 guests, 4-star" } }),
  },
};
