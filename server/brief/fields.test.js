import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { readDestination } from "../catalogue/index.js";
import { readBrief } from "./index.js";

const { places } = await readDestination("vietnam");

const replyTo = (quoted) => (text) => `${text}\n\n> ${quoted}`;

/** Makes a test from rows of `[text, what pick should find in its brief]`. */
const readAs =
  (pick, opening = "") =>
  (title, rows) =>
    test(title, () => {
      for (const [text, expected] of rows) {
        const brief = readBrief({ text: opening + text, today: "2027-01-06", places });
        assert.deepEqual([text, pick(brief)], [text, expected]);
      }
    });

describe("pax", () => {
  const reply = replyTo("28 students and 3 teachers, Hanoi");
  const reads = readAs(({ pax }) => pax);

  reads("pax is everyone who travels", [
    ["There will be 26 in the group, plus a tour leader.", 27],
    ["Group size: approx. 40-45", 45],
    ["Adults: 20\nChildren: 4\nInfants: 1", 25],
    ["42 people (36 students and 6 teachers)", 42],
    ["30 guests including 2 tour leaders", 30],
    ["30 guests, not including the 2 tour leaders", 32],
    ["We are 28 students. Three teachers will accompany them.", 31],
    ["15 winners, each bringing a partner", 30],
    ["6 families of four", 24],
    ["8 couples + 4 singles", 20],
    ["10 DBL + 2 SGL + 1 TPL", 25],
    ["A ballroom for 300 people; we bring 120 delegates.", 120],
    ["Our firm has 400 employees, of whom 60 will travel.", 60],
    ["30 pax. Sorry, make that 32.", 32],
    ["Three people have dropped out.\n\n> 30 pax Hanoi", 27],
    ["One couple cancelled.\n\n> 30 pax Hanoi", 28],
    ["Please add 4 more.\n\n> 30 pax Hanoi", 34],
    ["2 of the guests are vegan.\n\n> 30 pax Hanoi", 30],
    ["a 20-person team", 20],
    ["a hundred and twenty delegates", 120],
    ["Base 25/30 participants", 30],
    ["12 DZ und 3 EZ für die Gruppe", 27],
    ["20 adultos más 4 niños", 24],
    ["doan 35 khach di da lat", 35],
  ]);

  reads("a plain count survives the words around it", [
    ["The list went round last month and has 34 people on it, myself included.", 34],
    ["Au dernier pointage nous serons 41 participants, accompagnateurs compris.", 41],
    ["my sisters 40th, theres 12 of us", 12],
    ["The 18 of us have been friends since school.", 18],
    ["30 Year 10 students and 3 teachers", 33],
    ["32 students, aged 16 and 17, accompanied by 4 teachers", 36],
    ["27 lively, well-read guests. Call 0491 570 156.", 27],
    ["twenty-five (25) adults and two (2) tour leaders", 27],
    ["We have another group for you: 20 guests for Hue.", 20],
    ["20 students. They would like to meet 25 local students.", 20],
  ]);

  reads("a form's answer belongs to its question", [
    ["How many travellers?: 42", 42],
    ["Q: How many guests will be joining this trip?\nA: 42", 42],
    ["Number of participants (approx.) - 55", 55],
    ["¿Cuántas personas viajan?: 21", 21],
    ["| Size | 30 students, 3 tutors |", 33],
    ["Participants: 34\nTour leaders: 2\nRooms: 19", 36],
  ]);

  reads("people who are named are counted", [
    ["26 parishioners plus Reverend Holt and his wife", 28],
    ["18 guests plus Tom, Sue and me", 21],
    ["20 guests, plus our lecturer, Professor Ames, and a tour manager", 22],
    ["24 students will travel. Professor Lim and I will go with them.", 26],
    ["22 Mitglieder plus Pfarrer Weber und seine Frau", 24],
    ["25 peregrinos más el padre José", 26],
    ["26 guests and my boss wants the quote today", 26],
  ]);

  reads("sets and rooms multiply", [
    ["3 classes of 24 plus 6 teachers", 78],
    ["three classes of 24 pupils, each with two teachers", 78],
    ["two squads of 15 and 5 staff", 35],
    ["Wir sind 2 Klassen mit je 25 Schülern", 50],
    ["Đoàn mình 5 gia đình, mỗi gia đình 4 người", 20],
    ["8 DBL + 2 family rooms (2 adults 2 kids each)", 24],
    ["52 employees are going. 10 of them are bringing a spouse.", 62],
  ]);

  reads("those who travel count, and not the body that they come from", [
    ["We have 45 members but only 28 are coming.", 28],
    ["Our school has 900 pupils. This trip is for 32 students and 4 teachers.", 36],
    ["Von unseren 120 Mitgliedern haben sich 34 angemeldet.", 34],
    ["58 qualified and 46 have accepted.", 46],
    ["We usually get about 40 pupils. Please quote for 30 pupils.", 30],
  ]);

  reads("a reply changes the count that it quotes", [
    [reply("Three pulled out but two more signed up."), 30],
    [reply("The Hendersons (a family of four) can no longer come."), 27],
    [reply("Numbers have gone up by 6."), 37],
    [reply("My brother and his wife are now joining us."), 33],
    [reply("The group has doubled!"), 62],
    [reply("We'll have 5 teachers now rather than 3."), 33],
    [reply("Six have withdrawn, which leaves 25."), 25],
    [reply("Die Gruppe ist um fünf Personen gewachsen."), 36],
    [reply("Nous ne sommes plus que 26."), 26],
    [reply("Đoàn giảm còn 26 khách nhé."), 26],
    [reply("12 of them would like to play golf."), 31],
    [reply("One more thing: is a visa needed?"), 31],
  ]);

  reads("a count that leaves something unexplained is blank", [
    [reply("A few people have dropped out."), null],
    ["We are 30 guests, although the sheet says 36.", null],
    ["30 students plus teachers", null],
    ["It's 34 on the student side and 4 on the staff side.", null],
    ["The others will be supervised by three teachers.", null],
  ]);
});

