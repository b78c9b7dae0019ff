/** People type "don't" with and without its apostrophe. */
export const eitherWay = (list) => `${list}, ${list.replaceAll("'", "")}`;
