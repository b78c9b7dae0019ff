// What one heading means. Agencies word them freely and in many languages, so a heading is known by
// a phrase in it. Words left over make it a loose fit: "Team name" is less of a name than "Name".
import { anyOf, NOT_TRAVELLING, wordsOf } from "./phrases.js";
import { readRoom } from "./rooms.js";

const LONGEST_HEADING = 160;

export const FIT = { loose: 1, exact: 2, asInPassport: 3 };

const FULL_NAME = anyOf(`full name*, fullname, nom complet, nombre completo, nome completo,
  nominativo, vor und nachname, vor und zuname, 姓名, 英文姓名, 英文名, 氏名, 名前, 성명, 영문명, фио`);

const GIVEN =
  anyOf(`first, firstname*, fname, given*, forename*, christian, vorname*, prénom*, nombre,
  nombres, nome, voorna*, fornavn*, förnamn*, etunimi, imię, imiona, jméno, tên, ad, adı, имя, 名,
  이름, ชื่อ`);

const MIDDLE = anyOf("middle*, second name*, other names, tussenvoegsel*");

const SURNAME = anyOf(`last, lastname*, lname, surname*, sur name, family, familyname, nachname*,
  familienname*, zuname, nom, noms, apellido*, apelido*, sobrenome, cognome, achternaam, familienaam,
  etternavn, efternavn, efternamn, sukunimi, nazwisko, příjmení, họ, soyad*, фамилия, 姓, 성, นามสกุล`);

const NAME = anyOf("name, names, namen, naam, navn, namn, nimi");

const PERSON = anyOf(`guest*, passenger*, traveler*, traveller*, participant*, delegate*, attendee*,
  pax, person, occupant*, adult, student*, pupil*, member, employee*, player*, tourist*, client*,
  customer*, gast, gastes, teilnehmer*, reisende*, passagier*, voyageur*, passager*, pasajero*,
  viajero*, huésped*, passeggero, ospite, passageiro*, deelnemer*, khách hàng, khách`);

const ROOM = anyOf(`room*, *zimmer*, chambre*, habitaci*, camera, quarto, kamer*, rom, romtype, rum,
  rumstyp, værelse*, huone*, pokój, pokoju, pokoj, phòng, oda, accommodation, bed*, occupancy,
  unterbringung, hébergement, sistemazione, размещение, 房型, 房间*, 部屋*, 객실*`);

const NATIONALITY = anyOf(`nat, natl, nation, nationalit*, nacionalidad*, nazionalit*, citizen*,
  staatsang*, staatsbürger*, citoyenneté, cittadinanza, ciudadanía, nasjonalitet, statsborger*,
  medborgar*, kansal*, narodowość, obywatelstwo, národnost, quốc tịch, uyru*, гражданство, 国籍, 國籍,
  국적, สัญชาติ`);

const COUNTRY = anyOf(
  "issuing country, issuing state, country of issue, country, land, pays, país, paese",
);

const BIRTH = anyOf(`dob, birth*, born, bday, geburt*, geb, geboren, naissance, né le, née le,
  né e le, nacimiento, nac, nascita, nascimento, geboorte*, fødsel*, født, födelse*, syntymä*,
  urodzenia, narození, ngày sinh, năm sinh, doğum, рождения, 出生*, 生年月日, 生日, 생년월일, วันเกิด`);

const PASSPORT = anyOf(`passport*, ppt*, pp, pass, passnr, passno, passnum*, pas, pasnr, pasnummer,
  reisepass*, passeport*, pasaport*, passaport*, paspoort*, passin, paszport*, pasu, паспорт*, 护照*,
  護照*, 旅券*, パスポート*, 여권*`);

const DOCUMENT = anyOf("document*");
const NUMBER = anyOf("no, n, nr, num, number*, nummer, numéro, số, номер");
const DATE = anyOf("date, dob, *datum, fecha, data, ngày, tháng, дата");

/** One of several columns that make up the given names or the surname. */
const PIECE = /\b(primer|segundo|paterno|materno|dem|lot|(nombre|apellido) [12])\b/;

