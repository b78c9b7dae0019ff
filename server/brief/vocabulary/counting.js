/** Gives values to phrases in order: `counting(1, "one; two, both")` is 1 and then 2. */
export const counting = (first, list, step = 1) =>
  Object.fromEntries(list.split(";").map((phrases, index) => [first + index * step, phrases]));
