const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * With Expo's `singleTask`, returning from a bank's approval app through the launcher closes every
 * activity above the app's, including Google Play's payment sheet.
 */
module.exports = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults);
    activity.$['android:launchMode'] = 'singleTop';
    return manifestConfig;
  });
