import assert from "node:assert/strict";
import { test } from "node:test";
import { readLines, readWorkbookOf, sheetOf } from "../../../testing/manifests/lines.js";

/** Each traveller as one line, without what is missing, from a list that must have no faults. */
function summaryOf(...lines) {
  const { travellers, faults } = readLines(...lines);
  assert.deepEqual(faults, [], lines[0]);
  return travellers.map((traveller) => Object.values(traveller).filter(Boolean).join(", "));
}

const ADA = "Ada Marsh, A1234567, GB, 1980-03-14, single";
const DETAILS = "A1234567|GB|1980-03-14|Single";

const CLEAN_LISTS = [
  ["Name|Passport|Nationality|DOB|Room", `Ada Marsh|${DETAILS}`],
  ["Guest|Document number|Country|Born|Room type", `Ada Marsh|${DETAILS}`],
  ["First name|Surname|Passport no|Citizenship|Date of birth|Room", `Ada|Marsh|${DETAILS}`],
  ["Nom|Prénom|Passeport|Nationalité|Date de naissance|Chambre", `Marsh|Ada|${DETAILS}`],
  ["Name|Vorname|Pass-Nr.|Nationalität|Geburtsdatum|Zimmer", `Marsh|Ada|${DETAILS}`],
];

const OTHER_COLUMNS =
  `First night=3 Mar|Last night=Friday|First time in Vietnam?=Yes|Last updated=2026-12-01
  |First language=English|Family group=Marshes|Nom de naissance=Martin|Nom de jeune fille=Martin
  |Nombre de nuits=7|Nombre=2|Birth name=Cole|Agent name=Sue Ek|Agent first name=Sue|Father's name=Raj Kumar
  |Name of mother=Eva Lind|Name (emergency contact)=Tom Lind|Team name=Otters|Client=Acme Tools
  |Name on badge=Addy|Pax=1|Pax type=Adult|Passport type=Ordinary|Document type=Passport
  |Passport received=Yes|Old passport no=B7654321|Passport (expiry)=2031-02-01|Passport issue no=2
  |Boarding pass=BP12345|Price pp=12500|Visa no=V1234567|Visa document number=V1234567|National ID=99887766
  |Second nationality=IE|Nationality at birth=IE|Nationality 2=IE|Country of residence=France
  |Country of birth=France|Destination country=Vietnam|Place of birth=Leeds|Birthday on tour?=No
  |护照有效期=20310201|Child DOB=2020-01-20
  |Spouse DOB=1975-01-20|Room no=12|Room rate=90|Room notes=Don't mind|Type=Adult|Bed=King|Meal=Single malt`
    .split("|")
    .map((column) => column.trim().split("="));

test("a column about something or someone else changes nothing, wherever it stands", () => {
  for (const [header, line] of CLEAN_LISTS) {
    for (const [heading, cell] of OTHER_COLUMNS) {
      const message = `${heading} with ${header}`;
      assert.deepEqual(summaryOf(`${heading}|${header}`, `${cell}|${line}`), [ADA], message);
      assert.deepEqual(summaryOf(`${header}|${heading}`, `${line}|${cell}`), [ADA], message);
    }
  }
});

test("a name is put together from all of its columns, each once", () => {
  const lists = [
    ["Name|Middle name|Surname", "Ada|Jane|Marsh", "Ada Jane Marsh"],
    ["Surname|Other names", "Marsh|Ada Jane", "Ada Jane Marsh"],
    ["Surname|Initials", "Marsh|A J", "A J Marsh"],
    ["Name (last)|Name (first)", "Marsh|Ada", "Ada Marsh"],
    ["Name|Surname", "Ada Marsh|Marsh", "Ada Marsh"],
    ["First|Last|Name as in passport", "Addy|Marsh|Ada Jane Marsh", "Ada Jane Marsh"],
    ["Name|Name as in passport", "Addy Marsh|", "Addy Marsh"],
    ["Child's name|Parent name", "Ada Marsh|Sue Marsh", "Ada Marsh"],
    ["Group member|Group name", "Ada Marsh|Otters", "Ada Marsh"],
    ["First|Middle|Last", "Ka|N/A|Wong", "Ka Wong"],
    ["Swimmer name|Agent name", "Ada Marsh|Sue Ek", "Ada Marsh"],
    [
      "Nombre 1|Nombre 2|Primer apellido|Segundo apellido",
      "Ana|María|Gil|Paz",
      "Ana María Gil Paz",
    ],
    ["Nombre|Apellido 1|Apellido 2", "Ana|Gil|Paz", "Ana Gil Paz"],
    ["Họ và tên đệm|Tên", "Nguyễn Văn|An", "An Nguyễn Văn"],
    ["姓|名|Surname|Given name", "李|伟|Li|Wei", "Wei Li"],
    ["Họ và tên / Full name|Tên đoàn", "Lê Thị Hoa|Sen", "Lê Thị Hoa"],
  ];
  for (const [header, line, name] of lists)
    assert.deepEqual(summaryOf(header, line), [name], header);
});

