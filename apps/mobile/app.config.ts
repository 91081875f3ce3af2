import type { ExpoConfig } from "expo/config";
import { firebaseFiles } from "./firebase-files.js";

const APPLICATION_ID = "paris.epingle.app";
const BACKGROUND_COLOR = "#0D0C0E";

const PERMISSION_TEXTS = {
  en: {
    NSLocationWhenInUseUsageDescription:
      "Your position shows on the map and starts your directions. It is never sent to Épingle.",
    NSPhotoLibraryUsageDescription: "Editors choose posters and logos from their photos.",
  },
  fr: {
    NSLocationWhenInUseUsageDescription:
      "Votre position s’affiche sur la carte et sert de départ à vos trajets. Elle n’est jamais transmise à Épingle.",
    NSPhotoLibraryUsageDescription: "La rédaction choisit affiches et logos parmi ses photos.",
  },
};

const FIREBASE_PLUGINS: NonNullable<ExpoConfig["plugins"]> = [
  ["@react-native-firebase/app", { ios: { disableSPM: true } }],
  "@react-native-firebase/crashlytics",
  [
    "expo-build-properties",
    { ios: { useFrameworks: "static", forceStaticLinking: ["RNFBApp", "RNFBCrashlytics"] } },
  ],
];

const apiUrl = process.env.API_URL?.replace(/\/+$/, "");
const appLinkHosts = apiUrl?.startsWith("https://") ? [new URL(apiUrl).hostname] : [];

const config: ExpoConfig = {
  name: "Épingle",
  slug: "epingle",
  scheme: "epingle",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "dark",
  backgroundColor: BACKGROUND_COLOR,
  primaryColor: "#FF5C93",
  icon: "./assets/icon.png",
  locales: { en: { ios: PERMISSION_TEXTS.en }, fr: { ios: PERMISSION_TEXTS.fr } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    associatedDomains: appLinkHosts.map((host) => `applinks:${host}`),
    googleServicesFile: firebaseFiles?.iosFile,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: "./assets/pin.png", backgroundColor: BACKGROUND_COLOR },
    googleServicesFile: firebaseFiles?.androidFile,
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
    intentFilters: appLinkHosts.map((host) => ({
      action: "VIEW",
      autoVerify: true,
      category: ["BROWSABLE", "DEFAULT"],
      data: ["/sign-in", "/share/"].map((pathPrefix) => ({ scheme: "https", host, pathPrefix })),
    })),
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    ["expo-localization", { supportedLocales: ["en", "fr"] }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      { image: "./assets/pin.png", imageWidth: 240, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: PERMISSION_TEXTS.en.NSPhotoLibraryUsageDescription,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    "@rnmapbox/maps",
    "./plugins/withAsyncStorageLimit",
    ...(firebaseFiles ? FIREBASE_PLUGINS : []),
  ],
  extra: {
    apiUrl,
    mapboxAccessToken: process.env.MAPBOX_ACCESS_TOKEN,
    hasFirebase: firebaseFiles !== null,
  },
};

export default config;
