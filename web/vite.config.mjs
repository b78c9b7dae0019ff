// Shows the phone app's own source in a browser, through react-native-web.
import { fileURLToPath } from "node:url";
import { defineConfig, transformWithOxc } from "vite";
import aliases from "../aliases.js";

const extensions = [".web.js", ".web.jsx", ".web.mjs", ".mjs", ".js", ".jsx", ".json"];

// React Native packages ship JSX in .js files.
const moduleTypes = { ".js": "jsx" };
const appEntryAsJsx = {
  name: "app-entry-as-jsx",
  enforce: "pre",
  transform: (code, id) =>
    /(?<!node_modules.*)\/App\.js$/.test(id) ? transformWithOxc(code, id, { lang: "jsx" }) : null,
};

const demoServer = { target: `http://127.0.0.1:${process.env.PORT ?? 4000}`, ws: true };
const allButViteFiles = "^/(?!$|[?@]|node_modules/|[\\w-]+\\.(js|css|svg|html))";

export default defineConfig(({ mode }) => ({
  root: fileURLToPath(new URL(".", import.meta.url)),
  // Libraries would flood the log with warnings about "use client".
  logLevel: mode === "production" ? "error" : "info",
  plugins: [appEntryAsJsx],
  define: { __DEV__: String(mode !== "production"), global: "globalThis" },
  resolve: {
    extensions,
    alias: [
      { find: /^react-native$/, replacement: "react-native-web" },
      ...Object.entries(aliases).map(([find, replacement]) => ({ find, replacement })),
    ],
  },
  optimizeDeps: { rolldownOptions: { moduleTypes, resolve: { extensions } } },
  build: { rolldownOptions: { moduleTypes } },
  server: { proxy: { [allButViteFiles]: demoServer } },
}));
