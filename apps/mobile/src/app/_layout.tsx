export { CrashScreen as ErrorBoundary } from "@/shell/CrashScreen";
export { RootLayout as default } from "@/shell/RootLayout";

// Puts the tabs beneath a screen that a link opens, so that Back leads to the map.
export const unstable_settings = { anchor: "(tabs)" };
