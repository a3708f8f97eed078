const fs = require('fs');
const path = require('path');

// Firebase's iOS build phases fail without this file, so Firebase is linked
// only when it exists. On Android an unconfigured Firebase stays inactive.
const hasIosFirebaseConfig = fs.existsSync(
  path.join(__dirname, 'ios', 'GoogleService-Info.plist'),
);

module.exports = {
  dependencies: hasIosFirebaseConfig
    ? {}
    : {
        '@react-native-firebase/app': {platforms: {ios: null}},
        '@react-native-firebase/crashlytics': {platforms: {ios: null}},
      },
};
