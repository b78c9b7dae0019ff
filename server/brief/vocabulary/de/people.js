import { counting } from "../counting.js";

const ONES = ["ein", "zwei", "drei", "vier", "fünf", "sechs", "sieben", "acht", "neun"];
const TENS = [
  "zwanzig",
  "dreißig",
  "vierzig",
  "fünfzig",
  "sechzig",
  "siebzig",
  "achtzig",
  "neunzig",
];
const TEENS = ["zehn", "elf", "zwölf", "dreizehn", "vierzehn", "fünfzehn", "sechzehn", "siebzehn"];
// German writes a number as one word, so the words are spelt out here up to 199.
const BELOW_100 = [...ONES, ...TEENS, "achtzehn", "neunzehn"].concat(
  TENS.flatMap((tens) => [tens, ...ONES.map((ones) => `${ones}und${tens}`)]),
);
const NUMERALS = [...BELOW_100, "hundert", ...BELOW_100.map((word) => `hundert${word}`)];

export default {
  marker: `und, wir, für, die, der, das, mit, vom, bis, bitte, ein, eine, ist, sind, nicht,
    personen, sterne, nächte, tage, angebot, gruppe, von, im, sie, uns, den, teilnehmer, ab,
    statt, auf, zu, ich, es, dem, sich, haben, hat, wird, werden, noch, auch, aber, leider,
    einen, nach, bei, um, zum, zur, doch, nur, jetzt, reise, unsere, hallo`,

  // The frame of an email
  mailHeader: "von, an, gesendet, betreff, datum",
  mailSender: "von",
  mailSubject: "betreff",
  mailDivider: `ursprüngliche nachricht, weitergeleitete nachricht, originalnachricht,
    anfang der weitergeleiteten nachricht, original-nachricht`,
  wrote: "schrieb, geschrieben",
  signOff: `mit freundlichen grüßen, freundliche grüße, viele grüße, beste grüße, liebe grüße,
    herzliche grüße, sonnige grüße, mit besten grüßen, schöne grüße, gruß, grüße, mfg, lg, vg, danke,
    vielen dank, besten dank, herzlichst, und`,
  greeting: "hallo, liebe, lieber, danke, moin, servus",
  title: "frau, herr, herrn, kollegin, kollege, pfarrer, pfarrerin, pastor, pater, dr, prof",
  company: "reisen, gmbh, travel, tours, restaurant",

  // Numbers
  // "Zu zwölft" means twelve of us.
  numeral: counting(
    2,
    NUMERALS.slice(1)
      .map((word) => `${word}, ${word}t`)
      .join(";"),
  ),
  daysLong: {
    ...counting(
      2,
      NUMERALS.slice(1, 21)
        .map((word) => `${word}tägig*`)
        .join(";"),
    ),
    8: "achttägig*, einwöchig*",
    15: "fünfzehntägig*, zweiwöchig*",
    22: "dreiwöchig*",
  },
  multiplier: { 12: "dutzend", 100: "einhundert" },
  one: "ein, eine, einen, einem, einer",
  half: "halb*, vormittag, nachmittag",
  rank: counting(1, "erste, ersten; zweite, zweiten; dritte, dritten"),
  about:
    "etwa, rund, circa, ungefähr, knapp, bis zu, mindestens, maximal, noch, nur, voraussichtlich, doch",
  abbreviation: "bzw, pers, ggf, evtl, zzgl, z, b",
  age: "alter, klasse, jahrgang, stufe",
  thing: `jahre, jahren, jährig*, uhr, stunden, monate, plätze, sitze, städte, hotels, flüge,
    betten, angebote, varianten, termine, mal, sitzer, grad, kilometer, meter, höhenmeter,
    minuten, kilo`,

  // People
  people: `personen, person, teilnehmer, teilnehmern, teilnehmende, teilnehmenden,
    teilnehmerinnen, tn, gäste, gästen, gaeste, reisende, reisenden, leute, leuten, köpfig*,
    mann, *gäste, *gästen, anmeldungen, köpfe`,
  member: `erwachsene, erwachsenen, erw, schüler*, student*, studierende*, mitarbeit*,
    mitglieder*, kunden, senioren, freunde, freunden, kollegen, damen, herren, frauen, männer,
    vollzahler, zahlende, gewinner, pilger, leser, sänger*, golfer, einzelreisende,
    alleinreisende, partner, *mitglieder, *mitarbeiter, *partner, führungskräfte, händler,
    landfrauen, ärzte, begleitungen, angehörige, angehörigen, musiker, bläser, spieler, sportler,
    eltern, buchungen, motorradfahrer, radfahrer, radler, wanderer`,
  likelyPeople:
    "*innen, *ler, *ner, *rer, *ter, *ker, *ger, *isten, *enten, *ende, *leute, *freunde",
  child: "kinder, kindern, kind, jugendliche, jugendlichen, babys, baby, kleinkind*",
  leader: `reiseleiter*, reiseleitung, reisebegleit*, begleitperson*, begleiter*, begleitung, rl,
    lehrer*, lehrkräfte*, lehrkraft, betreuer*, gruppenleit*, pfarrer, freiplatz, freiplätze,
    chorleiter*, dozent*, trainer, professor*, fahrer, guide, fotograf, arzt, chef,
    geschäftsführer, vorsitzende, dirigent, busfahrer, referent, reiseleiterin, pastor,
    pfarrerin, dirigentin, trainerin, ärztin, vorsitzender, physio*, *redakteur, *redakteurin,
    *leiter, *leiterin`,
  hired: "fahrer, guide",
  couple: "paare, paaren, paar, ehepaar*, pärchen",
  spouses: "partner, partnern, ehepartner*",
  room: counting(
    1,
    `einzelzimmer, einzelzimmern, ez, einzel; doppelzimmer, doppelzimmern, dz, doppel,
    zweibettzimmer; dreibettzimmer; vierbettzimmer`,
  ),
  roomWord: "zimmer, zimmern, kabinen",
  party: `gruppen, familien, klassen, teams, *klassen, mannschaften, kurse, abteilungen, tische,
    chöre`,
  vehicle: "bus, busse, bussen",
  groupOf: "gruppe von, gruppe mit, gruppe, basis",
  weAre: `wir sind, sind wir, wir wären, wären wir, wir werden, es sind, sind es, es werden,
    mitfahren werden, mitreisen werden, es fahren, es reisen, angemeldet sind, wir sind zu,
    sind wir zu, dabei sind, mit dabei sind, angemeldet haben sich, es kommen, es fliegen,
    zugesagt haben`,
  countLabel: `teilnehmerzahl, personenzahl, anzahl, gruppengröße, gruppenstärke, personenanzahl,
    wie viele, wieviele, reisegruppe, gästezahl, teilnehmeranzahl, teilnehmerliste`,
  total: "insgesamt, gesamt, zusammen, in summe",
  thatIs: "also, bestehend aus, d.h, macht, somit",
  including: "davon, darunter, inklusive, inkl, einschließlich",
  included: "eingerechnet, inbegriffen, mitgezählt, eingeschlossen",
  alsoComing: `dazu, hinzu, sowie, begleitet, außerdem, zusätzlich, begleitet von, nebst, samt,
    noch dazu, kommt dazu, kommen dazu, kommt mit, reist mit, fährt mit, begleiten`,
  more: "mehr, weitere, weiteren, zusätzliche, länger",
  joined: `dazugekommen, hinzugekommen, nachgemeldet, kommen dazu, kommt dazu, angeschlossen,
    nachmeldungen, nachzügler`,
  dropOut: `weniger, abgesagt, abgesprungen, storniert, absagen, stornierungen, fallen aus,
    fällt aus, fallen weg, kommen nicht, abgemeldet, zurückgetreten, springen ab, ausgefallen,
    ausgestiegen, abspringen, zurückgezogen, nicht mitkommen, nicht mitreisen, nicht mitfahren,
    nicht mehr dabei, abmeldungen, nicht mehr mit`,
  self: { 1: "ich, mich, mir" },
  each: "je, jeweils, à",
  per: "pro, jährlich, im jahr, jedes jahr",
  capacity: "kapazität, raum für, saal für, tagungsraum für, platz für, mindestteilnehmerzahl",
  free: "freiplatz, freiplätze",
  describing: "zahlende, volle, unserer, junge, aktive",
  question: "wie viele, wieviele, wie lange, wann, wohin, welche, welcher, welches",
  relative: `bruder, schwester, sohn, tochter, mutter, vater, nichte, neffe, tante, onkel, oma,
    opa, großvater, großmutter, freund, freundin, kollege, kollegin, nachbar, nachbarin,
    schwager, schwägerin`,
  organisation: `verein, *verein, firma, unternehmen, schule, gemeinde, verband, club, betrieb,
    gymnasium`,
  ageGroup: "u, ü",
  outOfWhole: "der, von, unserer",
  ofUs: `angemeldet, fahren mit, reisen mit, kommen mit, mitfahren, mitreisen, mitkommen,
    nehmen teil, zugesagt, fliegen mit, haben sich angemeldet, haben zugesagt`,
  aged: "im alter von, im alter zwischen, alter",
  besides: "außer, neben",
  us: "wir, uns",
  expects: "rechnen mit, erwarten, kalkulieren",
  onTop: "obendrauf, noch dazu, kommt dazu, kommen dazu",
  theRest: "der rest, restlichen",
  own: "eigener, eigenen, unser",
  senderLabel: "name, firma, adresse, anschrift, absender",
  atMost: "maximal, höchstens, bis zu",
  numbered: "kw, flug, vorgang",
  local: "örtliche*, einheimische*, lokale*",
  atLeast: "mindestens",
  advert: "jetzt buchen, folgen sie uns, kennen sie schon, neu im katalog",
  madeOf: "bestehend aus",
};
