// The cover, the route and the days.
import i18next from "i18next";
import { coverSvg } from "@assets/covers";
import { formatDay, formatDayRange, addDays } from "@core/days";
import { coverFacts, describeNights, printedHeadPrices } from "./facts";
import { markup, trusted } from "./markup";

const picture = (scene, variant) => trusted(coverSvg(scene, variant));

export const factBoxes = (facts) =>
  markup`<dl class="facts">${facts.map(
    ({ label, value }) => markup`<div><dt>${label}</dt><dd>${value}</dd></div>`,
  )}</dl>`;

export function cover({ copy, logo, variant }) {
  const { issuer, preparedFor, route } = copy;
  const [perGuest] = printedHeadPrices(copy);
  const eyebrow = preparedFor
    ? i18next.t("proposal.pdf.preparedFor", { name: preparedFor })
    : i18next.t("proposal.pdf.eyebrow");

  return markup`<section class="cover">
    <header>
      ${logo ? markup`<img src="${logo}" alt="">` : markup`<strong>${issuer.name}</strong>`}
      <span class="eyebrow">${eyebrow}</span>
    </header>
    <div class="scene">${picture(copy.scene, variant)}</div>
    <h1>${copy.title}</h1>
    <p class="stops">${route.map(({ place }) => place).join(" · ")}</p>
    ${factBoxes(coverFacts(copy))}
    <footer>
      <p><strong>${issuer.name}</strong><br>${issuer.contacts.join(" · ")}</p>
      <p class="headline">${perGuest.label}<br><strong>${perGuest.value}</strong></p>
    </footer>
  </section>`;
}

function stay({ place, nights, day, scene }, index, { startDate }) {
  const when = startDate
    ? formatDayRange(addDays(startDate, day - 1), addDays(startDate, day - 1 + nights))
    : i18next.t("proposal.pdf.dayRange", { from: day, to: day + nights });

  return markup`<li>
    <div class="scene">${picture(scene, place)}</div>
    <p class="stop"><span>${index + 1}</span></p>
    <h3>${place}</h3>
    <p>${describeNights(nights)}<br>${when}</p>
  </li>`;
}

export function overview(copy) {
  const { intro, route } = copy;
  if (!intro && route.length === 0) return null;

  return markup`<section>
    <h2>${i18next.t("proposal.pdf.route")}</h2>
    ${intro && markup`<p class="intro">${intro}</p>`}
    <ol class="route">${route.map((entry, index) => stay(entry, index, copy))}</ol>
  </section>`;
}

function dayBlock({ day, date, city, heading, items, meals, overnight, hotel }) {
  const tag = (name, value) =>
    value && markup`<p><b>${i18next.t(`proposal.pdf.tag.${name}`)}</b> ${value}</p>`;

  return markup`<article class="day">
    <div class="when">
      <strong>${i18next.t("packages.day", { day })}</strong>
      ${date && markup`<p>${formatDay(date, "ddd D MMM")}</p>`}
      <p>${city}</p>
    </div>
    <div class="what">
      <h3>${heading}</h3>
      <ul>${items.map((item) => markup`<li>${item}</li>`)}</ul>
      <div class="tags">
        ${tag("meals", meals.map((meal) => i18next.t(`packages.meal.${meal}`)).join(", "))}
        ${tag("night", overnight && [overnight, hotel].filter(Boolean).join(" · "))}
      </div>
    </div>
  </article>`;
}

export const dayByDay = ({ days }) =>
  markup`<section><h2>${i18next.t("proposal.pdf.days")}</h2>${days.map(dayBlock)}</section>`;
