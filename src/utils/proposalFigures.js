// A proposal's figures as rows of text, for the screens and the PDF alike.
import i18next from "i18next";
import { formatDay } from "@core/days";
import { formatAmount, sumAmounts } from "@core/money";
import { LINE_KINDS } from "@core/schemas/draftEdits";

/** `{ kind, lines, total }` for each kind that has a line, flights last. */
export const groupLines = (lines) =>
  LINE_KINDS.map((kind) => {
    const ofKind = lines.filter((line) => line.kind === kind);
    return { kind, lines: ofKind, total: sumAmounts(ofKind.map(({ total }) => total ?? 0)) };
  }).filter((group) => group.lines.length > 0);

/** "3 Mar · 13 rooms × 2 nights · $70.00 each". */
export const describeWorking = ({ date, detail, unit }) =>
  [
    date && formatDay(date, "D MMM"),
    detail,
    unit && i18next.t("proposal.unitPrice", { amount: formatAmount(unit) }),
  ]
    .filter(Boolean)
    .join(" · ");

const describeRooms = ({ twins, singles }) =>
  [
    twins > 0 && i18next.t("proposal.twins", { count: twins }),
    singles > 0 && i18next.t("proposal.singles", { count: singles }),
  ]
    .filter(Boolean)
    .join(", ");

const stated = (rows) =>
  rows.filter(([, value]) => value).map(([key, value]) => ({ label: i18next.t(key), value }));

/** What the group was costed as, in `{ label, value }` rows. */
export const costingBasis = ({ pax, payingPax, freePlaces, rooms, coaches }) =>
  stated([
    ["proposal.travellers", String(pax)],
    ["proposal.payingGuests", String(payingPax)],
    ["proposal.freePlaces", freePlaces > 0 && String(freePlaces)],
    ["proposal.rooms", describeRooms(rooms)],
    ["proposal.coaches", coaches.seats && i18next.t("proposal.coachCount", coaches)],
  ]);

const unlessZero = (amount) => Number(amount) > 0 && formatAmount(amount);

/** The prices a head, in `{ label, value }` rows. */
export const headPrices = ({ pricePerGuest, twinSharePrice, singleSupplement }) =>
  stated([
    ["proposal.payingGuest", formatAmount(pricePerGuest)],
    ["proposal.twinShare", twinSharePrice !== pricePerGuest && unlessZero(twinSharePrice)],
    ["proposal.singleSupplement", unlessZero(singleSupplement)],
  ]);
