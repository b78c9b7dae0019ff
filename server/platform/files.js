// Uploads live in the database, so one backup holds them and every process sees them.
import { newId } from "./database.js";
import { invalidField } from "./errors.js";

export const IMAGE_TYPES = { "image/png": "PNG", "image/jpeg": "JPEG" };
export const DOCUMENT_TYPES = { "application/pdf": "PDF", ...IMAGE_TYPES };

/** Judges the type by content. `name` is ours, without an extension; the uploader's is dropped. */
export async function storeFile(ctx, { bytes, name, types }) {
  const { fileTypeFromBuffer } = await import("file-type");
  const type = await fileTypeFromBuffer(bytes).catch(() => undefined);
  if (!types[type?.mime]) {
    const choices = new Intl.ListFormat("en-GB", { type: "disjunction" });
    throw invalidField("file", `The file must be a ${choices.format(Object.values(types))}.`);
  }
  const file = { id: newId(), name: `${name}.${type.ext}`, mimeType: type.mime };
  await ctx.db
    .insertInto("files")
    .values({ ...file, bytes, createdAt: ctx.now().toISOString() })
    .execute();
  return file;
}

/** The caller checks scope, through the row that points to the file. */
export const loadFile = (ctx, id) =>
  ctx.db
    .selectFrom("files")
    .select(["name", "mimeType", "bytes"])
    .where("id", "=", id)
    .executeTakeFirstOrThrow();

export async function loadDataUri(ctx, id) {
  const { mimeType, bytes } = await loadFile(ctx, id);
  return `data:${mimeType};base64,${bytes.toString("base64")}`;
}

export const deleteFile = (ctx, id) => ctx.db.deleteFrom("files").where("id", "=", id).execute();
