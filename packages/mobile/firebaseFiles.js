const { existsSync } = require('node:fs');
const { join } = require('node:path');

const files = { android: './google-services.json', ios: './GoogleService-Info.plist' };

/** Firebase's settings for each platform, or null in a build without crash reports. */
exports.firebaseFiles = Object.values(files).every((file) => existsSync(join(__dirname, file))) ? files : null;
