const { firebaseFiles } = require("./firebase-files");

const UNLINKED = { platforms: { android: null, ios: null } };

module.exports = {
  dependencies: firebaseFiles
    ? {}
    : { "@react-native-firebase/app": UNLINKED, "@react-native-firebase/crashlytics": UNLINKED },
};
