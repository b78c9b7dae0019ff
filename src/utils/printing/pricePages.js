// The price, what it includes and, in the agency's own copy, the costing sheet and terms.
import i18next from "i18next";
import { formatDay } from "@core/days";
import { CURRENCY, divideAmount, formatAmount } from "@core/money";
import { DEPOSIT_PCT } from "@core/prices";
import { costingBasis, describeWorking, groupLines } from "../proposalFigures";
import { describeGroup, describeStars } from "../requestText";
import { printedHeadPrices } from "./facts";
import { markup } from "./markup";
import { factBoxes } from "./programPages";

const row = (label, detail, amount, kind = "") =>
  markup`<tr class="${kind}"><td>${label}</td><td>${detail}</td><td>${formatAmount(amount)}</td></tr>`;

const table = (title, rows) => markup`<h3 class="over">${title}</h3><table>${rows}</table>`;

const list = (title, texts, kind = "") =>
  texts.length > 0 &&
  markup`<div class="list ${kind}"><h3 class="over">${title}</h3><ul>${texts.map(
    (text) => markup`<li>${text}</li>`,
  )}</ul></div>`;

const breakdown = ({ lines, total }) =>
  table(i18next.t("proposal.pdf.breakdown"), [
    groupLines(lines).map((group) => [
      row(i18next.t(`proposal.kind.${group.kind}`), null, group.total, "kind"),
      group.lines.map((line) => row(line.label, describeWorking(line), line.total)),
    ]),
    row(i18next.t("proposal.pdf.total"), null, total, "sum"),
  ]);

export function price(copy) {
  const { total, pax, freePlaces, validUntil, preparedFor } = copy;
  const smallPrint = [
    i18next.t("proposal.pdf.priceBasis", { currency: CURRENCY, pax }),
    freePlaces > 0 && i18next.t("proposal.pdf.freePlaces", { count: freePlaces }),
    validUntil &&
      i18next.t("proposal.pdf.validUntil", { day: formatDay(validUntil, "D MMMM YYYY") }),
    i18next.t("proposal.pdf.availability"),
  ];

  return markup`${list(i18next.t("common.smallPrint.notes"), copy.notes, "whole")}
  <section class="whole">
    <h2>${i18next.t(preparedFor ? "proposal.pdf.netPrice" : "proposal.pdf.price")}</h2>
    <div class="panel">
      <p>${i18next.t("proposal.pdf.total")}<br><strong>${formatAmount(total)}</strong></p>
      ${factBoxes(printedHeadPrices(copy))}
    </div>
    <p class="small">${smallPrint.filter(Boolean).join(" ")}</p>
    <div class="pair">
      ${list(i18next.t("common.smallPrint.inclusions"), copy.inclusions, "yes")}
      ${list(i18next.t("common.smallPrint.exclusions"), copy.exclusions, "no")}
    </div>
  </section>
  ${copy.lines.length > 0 && breakdown(copy)}`;
}

function costingTables(costing) {
  const perGuest = (amount) => i18next.t("proposal.eachGuest", { amount: formatAmount(amount) });
  const option = (label, { pricePerGuest, totalNet }) =>
    row(label, perGuest(pricePerGuest), totalNet);
  const options = [
    ...costing.groupSizes.map((size) => option(describeGroup({ pax: size.pax }), size)),
    ...costing.hotelTiers.map((tier) => option(describeStars(tier.hotelTier), tier)),
  ];
  const services = costing.byKind.map(({ kind, total }) =>
    row(
      i18next.t(`proposal.kind.${kind}`),
      perGuest(divideAmount(total, costing.payingPax)),
      total,
    ),
  );

  return [
    factBoxes(costingBasis(costing)),
    table(i18next.t("proposal.byService"), services),
    options.length > 0 && table(i18next.t("proposal.pdf.options"), options),
  ];
}

export function tradePages({ costing, price: { discountPct, ...amounts }, terms }) {
  const payment = table(i18next.t("proposal.pdf.payment"), [
    discountPct > 0 && [
      row(i18next.t("proposal.pdf.listPrice"), null, amounts.grossPrice),
      row(i18next.t("proposal.pdf.discount", { pct: discountPct }), null, `-${amounts.discount}`),
    ],
    row(i18next.t("proposal.totalNet"), null, amounts.netPrice, "kind"),
    row(i18next.t("proposal.deposit", { pct: DEPOSIT_PCT }), null, amounts.depositDue),
  ]);

  return markup`<section class="whole">
    <h2>${i18next.t("proposal.pdf.costing")}</h2>
    ${costing && costingTables(costing)}${payment}
  </section>
  ${list(i18next.t("proposal.terms"), terms)}`;
}
