// Which columns of a list hold what, for each of the guests that a row can have.
import { preferring } from "../../../../core/lists.js";
import { bestFitting, holdsMostly, requireAgreement, unclearColumns } from "./choosing.js";
import { readCountry } from "./countries.js";
import { holdsSingleWords, holdWholeName, mayHoldNames, nameColumns } from "./nameColumns.js";
import { readPassport } from "./passports.js";

const DETAILS = {
  passportNo: { what: "passport number", read: (text) => readPassport(text).number },
  nationality: { what: "nationality", read: readCountry },
  country: { what: "nationality", read: readCountry },
  dob: { what: "date of birth", read: (text) => /\d.*\d.*\d/.test(text) && text },
};

const withRole = (columns, wanted) => columns.filter(({ role }) => role === wanted);

function detailColumns(role, columns) {
  const { what, read } = DETAILS[role];
  const filled = preferring(withRole(columns, role), ({ texts }) => texts.some(Boolean));
  const chosen = bestFitting(preferring(filled, (column) => holdsMostly(column, read)));
  requireAgreement(chosen, what, read);
  return chosen.map(({ index }) => index);
}

function guestFrom(columns) {
  const hasNationality = withRole(columns, "nationality").length > 0;
  return {
    names: nameColumns(columns),
    title: withRole(columns, "title").map(({ index }) => index),
    passportNo: detailColumns("passportNo", columns),
    nationality: detailColumns(hasNationality ? "nationality" : "country", columns),
    dob: detailColumns("dob", columns),
    room: withRole(columns, "room"),
  };
}

/** A column is the second guest's if its heading has a 2, or stands there for the second time. */
function groupByGuest(columns) {
  const groups = [];
  for (const column of columns) {
    const alike = columns.filter(({ words, fit }) => words === column.words && fit === column.fit);
    const guest = column.role ? (column.guest ?? alike.indexOf(column) + 1) : 1;
    (groups[guest] ??= []).push(column);
  }
  return groups.filter(Boolean);
}

const namesIn = (group) => group.filter(mayHoldNames);
const nameRolesIn = (group) => String(namesIn(group).map(({ role }) => role));

/** "Apellido 2" is no second guest, though "Nombre 2" is one where "Nombre 1" is a whole name. */
const namesAGuest = (group, _, [first]) =>
  holdWholeName(namesIn(group)) ||
  (namesIn(group).length > 0 && nameRolesIn(group) === nameRolesIn(first));

/** A later guest's columns, with those that the whole row shares. */
function withSharedColumns(own, first) {
  const [name] = namesIn(own);
  const hasDetails = own.some(({ role }) => role in DETAILS || role === "room");
  const mayBePartOfName =
    name.index < namesIn(first).at(-1).index ||
    (namesIn(own).length === 1 && holdsSingleWords(name));
  if ((!name.guest && !hasDetails) || mayBePartOfName) {
    throw unclearColumns(
      `It is not clear whether "${name.heading}" in column ${name.index + 1} is another traveller. Give each traveller a row, or delete that column.`,
    );
  }
  const lacking = first.filter(({ role }) => withRole(own, role).length === 0);
  const common = lacking.filter(
    ({ role, guest, index }) => role in DETAILS && !guest && index > name.index,
  );
  const personal = common.find(({ role }) => role === "passportNo" || role === "dob");
  if (personal) {
    throw unclearColumns(
      `A row has more than one traveller, and it is not clear whose "${personal.heading}" is. Number it, like "${personal.heading} 1".`,
    );
  }
  return [...own, ...common, ...withRole(lacking, "room")];
}

/** One set of columns for most lists, and several where a row is a room with its guests side by side. */
export function findGuests(columns) {
  const groups = groupByGuest(columns);
  const [first, ...others] = groups.filter(namesAGuest);
  if (others.length > 0)
    return [first, ...others.map((own) => withSharedColumns(own, first))].map(guestFrom);
  // With one guest, "Nationality 2" and "Passport 2" are a dual citizen's.
  return [guestFrom(columns.filter(({ role, guest }) => !(role in DETAILS && guest > 1)))];
}
