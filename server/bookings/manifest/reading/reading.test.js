import assert from "node:assert/strict";
import { test } from "node:test";
import iso from "i18n-iso-countries/index.js";
import { countryName, readCountry } from "./countries.js";
import { readManifest } from "./index.js";

/** Rows from lines whose cells are parted by |. */
const numbered = (lines) =>
  lines.map((line, index) => ({ number: index + 1, cells: line.split("|") }));

function read(...lines) {
  const { entries, ...rest } = readManifest([{ rows: numbered(lines) }], { today: "2027-01-06" });
  return { travellers: entries.map(({ traveller }) => traveller), ...rest };
}

test("headings, countries, dates and rooms are read in other languages and wordings", () => {
  const lists = [
    [
      "ES",
      "Nombre|Primer apellido|N.º de pasaporte|Fecha de caducidad|Nacionalidad|Fecha de nacimiento|Habitación",
      "Eva|Lind|P1234567|01/02/2031|Española|14 de marzo de 1985|Doble",
    ],
    [
      "IT",
      "Cognome|Nome|Luogo di nascita|Data di nascita|Cittadinanza|Passaporto n.|Tipo camera",
      "Lind|Eva|Roma|14/03/1985|Italiana|P1234567|Matrimoniale",
    ],
    [
      "NL",
      "Voornaam|Achternaam|Geboortedatum|Nationaliteit|Paspoortnummer|Kamertype",
      "Eva|Lind|14 mrt 1985|Nederlandse|P1234567|Tweepersoonskamer",
    ],
    [
      "BR",
      "Nome completo|Passaporte|Nacionalidade|Data de nascimento|Quarto",
      "Eva Lind|P1234567|Brasileira|14-03-1985|Casal",
    ],
    [
      "NO",
      "Etternavn|Fornavn|Fødselsdato|Nasjonalitet|Passnummer|Romtype",
      "Lind|Eva|14.03.85|Norsk|P1234567|Dobbeltrom",
    ],
    [
      "AT",
      "Name|Vorname|Geb.-Datum|Nationalität|Pass-Nr.|Pass gültig bis|Zimmer-Nr.|Zimmerart",
      "Lind|Eva|14. März 1985|österreichisch|P1234567|1.2.2031|12|Doppelzimmer",
    ],
    [
      "CA",
      "Nom et prénom|Né(e) le|Nationalité|Passeport|Chambre",
      "Mme Eva Lind|14 mars 1985|Canadienne|P1234567|Double",
    ],
    [
      "US",
      "Họ và tên|Ngày sinh|Quốc tịch|Hộ chiếu|Phòng",
      "Eva Lind|14/03/1985|Mỹ|P1234567|Phòng đôi",
    ],
    ["JP", "氏名|旅券番号|国籍|生年月日|部屋タイプ", "Eva Lind|P1234567|日本|1985年3月14日|ダブル"],
    [
      "GB",
      "Pax No|Name (as in passport)|Emergency contact name|Passport expiry date|Passport no.|Passport country|Birthday|Sharing with|Room_Type",
      "1|Dr. Eva Lind|Tom Lind|2031-02-01|p123 4567|Scotland|March 14th, 1985|Tom Lind|Dbl (queen)",
    ],
    ["DE", "Traveller|PP#|Nat.|Born|Occupancy", "LIND/EVA MS|P1234567|D|31120|DBL"],
  ];
  for (const [nationality, header, line] of lists) {
    const { travellers, faults } = read(header, line);
    const [{ fullName, ...details }] = travellers;
    assert.equal(fullName.toLowerCase(), "eva lind", header);
    const expected = { passportNo: "P1234567", nationality, dob: "1985-03-14", roomType: "double" };
    assert.deepEqual([details, faults], [expected, []], header);
  }
});

test("names keep every part that is not a title", () => {
  const names = [
    "Kumar s/o Raman",
    "Ong Mei Ling",
    "Harlan Pruitt Sr",
    "Na Li",
    "Frau Dr. Eva Lind",
  ];
  const { travellers } = read("Name", ...names);
  assert.deepEqual(
    travellers.map(({ fullName }) => fullName),
    [...names.slice(0, -1), "Eva Lind"],
  );
  assert.equal(read("First|Middle name|Last", "Eva|-|Lind").travellers[0].fullName, "Eva Lind");
  assert.equal(read("First|Last", "Na|Na").travellers[0].fullName, "Na Na");
});

test("an empty room cell joins only a shared room that has a bed left", () => {
  const rooms = ["1|Twin", "|", "|", "2|Single", "|", "3|Double", "4|"];
  const { travellers } = read("Room no|Room type|Name", ...rooms.map((room) => `${room}|Eva Lind`));
  assert.deepEqual(
    travellers.map(({ roomType }) => roomType),
    ["twin", "twin", null, "single", null, "double", null],
  );
});

test("totals, notes, unnamed places and repeated headings are skipped, and reported", () => {
  const lines = ["Eva Lind|Twin", "TBA|Twin", "Name|Room", "Total|2 rooms", "Note: 1 vegan|"];
  const { travellers, skippedRows } = read("Name|Room", ...lines);
  assert.deepEqual([travellers.length, skippedRows], [1, [3, 4, 5, 6]]);
});

test("every country's exported name reads back as that country", () => {
  for (const code of Object.keys(iso.getAlpha2Codes()))
    assert.equal(readCountry(countryName(code)), code);
});

test("a country is not guessed from a look-alike or from two", () => {
  assert.deepEqual(["MY", "Mỹ", "AO", "Áo"].map(readCountry), ["MY", "US", "AO", "AT"]);
  for (const text of ["British/Irish", "Atlantis", "123"])
    assert.equal(readCountry(text), undefined);
});

test("a workbook's list is found on any sheet, but two lists are not chosen between", () => {
  const sheet = (name, ...lines) => ({ name, rows: numbered(lines) });
  const coach = (name) => sheet(name, "Name|Room", "Eva Lind|Single");
  const options = { today: "2027-01-06" };
  assert.equal(
    readManifest([sheet("Notes", "Name", "Spring tour"), coach("Coach 1")], options).entries[0]
      .traveller.fullName,
    "Eva Lind",
  );
  assert.throws(
    () => readManifest([coach("Coach 1"), coach("Coach 2")], options),
    /"Coach 1" and "Coach 2"/,
  );
});

test("markup or an email address in a name is asked about", () => {
  const names = [
    "<b>Eva Lind</b>",
    "Eva&nbsp;Lind",
    "Eva Lind eva@lind.example",
    "Eva O'Lind-Ek Jr.",
  ];
  const { faults } = read("Name", ...names);
  assert.deepEqual(
    faults.map(({ code, row }) => [code, row]),
    [2, 3, 4].map((row) => ["bad_name", row]),
  );
});
