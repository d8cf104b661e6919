const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const PERMISSIONS = [
  "android.permission.ACCESS_COARSE_LOCATION",
  "android.permission.ACCESS_FINE_LOCATION",
];

/**
 * The Bluetooth libraries declare the location permissions a second time, with maxSdkVersion 30.
 * Google Play rejects a bundle that declares one permission with two limits.
 */
module.exports = function withoutDuplicateLocationPermissions(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    manifest["uses-permission-sdk-23"] = PERMISSIONS.map((name) => ({
      $: { "android:name": name, "tools:node": "remove" },
    }));
    return modConfig;
  });
};
