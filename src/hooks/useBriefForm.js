import { z } from "zod";
import { briefFields, withBriefRules } from "@core/schemas/request";
import useSchemaForm from "./useSchemaForm";
import useToday from "./useToday";

export const BLANK_BRIEF = {
  pax: null,
  startDate: null,
  endDate: null,
  destinations: [],
  hotelTier: null,
  freePlaces: null,
  singles: null,
  wishes: {},
};

/** An emptied field holds null or "", where the schema expects no key at all. */
export const withoutBlanks = (values) =>
  Object.fromEntries(Object.entries(values).filter(([, value]) => (value ?? "") !== ""));

/** The form behind `BriefFields`. `schema` may extend core's `briefFields` with more fields. */
export default function useBriefForm(values, { schema = briefFields, blank = BLANK_BRIEF } = {}) {
  const today = useToday();
  const checked = z.preprocess(withoutBlanks, withBriefRules(schema, today));
  return useSchemaForm(checked, { ...blank, ...withoutBlanks(values ?? {}) });
}
