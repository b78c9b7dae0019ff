async function ownBooking({ server, owner }) {
  const [offer] = (await owner.get("/packages")).items;
  const startDate = await server.dayFromNow(1);
  await owner.post("/bookings", { packageId: offer.id, pax: 10, startDate, leadName: "Ada Lead" });
  return { secret: owner.user.partnerId };
}

export const cases = {
  "GET /home": { for: "partner", make: ownBooking },
  "GET /me/standing": { for: "partner", make: ownBooking },
};
