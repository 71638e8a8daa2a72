const { firebaseFiles } = require('./firebaseFiles');

const unlinked = { platforms: { android: null, ios: null } };

module.exports = {
    dependencies: {
        'react-native-background-actions': { platforms: { ios: null } },
        // Firebase's native code needs the build settings that its plugins add, so it is linked only along with them.
        ...(!firebaseFiles && { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked }),
    },
};
