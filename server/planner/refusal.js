/** A brief or an edit that cannot be carried out. The message is written for ops. */
export class DraftRefusal extends Error {
  name = "DraftRefusal";
  code = "draft_refused";
}
