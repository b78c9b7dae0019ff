import http from "../http";
import PATHS from "../paths";

const pathOf = ({ rfqId, packageId }) =>
  rfqId ? `${PATHS.requests}/${rfqId}` : `${PATHS.packages}/${packageId}`;

const readCopy = (kind, { version, pax, ...source }, markupPct) =>
  http.get(`${pathOf(source)}/${kind}`, { params: { version, pax, markupPct } });

/** `source` is `{ rfqId, version }` or `{ packageId, pax }`. */
export const readClientCopy = (source, markupPct) => readCopy("client-copy", source, markupPct);

export const readOwnCopy = (source) => readCopy("own-copy", source);

export const readBrand = () => http.get(PATHS.brand);

export const saveBrand = (changes) => http.patch(PATHS.brand, changes);

export function uploadLogo({ part }) {
  const form = new FormData();
  form.append("file", part);
  return http.post(`${PATHS.brand}/logo`, form, { timeout: 60_000 });
}

export const removeLogo = () => http.delete(`${PATHS.brand}/logo`);
