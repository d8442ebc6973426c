const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * react-native-compressor depends on TAndroidLame, whose manifest sets `allowBackup` to true.
 * Gradle fails on the conflict with ours unless the app's manifest overrides it.
 */
module.exports = function withAndroidBackupOverride(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['tools:replace'] = 'android:allowBackup';
    return modConfig;
  });
};
