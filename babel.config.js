const alias = require("./aliases");

module.exports = {
  presets: ["module:@react-native/babel-preset"],
  plugins: [
    ["module-resolver", { alias }],
    // zod uses `export * as`, which the preset leaves alone.
    "@babel/plugin-transform-export-namespace-from",
    ["transform-inline-environment-variables", { include: ["TOUR_PARTNER_SERVER_URL"] }],
    "react-native-worklets/plugin",
  ],
};
