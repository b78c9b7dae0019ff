import { identityOf, isInitial, LIKENESS, likenessOf } from "./samePerson.js";

const DETAILS = ["passportNo", "nationality", "dob", "roomType"];

const wordsSpeltOut = ({ words }) => words.filter((word) => !isInitial(word)).length;

/** What `row` would change about `other`. A name changes only by gaining a part, such as a middle name. */
function changesTo(other, { traveller, identity }) {
  const fields = DETAILS.filter(
    (field) => traveller[field] && traveller[field] !== other.traveller[field],
  );
  if (wordsSpeltOut(identity) > wordsSpeltOut(other.identity)) fields.unshift("fullName");
  return Object.fromEntries(fields.map((field) => [field, traveller[field]]));
}

const changesNothing = (other, row) => Object.keys(changesTo(other, row)).length === 0;

const areAlike = (one, other) =>
  ["fullName", "passportNo", "dob"].every(
    (field) => one.traveller[field] === other.traveller[field],
  );

/**
 * Pairs rows with the people listed, one to one and the surest first, so that a namesake cannot take
 * the place of someone who has a row of their own. Gives a map from row to `{ person, likeness, isTied }`.
 */
function pairUp(rows, listed, weakest) {
  const links = rows.map((row) =>
    listed
      .filter((person) => likenessOf(row.identity, person.identity))
      .map((person) => ({ person, likeness: likenessOf(row.identity, person.identity) })),
  );
  const pairs = new Map();
  const taken = new Set();
  const pairWhere = (fits) =>
    rows.forEach((row, index) => {
      if (pairs.has(row)) return;
      const [link, ...rivals] = links[index].filter((it) => !taken.has(it.person) && fits(it, row));
      if (!link) return;
      taken.add(link.person);
      pairs.set(row, {
        ...link,
        isTied: rivals.some(({ person }) => !areAlike(person, link.person)),
      });
    });
  for (let level = LIKENESS.samePassport; level >= weakest; level -= 1) {
    pairWhere(({ person, likeness }, row) => likeness === level && changesNothing(person, row));
    pairWhere(({ likeness }) => likeness === level);
  }
  return pairs;
}

function againstManifest(row, { person, likeness, isTied }, namesakes) {
  const listed = person.traveller;
  if (likeness === LIKENESS.possible && !namesakes) return { verdict: "unsure", listed };
  if (changesNothing(person, row)) return { verdict: "repeat", listed };
  if (isTied) return { verdict: "tied", listed: row.traveller };
  return { verdict: "update", listed, changes: changesTo(person, row) };
}

const asSecondRow = (row, first) => ({
  verdict: changesNothing(first, row) ? "repeat" : "contradiction",
  listed: first.traveller,
});

/** The verdict on a row whose passport number is a stranger's, or is in a row above. */
function byPassport(row, rows, listed) {
  const { passportNo, key } = row.identity;
  if (!passportNo) return undefined;
  const hasNumber = ({ identity }) => identity.passportNo === passportNo;
  const isStranger = ({ identity }) => !likenessOf(identity, row.identity);
  const [holder, first] = [listed.find(hasNumber), rows.find(hasNumber)];
  if (holder && isStranger(holder)) return { verdict: "clash", listed: holder.traveller };
  if (first === row) return undefined;
  if (first.identity.key === key && !isStranger(first)) return asSecondRow(row, first);
  return { verdict: "clash", listed: first.traveller };
}

/** With no passport number in common, two rows of one name may be a slip or two people. */
function againstRows(row, others, namesakes) {
  const other = others.find(
    ({ identity }) => identity.key === row.identity.key && likenessOf(identity, row.identity),
  );
  if (!other || namesakes === "different") return { verdict: "new" };
  return namesakes ? asSecondRow(row, other) : { verdict: "unsure", listed: other.traveller };
}

/**
 * Compares a file's entries with the manifest and with each other. Each gets a verdict: "new",
 * "repeat" (left out), "update" (listed already, and the file has `changes`), "clash" (another person
 * has that passport number), "contradiction" (the file has them twice, differently), "tied" (they fit
 * several people) or "unsure", which the answer `namesakes` settles. `listed` is whom the row matched.
 */
export function matchRepeats(manifest, entries, namesakes) {
  const identify = ({ traveller, title }) => ({
    traveller,
    identity: identityOf(traveller, title),
  });
  const listed = manifest.map((traveller) => identify({ traveller }));
  const rows = entries.map(identify);
  const named = rows.filter(({ traveller }) => traveller.fullName);
  const verdicts = new Map(named.map((row) => [row, byPassport(row, named, listed)]));
  const open = named.filter((row) => !verdicts.get(row));
  const weakest = namesakes === "different" ? LIKENESS.sameName : LIKENESS.possible;
  const pairs = pairUp(open, listed, weakest);
  pairs.forEach((pair, row) => verdicts.set(row, againstManifest(row, pair, namesakes)));

  const seen = [...pairs.keys()];
  for (const row of open.filter((it) => !pairs.has(it))) {
    verdicts.set(row, againstRows(row, seen, namesakes));
    seen.push(row);
  }
  return rows.map((row) => verdicts.get(row) ?? { verdict: "new" });
}
