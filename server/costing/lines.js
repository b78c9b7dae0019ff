// Services become lines, and ops' own changes are laid over them.
import { multiplyAmount } from "../../core/money.js";
import { LINE_KINDS } from "../../core/schemas/draftEdits.js";
import { coachesFor } from "../planner/group.js";
import { groupBy, sortBy, sum, unique } from "../planner/lists.js";
import { plural } from "../planner/words.js";
import { servicesOf } from "./services.js";

/** The same item has a line for each season and dated rate; the part before "|" is the item. */
export const lineIdOf = ({ key, season, since, unit }) =>
  [key, season, since, unit === null && "on request"].filter(Boolean).join("|");

const itemOf = (lineId) => lineId.split("|")[0];

const counted = (count, noun) => plural(count, noun, noun === "coach" ? "coaches" : undefined);

function working(services) {
  const [{ noun, per, count }] = services;
  if (services.some((service) => service.count !== count)) {
    return plural(
      sum(services, (service) => service.count),
      `${noun} ${per}`,
    );
  }
  const once = services.length === 1 && per !== "night";
  return once ? counted(count, noun) : `${counted(count, noun)} × ${plural(services.length, per)}`;
}

function rateCardLine([id, services]) {
  const [{ kind, label, item, basis, unit, cost, sample, season, date }] = services;
  return {
    id,
    kind,
    label: season ? `${label} (${season})` : label,
    item,
    basis,
    detail: working(services),
    qty: sum(services, (service) => service.count),
    unit,
    cost,
    sample,
    days: unique(services.map((service) => service.day)),
    date,
    byHand: false,
  };
}

function addedLine({ atlas, group }, { times, ...line }) {
  const coaches = coachesFor(atlas, group.pax).count;
  const [count, noun] = {
    person: [group.pax, "guest"],
    room: [group.rooms, "room"],
    vehicle: [coaches, "coach"],
    guide: [coaches, "guide"],
    group: [1, "group"],
  }[line.basis];
  const detail = times === 1 ? counted(count, noun) : `${counted(count, noun)} × ${times}`;
  const unplanned = { item: null, days: [], date: null, sample: false, byHand: true };
  return { ...line, ...unplanned, cost: line.cost ?? null, detail, qty: count * times };
}

/**
 * Ops `chose` a quantity when the plan gave `planned`. A few more or fewer, such as a room for the
 * guide, follows the group's size. A small part, such as three guests' upgrade, stays as it is.
 */
function quantityOf(line, { chose, planned }) {
  const isSmallPart = chose <= planned / 2;
  const qty = isSmallPart ? chose : Math.max(1, line.qty + chose - planned);
  const detail = qty > line.qty ? `${line.detail} + ${qty - line.qty}` : `Quantity ${qty}`;
  return { qty, detail, qtyIsStale: line.qty !== planned };
}

const changed = (line, { quantity, ...change }) => ({
  ...line,
  ...change,
  ...(quantity && quantityOf(line, quantity)),
  plannedQty: line.qty,
  sample: line.sample && change.unit === undefined,
  byHand: true,
});

/** Ops' changes by the id of the line that each now applies to. One follows its item into another season. */
function matchChanges(lines, changes) {
  const ids = new Set(lines.map((line) => line.id));
  const matched = {};
  for (const [id, change] of Object.entries(changes)) {
    const heir = lines.find(
      (line) => itemOf(line.id) === itemOf(id) && !changes[line.id] && !matched[line.id],
    );
    matched[ids.has(id) ? id : (heir?.id ?? id)] = change;
  }
  return matched;
}

/**
 * `hand` is `{ added: lines[], changes: { [lineId]: change } }`. A change whose service has left
 * the plan is not charged; it comes back as `idle`, and applies again if the service returns.
 */
export function priceLines(party, days, hand) {
  const planned = [...groupBy(servicesOf(party, days), lineIdOf)].map(rateCardLine);
  const all = [...planned, ...hand.added.map((line) => addedLine(party, line))];
  const changes = matchChanges(all, hand.changes);
  const isRemoved = (line) => changes[line.id]?.removed;
  const lines = all
    .filter((line) => !isRemoved(line))
    .map((line) => (changes[line.id] ? changed(line, changes[line.id]) : line))
    .map((line) =>
      Object.assign(line, { total: line.unit && multiplyAmount(line.unit, line.qty) }),
    );
  return {
    lines: sortBy(lines, (line) => LINE_KINDS.indexOf(line.kind)),
    removed: all.filter(isRemoved),
    idle: Object.keys(changes).filter(
      (id) => !changes[id].removed && !all.some((l) => l.id === id),
    ),
    changes,
  };
}
