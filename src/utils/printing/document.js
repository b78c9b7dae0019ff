import i18next from "i18next";
import { markup, trusted } from "./markup";
import { pageStyles } from "./pageStyles";
import { price, tradePages } from "./pricePages";
import { cover, dayByDay, overview } from "./programPages";

const LOADS_NOTHING = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

/**
 * The `{ html, name }` of a PDF. `copy` is the server's client copy, or the agency's own, which
 * alone has `preparedFor`. `logo` is a data URI, and `variant` picks the cover's light.
 */
export function printableCopy({ copy, logo, variant }) {
  const { title, issuer, preparedFor } = copy;
  // The two files must not be mistaken for each other in a mail's attachments.
  const name = preparedFor ? i18next.t("proposal.pdf.ownName", { title }) : title;

  const { source } = markup`<!doctype html>
<html lang="${i18next.language}">
  <head>
    <meta charset="utf-8">
    <meta http-equiv="Content-Security-Policy" content="${LOADS_NOTHING}">
    <title>${name}</title>
    <style>${trusted(pageStyles(`${issuer.name} · ${title}`))}</style>
  </head>
  <body>
    ${cover({ copy, logo, variant })}
    ${overview(copy)}
    ${dayByDay(copy)}
    ${price(copy)}
    ${preparedFor && tradePages(copy)}
  </body>
</html>`;
  return { html: source, name };
}
