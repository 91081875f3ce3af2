import { defineConfig } from "@playwright/test";
import which from "which";

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

const screenshotProjects = ["en", "fr"].flatMap((locale) =>
  VIEWPORTS.map((viewport) => ({
    name: `screenshots-${locale}-${viewport.width}`,
    testMatch: "screenshots/*.spec.ts",
    use: { locale, viewport, deviceScaleFactor: 2 },
  })),
);

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium") },
    viewport: VIEWPORTS[0],
    locale: "en",
    timezoneId: "Europe/Paris",
    contextOptions: { reducedMotion: "reduce" },
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
  projects: [{ name: "e2e", testIgnore: "screenshots/*" }, ...screenshotProjects],
});
