import { z } from "zod";
import { offerProblems } from "../packages.js";
import {
  amountField,
  dayField,
  futureDayField,
  idField,
  paxField,
  requiredText,
} from "./fields.js";

/** The rules that hold on any day. `expectedNet` is the price that the agent was shown. */
export const bookingFields = z.object({
  packageId: idField,
  pax: paxField,
  startDate: dayField("the start date"),
  leadName: requiredText("the lead name"),
  expectedNet: amountField.optional(),
});

/** The Book form. With `offered`, the package, its closed dates are refused too. */
export const bookingSchema = ({ today, offered }) =>
  bookingFields.extend({
    startDate: futureDayField("the start date", today).superRefine((day, check) => {
      const message = offered && offerProblems(offered, day).startDate;
      if (message) check.addIssue({ code: "custom", message });
    }),
  });
