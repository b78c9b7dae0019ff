import KEYS from "./queryKeys";

// Android cannot read back a stored value of over 2 MB, and would lose the whole cache.
const MAX_BYTES = 1_800_000;
const MAX_PAGES = 5;

/** Never less than the text's size in UTF-8. */
const bytesAtMost = (text) => text.length + 2 * text.replace(/[ -~]+/g, "").length;

function withFirstPages(query) {
  const { pages, pageParams } = query.state.data ?? {};
  if (!pageParams) return query;
  const data = { pages: pages.slice(0, MAX_PAGES), pageParams: pageParams.slice(0, MAX_PAGES) };
  return { ...query, state: { ...query.state, data } };
}

// The app cannot open offline without the viewer.
const rankOf = ({ queryKey, state }) =>
  queryKey[0] === KEYS.viewer ? Number.MAX_SAFE_INTEGER : state.dataUpdatedAt;

/** The cache as text for the phone's storage: as many of the newest answers as fit. */
export function packCache({ clientState, ...stamp }) {
  const newestFirst = clientState.queries.map(withFirstPages).sort((a, b) => rankOf(b) - rankOf(a));
  let room = MAX_BYTES;
  const queries = newestFirst.filter((query) => {
    const size = bytesAtMost(JSON.stringify(query));
    if (size > room) return false;
    room -= size;
    return true;
  });
  return JSON.stringify({ ...stamp, clientState: { ...clientState, queries } });
}
