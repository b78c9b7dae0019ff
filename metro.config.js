const { getDefaultConfig, mergeConfig } = require("@react-native/metro-config");

const defaults = getDefaultConfig(__dirname);
const serverUrl = process.env.TOUR_PARTNER_SERVER_URL ?? "";

// Gradle and Xcode both bundle through here, so one check guards both release builds.
function getTransformOptions(entryFiles, options, ...rest) {
  if (!options.dev && !(serverUrl.startsWith("https://") && URL.canParse(serverUrl))) {
    throw new Error(
      `A release build needs TOUR_PARTNER_SERVER_URL set to the server's https:// address; it is "${serverUrl}".`,
    );
  }
  return defaults.transformer.getTransformOptions(entryFiles, options, ...rest);
}

module.exports = mergeConfig(defaults, {
  // Babel writes the address into the code, and Metro's cache cannot see that it changed.
  cacheVersion: serverUrl,
  transformer: { getTransformOptions },
});
