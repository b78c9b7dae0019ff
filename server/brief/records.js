/**
 * `{ ...record, ...more }`. On Node 20 a spread that gains a field is ten times slower than this,
 * and slows every later look at the copy.
 */
export const amend = (record, more) => Object.assign({}, record, more);

/** `list.flatMap(find)`, which is as slow. */
export function gather(list, find) {
  const found = [];
  for (const item of list) for (const one of find(item)) found.push(one);
  return found;
}
