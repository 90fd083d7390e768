import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import type { ExpoConfig } from "expo/config";
import { version } from "../../package.json";
import english from "./locales/en.json";

const APP_ID = process.env.NHIP_APP_ID ?? "app.nhip.mobile";
const MAPS_KEY = process.env.NHIP_MAPS_KEY;
const asks = english.ios;
const androidPermission = (name: string): string => `android.permission.${name}`;

/**
 * This file is read at prebuild and again at each compile, perhaps without the map key set. A map
 * with no key crashes, so whether a phone may draw one is read from the project being compiled.
 */
function isGenerated(path: string, text: string): boolean {
  const file = join(__dirname, path);
  return existsSync(file) && readFileSync(file, "utf8").includes(text);
}

const hasMap = {
  android: isGenerated("android/app/src/main/AndroidManifest.xml", "android.geo.API_KEY"),
  ios: isGenerated("ios/Nhp/AppDelegate.swift", "GMSServices.provideAPIKey"),
};

const config: ExpoConfig = {
  name: "Nhịp",
  slug: "nhip",
  scheme: "nhip",
  version,
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: { en: "./locales/en.json", vi: "./locales/vi.json" },
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSLocalNetworkUsageDescription: asks.NSLocalNetworkUsageDescription,
      // The share sheet's Save Image runs as this app.
      NSPhotoLibraryAddUsageDescription: asks.NSPhotoLibraryAddUsageDescription,
    },
  },
  android: {
    package: APP_ID,
    // Personal data must not be copied to a cloud account unasked.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/mark.png",
      monochromeImage: "./assets/mark.png",
      backgroundColor: "#5b4fd6",
    },
    // Without these a reminder may come up to an hour late, after its meeting has begun.
    permissions: ["SCHEDULE_EXACT_ALARM", "USE_EXACT_ALARM"].map(androidPermission),
    // WRITE_EXTERNAL_STORAGE stays: before Android 10 the picker opens no camera without it.
    blockedPermissions: ["WRITE_CONTACTS", "SYSTEM_ALERT_WINDOW", "READ_EXTERNAL_STORAGE"].map(
      androidPermission,
    ),
  },
  web: { output: "single", favicon: "./assets/icon.png" },
  extra: { mapsKey: MAPS_KEY, hasMap },
  experiments: { typedRoutes: true, reactCompiler: true },
  plugins: [
    // First, because the changes of earlier plugins are made later.
    "./plugins/withoutPush",
    // An app built with Xcode 27 crashes at launch without it.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    ["expo-router", { asyncRoutes: { web: true }, sitemap: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 120,
        backgroundColor: "#f6f6fa",
        dark: { backgroundColor: "#0b0b0f" },
      },
    ],
    ["expo-localization", { supportedLocales: ["vi", "en"] }],
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    "expo-background-task",
    ["expo-notifications", { icon: "./assets/mark.png", color: "#5b4fd6" }],
    [
      "expo-speech-recognition",
      {
        microphonePermission: asks.NSMicrophoneUsageDescription,
        speechRecognitionPermission: asks.NSSpeechRecognitionUsageDescription,
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: asks.NSPhotoLibraryUsageDescription,
        cameraPermission: asks.NSCameraUsageDescription,
      },
    ],
    ["expo-contacts", { contactsPermission: asks.NSContactsUsageDescription }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: asks.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // The App Store wants a reason for every API that is linked, used or not.
        motionUsagePermission: asks.NSMotionUsageDescription,
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: MAPS_KEY, iosGoogleMapsApiKey: MAPS_KEY }],
    ["react-native-enriched-markdown", { enableMath: false }],
    "react-native-quick-crypto",
    "./plugins/withoutCloudBackup",
  ],
};

export default config;
