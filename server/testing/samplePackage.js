/** A valid body for `POST /packages`. */
export const samplePackage = (changes) => ({
  title: "Lantern weekend",
  kind: "tour",
  summary: "Two days among the lanterns.",
  hotelTier: 4,
  pricePerPax: "200.00",
  scene: "lantern",
  dayPlan: [
    { city: "Hoi An", heading: "Arrive", items: ["Walk the old town."], overnight: "Hoi An" },
    { city: "Da Nang", heading: "Depart", items: ["Fly home."], meals: ["breakfast"] },
  ],
  ...changes,
});
