const ENTITIES = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;", "'": "&#39;" };

/** Marks our own markup, such as a drawn scene, as safe to print as it is. */
export const trusted = (source) => ({ source });

function render(value) {
  if (Array.isArray(value)) return value.map(render).join("");
  if (value === false || value == null) return "";
  return value.source ?? String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/** A template whose values are all escaped, unless they are themselves markup. */
export const markup = (parts, ...values) =>
  trusted(parts.reduce((done, part, index) => done + render(values[index - 1]) + part));

/** Any text as a CSS string that can neither end early nor close its style element. */
export const cssString = (text) =>
  `"${text.replace(/[^\p{L}\p{N} ]/gu, (character) => `\\${character.codePointAt(0).toString(16)} `)}"`;
