import { useEffect } from "react";
import { useController } from "react-hook-form";

/** `useController` for a `useSchemaForm`, which learns from it that the field is on screen. */
export default function useFormField({ control, shownFields }, name) {
  useEffect(() => {
    shownFields.add(name);
    return () => void shownFields.delete(name);
  }, [shownFields, name]);

  return useController({ control, name });
}
