/** Lower case without accents, for matching what people type against stored names. */
export const foldText = (text) =>
  text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .replace(/đ/g, "d");

/** The lines of a text, without the blank ones. */
export const linesOf = (text) => (text ?? "").split("\n").filter((line) => line.trim() !== "");
