import { sql } from "kysely";
import { optionalText } from "../../core/schemas/fields.js";
import { foldText } from "../../core/text.js";

export const searchField = optionalText("the search", 100).optional();

/** For `.where(…)`: a column that was stored through `foldText` holds every word typed. */
export const hasWords =
  (column, search = "") =>
  (eb) =>
    eb.and(
      (foldText(search).match(/\S+/g) ?? []).map(
        (word) => sql`${eb.ref(column)} like ${`%${word.replace(/[!%_]/g, "!$&")}%`} escape '!'`,
      ),
    );