const FILLER =
  anyOf(`s, as, in, on, per, of, the, and, it, appears, shown, exactly, your, legal, new,
  current, code, details, info*, english, latin, title, lead, main, primary, dd, mm, mmm, yy, yyyy, lt,
  laut, wie, im, und, des, der, de, du, d, le, et, sur, selon, famille, del, y, e, el, en, según, di,
  da, do, và, theo, trên, chữ`);

const COMPANION = anyOf(`shar* with, room* with, sharer, room mate*, roommate*, *partner, spouse,
  companion, accompanying, wife, husband, child*, infant*, plus one, begleit*, zimmer mit, conjoint*, partage*, acompañante, comparte*`);

const SOMEONE_ELSE = anyOf(`emergency, contact, kin, agent, agency, agence, agencia, consultant,
  booker, booked, booking, leader, guide, father*, mother*, parent*, guardian, père, mère, padre,
  madre, tutor, notfall*, urgence, emergencia, group, gruppe*, groupe, grupo, đoàn, hotel, khách sạn,
  company, công ty, school, tour, nick*, preferred, maiden, at birth, birth name, geburtsname, nom de naissance,
  jeune fille, badge, old, previous, former`);

const OTHER_FACT =
  anyOf(`expir*, exp, valid*, issu*, *ablauf*, gültig*, *ausstell*, délivr*, caduc*,
  scadenza, rilascio, venc*, expedi*, emis*, geldig*, verval*, utløp*, giltig*, hết hạn, ngày cấp,
  nơi cấp, place, birthplace, city, town, residen*, lieu, lugar, luogo, geburtsort, geburtsland,
  geboorteplaats, 出生地, type, typ, tipo, loại, status, received, checked, phone, email, copy, scan,
  photo, visa, *有效*, *签发*, *期限*, *発行*, *만료*, *발급*`);

// Alone, these head a part of the name. In "First night" and "Family group" they do not.
const EVERYDAY_WORD = anyOf("first, last, middle, given, family, christian, ad");
const TITLE = /^(title|salutation|mr mrs( ms)?|anrede|civilite|tratamiento|titolo|aanhef)$/;
const BUYER = anyOf("client*, customer*");
const GUEST_NUMBER = /\b[1-9]\b/;

const everyOneOf = (...patterns) =>
  new RegExp(patterns.map(({ source }) => source).join("|"), "gu");

const ANY_HEADINGS_WORDS = [PERSON, PASSPORT, NUMBER, DATE, FILLER, GUEST_NUMBER];
const withFiller = (...patterns) => everyOneOf(...patterns, ...ANY_HEADINGS_WORDS);
const consistsOf = (known, words) => !words.replace(known, "").trim();

const NAME_WORDS = withFiller(FULL_NAME, MIDDLE, GIVEN, SURNAME, NAME, PIECE);
const PERSON_WORDS = everyOneOf(PERSON, FILLER, GUEST_NUMBER);
const COUNTRY_WORDS = withFiller(COUNTRY);
const SUBHEADING_WORDS = withFiller(OTHER_FACT);

const DETAILS = [
  ["nationality", NATIONALITY, withFiller(NATIONALITY, COUNTRY)],
  ["dob", BIRTH, withFiller(BIRTH)],
  ["passportNo", PASSPORT, withFiller()],
  ["passportNo", DOCUMENT, withFiller(DOCUMENT)],
];

const beforePerson = (words) => new RegExp(`\\b(${words})(?= ${PERSON.source})`, "u");
const afterPerson = (words) => new RegExp(`(?<=${PERSON.source} )(${words})\\b`, "u");

const REWORDINGS = [
  // Without its accents, the Vietnamese for passport holds the word for surname.
  ["ho chieu", "passport"],
  [beforePerson("group|tour"), ""],
  [beforePerson("first"), "1"],
  [beforePerson("second|other|additional|extra|accompanying"), "2"],
  [/\b(second|other|dual)(?= (nationality|citizenship|passport))/, "2"],
  [beforePerson("third"), "3"],
  [afterPerson("a|one"), "1"],
  [afterPerson("b|two"), "2"],
  [/(?<=\b\d)(st|nd|rd|th)\b/, ""],
  [/(?<=\p{L})(?=\d)/gu, " "],
];

