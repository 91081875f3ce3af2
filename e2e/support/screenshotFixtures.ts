import { createInstance } from "i18next";
import { getMessages } from "../../apps/mobile/src/i18n/resources";
import { findScreenDefects } from "./findScreenDefects";
import { test as baseTest, expect } from "./fixtures";

export { expect };

const RENDER_DELAY_MS = 600;

export const test = baseTest.extend({
  withSampleData: true,

  /** The app's translation function, in the project's language. */
  t: async ({ locale }, use) =>
    use(
      await createInstance().init({
        lng: locale,
        resources: { [locale]: { translation: getMessages(locale) } },
        interpolation: { escapeValue: false },
      }),
    ),

  /**
   * Writes `screenshots/<language>-<width>/<name>.png` and checks the screen for defects.
   * It waits for loading to end, unless `name` contains "loading".
   */
  captureScreen: ({ page, locale, viewport }, use) =>
    use(async (name) => {
      await expect(page.getByRole("heading").or(page.getByRole("button"))).not.toHaveCount(0);
      if (!name.includes("loading")) await expect(page.getByRole("progressbar")).toHaveCount(0);
      await page.waitForTimeout(RENDER_DELAY_MS);
      await page.screenshot({ path: `screenshots/${locale}-${viewport.width}/${name}.png` });
      expect.soft(await page.evaluate(findScreenDefects), name).toEqual([]);
    }),
});
