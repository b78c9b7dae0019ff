import { moveFile } from "@dr.pogodin/react-native-fs";
import { generatePDF } from "react-native-html-to-pdf";
import { shareThroughOutbox } from "./folders";

const A4_POINTS = { width: 595, height: 842 };
// Android takes margins from the page's CSS and prints backgrounds anyway.
const IOS_PAGE = { padding: 36, bgColor: "#FFFFFF", shouldPrintBackgrounds: true };

/** `name` has no extension. The PDF is moved because Android adds digits to the name it is given. */
export const exportPdf = ({ html, name }) =>
  shareThroughOutbox({ name: `${name}.pdf`, mimeType: "application/pdf" }, async (path) => {
    const { filePath } = await generatePDF({ html, fileName: "export", ...A4_POINTS, ...IOS_PAGE });
    await moveFile(filePath, path);
  });
