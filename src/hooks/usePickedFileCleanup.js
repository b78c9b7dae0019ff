import { useEffect } from "react";

/** Deletes the picker's copy of a file once it is replaced or its screen closes. */
export default function usePickedFileCleanup(file) {
  // A form copies its values as it goes, so the function tells files apart and the object does not.
  const discard = file?.discard;
  useEffect(() => () => void discard?.(), [discard]);
}
