// `[condition, answer]`, tried in order until one has something to say. In a condition, a space
// is "and", `|` is "or" and `!` is "none of". Its words are vocabulary tags, or signs from routing.js.
import * as account from "./answers/account.js";
import { aboutBookings, findTraveller } from "./answers/bookingLists.js";
import * as offers from "./answers/packages.js";
import * as places from "./answers/places.js";
import { aboutRecords, dontKnow, refusing } from "./answers/records.js";
import { aboutRequests } from "./answers/requests.js";
import * as suppliers from "./answers/suppliers.js";
import { aboutTerms } from "./answers/terms.js";

const DIET = "diet|vegetarian|vegan|halal|kosher|glutenFree|allergy";
const SUPPLIED =
  "entry|hotel|guide|coach|venue|gala|ships|flights|tickets|transfers|meals|supplement";
const BOOKING_ONLY = "owing|paid|manifest|passport|documents";
const OFFER = "namesOffer|package|included";

const FOR_A_PERSON = [
  ["human", refusing("That is one for a person.")],
  [
    "passportNumber !missing",
    refusing("I never give passport details in chat. They are in the manifest."),
  ],
  ["wantsDeed", refusing("I can't change or promise anything myself.")],
  ["bargaining", refusing("I can't agree a price myself.")],
  ["unknownReference", refusing("I can't find that reference among your records.")],
  ["cancelling supposing|flights !record", aboutTerms],
  ["tierRules|unrecorded", dontKnow],
  ["visa|insurance|tips !included|package|program", dontKnow],
];

const OWN_RECORDS = [
  ["abilities", account.introduce],
  ["strange !record|place", findTraveller],
  ["obscure record", findTraveller],
  ["foreign !included|language", dontKnow],
  ["period !namesOffer|record", places.aboutSurcharges],
  ["obscure", dontKnow],
  [`${DIET} !record`, suppliers.aboutDiets],
  ["weather place", places.aboutWeather],
  [`weather|${DIET}`, dontKnow],
  ["record", aboutRecords],
];

const CATALOGUE = [
  ["cancelling", aboutTerms],
  ["language !package|included", suppliers.aboutGuides],
  ["surcharge", places.aboutSurcharges],
  [
    `price ${SUPPLIED} !${OFFER}|spellsOffer`,
    refusing("I have prices only for packages and your own proposals."),
  ],
  ["entry !package|included|price|spellsOffer", suppliers.aboutEntries],
  [`airport place !${OFFER}|places`, places.aboutAirport],
  [`journey places !${OFFER}|price|group`, places.aboutJourney],
  [`airport place !${OFFER}`, places.aboutAirport],
  ["venue !package|included", suppliers.aboutVenues],
  [`gala|teamBuilding !${OFFER}`, suppliers.aboutVenues],
  ["namesOffer", offers.aboutNamedPackages],
  ["spellsOffer !browsing", offers.aboutNamedPackages],
  [`hotel|ships place !${OFFER}|stayLength`, suppliers.aboutStays],
  [
    `stars place !${OFFER}|price|size|length|incentive|meeting|group|duration`,
    suppliers.aboutStays,
  ],
  [`stayLength|sights place !${OFFER}|price`, places.aboutPlace],
];

const ACCOUNT = [
  ["availability month !browsing|documents", dontKnow],
  ["availability !browsing|documents", aboutTerms],
  ["groupLimits !ours", account.aboutLimits],
  ["currency", account.aboutCurrency],
  ["markup|whiteLabel", account.aboutMarkup],
  ["colleagues howTo", account.aboutColleagues],
  ["tier|discount !place|size", account.aboutTier],
  ["validity !everything|ours", account.aboutValidity],
  ["turnaround !place|validity", account.aboutTier],
];

const ACROSS_RECORDS = [
  [
    "package|included|cheapest|dearest|longest|incentive|meeting !deposit|booking",
    offers.aboutPackages,
  ],
  ["price|browsing|size place|shape", offers.aboutPackages],
  ["oddSize", account.aboutLimits],
  ["coach", suppliers.aboutCoaches],
  ["ships", suppliers.aboutStays],
  [`yearToDate !${BOOKING_ONLY}|upcoming`, account.aboutYear],
  ["request|validity", aboutRequests],
  ["terms", aboutTerms],
  ["deposit|owing|paid|manifest|passport when|howTo|supposing !everything|booking", aboutTerms],
  ["deposit !owing|paid|everything", aboutTerms],
  ["manager|contact", account.aboutContacts],
  ["destinations|interest !place", places.aboutDestinations],
  ["strange !everything|journey", dontKnow],
  [`booking|deposit|upcoming|unconfirmed|live|${BOOKING_ONLY}`, aboutBookings],
  ["group|everything|ours month|next|biggest|confirmed|cancelled|past !place", aboutBookings],
  ["group ours !place", aboutBookings],
];

const LAST_RESORTS = [
  ["month place vague !journey|counting", places.aboutWeather],
  ["journey place", places.aboutJourney],
  ["shape", offers.aboutPackages],
  ["place !strange", places.aboutPlace],
  ["browsing !strange", offers.aboutPackages],
  ["thanks !topic", account.acknowledge],
  ["greeting !topic", account.introduce],
];

export const RULES = [
  ...FOR_A_PERSON,
  ...OWN_RECORDS,
  ...CATALOGUE,
  ...ACCOUNT,
  ...ACROSS_RECORDS,
  ...LAST_RESORTS,
];