const headingWords = (heading) =>
  REWORDINGS.reduce((words, change) => words.replace(...change), wordsOf(heading)).trim();

function namePartOf(words) {
  if (FULL_NAME.test(words)) return "fullName";
  // Vietnamese lists keep the surname and middle name together, and the given name apart.
  if (/\bho\b.* (dem|lot)$/.test(words)) return "surname";
  if (GIVEN.test(words)) return SURNAME.test(words) ? "fullName" : "given";
  if (SURNAME.test(words)) return "surname";
  if (MIDDLE.test(words)) return "middle";
  if (NAME.test(words) || (PERSON.test(words) && consistsOf(PERSON_WORDS, words))) return "name";
  return undefined;
}

function asName(words) {
  const role = namePartOf(words);
  if (!role || OTHER_FACT.test(words)) return undefined;
  if (consistsOf(NAME_WORDS, words)) {
    if (PASSPORT.test(words)) return { role, fit: FIT.asInPassport };
    return { role, fit: BUYER.test(words) ? FIT.loose : FIT.exact };
  }
  return EVERYDAY_WORD.test(words) && !NAME.test(words) ? undefined : { role, fit: FIT.loose };
}

function asDetail(words) {
  if (COUNTRY.test(words) && !NATIONALITY.test(words) && !NUMBER.test(words))
    return consistsOf(COUNTRY_WORDS, words) ? { role: "country", fit: FIT.exact } : undefined;
  const [role, , known] = DETAILS.find(([, phrase]) => phrase.test(words)) ?? [];
  // "Passport no. and expiry" and "Date and place of birth" still hold what is wanted.
  const holdsBoth = (role === "dob" ? DATE : NUMBER).test(words);
  if (!role || (OTHER_FACT.test(words) && !holdsBoth)) return undefined;
  return { role, fit: consistsOf(known, words) ? FIT.exact : FIT.loose };
}

function meaningOf(words) {
  if (COMPANION.test(words))
    return asDetail(words) || SOMEONE_ELSE.test(words) ? undefined : { role: "companion" };
  if (ROOM.test(words) || words === "type" || readRoom(words))
    return { role: "room", fit: FIT.exact };
  if (TITLE.test(words)) return { role: "title" };
  if (/^(initials?|voorletters)$/.test(words)) return { role: "initials" };
  if (NOT_TRAVELLING.test(words)) return { role: "cancelled" };
  if (/^(travell?ing|attending|coming|going|rsvp)$/.test(words)) return { role: "attending" };
  return SOMEONE_ELSE.test(words) ? undefined : (asName(words) ?? asDetail(words));
}

/**
 * The heading's `role` and `fit`, if it has a meaning. `guest` is the number in "Passport 2", and
 * `isPiece` marks a column such as "Segundo apellido".
 */
export function readHeading(heading) {
  if (!heading || heading.length > LONGEST_HEADING) return {};
  let words = headingWords(heading);
  let meaning = meaningOf(words);
  // The brackets count in "Name (first)", and are only a remark in "Name (one per room)".
  const unremarked = heading.replace(/[([].*[)\]]/, " ");
  if (unremarked !== heading && !(meaning?.fit > FIT.loose && meaning.role !== "room")) {
    const isAside = [SOMEONE_ELSE, COMPANION, OTHER_FACT].some((phrase) => phrase.test(words));
    words = headingWords(unremarked);
    meaning = meaningOf(words) ?? meaning;
    if (meaning && isAside) meaning.fit = FIT.loose;
  }
  const guest = Number(words.match(GUEST_NUMBER)) || undefined;
  return { ...meaning, words, guest, isPiece: PIECE.test(words) };
}

/** "Surname", and also "Number" or "Expiry", which mean something only under another heading. */
export const isSubheading = ({ role, fit, words }) =>
  (fit > FIT.loose && role !== "room") ||
  (/\p{L}/u.test(words ?? "") && consistsOf(SUBHEADING_WORDS, words));
