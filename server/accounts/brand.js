import { invalidField, notFound } from "../platform/errors.js";
import { deleteFile, IMAGE_TYPES, loadDataUri, loadFile, storeFile } from "../platform/files.js";
import { transact } from "../platform/transact.js";
import { changePartner, findPartner, getPartner } from "./partners.js";

const MAX_LOGO_MB = 2;

/** What a white-label copy carries. `logo` is a data URI, so a PDF needs nothing remote. */
export async function getBrand(ctx, partnerId) {
  const { companyName, defaultMarkupPct, logoFileId } = await getPartner(ctx, partnerId);
  return {
    companyName,
    defaultMarkupPct,
    logo: logoFileId && (await loadDataUri(ctx, logoFileId)),
  };
}

export async function changeBrand(ctx, viewer, changes) {
  await changePartner(ctx, viewer, viewer.partnerId, changes);
  return getBrand(ctx, viewer.partnerId);
}

/** Without a file, removes the logo. */
export function replaceLogo(ctx, viewer, file) {
  if (file?.bytes.length > MAX_LOGO_MB * 1024 * 1024) {
    throw invalidField("file", `A logo can be at most ${MAX_LOGO_MB} MB.`);
  }
  return transact(ctx, async (ctx) => {
    const { logoFileId } = await getPartner(ctx, viewer.partnerId);
    const logo = file && (await storeFile(ctx, { ...file, name: "logo", types: IMAGE_TYPES }));
    const brand = await changeBrand(ctx, viewer, { logoFileId: logo?.id ?? null });
    if (logoFileId) await deleteFile(ctx, logoFileId);
    return brand;
  });
}

export async function downloadLogo(ctx, viewer, partnerId) {
  const { logoFileId } = await findPartner(ctx, viewer, partnerId);
  if (!logoFileId) throw notFound("logo");
  return loadFile(ctx, logoFileId);
}
