const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * Under a right-to-left system language Android would mirror every row, which reverses syllable
 * labels against the pitch chart and moves drag handles out of their gesture area.
 */
module.exports = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:supportsRtl'] = 'false';
    return manifestConfig;
  });
