import { MAX_UPLOAD_BYTES } from "../../core/limits.js";
import { invalid, Refusal, tooLarge, unavailable } from "./errors.js";

const STORAGE_FULL = /^(SQLITE_FULL|53100)$/;
const DATABASE_AWAY =
  /^(SQLITE_BUSY|ECONNREFUSED|ECONNRESET|EPIPE|08\w{3}|57P0\d|53300|55000|40P01)/;
const CONNECTION_LOST = /^(Connection terminated|Client has encountered|timeout exceeded when)/;
const UNFIT_VALUE = /^22\w{3}$/;

/** Turns any error into one that is fit to show, and logs those that are our fault. */
export function asRefusal(error, log) {
  if (error instanceof Refusal) return error;
  const { code = "", message, statusCode } = error;
  if (code === "FST_REQ_FILE_TOO_LARGE") {
    return tooLarge(`A file can be at most ${MAX_UPLOAD_BYTES / 1024 / 1024} MB.`);
  }
  if (statusCode === 413) return tooLarge("This is more than the server accepts at once.");
  if (statusCode >= 400 && statusCode < 500) return new Refusal(statusCode, "invalid", message);
  if (UNFIT_VALUE.test(code)) return invalid("A value in this request cannot be stored.");

  log.error({ err: error }, "A request failed");
  if (STORAGE_FULL.test(code)) {
    return new Refusal(507, "storage_full", "The server's disk is full, so nothing was saved.");
  }
  if (DATABASE_AWAY.test(code) || CONNECTION_LOST.test(message)) {
    return unavailable("database_unavailable", "The database is not answering. Try again shortly.");
  }
  return new Refusal(500, "server_error", "Something went wrong on our side. Please try again.");
}

export const refusalBody = ({ code, message, details }) => ({ code, message, ...details });
