const { existsSync } = require('node:fs');
const path = require('node:path');

const hasIosFirebaseConfig = existsSync(path.join(__dirname, 'ios/GoogleService-Info.plist'));

module.exports = {
  // Crashlytics adds a symbol upload to the Xcode build, which fails without its configuration.
  dependencies: hasIosFirebaseConfig
    ? {}
    : { '@react-native-firebase/crashlytics': { platforms: { ios: { scriptPhases: [] } } } },
};
