// Ways of saying each thing that happens in a program. A tour never uses the same sentence twice.
import { formatDay } from "../../../core/days.js";
import { capitalised } from "../words.js";

const PHRASES = {
  arrive: [
    ({ place, guide }) => `Land at ${place} airport, where ${guide} waiting in the arrivals hall.`,
  ],
  pickUp: [
    ({ place, guide, time }) => `At ${time}, ${guide} waiting at the group's hotel in ${place}.`,
  ],
  dropOff: [({ time }) => `The day ends back at the hotel at about ${time}.`],
  earlyStart: [
    ({ time }) => `The day starts early, at ${time}.`,
    ({ time }) => `Be ready in the lobby at ${time}.`,
    ({ place, time }) => `An early start in ${place}: the coach leaves at ${time}.`,
  ],
  lateArrival: [({ place }) => `The group arrives late in ${place}, so dinner is on own account.`],
  toHotel: [({ time }) => `Transfer to the hotel, about ${time} away.`],
  road: [
    ({ to, how, time }) => `Travel by road to ${to}${how} (about ${time}).`,
    ({ to, how, time }) => `Drive to ${to}${how}, a journey of about ${time}.`,
    ({ from, to, how, time }) => `Leave ${from} for ${to}${how} (about ${time} by coach).`,
  ],
  roadOut: [
    ({ to, how, time }) => `Set out for ${to}, a drive of about ${time}${how}.`,
    ({ to, how, time }) => `Spend the day in ${to}, about ${time} each way${how}.`,
  ],
  roadBack: [
    ({ from, to }) => `Drive back from ${from} to ${to}.`,
    ({ from, to }) => `Leave ${from} and return to the hotel in ${to}.`,
  ],
  roadToAirport: [({ from, to, time }) => `Drive from ${from} to ${to} airport (about ${time}).`],
  flight: [
    ({ from, to, time }) => `Fly from ${from} to ${to} (${time}).`,
    ({ from, to, time }) => `Take the flight from ${from} to ${to}, ${time} in the air.`,
  ],
  transferAndFlight: [
    ({ from, to, time }) => `Transfer to ${from} airport for the flight to ${to} (${time}).`,
    ({ from, to, time }) => `Check out and fly from ${from} to ${to} (${time}).`,
  ],
  carrier: [
    ({ mode, from, to, how, time }) =>
      `Travel by ${mode} from ${from} to ${to}${how} (about ${time}).`,
  ],
  lunchStop: [
    ({ to }) => `There is a stop for lunch, on own account, on the way to ${to}.`,
    ({ from, to }) => `Lunch is on own account at a stop between ${from} and ${to}.`,
  ],
  lunchInTransit: [
    ({ to }) => `Lunch is on own account during the journey to ${to}.`,
    ({ from, to }) => `Between ${from} and ${to}, lunch is on own account.`,
  ],
  checkIn: [
    ({ name, about }) => `Check in at ${name}${about}.`,
    ({ name, about }) => `Settle in at ${name}${about}.`,
    ({ name, about, nights }) => `Your base for ${nights} is ${name}${about}.`,
  ],
  checkInAgain: [
    ({ name }) => `Check in again at ${name}.`,
    ({ name }) => `Return to ${name} for the night.`,
  ],
  lunch: [
    ({ name, about }) => `Lunch at ${name}${about}.`,
    ({ name, about }) => `Stop for lunch at ${name}${about}.`,
    ({ name, about }) => `Lunch is at ${name}${about}.`,
  ],
  dinner: [
    ({ name, about }) => `Dinner at ${name}${about}.`,
    ({ name, about }) => `This evening's table is at ${name}${about}.`,
    ({ name, about }) => `Dine at ${name}${about}.`,
  ],
  welcomeDinner: [({ name, about }) => `Gather for a welcome dinner at ${name}${about}.`],
  farewellDinner: [({ name, about }) => `Meet for a farewell dinner at ${name}${about}.`],
  hotelMeal: [
    ({ meal, name }) => `${capitalised(meal)} is served at ${name}.`,
    ({ meal, name }) => `Stay in for ${meal} at ${name}.`,
    ({ meal, place }) => `Have ${meal} at the hotel in ${place}.`,
  ],
  ownMeal: [
    ({ meal }) => `${capitalised(meal)} is on own account.`,
    ({ meal, place }) => `Choose your own table for ${meal} in ${place}; it is not included.`,
    ({ meal, place }) => `No ${meal} is booked in ${place} today, so eat where you please.`,
  ],
  gala: [({ name, about }) => `Dress for the gala dinner at ${name}${about}.`],
  conference: [
    ({ name, about, hours }) => `The conference runs from ${hours} at ${name}${about}.`,
    ({ name, hours }) => `Sessions continue at ${name}, from ${hours}.`,
  ],
  teamBuilding: [({ name, about }) => `The team challenge is ${name}${about}.`],
  board: [({ name, about }) => `Board ${name}${about}, and sail as lunch is served.`],
  sail: [
    ({ place }) => `Wake on the water and sail deeper into ${place}, with every meal on board.`,
  ],
  nightAboard: [
    () => "Dinner is served on board, and the ship anchors for the night.",
    () => "Watch the sunset from the deck before a second night at anchor.",
  ],
  land: [
    ({ time }) => `Brunch is served as the ship returns to the pier, landing at about ${time}.`,
  ],
  free: [
    ({ part, idea }) => `The ${part} is free to ${idea}.`,
    ({ part, idea }) => `Keep the ${part} for yourself, perhaps to ${idea}.`,
    ({ part, idea }) => `There is free time in the ${part} to ${idea}.`,
  ],
  freeDay: [
    ({ idea }) => `The whole day is free, with time to ${idea}.`,
    ({ idea }) => `There is no touring today; you might ${idea}.`,
    ({ idea }) => `Have a slow start, and perhaps ${idea} later on.`,
  ],
  leisure: [
    ({ part, place }) => `Spend the ${part} at leisure in ${place}.`,
    ({ part, place }) => `The ${part} is your own in ${place}.`,
    ({ part }) => `No touring is planned for the ${part}.`,
    ({ part }) => `Enjoy an unhurried ${part}, with no timetable.`,
    ({ part, place }) => `Use the ${part} to explore ${place} for yourself.`,
    ({ part }) => `The ${part} is left open, to rest or to explore.`,
    ({ part }) => `Make your own plans for the ${part}.`,
    ({ part, place }) => `Take the ${part} at your own pace in ${place}.`,
  ],
  dayOff: [
    ({ place }) => `Spend the day at leisure in ${place}.`,
    () => "Sleep late: there is no touring today.",
    ({ place }) => `The day is your own in ${place}.`,
    () => "Enjoy an unhurried day, with no timetable.",
    ({ place }) => `Use the day to go back to a favourite corner of ${place}.`,
    () => "The day is left open, to rest or to explore.",
    ({ place }) => `Take the day at your own pace in ${place}.`,
    () => "Linger over breakfast, and make your own plans from there.",
    () => "The coach stays parked today, and the time is yours.",
    ({ place }) => `Another free day in ${place}, to spend as you like.`,
    () => "Make the most of the hotel, with nowhere that you need to be.",
    () => "Today is for rest, postcards and a long lunch of your choosing.",
  ],
  depart: [({ place }) => `Check in at ${place} airport for the flight home.`],
  transferAndDepart: [({ place }) => `Transfer to ${place} airport for the flight home.`],
};

