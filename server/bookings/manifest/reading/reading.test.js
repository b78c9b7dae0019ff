import assert from "node:assert/strict";
import { test } from "node:test";
import iso from "i18n-iso-countries/index.js";
import { readLines as read } from "../../../testing/manifests/lines.js";
import { countryName, readCountry } from "./countries.js";
import { readPassport } from "./passports.js";
import { readRoom } from "./rooms.js";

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
      "1|Dr. Eva Lind|Tom Lind|2031-02-01|p123 4567|Scotland|March 14th, 1985|husband|Dbl (queen)",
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

const faultsIn = (...lines) => read(...lines).faults.map(({ code, row }) => `${code} ${row}`);
const namesIn = (...lines) => read(...lines).travellers.map(({ fullName }) => fullName);

test("a room is read by its beds and their use, and is not chosen from two types", () => {
  const rooms = {
    twin: `Twin (2 single beds)|2 single beds|2 x single beds|Zweibettzimmer mit Einzelbetten|DZ, getrennte Betten
      |Doble con dos camas individuales|Double (twin beds)|twin share - no single supp|2 queen beds
      |Chambre à lits jumeaux|Phòng 2 giường đơn|Twin, not double|Twin (double occupancy)|Twin B&B
      |Twin with Don King`,
    single: `Double for single use|DUS|Twin (sole occupancy)|Single (double bed)|Single - king
      |DZ zur Alleinbenutzung|Doble uso individual|Single, no sharing`,
    double:
      "Deluxe King|Double (1 bed)|Double, no twin beds|Queen or king|Phòng giường đôi|Double, no extra bed",
    undefined: `Triple (double + single)|Double + extra bed|Double + single|3 single beds|Family room
      |Twin/Double|Double or twin beds|Single, happy to share|Twin share, queen bed|Don't mind|4 beds|with Tom King`,
  };
  for (const [type, texts] of Object.entries(rooms))
    for (const text of texts.split("|")) assert.equal(String(readRoom(text.trim())), type, text);
});

test("a remark in the passport column never becomes a number", () => {
  for (const text of ["applied for", "renewing", "Applied 12 Jan", "beantragt"])
    assert.deepEqual(readPassport(text), { number: null }, text);
  const remarks =
    "expired|see email|Ordinary|due 12 Mar|exp 2031|2031-02-01|02AUG31|A1234567 old|A123456 B765432";
  for (const text of remarks.split("|"))
    assert.deepEqual(readPassport(text), { fault: "bad_passport" }, text);
  for (const text of ["PAA 123456", "21 DA 58314", "CFGHKLMNP", "NUABCDE12", "75 1234567"])
    assert.deepEqual(readPassport(text), { number: text.replaceAll(" ", "") });
});

test("two people in one cell are asked about", () => {
  const couples = `Mr & Mrs Cole|John and Mary Cole|Ada Marsh / Ben Cole|Ada Marsh/Ben Cole|Ada Marsh +1
    |Ada Marsh (+1)|Ada Marsh x2|COLE/JOHN/MARY|John Cole, Mary Cole|Familie Berg|Ada Marsh (2 pax)`;
  for (const name of couples.split("|"))
    assert.deepEqual(faultsIn("Name|Room", `${name.trim()}|Twin`), ["several_names 2"], name);
  assert.deepEqual(faultsIn("Title|Name", "Mr & Mrs|John Cole"), ["several_names 2"]);
  assert.deepEqual(faultsIn("Name", "DE LA CRUZ/ANA MARIA", "García López, María José"), []);
});

test("numbering and remarks are no part of a name, and a name is not taken for a title or total", () => {
  const written = ["1. Ada Marsh", "**Ben Cole**", "Ｃｙ Stone （tour leader）", "Mr.Dan Ek"];
  assert.deepEqual(namesIn("Name", ...written), ["Ada Marsh", "Ben Cole", "Cy Stone", "Dan Ek"]);
  const kept = ["Sig Hansen", "M. Ali Khan", "John Total", "Ada Guest", "Minnie Driver"];
  assert.deepEqual(namesIn("Name|Nationality", ...kept.map((name) => `${name}|GB`)), kept);
  assert.deepEqual(namesIn("Nom et prénom", "M. Luc Favre"), ["Luc Favre"]);
});

test("section titles and stand-ins are nobody, and an unnamed place still takes its bed", () => {
  const lines = ["Adults|", "Ada Marsh|Twin", "Guest 2|", "Ben Cole|", "TBA 1|Double", "Cy Stone|"];
  const notes = ["Tour leader TBC|Single", "Please arrange an early breakfast|"];
  const { travellers, skippedRows } = read("Name|Room", ...lines, ...notes);
  assert.deepEqual(
    travellers.map(({ roomType }) => roomType),
    ["twin", null, "double"],
  );
  assert.deepEqual(skippedRows, [2, 4, 6, 8, 9]);
});

test("a cancelled traveller, a waiting list and a change of headings are asked about", () => {
  assert.deepEqual(faultsIn("Name|Status", "Ada Marsh|OK", "Ben Cole|CANCELLED"), [
    "not_travelling 3",
  ]);
  assert.deepEqual(faultsIn("Name", "Ada Marsh", "Waiting list", "Ben Cole"), ["not_travelling 3"]);
  assert.deepEqual(faultsIn("Name|Cancelled?", "Ada Marsh|No", "Ben Cole|Yes"), [
    "not_travelling 3",
  ]);
  assert.deepEqual(
    faultsIn("Name", "Ada Marsh", "Note: rooms cancelled after 1 March are charged"),
    [],
  );
  assert.deepEqual(faultsIn("First|Last", "Ada|Marsh", "Last|First", "Cole|Ben"), [
    "new_headings 3",
  ]);
});

test("companions are asked about unless they have rows of their own", () => {
  assert.deepEqual(faultsIn("Name|Spouse first name|Room", "Ada Marsh|Tom|Double"), [
    "unlisted_companion 2",
  ]);
  assert.deepEqual(faultsIn("Name|Sharing with", "Ada Marsh|Mr B Cole", "Ben Cole|Ada"), []);
});

test("half a name, a name with a remark, an overfull room and an unclear code are asked about", () => {
  assert.deepEqual(faultsIn("Last|First", "Marsh|Ada", "|Ben", '"|Cy', "-|Suryo"), [
    "half_name 3",
    "half_name 4",
  ]);
  for (const name of ["Wife of Ben Cole", "Ben Cole - vegetarian", "Cy Stone 8 yrs", "Mrs"])
    assert.deepEqual(faultsIn("Name|Room", `${name}|Twin`), ["remark_in_name 2"], name);
  assert.deepEqual(faultsIn("Room|Guest A|Guest B", "Single|Ada Marsh|Ben Cole"), [
    "room_overfull 2",
  ]);
  assert.deepEqual(faultsIn("Name|Nationality", "Ada Marsh|SA"), ["unclear_nationality 2"]);
});
