import { expect, test } from "../support/screenshotFixtures";

async function captureMapAndList({ app, t, captureScreen }, stateName) {
  await captureScreen(`map-${stateName}`);
  await app.pressButton(t("discover.list"));
  await captureScreen(`list-${stateName}`);
}

test.describe("with a position", () => {
  test.use({ geolocation: { latitude: 48.8625, longitude: 2.334 }, permissions: ["geolocation"] });

  test("map and list", async ({ page, app, t, captureScreen }) => {
    await page.goto("/");
    await captureMapAndList({ app, t, captureScreen }, "filled");
  });

  test("pin card", async ({ page, app, t, captureScreen }) => {
    await page.goto("/");
    await app.getControl("checkbox", t("common.today")).click();
    await page
      .getByTestId("map")
      .getByRole("button", { name: /^\D/ })
      .first()
      .dispatchEvent("click");
    await captureScreen("map-pin-card");
  });
});

test("several events at one address", async ({ page, app, api, t, captureScreen }) => {
  for (const title of ["Cabine Une", "Cabine Deux", "Cabine Trois"]) await api.publishEvent(title);
  await page.goto("/");
  await page.getByRole("searchbox").fill("cabine neuf");
  await app.pressButton(t("discover.eventCount", { count: 3 }));
  await captureScreen("map-shared-address");
});

test("filters", async ({ page, app, t, captureScreen }) => {
  await page.goto("/");
  await app.pressButton(t("filters.title"));
  await app.getControl("checkbox", t("events.types.sample_sale")).click();
  await app.getControl("checkbox", t("events.entries.open")).click();
  await captureScreen("filters");
  await app.getControl("checkbox", t("filters.chooseDates")).click();
  await app.getControl("radio", t("filters.priceModes.maximum")).click();
  await app.fillField(t("filters.maxPrice"), "abc");
  await app.pressButton(new RegExp(t("filters.apply")));
  await captureScreen("filters-invalid-price");
});

test("no matches", async ({ page, app, t, captureScreen }) => {
  await page.goto("/");
  await page.getByRole("searchbox").fill("zzz");
  await captureMapAndList({ app, t, captureScreen }, "no-matches");
});

test("loading", async ({ page, app, t, captureScreen }) => {
  await app.stallRequests("/catalog");
  await page.goto("/");
  await captureMapAndList({ app, t, captureScreen }, "loading");
});

test("failed", async ({ page, app, t, captureScreen }) => {
  await app.failRequests("/catalog");
  await page.goto("/");
  await expect(app.getText(t("common.loadErrorTitle"))).toBeVisible();
  await captureMapAndList({ app, t, captureScreen }, "failed");
});

test("offline", async ({ page, app, t, captureScreen }) => {
  await page.goto("/");
  await app.restartOffline();
  await captureMapAndList({ app, t, captureScreen }, "offline");
});

test("first launch offline", async ({ page, app, t, captureScreen }) => {
  await app.disconnectApi();
  await page.goto("/");
  await captureMapAndList({ app, t, captureScreen }, "first-launch-offline");
});

test.describe("with an empty catalog", () => {
  test.use({ withSampleData: false });

  test("empty", async ({ page, app, t, captureScreen }) => {
    await page.goto("/");
    await captureMapAndList({ app, t, captureScreen }, "empty");
  });
});
