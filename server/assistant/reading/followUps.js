// A short message leans on the one before it.
const SUBJECT = ["records", "offers", "namesOffer", "spellsOffer", "entries", "places"];
const SHORT_WORDS = 6;

/** These can be said of any topic, so they do not change it. */
const ANY_TOPIC = new Set(["pax", "when", "counting", "correction", "supposing", "stars"]);

/** However short, a question with one of these is not about the last subject. */
const UNRELATED = `everything browsing generally tier manager yearToDate currency terms turnaround
  cheapest dearest destinations stranger`.split(/\s+/);

/** Said of a quote, these only give its new size. */
const RESIZING = new Set(["deed", "alteration", "price", "package"]);

const hasSubject = ({ records, offers, entries, places }) =>
  [records, offers, entries, places].some(({ length }) => length > 0);

/** "Make it 26" or "two more", after a package's price. */
function requote(earlier, question) {
  const { text, stars = earlier.stars, sizes, sizeChange, topics, tags, strangeWords } = question;
  const resized = sizeChange && earlier.pax ? [earlier.pax + sizeChange] : sizes;
  const isOfQuote =
    earlier.records.length === 0 && earlier.offers.length + earlier.places.length > 0;
  const saysNoMore =
    !hasSubject(question) &&
    !tags.has("ordering") &&
    strangeWords.length === 0 &&
    topics.every((topic) => ANY_TOPIC.has(topic) || RESIZING.has(topic));
  if (!isOfQuote || !saysNoMore || resized.length === 0) return null;
  const quote = { ...earlier, text, stars, sizes: resized, pax: resized.at(-1) };
  // What was asked of a named package has been answered, and only its price changes.
  const priceOnly = {
    tags: new Set(["price"]),
    topics: ["price"],
    sought: [],
    strangeWords: [],
    amenities: [],
  };
  return earlier.namesOffer ? { ...quote, ...priceOnly } : quote;
}

/** "And Kestrel?" keeps the last topic, and "how much have they paid?" the last subject. */
export function continueFrom(earlier, question) {
  const { tags, topics, words } = question;
  if (tags.has("greeting") && words.length <= 2) return question;
  if (question.year && tags.has("yearAlone"))
    return { ...earlier, text: question.text, year: question.year };
  const requoted = requote(earlier, question);
  if (requoted) return requoted;
  const leans =
    tags.has("followUp") ||
    tags.has("correction") ||
    (words.length <= SHORT_WORDS && !UNRELATED.some((tag) => tags.has(tag)));
  if (!leans) return question;
  const continued = { ...question };
  if (!hasSubject(question) && (topics.length > 0 || question.pax || question.month)) {
    for (const part of SUBJECT) continued[part] = earlier[part];
    if (earlier.tags.has("package")) continued.tags = new Set([...tags, "package"]);
  }
  const isBare =
    topics.every((topic) => ANY_TOPIC.has(topic)) && question.strangeWords.length === 0;
  if (isBare && hasSubject(continued) && tags.has("followUp")) {
    continued.stars ??= earlier.stars;
    continued.month ??= earlier.tags.has("weather") ? earlier.month : undefined;
    continued.topics = [...topics, ...earlier.topics];
    continued.tags = new Set([...tags, ...earlier.topics]);
  }
  if (continued.records.length === 0 && earlier.offers.length + earlier.places.length > 0) {
    if (!question.pax) Object.assign(continued, { pax: earlier.pax, sizes: earlier.sizes });
  }
  return continued;
}
