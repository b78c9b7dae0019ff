import http from "../http";
import PATHS from "../paths";
import upload from "../upload";

const pathOf = ({ rfqId, packageId }) =>
  rfqId ? `${PATHS.requests}/${rfqId}` : `${PATHS.packages}/${packageId}`;

const readCopy = (kind, { version, pax, ...source }, markupPct) =>
  http.get(`${pathOf(source)}/${kind}`, { params: { version, pax, markupPct } });

/** `source` is `{ rfqId, version }` or `{ packageId, pax }`. */
export const readClientCopy = (source, markupPct) => readCopy("client-copy", source, markupPct);

export const readOwnCopy = (source) => readCopy("own-copy", source);

export const readBrand = () => http.get(PATHS.brand);

export const saveBrand = (changes) => http.patch(PATHS.brand, changes);

export const uploadLogo = (file) => upload(`${PATHS.brand}/logo`, { file });

export const removeLogo = () => http.delete(`${PATHS.brand}/logo`);
