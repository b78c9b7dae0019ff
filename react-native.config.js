const { existsSync } = require("node:fs");
const path = require("node:path");

const firebaseFiles = {
  android: "android/app/google-services.json",
  ios: "ios/GoogleService-Info.plist",
};

// Firebase breaks a build that lacks the operator's file, so null leaves it out of that platform.
const platforms = Object.fromEntries(
  Object.entries(firebaseFiles)
    .filter(([, file]) => !existsSync(path.join(__dirname, file)))
    .map(([platform]) => [platform, null]),
);

module.exports = {
  dependencies: {
    "@react-native-firebase/app": { platforms },
    "@react-native-firebase/crashlytics": { platforms },
  },
};
