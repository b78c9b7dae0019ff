// The catalogue describes its own tables in English, so those words are translated as messages.
import { CATALOGUE_TABLES } from "@core/schemas/catalogueTables";
import { translateMessage } from "@locales/setup";

export const tableLabel = (table) => translateMessage(CATALOGUE_TABLES[table].label);

/** "halfDayConference" becomes "Half day conference". */
export function choiceLabel(choice) {
  const words = String(choice).replace(/(?<=[a-z])[A-Z\d]/g, (it) => ` ${it.toLowerCase()}`);
  return translateMessage(words[0].toUpperCase() + words.slice(1));
}
