const { withAndroidManifest } = require('expo/config-plugins');

const ACTION_NAME = 'android.media.action.VIDEO_CAPTURE';

/** The picker declares only IMAGE_CAPTURE, and Android 11 hides apps that no query names. */
module.exports = function withVideoCaptureQuery(config) {
  return withAndroidManifest(config, (modConfig) => {
    const intents = modConfig.modResults.manifest.queries[0].intent;
    if (!intents.some(({ action }) => action[0].$['android:name'] === ACTION_NAME)) {
      intents.push({ action: [{ $: { 'android:name': ACTION_NAME } }] });
    }
    return modConfig;
  });
};
