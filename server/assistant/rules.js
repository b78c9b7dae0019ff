// `[condition, answer]`, tried in order until one has something to say. In a condition, a space
// is "and", `|` is "or" and `!` is "none of". Its words are vocabulary tags, or signs from routing.js.
import * as account from "./answers/account.js";
import { aboutBookings, findTraveller } from "./answers/bookingLists.js";
import * as offers from "./answers/packages.js";
import { aboutSurcharges } from "./answers/periods.js";
import * as places from "./answers/places.js";
import { aboutRecords, dontKnow, refusing } from "./answers/records.js";
import { aboutRequests } from "./answers/requests.js";
import * as suppliers from "./answers/suppliers.js";
import { aboutTerms } from "./answers/terms.js";

const DIET = "diet|vegetarian|vegan|halal|kosher|glutenFree|allergy";
const SUPPLIED =
  "entry|hotel|guide|coach|venue|gala|ships|flights|tickets|transfers|meals|supplement";
const BOOKING_ONLY = "owing|paid|manifest|passport|documents";
const OFFER = "namesOffer|package|tourOfPlace|included";

const NO_CHANGES = "I can't change or promise anything myself.";

const FOR_A_PERSON = [
  ["human|incident", refusing("That is one for a person.")],
  [
    "passportNumber !missing",
    refusing("I never give passport details in chat. They are in the manifest."),
  ],
  ["wantsDeed", refusing(NO_CHANGES)],
  ["alteration record|namesOffer|package|price|flights|hotel !variant", refusing(NO_CHANGES)],
  ["statement record !status|price|browsing|deposit|owing", refusing(NO_CHANGES)],
  ["bargaining !cancelling", refusing("I can't agree a price myself.")],
  ["unknownReference", refusing("I can't find that reference among your records.")],
  ["stranger !record|namesOffer|size", refusing("I can't find that name among your records.")],
  ["cancelling supposing|flights !record", aboutTerms],
  ["tierRules|unrecorded", dontKnow],
  ["visa|insurance|tips !included|package|program", dontKnow],
  ["foreign price !included|size", dontKnow],
  ["cheapest record !variant", dontKnow],
  ["why !status|ordering|deposit|price|discount|documents|weather|owing", dontKnow],
  ["markup record|namesOffer", dontKnow],
  ["weather|entry live !record|opening", dontKnow],
  ["guide !included|language|price|package|namesOffer", dontKnow],
  ["availability month !documents|language", dontKnow],
  ["price|discount otherYear !record|period|surcharge|past|ours", dontKnow],
];

const OWN_RECORDS = [
  ["abilities !record", account.introduce],
  ["strange !record|place|namesOffer|entry|contact|validity|diet", findTraveller],
  ["period !namesOffer|record|entry|weather", aboutSurcharges],
  [`${DIET}|restaurant place !record|entry|price|${OFFER}`, suppliers.aboutRestaurants],
  [`${DIET} !record|entry|price`, suppliers.aboutDiets],
  ["weather namesOffer !record", offers.aboutNamedPackages],
  ["weather package place !record", offers.aboutPackages],
  ["weather place !entry", places.aboutWeather],
  ["weather month !record|entry", places.aboutDestinations],
  [`weather|${DIET} !entry|namesOffer`, dontKnow],
  ["record", aboutRecords],
];

const CATALOGUE = [
  ["cancelling", aboutTerms],
  ["surcharge", aboutSurcharges],
  [
    `price ${SUPPLIED} !${OFFER}|spellsOffer`,
    refusing("I have prices only for packages and your own proposals."),
  ],
  ["language !package|included|entry|namesOffer", suppliers.aboutGuides],
  ["entry !package|included|price|spellsOffer", suppliers.aboutEntries],
  [
    `groupLimits|permitted|fitting place !${OFFER}|venue|gala|meeting|teamBuilding|hotel|ships|flights`,
    places.aboutPlaceLimits,
  ],
  [`coach place !${OFFER}|places|length`, places.aboutPlaceLimits],
  [`airport place !${OFFER}|places`, places.aboutAirport],
  [`journey|dayTrip|coach places !${OFFER}|price|stayLength|everything`, places.aboutJourney],
  [`airport place !${OFFER}`, places.aboutAirport],
  [`airport !${OFFER}|transfers`, places.aboutGateways],
  ["venue !package|included", suppliers.aboutVenues],
  [`gala|teamBuilding !${OFFER}`, suppliers.aboutVenues],
  ["namesOffer", offers.aboutNamedPackages],
  ["spellsOffer !browsing", offers.aboutNamedPackages],
  [`hotel|ships place !${OFFER}|stayLength`, suppliers.aboutStays],
  [
    `stars place !${OFFER}|price|size|length|incentive|meeting|group|duration`,
    suppliers.aboutStays,
  ],
  [`interest place !${OFFER}|price|size|shape|booking`, suppliers.aboutSights],
  [`stayLength|sights place !${OFFER}|size`, places.aboutPlace],
];

const ACCOUNT = [
  ["availability !browsing|documents", aboutTerms],
  ["groupLimits !booking|place", account.aboutLimits],
  ["currency", account.aboutCurrency],
  ["markup|whiteLabel", account.aboutMarkup],
  ["colleagues howTo", account.aboutColleagues],
  ["tier|discount !place|size", account.aboutTier],
  ["validity !everything|ours", account.aboutValidity],
  ["validity length|generally", account.aboutValidity],
  ["turnaround !place|validity", account.aboutTier],
];

const ACROSS_RECORDS = [
  [
    "package|tourOfPlace|included|cheapest|dearest|longest|incentive|meeting !deposit|booking",
    offers.aboutPackages,
  ],
  ["price|browsing|size place|shape !custom|meals", offers.aboutPackages],
  ["oddSize", account.aboutLimits],
  ["coach", suppliers.aboutCoaches],
  ["ships", suppliers.aboutStays],
  [`yearToDate !${BOOKING_ONLY}|upcoming|otherYear`, account.aboutYear],
  ["request|validity", aboutRequests],
  ["terms", aboutTerms],
  [
    "deposit|owing|paid|manifest|passport when|howTo|supposing !everything|booking|next",
    aboutTerms,
  ],
  ["deposit|owing|paid|manifest|passport generally !booking", aboutTerms],
  ["deposit !owing|paid|everything", aboutTerms],
  ["manager|contact", account.aboutContacts],
  ["destinations|interest !place", places.aboutDestinations],
  ["strange !everything|journey", dontKnow],
  [`booking|deposit|upcoming|unconfirmed|live|${BOOKING_ONLY}`, aboutBookings],
  ["group|everything|ours month|year|next|biggest|confirmed|cancelled|past !place", aboutBookings],
  ["group ours !place", aboutBookings],
];

const LAST_RESORTS = [
  ["month place vague !journey|counting", places.aboutWeather],
  ["journey place", places.aboutJourney],
  ["shape", offers.aboutPackages],
  ["place strange !price", suppliers.aboutSights],
  ["place !strange", places.aboutPlace],
  ["browsing !strange|year", offers.aboutPackages],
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
