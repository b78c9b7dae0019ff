const ROWS_NAMED = 5;

/** "Row 4", "Rows 4 and 9", or "Rows 4, 5, 6, 7, 8 and 12 more". */
function nameRows(numbers) {
  const more = numbers.length - ROWS_NAMED;
  const named = [
    ...numbers.slice(0, ROWS_NAMED).map(String),
    ...(more > 0 ? [`${more} more`] : []),
  ];
  return `${numbers.length > 1 ? "Rows" : "Row"} ${new Intl.ListFormat("en-GB").format(named)}`;
}

const quote = (text) => `"${text.length > 40 ? `${text.slice(0, 40)}…` : text}"`;

/** By code: the wording, given the first faulty cell, and the `answer` that settles it, if any. */
const QUESTIONS = {
  shifted_cells: {
    ask: () =>
      "there are more cells than headings. Put quotation marks around any text with a comma in it.",
  },
  new_headings: {
    ask: () => "the headings change here. Put everyone under one row of headings.",
  },
  not_travelling: {
    ask: (text) =>
      `${quote(text)} marks someone who may not be travelling. Delete their row, or these words.`,
  },
  several_names: {
    ask: (text) => `${quote(text)} seems to be more than one person. Give each a row.`,
  },
  half_name: {
    ask: (text) =>
      `${quote(text)} lacks a first name or surname. Fill it in, or write a dash if there is none.`,
  },
  remark_in_name: {
    ask: (text) => `${quote(text)} is not just a name. Write it as in the passport.`,
  },
  unlisted_companion: {
    ask: (text) =>
      `${quote(text)} is named as a companion, but has no row. Give each traveller a row, or delete that column.`,
  },
  missing_name: { ask: () => "the name is missing. Add it, or delete the row." },
  bad_name: {
    ask: (text) =>
      `${quote(text)} is too long for a name, has stray signs or has lost letters. Correct it, and save the file as .xlsx or CSV UTF-8.`,
  },
  passport_scientific: {
    ask: (text) =>
      `a spreadsheet has turned the passport number into scientific notation (${text}) and its digits are lost. Format that column as text and type the numbers again.`,
  },
  bad_passport: {
    ask: (text) => `${quote(text)} is not a passport number. Correct it, or leave it empty.`,
  },
  passport_clash: { ask: (name) => `this passport number is already ${name}'s.` },
  listed_twice: {
    ask: (name) => `${name} is also in another row, with other details. Keep one row.`,
  },
  several_namesakes: {
    ask: (name) =>
      `more than one traveller on the manifest could be ${name}. Write the name as it is there, with the date of birth or passport number.`,
  },
  namesakes: {
    answer: "namesakes",
    ask: (name) =>
      `${name} is already in this file or on the manifest, and the details do not settle whether this is the same person. If it is, the row's details replace theirs.`,
  },
  bad_date: {
    ask: (text) =>
      `${quote(text)} is not a date of birth. Write it like 1985-03-14, or leave it empty.`,
  },
  unknown_nationality: {
    ask: (text) =>
      `${quote(text)} is not a nationality that we know. Write one country's name or code.`,
  },
  unclear_nationality: {
    ask: (text) => `${quote(text)} may be South Africa or Saudi Arabia. Write the country's name.`,
  },
  missing_nationality: {
    answer: "nationality",
    ask: () => "no nationality is given. Which is it?",
  },
  unknown_room: {
    ask: (text) =>
      `${quote(text)} is not clearly a single, twin or double room. Write one of these.`,
  },
  room_overfull: { ask: (text) => `there are more guests than ${quote(text)} has beds for.` },
  missing_room: { answer: "roomType", ask: () => "no room type is given. Which is it?" },
};

/** One question for each kind of fault. A fault is `{ code, row, text }`. */
export const askAbout = (faults) =>
  Object.entries(QUESTIONS).flatMap(([code, { ask, answer }]) => {
    const found = faults.filter((fault) => fault.code === code);
    if (found.length === 0) return [];
    const rows = [...new Set(found.map(({ row }) => row))];
    return [{ code, answer, rows, message: `${nameRows(rows)}: ${ask(found[0].text)}` }];
  });