describe("dates", () => {
  const reply = replyTo("10-17 May, Hanoi and Sapa");
  const reads = readAs(
    ({ startDate, endDate }) =>
      [startDate, endDate].map((day) => day?.replace("2027-", "") ?? null),
    "20 pax. ",
  );

  reads("dates are the tour's first and last day", [
    ["from the 3rd to the 9th of March", ["03-03", "03-09"]],
    ["03MAR27-09MAR27", ["03-03", "03-09"]],
    ["12-15/6", ["06-12", "06-15"]],
    ["Start date: 04/05/2027\nEnd date: 04/12/2027", ["04-05", "04-12"]],
    ["a week from 5 June in Hoi An", ["06-05", "06-12"]],
    ["20 pax arriving next Friday for 3 nights", ["01-15", "01-18"]],
    ["In March, arriving on the 12th and leaving on the 18th.", ["03-12", "03-18"]],
    ["They leave London on 2 May, land on 3 May and fly home on 12 May.", ["05-03", "05-12"]],
    ["Hanoi 3-5 March, Hue 5-8 March, Saigon 8-11 March", ["03-03", "03-11"]],
    ["The conference is 12-13 May. We arrive 11 May and depart 15 May.", ["05-11", "05-15"]],
    ["Quote by 20 Jan please for 5 nights from 3 April", ["04-03", "04-08"]],
    ["Need the quote by Friday. Trip is sometime in April.", [null, null]],
    ["Push everything back by one week.\n\n> 3-9 May, Hanoi", ["05-10", "05-16"]],
    ["Please extend by two nights.\n\n> 3-9 May, Hanoi", ["05-03", "05-11"]],
    ["Same dates but in June.\n\n> 3-9 May, Hanoi", ["06-03", "06-09"]],
    ["Dates moved from 3-9 May to 10-16 May", ["05-10", "05-16"]],
    ["Arrive 4 Oct\nDay 1 Hanoi\nDay 2 Hanoi\nDay 3 Halong\nDay 4 fly home", ["10-04", "10-07"]],
    ["Start 4 Oct: Hanoi (2N), Halong (1N), Hue (2N)", ["10-04", "10-09"]],
    ["Arriving 4 Oct. 2 nights in Hanoi, then Hue and Hoi An.", ["10-04", null]],
    ["5 days ending on 20 June", ["06-16", "06-20"]],
    ["Arrivée le 1er avril, 12 jours / 11 nuits", ["04-01", "04-12"]],
    ["vom 3.-12. Mai, Angebot bitte bis 20.01.", ["05-03", "05-12"]],
    ["del 28 de marzo al 4 de abril de 2027", ["03-28", "04-04"]],
    ["Đoàn đi từ ngày 5 đến ngày 9 tháng 7", ["07-05", "07-09"]],
    ["Flight lands 6.30 am, pickup 7.15. No dates yet for 20 pax.", [null, null]],
  ]);

  reads("dates are read from forms, tables and German figures", [
    ["Anreise am 4.10. Abreise am 15.10.", ["10-04", "10-15"]],
    ["\nWhen do you arrive?\n14 September\nHow many nights?\n7", ["09-14", "09-21"]],
    ["\n| In | Sat 4 Sep |\n| Out | Fri 10 Sep |", ["09-04", "09-10"]],
    ["\n2.1 Arrival: 12 October\n2.2 Departure: 15 October", ["10-12", "10-15"]],
    ["eine neuntägige Rundreise ab dem 12. Oktober", ["10-12", "10-20"]],
  ]);

  reads("a day may be counted from another", [
    ["Arriving the first Monday in March for five nights", ["03-01", "03-06"]],
    [
      "The congress runs 10-12 March; they arrive the day before and leave the day after.",
      ["03-09", "03-13"],
    ],
    ["Her birthday is on 12 March, so we arrive on the 9th and stay a week.", ["03-09", "03-16"]],
    ["Arrive 9 March, leave 19 March, getting home on 20 March.", ["03-09", "03-19"]],
    ["From 16 July, sorry, 16 August, six nights.", ["08-16", "08-22"]],
  ]);

  reads("one person's dates are not the group's", [
    ["12-20 October. The CEO flies in on the 14th and leaves on the 22nd.", ["10-12", "10-20"]],
    [reply("Two guests will arrive a day early."), ["05-10", "05-17"]],
  ]);

  reads("a reply moves the dates that it quotes", [
    [reply("The whole thing has been pushed back a week."), ["05-17", "05-24"]],
    [reply("We arrive one day earlier and leave one day later."), ["05-09", "05-18"]],
    [reply("Add an extra night at the start please."), ["05-09", "05-17"]],
    [reply("Please drop the last night."), ["05-10", "05-16"]],
    [reply("Please move the trip back one month."), ["06-10", "06-17"]],
    [reply("We now arrive on the 12th; the end date doesn't change."), ["05-12", "05-17"]],
    [reply("Same dates but in 2028."), ["2028-05-10", "2028-05-17"]],
    [reply("Nous avançons le séjour de deux jours."), ["05-08", "05-15"]],
    [reply("Wir hängen noch zwei Nächte an."), ["05-10", "05-19"]],
    [reply("Llegamos un día antes, la salida no cambia."), ["05-09", "05-17"]],
    [reply("Đoàn lùi lại 1 tuần nhé em."), ["05-17", "05-24"]],
    [reply("Could Sapa be 12-14 May?"), ["05-10", "05-17"]],
    [reply("Sorry for replying a week later than promised."), ["05-10", "05-17"]],
  ]);

  reads("dates that are withdrawn or undecided are blank", [
    [reply("Those dates are dead."), [null, null]],
    [reply("It'll be September instead."), [null, null]],
    [reply("Der Termin ist leider hinfällig."), [null, null]],
    [reply("They want to stay a bit longer."), ["05-10", null]],
    ["They could start on 3 April or 10 April, 8 nights.", [null, null]],
    ["I was given 3-9 March. Ann was given 7-14 April.", [null, null]],
    ["Sales start on 1 February. The tour is ten days in October.", [null, null]],
  ]);
});

