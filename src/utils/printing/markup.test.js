import { cssString, markup, trusted } from "./markup";

test("values stay text, however deeply they are nested", () => {
  const item = (text) => markup`<li title="${text}">${text}</li>`;
  expect(markup`<ul>${[[item(`R&D <VIP> "Đà Nẵng"`)]]}</ul>`.source).toBe(
    '<ul><li title="R&amp;D &lt;VIP&gt; &quot;Đà Nẵng&quot;">R&amp;D &lt;VIP&gt; &quot;Đà Nẵng&quot;</li></ul>',
  );
});

test("what is absent prints nothing, and zero prints", () => {
  expect(markup`${false}${null}${undefined}${0}${trusted("<br>")}`.source).toBe("0<br>");
});

test("a CSS string cannot be left", () => {
  expect(cssString('Huế"</style>\n')).toBe('"Huế\\22 \\3c \\2f style\\3e \\a "');
});
