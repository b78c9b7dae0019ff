import { anyOf, remembering, TICK, wordsOf } from "./phrases.js";

const TYPES = Object.entries({
  single: anyOf(`single*, sgl, sngl, sng, sgle, solo, ez, einzel*, individu*, simple, singola,
    sencilla, solteiro, eenpersoons*, enkel*, jednoosobow*, đơn, одноместн*, 单人*, シングル, 싱글`),
  twin: anyOf("twin*, twn, tw, tomanns*, tvåbädd*, 双床*, ツイン, 트윈"),
  double: anyOf(`double*, dbl, dble, db, dz, doppel*, doble, doppia, duplo, tweepersoons*, dubbel*,
    dobbel*, dwuosobow*, đôi, двухместн*, ダブル, 더블`),
});

const LARGER_ROOM = anyOf(`tripl*, tpl, trpl, trp, quad*, cuádruple, family, familien*, dreibett*,
  vierbett*, extra bed*, rollaway, zustellbett, supletoria, appoint, giường phụ`);
const MANY_BEDS =
  /\b([3-9]|three|four|drei|vier|tres|trois|tre) ?(x )?(beds|singles|single bed|\w*betten|camas|lits|letti|giuong)/;

const sleepsMoreThanTwo = (words) => LARGER_ROOM.test(words) || MANY_BEDS.test(words);

const SOLE_USE = anyOf(`single use, sgl use, single occ*, sole, dus, dsu, tsu, dui, uso individual,
  uso singol*, usage individuel, allein*, einzelnutzung, einzelbelegung`);

const TWO_BEDS = anyOf(`beds, twin bed*, 2 singles, two singles, 2 queen*, two queen*, 2 doubles,
  two doubles, double double, queen queen, zweibett*, *betten, jumeaux, lits, camas, letti, *bedden,
  hai giường, 2 giường`);

const ONE_LARGE_BED = anyOf(`queen, king, double bed, doppelbett, lit double, grand lit, cama doble,
  matrimoni*, casal, giường đôi, 大床*`);

// "No single supplement" and "don't mind" name no room.
const DENIED =
  /\b(no|not|non|without|kein\w*|ohne|sin|sans|pas de) (an? )?\p{L}+( beds?)?|\bdon t\b/gu;
// "With Tom King" names no bed.
const WITH_SOMEONE = /\b(with|mit|avec|con) (?!.*([Bb]e[dt]|BED|Twin|Single))\p{Lu}.*/u;
const SHARED = anyOf("share*, sharing");
const CHOICE = /(?<!king|queen) (or|oder|ou) /;

const wishesIn = (text) =>
  wordsOf(text.replace(WITH_SOMEONE, ""))
    .replace(DENIED, "")
    .replace(/double occ\w*(?<=twin.*)/, "");

const namedIn = (words) => TYPES.filter(([, phrase]) => phrase.test(words)).map(([type]) => type);

/** Undefined unless the text means one type. The beds and their use outweigh the room's name. */
export function readRoom(text) {
  const words = wishesIn(text);
  if (sleepsMoreThanTwo(words)) return undefined;
  if (SOLE_USE.test(words)) return "single";
  const named = namedIn(words.replace(ONE_LARGE_BED, ""));
  const hasLargeBed = ONE_LARGE_BED.test(words);
  const addsBeds = /[+&]| and /i.test(text) && named.length + Number(hasLargeBed) > 1;
  if (addsBeds || CHOICE.test(words)) return undefined;
  if (TWO_BEDS.test(words)) return "twin";
  if (named.length === 0) return hasLargeBed ? "double" : undefined;
  const isContradicted = { single: SHARED.test(words), twin: hasLargeBed }[named[0]];
  return named.length > 1 || isContradicted ? undefined : named[0];
}

const sleepsTwo = (text) => ["twin", "double"].includes(readRoom(text));

/** Columns headed "Single", "Twin" and "Double" are ticked, and together say what one column would. */
function roomTexts(rows, columns) {
  const isTicked = (cells, { index }) => TICK.test(cells[index] ?? "");
  const ticked = columns.filter(
    (column) => namedIn(column.words).length === 1 && rows.some((cells) => isTicked(cells, column)),
  );
  const written = columns.filter((column) => !ticked.includes(column));
  const headingsTicked = (cells) =>
    ticked.filter((it) => isTicked(cells, it)).map((it) => it.heading);
  return [
    ...written.map(({ index }) => rows.map((cells) => cells[index] ?? "")),
    rows.map((cells) => headingsTicked(cells).join(" / ")),
  ];
}

function describesRoom(text) {
  const words = wishesIn(text);
  return sleepsMoreThanTwo(words) || namedIn(words).length > 0 || Boolean(readRoom(text));
}

/** The column that describes the most rooms has their `types`. Others may have `beds` or `numbers`. */
function sortRoomTexts(rows, columns) {
  const [best, ...others] = roomTexts(rows, columns)
    .map((texts) => ({ texts, described: texts.filter(remembering(describesRoom)).length }))
    .sort((one, other) => other.described - one.described);
  const isNumbered = ({ texts, described }) => !described && texts.some((text) => /\d/.test(text));
  return {
    types: best.described ? best.texts : rows.map(() => ""),
    beds: others.find(({ described }) => described)?.texts ?? [],
    numbers: others.find(isNumbered)?.texts ?? [],
  };
}

/**
 * Each row's room as written. Unless `isRoomPerRow`, a cell merged over two sharers has its text in
 * the first row only.
 */
export function roomCells(rows, columns, { isRoomPerRow }) {
  const { types, beds, numbers } = sortRoomTexts(rows, columns);
  const isForTwo = remembering(sleepsTwo);
  let halfFull;
  return types.map((type, row) => {
    const [bed, number] = [beds[row], numbers[row]];
    // A second column may say that a room for two has two beds, or one guest.
    const text = bed && isForTwo(type) && describesRoom(bed) ? `${type} / ${bed}` : type;
    const joins =
      halfFull && (!number || number === halfFull.number) && (!type || type === halfFull.type);
    const written = joins && !type ? halfFull.text : text;
    const isShared = !isRoomPerRow && isForTwo(text);
    halfFull = !joins && isShared ? { type, text, number } : undefined;
    return written;
  });
}