describe("destinations", () => {
  const reply = replyTo("Hanoi, Sapa and Hue");
  const reads = readAs(({ destinations }) => destinations.join());

  reads("destinations are the places that are wanted", [
    ["Hanoi and Hue; don't skip Hoi An", "Hanoi,Hue,Hoi An"],
    ["Hue rather than Hoi An", "Hue"],
    ["Replace Sapa with Ha Giang.\n\n> Hanoi, Sapa", "Hanoi,Ha Giang"],
    ["Please add Hue.\n\n> Hanoi, Sapa", "Hanoi,Sapa,Hue"],
    ["They have switched to Phu Quoc.\n\n> Nha Trang 20 pax", "Phu Quoc"],
    ["Our Hanoi office sends 20 staff to Da Lat", "Da Lat"],
    ["Phu Quoc, connecting in Saigon", "Phu Quoc"],
    ["They've already seen Hanoi and Halong, so Hue this time", "Hue"],
    ["No early starts in Hanoi please", "Hanoi"],
    ["Ils ne veulent pas aller à Sapa. Hanoï et Hué.", "Hanoi,Hue"],
    ["Hanoi und Hue, Sapa kennen die Gäste schon.", "Hanoi,Hue"],
    ["Đoàn khởi hành từ Hà Nội đi Phú Quốc", "Phu Quoc"],
    ["Hi Hue, we want Da Lat.\n\nThanks,\nAnn\nSaigon Star Travel", "Da Lat"],
    ["Hanoi, Sapa. Actually, forget Sapa.", "Hanoi"],
  ]);

  reads("a place in a story is not a destination, unless they ask to go there", [
    ["My father served near Da Nang. We'd like Hanoi and Sapa.", "Hanoi,Sapa"],
    ["Mein Sohn hat in Saigon studiert. Wir möchten nach Hanoi.", "Hanoi"],
    ["Sếp em quê ở Huế. Đoàn muốn đi Đà Lạt.", "Da Lat"],
    ["The Da Nang invoice is paid. Please quote Hanoi.", "Hanoi"],
    ["We fly into Hanoi. Mum was born in Hue and wants to see it again.", "Hanoi,Hue"],
    ["We'd like to avoid the crowds in Sapa. Hanoi too.", "Sapa,Hanoi"],
  ]);

  reads("a form can rule a place out", [
    ["Places: [x] Hanoi [ ] Sapa [x] Hue", "Hanoi,Hue"],
    ["Hanoi: yes\nSapa: no", "Hanoi"],
    ["Include:\n- Hanoi\nExclude:\n- Sapa\n- Hue", "Hanoi"],
  ]);

  reads("only the chosen option is the trip", [
    ["Option A: Hanoi and Sapa. Option B: Hue and Hoi An. They have gone for B.", "Hue,Hoi An"],
    ["Option A is out.\n\n> Option A - Hanoi and Sapa\n> Option B - Hue and Hoi An", "Hue,Hoi An"],
    ["Option A: Hanoi and Sapa\nOption B: Hanoi and Hue", "Hanoi"],
  ]);

  reads("a reply changes the route that it quotes", [
    [reply("Ninh Binh takes the place of Sapa."), "Hanoi,Hue,Ninh Binh"],
    [reply("Take Sapa off and put Ninh Binh in."), "Hanoi,Hue,Ninh Binh"],
    [reply("Please drop the last stop."), "Hanoi,Sapa"],
    [reply("Please drop the north."), ""],
    [reply("A new request: 16 birders for Da Lat."), "Da Lat"],
  ]);
});

