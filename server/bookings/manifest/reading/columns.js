// Which column of a traveller list holds what. Agencies word their headings freely and in many
// languages, so a heading is known by a phrase in it and not as a whole.
import { anyOf, wordsOf } from "./phrases.js";

const HEADER_SEARCH_ROWS = 40;
const LONGEST_HEADING = 80;
// Longer than any field allows, so a cut cell is still refused, and quickly.
const LONGEST_CELL = 500;

const GIVEN = anyOf(`first, first name*, firstname*, given*, forename*, christian name, middle*,
  vorname*, prénom*, nombre, nombres, nome, voorna*, fornavn*, förnamn*, etunimi, imię, imiona,
  jméno, tên, ad, adı, имя, 名, 이름, ชื่อ`);

const SURNAME = anyOf(`last, last name*, lastname*, surname*, family name*, familyname,
  nachname*, familienname*, zuname, nom, noms, apellido*, apelido*, sobrenome, cognome, achternaam,
  familienaam, tussenvoegsel, etternavn, efternavn, efternamn, sukunimi, nazwisko, příjmení, họ,
  soyad*, фамилия, 姓, 성, นามสกุล`);

const FULL_NAME = anyOf(`full name, fullname, nom complet, nombre completo, nome completo,
  nominativo, 姓名, 氏名, 名前, 성명, фио`);

const PERSON = `(guest|passenger|travell?er|participant|client|customer|delegate|attendee|pax|gast|teilnehmer|reisende|passagier|voyageur|passager|pasajero|viajero|passeggero|deelnemer|khach)(s|r)?`;

// The first that matches wins, so "Passport expiry" is no passport and "Name in passport" is a name.
const ROLES = [
  ["issuer", anyOf("passport country, issuing country, country of issue, issuing state")],
  [
    "other",
    anyOf(`expir*, exp, valid*, issu*, *ablauf*, gültig*, *ausstell*, délivr*, caduc*, scadenza,
      rilascio, venc*, expedi*, emis*, geldig*, verval*, utløp*, giltig*, hết hạn, ngày cấp, nơi cấp,
      place, birthplace, city, country of birth, birth country, residen*, lieu, lugar, luogo,
      geburtsort, geburtsland, geburtsname, geboorteplaats, nơi sinh, emergency, contact, kin,
      share*, sharing, roommate, *partner, group, gruppe*, hotel, agency, company, tour, nickname,
      preferred name, maiden, badge, phone, email, copy, scan, visa`),
  ],
  ["fullName", FULL_NAME],
  [
    "room",
    anyOf(`room*, *zimmer*, chambre*, habitaci*, camera, quarto, kamer*, rom, romtype, rum,
    rumstyp, værelse*, huone*, pokój, pokoju, pokoj, phòng, oda, accommodation, bed*, occupancy,
    unterbringung, hébergement, sistemazione, размещение, 房型, 房间*, 部屋*, 객실*`),
  ],
  // Without its accents, the Vietnamese for passport holds the word for surname.
  ["passportNo", /^(so )?ho chieu/],
  ["fullName", { test: (words) => GIVEN.test(words) && SURNAME.test(words) }],
  ["given", GIVEN],
  ["surname", SURNAME],
  ["name", anyOf("name, names, naam, navn, namn, nimi")],
  ["name", new RegExp(`^${PERSON}$`)],
  [
    "nationality",
    anyOf(`nat, natl, nation*, nacional*, nazional*, citizen*, staatsang*,
    staatsbürger*, citoyenneté, cittadinanza, ciudadanía, nasjonalitet, statsborger*, medborgar*,
    kansal*, narodowość, obywatelstwo, národnost, quốc tịch, uyru*, гражданство, 国籍, 國籍, 국적, สัญชาติ`),
  ],
  ["issuer", anyOf("country, land, pays, país, paese")],
  [
    "dob",
    anyOf(`dob, birth*, born, bday, geburt*, geb, geboren, naissance, né le, née le, né e le,
    nacimiento, nac, nascita, nascimento, geboorte*, fødsel*, født, födelse*, syntymä*, urodzenia,
    narození, ngày sinh, năm sinh, doğum, рождения, 出生*, 生年月日, 生日, 생년월일, วันเกิด`),
  ],
  [
    "passportNo",
    anyOf(`passport*, ppt*, pp, pass, passnr, passno, passnum*, pas, pasnr, pasnummer,
    reisepass*, passeport*, pasaport*, passaport*, paspoort*, passin, paszport*, pasu, document*,
    паспорт*, 护照*, 護照*, 旅券*, パスポート*, 여권*`),
  ],
];

function roleOf(heading) {
  if (!heading || heading.length > LONGEST_HEADING) return undefined;
  const words = wordsOf(heading);
  return ROLES.find(([, pattern]) => pattern.test(words))?.[0];
}

/** A bare "Name" is whichever part of the name has no column of its own. */
function nameColumns({ fullName = [], given = [], surname = [], name = [] }) {
  if (given.length > 0 && surname.length > 0) return [...given, ...surname];
  if (fullName.length > 0) return [fullName[0]];
  if (name.length === 0) return [...given, ...surname];
  return [...given, name[0], ...surname];
}

const asText = ({ number, cells }) => ({
  number,
  cells: cells.map((cell) => String(cell ?? "").slice(0, LONGEST_CELL)),
});

function columnsOf(headings) {
  const found = {};
  headings.forEach((heading, index) => (found[roleOf(heading)] ??= []).push(index));
  return {
    name: nameColumns(found),
    passportNo: found.passportNo ?? [],
    nationality: (found.nationality ?? found.issuer ?? []).slice(0, 1),
    dob: found.dob ?? [],
    room: found.room ?? [],
  };
}

/**
 * The row, in any sheet, that names the most of what a manifest needs. Gives its `columns` and
 * `headings` and the `rows` under it, with every cell as text; undefined if no row names a name.
 * `rival` is another sheet whose headings fit as well.
 */
export function findList(sheets) {
  let best;
  for (const sheet of sheets) {
    sheet.rows.slice(0, HEADER_SEARCH_ROWS).forEach((row, index) => {
      const headings = asText(row).cells;
      const columns = columnsOf(headings);
      const score = Object.values(columns).filter((indexes) => indexes.length > 0).length;
      if (columns.name.length === 0) return;
      const rows = sheet.rows.slice(index + 1);
      if (score > (best?.score ?? 0)) best = { score, columns, headings, rows, sheet: sheet.name };
      else if (score === best.score && sheet.name !== best.sheet && rows.length > 0)
        best.rival = sheet.name;
    });
  }
  return best && { ...best, rows: best.rows.map(asText) };
}
