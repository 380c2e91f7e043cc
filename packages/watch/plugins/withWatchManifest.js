const { AndroidConfig, withAndroidManifest, withAndroidStyles } = require("expo/config-plugins");

/** @type {import("expo/config-plugins").ConfigPlugin} */
const withWatchFeature = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const manifest = manifestConfig.modResults;
    manifest.manifest["uses-feature"] = [{ $: { "android:name": "android.hardware.type.watch" } }];
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      application,
      "com.google.android.wearable.standalone",
      "false",
    );
    return manifestConfig;
  });

/**
 * Wear OS closes an app on a swipe to the right, which is the gesture that returns to the previous page.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
const withoutSwipeToDismiss = (config) =>
  withAndroidStyles(config, (stylesConfig) => {
    stylesConfig.modResults = AndroidConfig.Styles.assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: "android:windowSwipeToDismiss",
      value: "false",
    });
    return stylesConfig;
  });

/** @type {import("expo/config-plugins").ConfigPlugin} */
module.exports = (config) => withoutSwipeToDismiss(withWatchFeature(config));
