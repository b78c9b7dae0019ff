import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { announce } from "@utils/announce";
import useSchemaForm from "./useSchemaForm";

const resetOptions = { keepDirtyValues: true };

/**
 * A form on a flat record that colleagues can change while it is open. Untouched fields follow
 * `stored`. `submitChanges` sends the others, but warns once if a colleague changed one of them.
 */
export default function useRecordForm(schema, stored) {
  const { t } = useTranslation();
  const form = useSchemaForm(schema, stored, { values: stored, resetOptions });
  const { dirtyFields } = form.formState;
  const beforeEditing = useRef({});

  useEffect(() => {
    for (const [name, value] of Object.entries(stored)) {
      if (!dirtyFields[name]) beforeEditing.current[name] = value;
    }
  });

  const sendChanges = (action) => (values, after) => {
    const changes = Object.entries(values).filter(
      ([name]) => form.getValues(name) !== stored[name],
    );
    const clashes = changes.filter(([name]) => beforeEditing.current[name] !== stored[name]);
    if (clashes.length === 0) return action.run(Object.fromEntries(changes), after);

    beforeEditing.current = { ...stored };
    const warning = { type: "clash", message: t("common.changedMeanwhile") };
    for (const [name] of clashes) form.setError(name, warning, { shouldFocus: true });
    announce(t("common.checkForm"), "error");
  };

  const submitChanges = (action, after) => form.submit({ run: sendChanges(action) }, after);

  return Object.assign(form, { submitChanges });
}
