/** What the planner and its checker assume, unless the catalogue's `thresholds` table says otherwise. */
export const THRESHOLDS = {
  /** Travel plus visits in one day: a warning, then the limit. */
  longDayHours: 10,
  maxDayHours: 13,
  restHours: 10,
  longDriveHours: 6,
  maxDriveHours: 10,
  driveBreakAfterHours: 4,
  /** Visits on the first and the last day. */
  easyDayHours: 3,
  /** A place with no night needs a visit this long. */
  minVisitHours: 3,
  domesticCheckInMinutes: 120,
  afterFlightMinutes: 45,
  internationalCheckInMinutes: 180,
  lastNightFromAirportMinutes: 90,
  /** A group above this size takes longer at each stop. */
  largeGroupPax: 40,
  largeGroupStopMinutes: 15,
  coordinatorFromCoaches: 3,
  /** Travel time above the best order of the same places. */
  detourPct: 20,
  /** The usual land price for one guest and one day, by stars. */
  dayPriceLow3: 55,
  dayPriceHigh3: 85,
  dayPriceLow4: 80,
  dayPriceHigh4: 130,
  dayPriceLow5: 140,
  dayPriceHigh5: 250,
};
