import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

const APP_ID = "com.kithline.app";
const BRAND_COLOR = "#0B7468";
const CODE_PATH_PREFIXES = ["/p/", "/t/", "/c/", "/e/"];

// Both systems verify a link's host over https, against the server's association files.
const serverUrl = process.env.EXPO_PUBLIC_API_URL;
const linkHosts = serverUrl?.startsWith("https://") ? [new URL(serverUrl).hostname] : [];
const buildNumber = process.env.BUILD_NUMBER || "1";

const config: ExpoConfig = {
  name: "Kithline",
  slug: "kithline",
  version,
  // Codes use "app". The second scheme is ours alone, for links that must reach this app.
  scheme: ["app", "kithline"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  primaryColor: BRAND_COLOR,
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber,
    appleTeamId: process.env.APPLE_TEAM_ID || undefined,
    usesAppleSignIn: true,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Only a development server, on the local network, is reached without TLS.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    versionCode: Number(buildNumber),
    // A cloud backup would copy the contact list off the device.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: BRAND_COLOR },
    intentFilters: linkHosts.map((host) => ({
      action: "VIEW",
      autoVerify: true,
      category: ["BROWSABLE", "DEFAULT"],
      data: CODE_PATH_PREFIXES.map((pathPrefix) => ({ scheme: "https", host, pathPrefix })),
    })),
    // Without it, Android 12 and later may deliver a reminder late.
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
  },
  web: { favicon: "./assets/favicon.png", output: "single" },
  experiments: { baseUrl: process.env.WEB_BASE_PATH },
  plugins: [
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 96,
        backgroundColor: "#FFFFFF",
        dark: { backgroundColor: "#131316" },
      },
    ],
    [
      "expo-camera",
      {
        cameraPermission: "Kithline uses the camera to scan cards and tickets.",
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: "Kithline uses the photos and videos that you choose to share or scan.",
        microphonePermission: false,
      },
    ],
    [
      "expo-contacts",
      { contactsPermission: "Kithline reads your contacts only when you choose to import them." },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    "expo-apple-authentication",
    "./plugins/without-push-entitlement.cjs",
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: BRAND_COLOR }],
    "./plugins/without-scanner-metrics.cjs",
    "./plugins/without-unused-permissions.cjs",
    ["./plugins/with-storage-size.cjs", { megabytes: 1024 }],
  ],
};

export default config;
