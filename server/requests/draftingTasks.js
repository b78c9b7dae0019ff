// What a drafting thread runs. It is given plain data, and touches no database.
import {
  blankDraft,
  draftChoices,
  DraftRefusal,
  editDraft,
  planDraft,
  priceDraft,
} from "../drafting/index.js";

const TASKS = {
  start: () => null,
  // The app sends wishes already read, so most threads never need the reader.
  async readWishes({ text, today, catalogue }) {
    const { readWishes } = await import("../brief/index.js");
    return readWishes({ text, today, places: catalogue.places });
  },
  planDraft,
  priceDraft,
  blankDraft,
  editDraft,
  draftChoices,
};

// The same object is reused while the catalogue is unchanged, so its indexes are built once.
let known = {};

/** An error loses its class between threads, so a refusal travels as `{ refusal }`. */
export default async function runDraftingTask({ task, input, catalogueJson }) {
  if (known.json !== catalogueJson) {
    known = { json: catalogueJson, catalogue: JSON.parse(catalogueJson) };
  }
  try {
    return { result: await TASKS[task]({ ...input, catalogue: known.catalogue }) };
  } catch (error) {
    if (error instanceof DraftRefusal) return { refusal: error.message };
    throw error;
  }
}
