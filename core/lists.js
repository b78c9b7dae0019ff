/** The items that pass the test, or all of them if none does. */
export function preferring(items, test) {
  const passed = items.length > 1 ? items.filter(test) : items;
  return passed.length > 0 ? passed : items;
}
