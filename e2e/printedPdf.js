// Turns an export into a real PDF, and reads that with Poppler's command-line tools.
import { execFileSync } from "node:child_process";
import { fileURLToPath } from "node:url";

/** Taps Export PDF and prints what the app handed over to e2e/output/NAME.pdf. */
export async function exportAndPrint(page, name) {
  const frame = page.locator("#pdf-export");
  await frame.evaluateAll((earlier) => earlier.forEach((element) => element.remove()));
  await page.tapOn("Export PDF");
  const html = await frame.getAttribute("srcdoc");

  const path = fileURLToPath(new URL(`output/${name}.pdf`, import.meta.url));
  const sheet = await page.context().newPage();
  const fetched = [];
  sheet.on("request", (request) => fetched.push(request.url()));
  await sheet.setContent(html);
  await sheet.pdf({ path, preferCSSPageSize: true });
  await sheet.close();

  const read = (tool, ...args) => execFileSync(tool, args, { encoding: "utf8" });
  return {
    fileName: await frame.getAttribute("title"),
    fetched,
    /** Each page's text, with every run of white space as one space. */
    pages: read("pdftotext", "-raw", path, "-")
      .split("\f")
      .slice(0, -1)
      .map((text) => text.replace(/\s+/g, " ")),
    metadata: ["-isodates", "-meta", "-url"].map((view) => read("pdfinfo", view, path)).join("\n"),
    pictures: read("pdfimages", "-list", path).match(/\d image /g)?.length ?? 0,
  };
}
