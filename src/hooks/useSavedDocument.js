import { useEffect, useMemo, useState } from "react";
import { explainFailedDownload } from "@api/http";
import { isFileSaved, openSavedFile, saveFile, shareSavedFile } from "@device/savedFiles";
import useAction from "./useAction";

/** Opening or sharing downloads the document first, once; after that neither needs the server. */
export default function useSavedDocument({ id, name, mimeType, fileUrl }) {
  const file = useMemo(
    () => ({ id, name, mimeType, path: fileUrl }),
    [id, name, mimeType, fileUrl],
  );
  const [saved, setSaved] = useState(false);

  useEffect(() => {
    isFileSaved(file).then(setSaved, () => setSaved(false));
  }, [file]);

  const { run, busy } = useAction(async (show) => {
    if (!(await isFileSaved(file))) await saveFile(file).catch(explainFailedDownload);
    setSaved(true);
    await show(file);
  });

  return { saved, busy, open: () => run(openSavedFile), share: () => run(shareSavedFile) };
}
