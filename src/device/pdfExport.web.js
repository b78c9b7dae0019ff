const FRAME_ID = "pdf-export";

/** Opens the print dialog, where "Save as PDF" is. The frame stays until the next export. */
export async function exportPdf({ html, name }) {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement("iframe"), {
    id: FRAME_ID,
    title: name,
    srcdoc: html,
    sandbox: "allow-same-origin allow-modals",
    style: "position: fixed; width: 0; height: 0; border: 0; visibility: hidden",
  });
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });

  // The dialog names the file, and heads each page, with the top page's title.
  const pageTitle = document.title;
  document.title = name;
  frame.contentWindow.print();
  document.title = pageTitle;
}
