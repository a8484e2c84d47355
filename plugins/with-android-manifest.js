// Manifest settings that the Expo config has no field for.
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const RESIZABILITY_PROPERTY = 'android.window.PROPERTY_COMPAT_ALLOW_RESTRICTED_RESIZABILITY';
const STORAGE_PERMISSION = 'android.permission.WRITE_EXTERNAL_STORAGE';
const ANDROID_9_API_LEVEL = '28';
const OPTIONAL_FEATURES = ['camera', 'camera.autofocus', 'location', 'location.gps'];

/** Without this property, Android 16 ignores the landscape lock on a tablet. */
function allowOrientationLock(androidManifest) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(androidManifest);
  application.property = [
    ...(application.property ?? []).filter(({ $ }) => $['android:name'] !== RESIZABILITY_PROPERTY),
    { $: { 'android:name': RESIZABILITY_PROPERTY, 'android:value': 'true' } },
  ];
}

/** Only the camera needs the storage permission, and only up to Android 9. */
function limitStoragePermission({ manifest }) {
  for (const { $ } of manifest['uses-permission']) {
    if ($['android:name'] === STORAGE_PERMISSION) $['android:maxSdkVersion'] = ANDROID_9_API_LEVEL;
  }
}

/** Google Play infers these from the permissions, and hides the app from a tablet without them. */
function declareOptionalFeatures({ manifest }) {
  manifest['uses-feature'] = OPTIONAL_FEATURES.map((feature) => ({
    $: { 'android:name': `android.hardware.${feature}`, 'android:required': 'false' },
  }));
}

module.exports = function withManifestSettings(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    allowOrientationLock(manifestConfig.modResults);
    limitStoragePermission(manifestConfig.modResults);
    declareOptionalFeatures(manifestConfig.modResults);
    return manifestConfig;
  });
};
