// The operator's catalogue, described as data: import, export, validation and the edit form all
// read this. A catalogue is `{ [table]: rows[] }`, and a row is flat, as in a spreadsheet.
//
// Column types, and what a row holds for each (an empty cell is null unless said otherwise):
//   text      string                     day       "2027-02-06"
//   whole     integer                    monthDay  "10-31", recurring every year
//   number    number                     time      "08:30"
//   amount    "70.00"                    yesNo     boolean; empty is false
//   choice    one of `choices`           place     the name of a row in `places`
//   list      array, of `choices` if the column has them; empty is []
// `min` and `max` bound numbers. `private` columns are for ops only.
import { HOTEL_TIERS } from "./fields.js";
import { THRESHOLDS } from "./thresholds.js";
import { DIETS, GUIDE_LANGUAGES, INTERESTS } from "./wishes.js";

export const SCENES = ["karst", "lantern", "terraces", "citadel", "delta", "beach", "city"];
/** In the order of `weekdayOf`. */
export const WEEKDAYS = ["Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat"];
export const MONTHS = "Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec".split(" ");

const optional = (key, label, type, hint, more) => ({ key, label, type, hint, ...more });
const required = (...column) => ({ ...optional(...column), required: true });
const oneOf = (choices) => ({ choices });
const range = (min, max) => ({ min, max });

const name = required("name", "Name", "text", "As it appears in proposals");
const place = required("place", "Place", "place", "A name from the places table");
const tier = required("tier", "Stars", "choice", "3, 4 or 5", oneOf(HOTEL_TIERS));
const phrase = (example) => optional("phrase", "Phrase", "text", `Follows the name: "${example}"`);
const capacity = (hint) => optional("capacity", "Capacity", "whole", hint, range(1, 10_000));
const interests = optional("interests", "Interests", "list", "Who it suits", oneOf(INTERESTS));
const closedOnHolidays = optional("closedOnHolidays", "Shut on holidays", "yesNo", "See holidays");
const closedSeason = [
  optional("closedFrom", "Closed from", "monthDay", "First day of a yearly closure"),
  optional("closedTo", "Closed to", "monthDay", "Last day of a yearly closure"),
];

/** A partner rate and its supplier cost, such as `singleRate` and `singleCost`. */
const extraRate = (prefix, label, hint) => [
  optional(`${prefix}Rate`, `${label} rate`, "amount", hint),
  optional(`${prefix}Cost`, `${label} cost`, "amount", "What the supplier charges", {
    private: true,
  }),
];

const rate = (hint, ...extras) => [
  optional("rate", "Partner rate", "amount", `${hint}. Empty means on request`),
  optional("cost", "Supplier cost", "amount", "What the supplier charges", { private: true }),
  ...extras.flat(),
  optional("validFrom", "Valid from", "day", "Empty means always. The latest start that fits wins"),
  optional("validTo", "Valid to", "day", "Empty means until further notice"),
  optional("sample", "Sample rate", "yesNo", "Ops are warned when a price rests on a sample"),
];

const surcharge = [
  optional("surchargePct", "Surcharge %", "number", "The highest one applies", range(-90, 300)),
  optional("appliesTo", "Applies to", "list", "The kinds of line that change in price", {
    choices: ["hotel", "cruise", "transport", "flight", "guide", "meal", "activity", "event"],
  }),
  optional("note", "Warning", "text", "Shown to ops when a tour meets these dates"),
  optional("notice", "Notice", "text", "Printed in the proposal's notes, so without prices"),
];

/**
 * In import order: `places` comes first, since the others name them. `key` lists the columns that
 * identify a row, and `basis` is what its rate is charged for, unless the row has its own.
 */
