// What partners and ops send to move a request on.
import { z } from "zod";
import { draftEditSchema } from "./draftEdits.js";
import { optionalText, requiredText } from "./fields.js";
import { messageBodyField } from "./messages.js";
import { briefFields } from "./request.js";

const VERSION_HINT = "Send the number of the version that you saw.";
const EDIT_COUNT_HINT = "Send the editCount of the draft that you saw.";
const MAX_COUNT = 1_000_000;

export const versionField = z.int(VERSION_HINT).min(1, VERSION_HINT).max(MAX_COUNT, VERSION_HINT);

const editCountField = z
  .int(EDIT_COUNT_HINT)
  .min(0, EDIT_COUNT_HINT)
  .max(MAX_COUNT, EDIT_COUNT_HINT);

/** Without `editCount`, only a draft that nobody has edited matches. */
const seenDraft = z.object({ version: versionField, editCount: editCountField.default(0) });

export const reasonField = requiredText("the reason", 1000);

export const acceptSchema = z.object({
  version: versionField,
  leadName: optionalText("the lead name", 120).optional(),
});

export const changeRequestSchema = z.object({
  version: versionField,
  message: messageBodyField,
  /** Laid over the brief of the approved version. */
  brief: briefFields.partial().optional(),
});

export const editSchema = seenDraft.extend({ edit: draftEditSchema });

export const approvalSchema = seenDraft.extend({
  overrideReason: optionalText("the reason", 1000).optional(),
});

export const declineSchema = z.object({ reason: reasonField });

export const questionSchema = z.object({ message: messageBodyField });
