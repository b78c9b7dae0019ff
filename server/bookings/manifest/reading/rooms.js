import { anyOf, wordsOf } from "./phrases.js";

// In this order, because "double for single use" and "double with two beds" hold a second word.
const ROOM_WORDS = [
  [
    "single",
    anyOf(`single*, sgl, sngl, sng, sgle, sole, solo, ez, einzel*, individu*, simple,
    singola, dus, sencilla, solteiro, eenpersoons*, enkel*, enkelt*, jednoosobow*, đơn, одноместн*,
    单人*, シングル, 싱글`),
  ],
  [
    "twin",
    anyOf(`twin*, twn, tw, two beds, 2 beds, zweibett*, getrennte betten, jumeaux,
    deux lits, 2 lits, dos camas, 2 camas, due letti, letti separati, hai giường, 2 giường,
    tomanns*, tvåbädd*, 双床*, ツイン, 트윈`),
  ],
  [
    "double",
    anyOf(`double*, dbl, dble, db, queen, king, dz, doppel*, doble, doppia, matrimoni*,
    casal, duplo, tweepersoons*, dubbel*, dobbel*, dwuosobow*, đôi, двухместн*, 大床*, ダブル, 더블`),
  ],
];

export function readRoom(text) {
  const words = wordsOf(text);
  return ROOM_WORDS.find(([, pattern]) => pattern.test(words))?.[0];
}

/**
 * Each row's room as written. Of the columns about rooms, the one that names types is the type and
 * another is the room's number. A cell merged over two sharers has its text in the first row only.
 */
export function roomCells(rows, columns) {
  const typesIn = (column) => rows.filter((cells) => readRoom(cells[column] ?? "")).length;
  const counted = columns.map((column) => ({ column, types: typesIn(column) }));
  const [type, number] = counted.sort((a, b) => b.types - a.types);
  if (!type?.types) return rows.map(() => "");

  let halfFull;
  return rows.map((cells) => {
    const [text, roomNo] = [cells[type.column] ?? "", cells[number?.column] ?? ""];
    const joins =
      halfFull && (!roomNo || roomNo === halfFull.roomNo) && (!text || text === halfFull.text);
    const written = joins ? halfFull.text : text;
    const isShared = ["twin", "double"].includes(readRoom(text));
    halfFull = !joins && isShared ? { text, roomNo } : undefined;
    return written;
  });
}
