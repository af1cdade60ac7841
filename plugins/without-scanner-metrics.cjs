const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const PACKAGE_NAME = "com.google.android.datatransport.runtime";
const CLASS_NAMES_BY_TAG = {
  service: [
    `${PACKAGE_NAME}.backends.TransportBackendDiscovery`,
    `${PACKAGE_NAME}.scheduling.jobscheduling.JobInfoSchedulerService`,
  ],
  receiver: [`${PACKAGE_NAME}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`],
};

/**
 * Removes the components through which ML Kit, the QR decoder on Android, uploads usage metrics.
 * It has no setting for this.
 */
module.exports = function withoutScannerMetrics(config) {
  return withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    for (const [tag, classNames] of Object.entries(CLASS_NAMES_BY_TAG)) {
      application[tag] = [
        ...(application[tag] ?? []).filter(({ $ }) => !classNames.includes($["android:name"])),
        ...classNames.map((name) => ({ $: { "android:name": name, "tools:node": "remove" } })),
      ];
    }
    return modConfig;
  });
};
