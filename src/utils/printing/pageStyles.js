import colors from "@assets/colors";
import { cssString } from "./markup";

const { ink, paper, sky, mist, hairline, slate, sun, good, bad, note } = colors;

// Each platform's own face has the Vietnamese letters, and printing embeds it in the PDF.
const FONTS = `Roboto, -apple-system, "Helvetica Neue", "Segoe UI", Arial, sans-serif`;

// iOS prints about 254 CSS millimetres of a page, and a taller cover would spill onto the next.
const COVER_HEIGHT = "250mm";

// A page's own margin boxes also displace a browser's header and footer, which name the server.
const pageRules = (footer) => `
@page {
  size: A4;
  margin: 13mm 13mm 16mm;
  @top-center { content: ""; }
  @bottom-left { content: ${cssString(footer)}; font: 8pt ${FONTS}; color: ${slate}; }
  @bottom-right { content: counter(page); font: 8pt ${FONTS}; color: ${slate}; }
}
@page :first { @bottom-left { content: ""; } @bottom-right { content: ""; } }`;

export const pageStyles = (footer) => `${pageRules(footer)}
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { font: 10pt/1.45 ${FONTS}; color: ${ink}; overflow-wrap: anywhere; font-variant-ligatures: none; }
ol, ul { list-style: none; }
section ~ section { margin-top: 11mm; }
h2 { margin-bottom: 4mm; font-size: 18pt; line-height: 1.2; }
h2::before { content: ""; display: block; width: 10mm; height: 1.2mm; margin-bottom: 2.5mm; background: ${sun}; }
h3 { font-size: 11.5pt; line-height: 1.3; }
h2, h3, .kind, .kind + tr:not(:last-child) { break-after: avoid; }
h2, li, tr, .day, .whole { break-inside: avoid; }
.over { margin: 7mm 0 2mm; }
.small { margin-top: 2.5mm; font-size: 8.5pt; color: ${slate}; }
.eyebrow, dt { font-size: 8pt; font-weight: 500; color: ${slate}; }
.scene { position: relative; overflow: hidden; border-radius: 3mm; }
.scene svg { position: absolute; top: 0; left: 0; }

.cover { display: flex; flex-direction: column; height: ${COVER_HEIGHT}; break-after: page; }
.cover + section { margin-top: 0; }
.cover header, .cover footer { display: flex; align-items: center; justify-content: space-between; gap: 10mm; }
.cover header { min-height: 18mm; margin-bottom: 6mm; }
.cover header strong { font-size: 16pt; line-height: 1.2; }
.cover img { max-width: 70mm; max-height: 18mm; }
.cover .eyebrow { font-size: 10pt; text-align: right; }
.cover .scene { flex: 1; min-height: 40mm; border-radius: 4mm; }
h1 { margin-top: 10mm; font-size: 30pt; line-height: 1.12; text-wrap: balance; }
.stops { margin-top: 3mm; font-size: 12pt; color: ${note}; }
.facts { display: flex; gap: 7mm; justify-content: space-between; }
.facts dd { font-size: 11.5pt; font-weight: 700; }
.cover .facts { margin: 8mm 0 6mm; padding: 5mm 6mm; border-radius: 3mm; background: ${mist}; }
.cover footer { color: ${slate}; }
.cover footer strong { color: ${ink}; }
.headline { flex: none; text-align: right; }
.headline strong { font-size: 18pt; line-height: 1.2; }

.intro { margin-bottom: 6mm; font-size: 11.5pt; white-space: pre-line; }
.route { display: grid; grid-template-columns: repeat(auto-fit, minmax(32mm, 1fr)); gap: 6mm 3mm; }
.route .scene { width: 100%; max-height: 46mm; aspect-ratio: 4 / 3; }
.route p { font-size: 9pt; color: ${slate}; }
.stop { display: flex; align-items: center; margin: 2.5mm 0 1.5mm; }
.stop span { width: 6mm; border-radius: 3mm; background: ${ink}; color: ${paper}; font-weight: 700; line-height: 6mm; text-align: center; }
.route li:not(:last-child) .stop::after { content: ""; flex: 1; margin: 0 -1mm 0 2mm; border-top: 0.5mm solid ${sky}; }

.day { display: flex; gap: 6mm; padding: 5mm 0; border-top: 0.3mm solid ${hairline}; }
.when { flex: 0 0 27mm; font-size: 9pt; color: ${slate}; }
.when strong { display: block; font-size: 14pt; line-height: 1.1; margin-bottom: 1mm; color: ${note}; }
.what { flex: 1; }
.what li, .list li { position: relative; margin-top: 1.2mm; padding-left: 4.5mm; white-space: pre-line; }
.what li::before, .list li::before { content: ""; position: absolute; top: 1.9mm; left: 0.4mm; width: 1.3mm; height: 1.3mm; border-radius: 1mm; background: ${slate}; }
.tags { display: flex; flex-wrap: wrap; gap: 1.5mm; margin-top: 3mm; font-size: 8.5pt; }
.tags b { margin-right: 1mm; }
.tags p { padding: 1mm 3mm; border-radius: 3mm; background: ${mist}; }

.panel { display: flex; align-items: center; justify-content: space-between; gap: 10mm; padding: 6mm; border-radius: 3mm; background: ${ink}; color: ${paper}; }
.panel > p { flex: none; }
.panel strong { font-size: 24pt; line-height: 1.15; }
.panel dt { color: ${sky}; }
.pair { display: flex; gap: 8mm; }
.yes { flex: 4; }
.no { flex: 3; }
.list li { padding-left: 5mm; font-size: 9.5pt; }
.yes li::before { top: 1.2mm; width: 2.6mm; height: 1.4mm; border: solid ${good}; border-width: 0 0 0.45mm 0.45mm; border-radius: 0; background: none; transform: rotate(-45deg); }
.no li::before { top: 2.2mm; width: 2.4mm; height: 0.45mm; background: ${bad}; }
table { width: 100%; border-collapse: collapse; font-size: 9pt; }
td { padding: 1.1mm 2.5mm; border-bottom: 0.2mm solid ${hairline}; vertical-align: top; }
td:nth-child(2) { width: 1%; white-space: nowrap; color: ${slate}; }
td:last-child { width: 26mm; text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
.kind td { border: 0; background: ${mist}; font-weight: 700; }
.sum { break-before: avoid; }
.sum td { padding-top: 2.5mm; border-top: 0.5mm solid ${ink}; border-bottom: 0; font-size: 11.5pt; font-weight: 700; }
`;
