const { withMainApplication } = require('expo/config-plugins');

const PROVIDER = 'com.facebook.react.modules.network.OkHttpClientProvider';
const ANCHOR = 'super.onCreate()';
const FACTORY = `
    ${PROVIDER}.setOkHttpClientFactory {
      ${PROVIDER}.createClientBuilder(applicationContext)
        .connectTimeout(4, java.util.concurrent.TimeUnit.SECONDS)
        .build()
    }`;

/** React Native sets no connect timeout on Android, so a broken IPv6 route uses up the whole request and IPv4 is never tried. */
module.exports = (config) =>
    withMainApplication(config, (mod) => {
        const { contents } = mod.modResults;
        if (!contents.includes(ANCHOR)) throw new Error(`MainApplication has no ${ANCHOR} to set the connect timeout after`);
        if (!contents.includes(FACTORY)) mod.modResults.contents = contents.replace(ANCHOR, ANCHOR + FACTORY);
        return mod;
    });
