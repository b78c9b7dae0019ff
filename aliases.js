// One import alias for each top folder, read by Babel, Vite and ESLint.
const path = require("node:path");

const appFolders = [
  "api",
  "assets",
  "components",
  "config",
  "context",
  "device",
  "hooks",
  "locales",
  "navigation",
  "screens",
  "utils",
];

module.exports = {
  ...Object.fromEntries(appFolders.map((name) => [`@${name}`, path.join(__dirname, "src", name)])),
  "@core": path.join(__dirname, "core"),
};