describe("hotel tier", () => {
  const reply = replyTo("Hanoi, 4 star");
  const reads = readAs(({ hotelTier }) => hotelTier);

  reads("the tier is that of the group's hotels", [
    ["Upgrade from 4 to 5 star.\n\n> 4 star", 5],
    ["4 star hotels and a 5 star cruise", 4],
    ["5 star is too expensive, so 4 star", 4],
    ["3/4* hotels", 3],
    ["★★★★ hotels", 4],
    ["Our budget is tight, Hanoi", null],
    ["budget hotels, luxury coach", 3],
    ["We are a luxury travel agency with 20 guests for Hue", null],
    ["Last year was 3 star; this year 4 star", 4],
    ["They don't need luxury. 20 pax", null],
    ["4 star, sorry I meant 5 star", 5],
  ]);

  reads("the tier survives the words around it", [
    ["Accommodation: five (5) star", 5],
    ["4 star hotels with good reviews", 4],
    ["They normally stay in 3-star, but this is a treat so 5-star.", 5],
    ["A mix of 4 and 5 star", 4],
  ]);

  reads("a reply steps the tier up or down, or leaves it blank", [
    [reply("Please go up a category on the hotels."), 5],
    [reply("Please drop the hotels by one star."), 3],
    [reply("Bitte eine Kategorie höher bei den Hotels."), 5],
    [reply("They want cheaper hotels."), null],
    [reply("4 star is too expensive for them."), null],
  ]);
});
