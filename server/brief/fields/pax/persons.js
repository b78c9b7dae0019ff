// People who are named and not counted: "me", "their teacher", "Reverend Holt and his wife".
import { amend } from "../../records.js";
import { after, anyIs, before, is, isName } from "../../text/nearby.js";

const ROLES = ["leader", "spouse", "relative", "someoneElse"];
const BEFORE_ROLE = ["our", "dayWord", "one", "describing", "organisation", "unknown", "own", "of"];
const LINKS = ["and", "comma", "plus", "with", "alsoComing"];
const MOST_PERSONS = 8;

const isPlural = ({ sentence, end }) => /[^s]s$/i.test(sentence.source.slice(end - 2, end));
const isRole = (token) =>
  is(token, ...ROLES) &&
  (!is(token, "hired") || anyIs(before(token, 2), "own")) &&
  !isPlural(token);
const isTitle = (token) =>
  is(token, "title") &&
  (isName(token.next) || (is(token.next, "and") && is(token.next.next, "title")));

function withNames(head) {
  const words = after(head, 3);
  const stop = words.findIndex((word) => !isName(word) && !isTitle(word) && !isRole(word));
  return [head, ...words][stop < 0 ? words.length : stop];
}

/** `{ first, last, size }` for the person whose description starts at this token. */
function personAt(first) {
  if (is(first, "self") || (is(first, "writerJoins") && is(first.previous, "and")))
    return { first, last: first, size: first.tags.self ?? 1 };
  const head = [first, ...after(first, 3)].find(
    (word) => isRole(word) || isTitle(word) || !is(word, ...BEFORE_ROLE),
  );
  if (isRole(head) || isTitle(head)) {
    // "The director of music".
    const hasField =
      is(head.next, "of") &&
      is(head.next.next, "unknown") &&
      is(head.next.next.next, "and", "comma");
    const last = hasField ? head.next.next : withNames(head);
    return is(last.next, "apostrophe") ? null : { first, last, size: 1 };
  }
  // German gives every noun a capital, so there a name alone cannot be told.
  const isBareName = isName(first) && first.sentence.language !== "de";
  return isBareName ? { first, last: withNames(first), size: 1, isBareName } : null;
}

/** In "30 guests and I am sure of it" the person begins a statement, and is not one more. */
const beginsStatement = ({ last }) =>
  !is(last.next, "of", "from") &&
  is(
    last.next,
    "linkVerb",
    "present",
    "verb",
    "not",
    "apostrophe",
    "unknown",
    "wish",
    "auxiliary",
    "pastTense",
    "pastVerb",
    "mustSee",
    "never",
  ) &&
  !anyIs(after(last, 3), "alsoComing");

/** The people listed from this token on, up to the next count. */
export function personsFrom(start, nextCount) {
  const persons = [];
  for (let token = start; token && token !== nextCount && persons.length < MOST_PERSONS;) {
    const person = personAt(token);
    if (!person) break;
    // "Our leader, Jane Smith" is one person.
    const namesRole =
      (person.isBareName || isTitle(token)) &&
      is(token.previous, "comma") &&
      isRole(persons.at(-1)?.last);
    persons.push(namesRole ? amend(person, { size: 0 }) : person);
    const bracket =
      is(person.last.next, "open") && after(person.last, 6).find((word) => is(word, "close"));
    const onward = after(bracket || person.last, 3);
    token = is(onward[0], ...LINKS) && onward.find((word) => !is(word, ...LINKS));
  }
  return persons;
}

export const headsOf = (persons) => persons.reduce((heads, { size }) => heads + size, 0);

/** The people that follow a count: "30 students and their teacher", "18 plus Tom, Sue and me". */
export function personsAfter(tail, nextCount) {
  for (const link of tail) {
    if (!is(link, ...LINKS)) continue;
    const persons = personsFrom(link.next, nextCount);
    if (persons.length === 0 || anyIs(after(persons.at(-1).last, 2), "included")) continue;
    if (
      is(link, "with") &&
      (persons.length > 1 || is(persons[0].last.next, "and")) &&
      !persons.every(({ isBareName }) => isBareName)
    )
      return persons;
    if (is(link, "plus", "alsoComing")) {
      const isLastApart = persons.length > 1 && is(persons.at(-1).first, "self");
      return isLastApart && beginsStatement(persons.at(-1)) ? persons.slice(0, -1) : persons;
    }
    if (is(link, "with") && anyIs(after(persons.at(-1).last, 2), "escorts", "alsoComing"))
      return persons;
    const { next } = persons.at(-1).last;
    const goesOn = is(next, "and") || persons.length > 1 || (nextCount && next?.next === nextCount);
    const isListed = is(link, "and") || (is(link, "comma") && goesOn);
    const isColleague =
      is(persons[0].last.next, "from", "of") && is(persons[0].last.next.next, "our");
    if (isColleague && !is(link, "comma")) return persons;
    if (isListed && !persons[0].isBareName) return persons.filter((one) => !beginsStatement(one));
  }
  return [];
}

/** In "12 couples and a widower", an unknown noun that ends a list of people is one more. */
export function endsWithStranger(tail) {
  const [link, article, noun, more] = tail.slice(
    Math.max(
      tail.findIndex((word) => is(word, "alsoComing")),
      is(tail[0], "comma") ? 1 : 0,
    ),
  );
  return (
    is(link, "and", "plus", "alsoComing") &&
    is(article, "one", "dayWord", "our") &&
    is(noun, "unknown", "likelyPerson") &&
    !is(noun, ...ROLES) &&
    !isPlural(noun) &&
    (!noun.next || is(more, "comma"))
  );
}

/** The people listed up to a token: "me plus 19 clients", "the bride, the groom and 21 guests". */
export function personsBefore(link) {
  const lists = before(link, 12).map((start) => personsFrom(start, link.next));
  const reaches = (persons) =>
    persons.length > 0 &&
    !persons.every(({ isBareName }) => isBareName) &&
    !is(persons[0].first.previous, "number", "greeting") &&
    [link.previous, is(link.previous, "comma") && link.previous.previous].includes(
      persons.at(-1).last,
    );
  return (lists.findLast(reaches) ?? []).filter(
    ({ isBareName, first }) => !isBareName || (first.previous && !is(first.previous, "greeting")),
  );
}
