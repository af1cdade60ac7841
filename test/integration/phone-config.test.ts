import { execFileSync } from "node:child_process";
import { describe, expect, test } from "vitest";
import { version } from "../../package.json";

const config = JSON.parse(
  execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
    encoding: "utf8",
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_NO_DOTENV: "1",
      EXPO_PUBLIC_API_URL: "https://kithline.example",
      APPLE_TEAM_ID: "TEAM123456",
      BUILD_NUMBER: "42",
    },
  }),
);

function listNames(elements) {
  return elements.map(({ $ }) => $["android:name"].split(".").at(-1)).sort();
}

function isRemoved({ $ }) {
  return $["tools:node"] === "remove";
}

describe("iOS", () => {
  const { infoPlist, entitlements } = config._internal.modResults.ios;

  test("has the bundle identifier and the signing team", () => {
    expect(config.ios).toMatchObject({
      bundleIdentifier: "com.kithline.app",
      appleTeamId: "TEAM123456",
    });
  });

  test("has the version and the build number", () => {
    expect(infoPlist).toMatchObject({ CFBundleShortVersionString: version, CFBundleVersion: "42" });
  });

  test("declares the link schemes", () => {
    expect(infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toEqual([
      "app",
      "kithline",
      "com.kithline.app",
      "exp+kithline",
    ]);
  });

  test("describes only the permissions in use", () => {
    const entries = Object.entries(infoPlist).filter(([key]) => key.endsWith("UsageDescription"));
    expect(Object.fromEntries(entries)).toEqual({
      NSCameraUsageDescription: "Kithline uses the camera to scan cards and tickets.",
      NSContactsUsageDescription:
        "Kithline reads your contacts only when you choose to import them.",
      NSPhotoLibraryUsageDescription:
        "Kithline uses the photos and videos that you choose to share or scan.",
      // expo-dev-launcher strips this key from a release only while it has this wording.
      NSLocalNetworkUsageDescription: expect.stringContaining("Expo Dev Launcher"),
    });
  });

  test("allows plain HTTP only on the local network", () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  test("has no background mode", () => {
    expect(infoPlist).not.toHaveProperty("UIBackgroundModes");
  });

  test("has entitlements for web links and Apple sign-in only", () => {
    expect(entitlements).toEqual({
      "com.apple.developer.applesignin": ["Default"],
      "com.apple.developer.associated-domains": ["applinks:kithline.example"],
    });
  });
});

describe("Android", () => {
  const { manifest: manifestFile, gradleProperties } = config._internal.modResults.android;
  const permissions = manifestFile.manifest["uses-permission"];
  const [application] = manifestFile.manifest.application;
  const [, schemeFilter, webLinkFilter] = application.activity[0]["intent-filter"];

  test("has the package name and the build number", () => {
    expect(config.android).toMatchObject({ package: "com.kithline.app", versionCode: 42 });
  });

  test("declares the link schemes", () => {
    const schemes = schemeFilter.data.map(({ $ }) => $["android:scheme"]);
    expect(schemes).toEqual(["app", "kithline", "exp+kithline"]);
  });

  test("verifies the web link of each kind of code", () => {
    expect(webLinkFilter).toMatchObject({
      $: { "android:autoVerify": "true" },
      data: ["/p/", "/t/", "/c/", "/e/"].map((pathPrefix) => ({
        $: { "android:host": "kithline.example", "android:pathPrefix": pathPrefix },
      })),
    });
  });

  test("declares only the permissions in use", () => {
    expect(listNames(permissions.filter((permission) => !isRemoved(permission)))).toEqual([
      "CAMERA",
      "INTERNET",
      "READ_CONTACTS",
      "SCHEDULE_EXACT_ALARM",
      "VIBRATE",
    ]);
  });

  test.each([
    "ACCESS_WIFI_STATE",
    "READ_EXTERNAL_STORAGE",
    "RECORD_AUDIO",
    "SYSTEM_ALERT_WINDOW",
    "USE_BIOMETRIC",
    "WRITE_CONTACTS",
    "WRITE_EXTERNAL_STORAGE",
    "WRITE_SETTINGS",
  ])("blocks %s, which a library declares", (name) => {
    expect(permissions).toContainEqual({
      $: { "android:name": `android.permission.${name}`, "tools:node": "remove" },
    });
  });

  test("disables cloud backup", () => {
    expect(application.$["android:allowBackup"]).toBe("false");
  });

  test("raises the storage limit", () => {
    const property = gradleProperties.find(({ key }) => key === "AsyncStorage_db_size_in_MB");
    expect(property.value).toBe("1024");
  });

  test("removes the scanner's metrics uploader", () => {
    expect(listNames([...application.service, ...application.receiver].filter(isRemoved))).toEqual([
      "AlarmManagerSchedulerBroadcastReceiver",
      "JobInfoSchedulerService",
      "TransportBackendDiscovery",
    ]);
  });

  test("sets the notification icon", () => {
    expect(listNames(application["meta-data"])).toContain("default_notification_icon");
  });
});
