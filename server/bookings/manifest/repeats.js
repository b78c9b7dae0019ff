import { areNamesakesOnePerson, nameKey } from "./samePerson.js";

const DETAILS = ["passportNo", "nationality", "dob", "roomType"];

/**
 * Compares a file's rows with the manifest and with the rows above them. Each gets a verdict:
 * "new", "repeat" (left out), "update" (listed already, and the file has `changes`), "clash"
 * (another person has that passport number) or "contradiction" (the file has them twice,
 * differently). `listed` is whom the row matched.
 */
export function matchRepeats(manifest, travellers) {
  const byName = new Map();
  const byPassport = new Map();
  const remember = (person, key = nameKey(person.fullName)) => {
    byName.set(key, [...(byName.get(key) ?? []), person]);
    if (person.passportNo) byPassport.set(person.passportNo, { person, key });
  };
  manifest.forEach((person) => remember(person));

  return travellers.map((traveller) => {
    if (!traveller.fullName) return { verdict: "new" };
    const key = nameKey(traveller.fullName);
    const holder = byPassport.get(traveller.passportNo);
    if (holder && holder.key !== key) return { verdict: "clash", listed: holder.person };
    const listed =
      holder?.person ?? byName.get(key)?.find((other) => areNamesakesOnePerson(other, traveller));
    if (!listed) {
      remember(traveller, key);
      return { verdict: "new" };
    }
    const changed = DETAILS.filter(
      (field) => traveller[field] && traveller[field] !== listed[field],
    );
    if (changed.length === 0) return { verdict: "repeat", listed };
    const changes = Object.fromEntries(changed.map((field) => [field, traveller[field]]));
    // Later rows are compared with this one, so a file cannot change one person twice.
    const { id, ...updated } = { ...listed, ...changes };
    byName.set(
      key,
      byName.get(key).filter((other) => other !== listed),
    );
    remember(updated, key);
    return { verdict: listed.id ? "update" : "contradiction", listed, changes };
  });
}