export const CATALOGUE_TABLES = {
  places: {
    label: "Places",
    key: ["name"],
    columns: [
      required("name", "Name", "text", "Without accents"),
      optional("localName", "Local name", "text", "With accents"),
      optional("takesThe", 'Takes "the"', "yesNo", 'In a sentence, as in "the Highlands"'),
      optional("aliases", "Aliases", "list", "Other names that clients write"),
      required("region", "Region", "text", "Coaches and guides are hired afresh in each"),
      required(
        "position",
        "Position",
        "number",
        "Order along the country; tours prefer to count up",
      ),
      required("scene", "Scene", "choice", "The cover picture", oneOf(SCENES)),
      optional("airport", "Airport codes", "list", "Its own airports, the usual one first"),
      optional("airportMinutes", "Airport transfer", "whole", "In minutes", range(0, 240)),
      optional("gateway", "Gateway", "choice", "A regional one is used only when the brief asks", {
        choices: ["international", "regional"],
      }),
      optional("hub", "Hub", "yesNo", "A tour may come back to it after a side trip"),
      optional("highlight", "Highlight", "yesNo", "Among the last to go when places do not fit"),
      optional("localGuides", "Local guides", "yesNo", "If not, guides' overnights are charged"),
      required("minNights", "Fewest nights", "whole", "Below this, ops are warned", range(0, 14)),
      required("usualNights", "Usual nights", "whole", "When there is time", range(1, 14)),
      optional(
        "maxGroup",
        "Comfortable group",
        "whole",
        "Above this, ops are warned",
        range(1, 999),
      ),
      optional("maxCoachSeats", "Largest coach", "whole", "Seats, on narrow roads", range(4, 99)),
      optional("badWeather", "Bad weather", "list", "Months to warn about", oneOf(MONTHS)),
      optional("weatherNote", "Weather", "text", 'What to expect then: "heavy rain and floods"'),
      interests,
      phrase("the old capital on the river"),
      optional("leisure", "Free time ideas", "list", 'Each ends "Free time to …": "try a spa"'),
      optional("outdoors", "Active ideas", "list", "The same, for fair weather and fit guests"),
    ],
  },
  links: {
    label: "Roads, flights and boats",
    key: ["from", "to", "mode", "validFrom"],
    basis: "person",
    columns: [
      required("from", "From", "place", "A link runs both ways"),
      required("to", "To", "place", "A link runs both ways"),
      required("mode", "By", "choice", "Roads are priced from the coaches table", {
        choices: ["road", "flight", "boat", "train"],
      }),
      required("hours", "Hours", "number", "One way, without stops", range(0.1, 16)),
      optional("dayTripHours", "Day trip hours", "number", "One way; empty if none", range(0.1, 4)),
      capacity("Seats that one group can get on a departure"),
      optional("confirmFirst", "Confirm first", "yesNo", "Thin or seasonal, so a last resort"),
      optional("phrase", "Phrase", "text", 'True in both directions: "over the coastal pass"'),
      ...closedSeason,
      ...rate("One way for one person; not for roads"),
    ],
  },
  sights: {
    label: "Sights and activities",
    key: ["place", "name", "validFrom"],
    columns: [
      name,
      place,
      required("text", "Program text", "text", "A full sentence, printed as it is"),
      required(
        "rank",
        "Rank",
        "choice",
        "1 is a must, and the first 1 leads; 3 fills a long stay",
        oneOf([1, 2, 3]),
      ),
      required("hours", "Hours", "number", "With any long ride to it and back", range(0.25, 10)),
      optional("opens", "Earliest start", "time", "From 17:00, it is an evening activity"),
      optional("closes", "Latest end", "time", "Empty means by dusk"),
      optional("weekdays", "Open on", "list", "Empty means daily", oneOf(WEEKDAYS)),
      ...closedSeason,
      closedOnHolidays,
      interests,
      optional("strenuous", "Strenuous", "yesNo", "Treks, stairs, tunnels or small boats"),
      optional("needsNight", "Needs a night", "yesNo", "Too far for a day trip to the place"),
      optional("indoor", "Indoor", "yesNo", "Serves as a fallback in bad weather"),
      optional("meal", "Meal included", "choice", "In the rate", oneOf(["lunch", "dinner"])),
      optional("choiceOf", "One of", "text", "Sights with the same word here are alternatives"),
      optional("cruise", "Cruise", "choice", "Part of an overnight cruise, or instead of one", {
        choices: ["aboard", "instead"],
      }),
      capacity("People at one time; a larger group takes turns"),
      required("basis", "Charged per", "choice", "", oneOf(["person", "vehicle", "group"])),
      ...rate("0 if it is free"),
    ],
  },
  restaurants: {
    label: "Restaurants",
    key: ["place", "name", "validFrom"],
    basis: "person",
    columns: [
      name,
      place,
      phrase("grilled fish in a courtyard house"),
      { ...tier, hint: "The hotel tier that it suits best" },
      required("meals", "Serves", "list", "", oneOf(["lunch", "dinner"])),
      optional("diets", "Diets", "list", "Those it can cook for", oneOf(DIETS)),
      capacity("Seats"),
      closedOnHolidays,
      ...rate("A set menu for one"),
    ],
  },
  venues: {
    label: "Event venues",
    key: ["place", "name", "kind", "validFrom"],
    basis: "person",
    columns: [
      name,
      place,
      required("kind", "Event", "choice", "A gala includes dinner, a conference lunch", {
        choices: ["gala", "conference", "halfDayConference", "teamBuilding"],
      }),
      phrase("a riverside lawn with a stage and live band"),
      { ...tier, hint: "The hotel tier that it suits best" },
      capacity("Guests"),
      optional("minGuests", "Guaranteed minimum", "whole", "Charged at least", range(1, 999)),
      optional("outdoor", "Outdoor", "yesNo", "Avoided in bad weather"),
      ...rate("For one guest", extraRate("fixed", "Fixed", "Room, stage and equipment, each time")),
    ],
  },
  hotels: {
    label: "Hotels",
    key: ["place", "name", "validFrom"],
    basis: "room",
    columns: [
      name,
      place,
      tier,
      phrase("a short walk from the lake"),
      interests,
      required("rooms", "Rooms", "whole", "The most that one group can get", range(1, 2000)),
      ...rate(
        "A twin room for a night, with breakfast",
        extraRate("single", "Single", "Empty means the twin rate"),
        extraRate("meal", "Meal", "Lunch or dinner for one, when no restaurant fits"),
      ),
    ],
  },
  cruises: {
    label: "Overnight cruises",
    key: ["place", "name", "validFrom"],
    basis: "room",
    columns: [
      name,
      place,
      tier,
      phrase("a wooden ship with balcony cabins"),
      required("rooms", "Cabins", "whole", "On one ship", range(1, 500)),
      required("ships", "Ships", "whole", "Sister ships that can sail together", range(1, 20)),
      required("boards", "Boards at", "time", "Lunch is served on board"),
      required("lands", "Lands at", "time", "After brunch on the last morning"),
      ...closedSeason,
      ...rate(
        "A twin cabin for a night, with all meals and excursions",
        extraRate("single", "Single", "Empty means the twin rate"),
      ),
    ],
  },
  coaches: {
    label: "Coaches",
    key: ["seats", "service", "validFrom"],
    basis: "vehicle",
    columns: [
      required("seats", "Seats", "whole", "As the coach is known", range(4, 99)),
      required("service", "Service", "choice", "Intercity is up to 4 hours of road in the day", {
        choices: ["transfer", "day", "intercity", "longDistance"],
      }),
      { ...capacity("Guests with their luggage"), required: true },
      ...rate("One coach, with driver, fuel and tolls"),
    ],
  },
  guides: {
    label: "Guides",
    key: ["service", "language", "validFrom"],
    basis: "guide",
    columns: [
      required("service", "Service", "choice", "An overnight is bed and meals away from home", {
        choices: ["day", "overnight", "coordinator"],
      }),
      optional("language", "Language", "choice", "Empty means any", oneOf(GUIDE_LANGUAGES)),
      ...rate("For one day or night"),
    ],
  },
  seasons: {
    label: "Seasons",
    key: ["name", "place"],
    columns: [
      name,
      optional("place", "Place", "place", "Empty means everywhere"),
      required("from", "From", "monthDay", "Every year; it may run over New Year"),
      required("to", "To", "monthDay", "The last day"),
      ...surcharge,
    ],
  },
  holidays: {
    label: "Holidays",
    key: ["name", "from"],
    columns: [
      name,
      required("from", "From", "day", "The first day of the warning and surcharge"),
      required("to", "To", "day", "The last day"),
      optional("shutFrom", "Shut from", "day", "Sights and restaurants marked so are closed"),
      optional("shutTo", "Shut to", "day", "The last day that they are closed"),
      ...surcharge,
    ],
  },
  thresholds: {
    label: "Planning rules",
    key: ["name"],
    columns: [
      required("name", "Rule", "choice", "One left out keeps its default", {
        choices: Object.keys(THRESHOLDS),
      }),
      required("value", "Value", "number", "In the unit that its name gives", range(0, 10_000)),
    ],
  },
};

export const TABLE_NAMES = Object.keys(CATALOGUE_TABLES);
