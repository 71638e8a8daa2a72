const { firebaseFiles } = require('./firebaseFiles');

const unlinked = { platforms: { android: null, ios: null } };

// Firebase's native code needs the build settings that its plugins add, so it is linked only along with them.
module.exports = {
    dependencies: firebaseFiles ? {} : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