const WANTS_ARTICLE = /(?:\b(?:to|in|into|for|from|of|and|between|explore|Leave)|,) $/;

/** Puts "the" before the places that take it, where a sentence needs it. */
export const withArticles = (atlas, text) =>
  atlas.places
    .filter((place) => place.takesThe)
    .reduce(
      (said, { name }) =>
        said.replaceAll(name, (_, at) =>
          WANTS_ARTICLE.test(said.slice(0, at)) ? `the ${name}` : name,
        ),
      text,
    );

export function phrasebook() {
  const said = new Set();
  const turns = new Map();

  /** The next wording of a topic that has not been used, or null. */
  function fresh(topic, facts) {
    const wordings = PHRASES[topic];
    const turn = turns.get(topic) ?? 0;
    const sentence = wordings
      .map((_, step) => wordings[(turn + step) % wordings.length](facts))
      .find((option) => !said.has(option));
    if (!sentence) return null;
    turns.set(topic, turn + 1);
    said.add(sentence);
    return sentence;
  }

  /** When every wording has been used, the date tells the sentence from the earlier ones. */
  const say = (topic, facts, date) =>
    fresh(topic, facts) ??
    `${PHRASES[topic].at(-1)(facts).slice(0, -1)} on ${formatDay(date, "dddd D MMMM")}.`;

  return { say, fresh };
}
