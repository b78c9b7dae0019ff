export const sum = (items, valueOf = (item) => item) =>
  items.reduce((total, item) => total + valueOf(item), 0);

export const unique = (items) => [...new Set(items)];

export const range = (from, to) =>
  Array.from({ length: Math.max(0, to - from + 1) }, (_, offset) => from + offset);

/** A copy in ascending order of the first score, with ties broken by the next. */
export const sortBy = (items, ...scores) =>
  [...items].sort((a, b) => scores.reduce((order, score) => order || score(a) - score(b), 0));

export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export const subsets = (items) =>
  items.reduce((found, item) => [...found, ...found.map((subset) => [...subset, item])], [[]]);

export function remembered(compute, keyOf = (key) => key) {
  const known = new Map();
  return (...args) => {
    const key = keyOf(...args);
    if (!known.has(key)) known.set(key, compute(...args));
    return known.get(key);
  };
}
