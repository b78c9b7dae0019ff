import { useState } from "react";
import { extractBrief } from "@api/services/briefs";
import { extractionSchema } from "@core/schemas/request";
import useAction from "./useAction";
import { BLANK_BRIEF } from "./useBriefForm";

export const BLANK_REQUEST = { ...BLANK_BRIEF, title: "", notes: "", rawEmail: "" };

/** What is filled, kept or offered as one: the two dates make no sense apart. */
const GROUPS = {
  pax: ["pax"],
  dates: ["startDate", "endDate"],
  destinations: ["destinations"],
  hotelTier: ["hotelTier"],
  wishes: ["wishes", "freePlaces", "singles"],
  notes: ["notes"],
  title: ["title"],
};

const agree = (group, left, right) =>
  GROUPS[group].every((name) => JSON.stringify(left[name]) === JSON.stringify(right[name]));

const isFilled = (group, values) => !agree(group, values, BLANK_REQUEST);

/** "read" while a field holds what the email says, "differs" once it holds something else. */
export function standingOf(group, values, reading) {
  if (!reading || !isFilled(group, reading)) return null;
  return agree(group, values, reading) ? "read" : "differs";
}

/** Reads the form's pasted email into its fields. What the user typed is never overwritten. */
export default function useExtraction(form, savedReading = null) {
  const [reading, setReading] = useState(savedReading);
  const action = useAction(extractBrief);

  const adopt = (group, from = reading) =>
    GROUPS[group].forEach((name) =>
      form.setValue(name, from[name], { shouldValidate: form.formState.isSubmitted }),
    );

  const fill = (answer) => {
    const fresh = { ...BLANK_REQUEST, ...answer };
    const values = form.getValues();
    Object.keys(GROUPS)
      .filter((group) => !isFilled(group, values) || standingOf(group, values, reading) === "read")
      .forEach((group) => adopt(group, fresh));
    setReading(fresh);
  };

  const extract = () => {
    const { data, error } = extractionSchema.safeParse({ text: form.getValues("rawEmail") });
    if (error) return form.setError("rawEmail", { message: error.issues[0].message });
    form.clearErrors("rawEmail");
    // The form shows a failure as a note, so there is no toast.
    action.run(data.text, { onSuccess: fill, onError: () => true });
  };

  return { reading, extract, adopt, busy: action.busy, failure: action.error };
}
