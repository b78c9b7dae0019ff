import { getOperator } from "../accounts/operator.js";
import { makeRedactor } from "../accounts/redaction.js";

const list = new Intl.ListFormat("en-GB");

/** The texts of a draft that a client's copy prints, by where ops would go to change them. */
const partsOf = ({ title, intro, days, lines, inclusions, exclusions, notes }) => [
  { where: "The title or introduction", texts: [title, intro] },
  ...days.map(({ day, heading, items, city, hotel }) => ({
    where: "This day",
    day,
    texts: [heading, ...items, city, hotel],
  })),
  ...lines.map(({ label }) => ({ where: `The line “${label}”`, texts: [label] })),
  {
    where: "The small print",
    // A line that ops add is also listed as included, and needs only one warning.
    texts: [...inclusions, ...exclusions, ...notes].filter(
      (text) => !lines.some(({ label }) => label === text),
    ),
  },
];

/** A warning for each part that a white-label copy would reword, and perhaps make untrue. */
export async function findOperatorMentions(ctx, draft) {
  const { find } = makeRedactor(await getOperator(ctx), {});
  return partsOf(draft).flatMap(({ where, day = null, texts }) => {
    const found = new Set(texts.filter(Boolean).flatMap(find));
    if (found.size === 0) return [];
    const quoted = list.format([...found].map((words) => `“${words}”`));
    const message = `${where} has ${quoted} in it. A white-label copy puts the agency there instead, so reword it if that would be untrue.`;
    return { rule: "whiteLabel", severity: "warning", message, day, blocks: false };
  });
}
