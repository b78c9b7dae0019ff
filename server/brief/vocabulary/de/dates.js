import { counting } from "../counting.js";

export default {
  // Dates
  month: counting(
    1,
    `januar, jänner, jan; februar, feb; märz, maerz, mrz, mär; april, apr; mai;
    juni, jun; juli, jul; august, aug; september, sep, sept; oktober, okt; november, nov;
    dezember, dez`,
  ),
  shortened: "jan, feb, mrz, apr, aug, sep, sept, okt, nov, dez",
  weekday: counting(
    0,
    "sonntag; montag, mo; dienstag, di; mittwoch, mi; donnerstag, do; freitag, fr; samstag, sa",
  ),
  feast: { "12-24": "heiligabend" },
  relativeDay: counting(1, "morgen; übermorgen"),
  coming: "nächsten, kommenden, nächster, diesen, kommender, dieser",
  fromToday: "in",
  nextMonth: "nächsten monat, nächsten monats",
  nextYear: "nächstes jahr, nächsten jahr, kommenden jahr",
  dayWord: "am, den, dem, der, die, das, zum",
  dayNumber: "tag",
  night: "nacht, nächte, nächten, naechte, übernachtung*, n, ü, ün",
  day: "tag, tage, tagen, tägig*, t",
  week: { 1: "woche, wochen, wöchig*" },
  to: "bis, bis zum, bis einschließlich, auf",
  from: "vom, von, ab",
  between: "zwischen",
  since: "seit",
  arrive: "ankunft*, anreise*, ankomm*, land*, beginn*, reisebeginn, start*, hinflug, los",
  depart: "abreise*, abflug*, abfahrt, fliegen",
  goHome: "rückflug*, rückreise*, rückkehr, zurück, heimreise, heimflug, ende, endet, reiseende",
  deadline: "bis, bis zum, spätestens, bis spätestens, vor",
  paperwork: `angebot*, antwort, rückmeldung, frist, *frist, anzahlung, zahlung, rechnung, *sitzung,
    *versammlung, sitzung, entscheid*, vorstand, tagt, katalog*, *schluss, fällig, telefonat,
    kalkulation, preise, elternabend, mail, option bis`,
  occasion: "geburtstag, jubiläum, hochzeit",
  tripWord: `reise, *reise, termin, *termin, zeitraum, *zeitraum, reisezeit, reisedatum, gruppe,
    bleiben`,
  spare: "frei, freie, freien, freizeit",
  notice: "innerhalb, vor, binnen",
  beforeThat: "davor, vorher, zuvor",
  extend: "verlänger*",
  shorten: "verkürz*, kürzer, kürzen, weniger",
  later: "später, nach hinten",
  earlier: "früher, vorverleg*, nach vorne, nach vorn",
  datesOpen: "kein termin, termin offen, termin folgt",
};
