const PACKAGES_TO_COMPILE = [
  "react-native",
  "@react-native",
  "@react-navigation",
  "@shopify/flash-list",
  "standard-navigation",
];

module.exports = {
  preset: "@react-native/jest-preset",
  roots: ["<rootDir>/src"],
  testMatch: ["**/*.test.{js,jsx}"],
  transform: { "\\.(js|jsx|mjs|ts|tsx)$": "babel-jest" },
  transformIgnorePatterns: [`node_modules/(?!${PACKAGES_TO_COMPILE.join("|")})`],
  // The tests talk to a real server, so they need the builds that can use Node's network.
  moduleNameMapper: {
    "^axios$": require.resolve("axios"),
    "^lucide-react-native/icons/(.*)$":
      "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
  },
  setupFiles: [
    "react-native-gesture-handler/jestSetup",
    "<rootDir>/src/testing/nativeLibraries.js",
  ],
  setupFilesAfterEnv: ["<rootDir>/src/testing/setup.js"],
  testTimeout: 120_000,
};
