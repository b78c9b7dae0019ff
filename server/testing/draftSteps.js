// A week in the small destination, and ways to edit and inspect it.
import { draftEditSchema } from "../../core/schemas/draftEdits.js";
import { editDraft, planDraft, priceDraft } from "../drafting/index.js";
import { smallBrief, smallCatalogue as catalogue } from "./smallDestination.js";

export const startingDraft = priceDraft({
  draft: planDraft({ brief: smallBrief({ endDate: "2031-05-12" }), catalogue }),
  catalogue,
});

export const edited = (from, ...edits) =>
  edits.reduce(
    (draft, edit) => editDraft({ draft, catalogue, edit: draftEditSchema.parse(edit) }),
    from,
  );

export const lineAt = (draft, name) => draft.lines.find(({ label }) => label.includes(name));

export const said = (draft, pattern) => draft.findings.some(({ message }) => pattern.test(message));

export const water = {
  type: "addLine",
  label: "Water",
  kind: "other",
  basis: "person",
  times: 7,
  unit: "0.50",
};
