import js from "@eslint/js";
import { createNodeResolver, importX } from "eslint-plugin-import-x";
import react from "eslint-plugin-react";
import reactHooks from "eslint-plugin-react-hooks";
import globals from "globals";
import aliases from "./aliases.js";

const tests = ["**/*.test.{js,jsx}", "server/testing/**", "src/testing/**"];

const resolver = createNodeResolver({
  extensions: [".js", ".jsx", ".mjs", ".json", ".node"],
  alias: Object.fromEntries(Object.entries(aliases).map(([name, folder]) => [name, [folder]])),
  conditionNames: ["import", "require", "node", "default"],
  mainFields: ["module", "main", "react-native"],
});

const zone = (target, from) => ({ target, from });
const app = (...folders) => folders.map((folder) => `./src/${folder}`);
const server = (...folders) => folders.map((folder) => `./server/${folder}`);
const pure = server("brief", "planner", "costing", "drafting");
const base = server("accounts", "catalogue", "chat");
const trade = server("packages", "bookings", "requests");
const onTop = server(
  "extraction",
  "assistant",
  "overview",
  "clientCopy",
  "notifications",
  "demo",
  "socket.js",
  "app.js",
);

// A target may not import from the places listed beside it.
const importDirections = [
  zone("./core", ["./server", "./src"]),
  zone("./src", "./server"),
  zone("./server", "./src"),
  zone(app("screens"), app("navigation/stacks")),
  zone(app("hooks", "context", "components"), app("screens", "navigation/stacks")),
  zone(app("components"), app("api")),
  zone(app("api", "device", "utils"), app("screens", "hooks", "context", "components")),
  zone(server("platform"), [...pure, ...base, ...trade, ...onTop]),
  zone(pure, [...server("platform"), ...base, ...trade, ...onTop]),
  zone(base, [...trade, ...onTop]),
  zone(trade, onTop),
  zone(server("packages"), server("bookings", "requests")),
  zone(server("bookings"), server("requests")),
];

// Node and Chromium have these and the phone's engine does not, so no test would notice them.
const hermesGaps = {
  "no-restricted-globals": ["error", "TextDecoder", "Iterator", "crypto", "structuredClone"],
  "no-restricted-properties": [
    "error",
    ...["Object", "Map"].map((object) => ({ object, property: "groupBy" })),
    ...["PluralRules", "RelativeTimeFormat", "ListFormat", "DisplayNames", "Segmenter"].map(
      (property) => ({ object: "Intl", property }),
    ),
    { object: "z", property: "url" },
    ...["union", "intersection", "difference", "symmetricDifference"]
      .concat("isSubsetOf", "isSupersetOf", "isDisjointFrom", "toSorted")
      .map((property) => ({ property, allowObjects: ["z"] })),
  ],
  "no-restricted-syntax": [
    "error",
    {
      selector:
        "MemberExpression[property.name=/^(map|filter|reduce|find|some|every|forEach|toArray)$/] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]",
      message: "Hermes has no iterator helpers; spread into an array first.",
    },
  ],
};

export default [
  { ignores: ["android", "ios", "web/dist", "e2e/output", "coverage"] },
  js.configs.recommended,
  {
    files: ["**/*.{js,jsx,mjs}"],
    plugins: { "import-x": importX },
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    settings: {
      "import-x/resolver-next": [resolver],
      "import-x/extensions": [".js", ".jsx", ".mjs"],
      "import-x/ignore": ["node_modules"],
    },
    rules: {
      eqeqeq: ["error", "always", { null: "ignore" }],
      "no-console": "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
      "import-x/no-unresolved": "error",
      "import-x/named": "error",
      "import-x/default": "error",
      "import-x/no-duplicates": "error",
      "import-x/no-cycle": ["error", { ignoreExternal: true }],
    },
  },
  {
    files: ["{core,server,src}/**/*.{js,jsx}"],
    ignores: tests,
    rules: { "import-x/no-restricted-paths": ["error", { zones: importDirections }] },
  },
  {
    files: ["*.{js,mjs}", "{server,scripts,e2e,bench,eval,trials,web}/**/*.{js,mjs}", ...tests],
    languageOptions: { globals: globals.node },
  },
  { files: ["{scripts,bench,eval}/**/*.js"], rules: { "no-console": "off" } },
  {
    files: ["{e2e,web,bench,trials,scripts}/**/*.{js,jsx}", "src/**/*.web.js"],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ["App.js", "index.js", "{src,web}/**/*.{js,jsx}"],
    plugins: { react, "react-hooks": reactHooks },
    languageOptions: {
      globals: {
        ...globals["shared-node-browser"],
        __DEV__: false,
        FileReader: false,
        require: false,
        process: false,
      },
    },
    settings: { react: { version: "19.2" } },
    rules: {
      "react/jsx-key": "error",
      "react/jsx-no-undef": "error",
      "react/jsx-uses-vars": "error",
      "react-hooks/rules-of-hooks": "error",
      "react-hooks/exhaustive-deps": "error",
    },
  },
  {
    files: ["App.js", "{src,core}/**/*.{js,jsx}"],
    ignores: [...tests, "**/*.web.js"],
    rules: hermesGaps,
  },
  {
    files: ["src/**/*.jsx"],
    ignores: tests,
    rules: { "react/jsx-no-literals": ["error", { allowedStrings: ["·", "–", "×"] }] },
  },
  {
    files: ["src/**/*.test.{js,jsx}", "src/testing/**"],
    languageOptions: { globals: globals.jest },
  },
];
