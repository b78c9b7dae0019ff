/** A refusal whose message is fit to show. `details` adds keys to the answer, such as `fields`. */
export class Refusal extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

/** `fields` maps a dotted field path to its message. */
export const invalid = (message, fields) =>
  new Refusal(400, "invalid", message, fields && { fields });

export const invalidField = (field, message) => invalid(message, { [field]: message });

export const signedOut = () => new Refusal(401, "signed_out", "Please sign in again.");

export const forbidden = (message, code = "forbidden") => new Refusal(403, code, message);

export const notFound = (what) => new Refusal(404, "not_found", `This ${what} was not found.`);

export const conflict = (code, message, details) => new Refusal(409, code, message, details);

export const tooLarge = (message) => new Refusal(413, "too_large", message);

export const tooMany = (message) => new Refusal(429, "too_many", message);

export const unavailable = (code, message) => new Refusal(503, code, message);

export function invalidIssues(issues) {
  const fields = {};
  for (const { path, message } of issues.slice(0, 50)) fields[path.join(".") || "body"] ??= message;
  return invalid(issues[0].message, fields);
}

export function parseOrRefuse(schema, value) {
  const { success, data, error } = schema.safeParse(value);
  if (!success) throw invalidIssues(error.issues);
  return data;
}
