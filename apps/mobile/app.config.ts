import type { ExpoConfig } from "expo/config";
import { version } from "../../package.json";
import english from "./locales/en.json";

const APP_ID = process.env.NHIP_APP_ID ?? "app.nhip.mobile";
const MAPS_KEY = process.env.NHIP_MAPS_KEY;
const asks = english.ios;
const androidPermission = (name: string): string => `android.permission.${name}`;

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
    blockedPermissions: [
      "CAMERA",
      "WRITE_CONTACTS",
      "SYSTEM_ALERT_WINDOW",
      "READ_EXTERNAL_STORAGE",
      "WRITE_EXTERNAL_STORAGE",
    ].map(androidPermission),
  },
  web: { output: "single", favicon: "./assets/icon.png" },
  extra: { mapsKey: MAPS_KEY },
  experiments: { typedRoutes: true, reactCompiler: true },
  plugins: [
    // First, because the changes of earlier plugins are made later.
    "./plugins/withoutPush",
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
      { photosPermission: asks.NSPhotoLibraryUsageDescription, cameraPermission: false },
    ],
    ["expo-contacts", { contactsPermission: asks.NSContactsUsageDescription }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: asks.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: MAPS_KEY, iosGoogleMapsApiKey: MAPS_KEY }],
    ["react-native-enriched-markdown", { enableMath: false }],
    "react-native-quick-crypto",
    "./plugins/withLargeStorage",
  ],
};

export default config;