test("guests side by side are all read, each with their own details", () => {
  const both = ["Ada Marsh, GB, twin", "Bea Cole, B1234567, GB, twin"];
  const lists = [
    [
      "Room type|Guest 1 name|Passport 1|Nationality 1|Guest 2 name|Passport 2|Nationality 2",
      "Twin|Ada Marsh|TBA|GB|Bea Cole|B1234567|GB",
    ],
    [
      "Room|First guest|Second guest|Passport1|Passport2|Nationality",
      "Twin|Ada Marsh|Bea Cole||B1234567|GB",
    ],
    [
      "Room|First|Last|Passport|Nat|First|Last|Passport|Nat",
      "Twin|Ada|Marsh||GB|Bea|Cole|B1234567|GB",
    ],
    ["Room|Guest|Additional guest|2nd passport|Nat", "Twin|Ada Marsh|Bea Cole|B1234567|GB"],
    ["Name|Passport|Nat|Name 2|Passport|Nat|Room", "Ada Marsh||GB|Bea Cole|B1234567|GB|Twin"],
    [
      "Room|Guest 1|||Guest 2||",
      "|Name|Passport|Nat|Name|Passport|Nat",
      "Twin|Ada Marsh||GB|Bea Cole|B1234567|GB",
    ],
  ];
  for (const lines of lists) assert.deepEqual(summaryOf(...lines), both, lines[0]);
  assert.deepEqual(summaryOf("Room|Pax 1|Pax 2", "Double|Ada Marsh|", "|Cy Stone|"), [
    "Ada Marsh, double",
    "Cy Stone",
  ]);
});

test("headings in two rows are read together", () => {
  const lists = [
    [
      "Name||Passport||Nationality|DOB|Room",
      "First|Last|Expiry|Number|||",
      `Ada|Marsh|2031-02-01|${DETAILS}`,
    ],
    [
      "Emergency contact||Traveller details||||",
      "Name|Phone|Name|Passport|Nationality|DOB|Room",
      `Tom Lind|555|Ada Marsh|${DETAILS}`,
    ],
    ["Group:|Otters|||", ...CLEAN_LISTS[0]],
    ["Rooming list", ...CLEAN_LISTS[2]],
    ["Passenger names", ...CLEAN_LISTS[2]],
  ];
  for (const lines of lists) assert.deepEqual(summaryOf(...lines), [ADA], lines[0]);
});

test("rooms are read from ticks, and from a second column about the beds", () => {
  assert.deepEqual(summaryOf("Name|SGL|TWN|DBL", "Ada Marsh|x||", "Ben Cole|||1"), [
    "Ada Marsh, single",
    "Ben Cole, double",
  ]);
  assert.deepEqual(summaryOf("Name|Room|Beds", "Ada Marsh|Double|2 single beds"), [
    "Ada Marsh, twin",
  ]);
});

test("columns that cannot be told apart are named, and not chosen between", () => {
  const lists = [
    ["Employee name|Guest name", "Ada Marsh|Bea Cole", /"Employee name" and "Guest name"/],
    ["Name|Passport|Passport no", "Ada Marsh|A1234567|B1234567", /"Passport" and "Passport no"/],
    ["Name|Buddy first name", "Ada Marsh|Tom", /"Name" and "Buddy first name"/],
    ["Guest 1|Guest 2|Passport", "Ada Marsh|Bea Cole|B1234567", /whose "Passport"/],
    ["Name|Passport|Name|Phone", "Ada Marsh|A1234567|Tom Lind|555", /"Name" in column 3/],
    ["Họ và tên||Quốc tịch", "Nguyễn Văn|An|VN", /after "Họ và tên" has no heading/],
    ["Name 1|Name 2", "Ada|Marsh", /"Name 2" in column 2/],
    ["Name|Second name", "Ada Marsh|Bea Cole", /"Name" and "Second name"/],
    ["Surname|First name 1|First name 2", "Marsh|Ada|Ben", /"First name 1" and "First name 2"/],
    ["First name|Sirname", "Ada|Marsh", /"First name" holds only part/],
    ["Pax|Room", "2|Twin", /"Pax" holds no names/],
    ["Agent name|Room", "Sue Ek|Twin", /No column of names/],
  ];
  for (const [header, line, message] of lists)
    assert.throws(() => readLines(header, line), message, header);
});

test("travellers on a second sheet stop the import, and any other sheet is reported", () => {
  const main = sheetOf("Adults", ...CLEAN_LISTS[0]);
  const lists = [
    CLEAN_LISTS[0],
    ["Name|Room", "Bob Stone|Twin"],
    ["First|Last", "Bob|Stone"],
    ["Guest name", "Bob Stone"],
  ];
  for (const lines of lists)
    assert.throws(
      () => readWorkbookOf(sheetOf("Late", ...lines), main),
      /"(Late|Adults)" and "(Late|Adults)"/,
    );

  const { travellers, skippedSheets } = readWorkbookOf(
    sheetOf("Hotels", "Name|Phone", "Lotus Inn|555"),
    main,
    sheetOf("Diets", "Name|Room|Diet", "Ada Marsh|12|Vegan"),
    sheetOf("Empty"),
  );
  assert.deepEqual([travellers.length, skippedSheets], [1, ["Hotels", "Diets"]]);
});

test("a second sheet's traveller is noticed though each word of the name is on the first", () => {
  const main = sheetOf("Coach", "Name|Nat|Room", "Ada Marsh|GB|Twin", "Ben Cole|GB|Twin");
  assert.throws(
    () => readWorkbookOf(main, sheetOf("Late", "Name|Room", "Ben Marsh|Single")),
    /"Late"/,
  );
});
