const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const SERVICE_NAME = "com.wearconnectivity.WearConnectivityTask";

// The library starts a foreground service for each message. The "connectedDevice" type has no daily time limit, and
// needs one companion permission; CHANGE_NETWORK_STATE is granted at install, unlike the Bluetooth ones.
const PERMISSIONS = ["WAKE_LOCK", "FOREGROUND_SERVICE", "FOREGROUND_SERVICE_CONNECTED_DEVICE", "CHANGE_NETWORK_STATE"];

/**
 * Declares the service and permissions of react-native-wear-connectivity, for the phone and the watch.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const manifest = manifestConfig.modResults;
    AndroidConfig.Permissions.ensurePermissions(manifest, PERMISSIONS);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    application.service = [
      ...(application.service ?? []).filter((service) => service.$["android:name"] !== SERVICE_NAME),
      {
        $: {
          "android:name": SERVICE_NAME,
          "android:exported": "false",
          "android:foregroundServiceType": "connectedDevice",
        },
      },
    ];
    return manifestConfig;
  });
