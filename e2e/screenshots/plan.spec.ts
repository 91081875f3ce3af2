import { createSession, TODAY, TOMORROW } from "../support/ApiDriver";
import { bookmarkEvents, NINE_EVENT_DAY, VENUES } from "../support/planData";
import { expect, test } from "../support/screenshotFixtures";

const TYPICAL_DAY = [
  ["Front Row at Café Nord", "watch_party", "bourse", "13:30", "14:30"],
  ["Brume Studio", "showroom", "vendome", "10:00", "12:00"],
  ["Vella Autumn 27", "presentation", "bourse", "11:00", "13:00"],
  ["Orsay Noir", "show", "grandPalais", "15:00", "16:00"],
  ["Kiosk by Atelier Sud", "popup", "vosges", "16:25", "17:30"],
  ["Serre 27 Preview", "show", "rivoli", "17:35", "17:50"],
];

test("calendar without events", async ({ page, app, t, captureScreen }) => {
  await page.goto("/calendar");
  await captureScreen("calendar-visitor");
  await app.storeSession();
  await app.failRequests("/bookmarks");
  await page.goto("/calendar");
  await captureScreen("calendar-loading");
  await expect(app.getText(t("common.loadErrorTitle"))).toBeVisible();
  await captureScreen("calendar-failed");
  await app.restoreApi();
  await app.pressButton(t("common.retry"));
  await captureScreen("calendar-empty");
  await page.goto(`/itinerary/${TODAY}`);
  await captureScreen("itinerary-empty");
});

test("published hours", async ({ page, app, api, t, captureScreen }) => {
  const [watchParty] = await bookmarkEvents(api, TYPICAL_DAY, TODAY);
  await app.storeSession();
  await page.goto("/");
  await captureScreen("map-next-stop");
  await app.openTab(t("shell.tabs.calendar"));
  await captureScreen("calendar");
  await app.pressButton(t("itinerary.title"));
  await captureScreen("itinerary-overlap");
  await app.pressButton(t("common.back"));
  await page.getByRole("radio").first().click();
  await captureScreen("calendar-empty-day");
  await app.pressButton(t("common.today"));
  await api.cancelEvent(watchParty);
  await expect(app.getText(t("events.cancelled"))).not.toHaveCount(0);
  await captureScreen("calendar-change-notice");
  await app.restartOffline();
  await captureScreen("calendar-offline");
});

test("itinerary", async ({ page, app, api, t, captureScreen }) => {
  await bookmarkEvents(api, TYPICAL_DAY.slice(3), TODAY);
  await app.storeSession();
  await page.goto(`/itinerary/${TODAY}`);
  await captureScreen("itinerary");
  await app.restartOffline();
  await expect(app.getControl("button", t("itinerary.expand"))).toBeInViewport();
  await app.pressButton(t("itinerary.expand"));
  await captureScreen("itinerary-offline");
});

test("fit my day", async ({ page, app, api, t, captureScreen }) => {
  await bookmarkEvents(api, NINE_EVENT_DAY);
  const sessions = [TOMORROW, "2027-03-05"].map((date) => createSession("12:30", "13:00", date));
  await api.createBookmark(await api.publishEvent("Nacre Preview", { sessions }));
  await app.storeSession();
  await page.goto("/calendar");
  await captureScreen("calendar-overlaps");
  await app.pressButton(t("plan.fit"));
  await expect(app.getControl("button", t("plan.adjust"))).toBeVisible();
  await page.reload();
  await captureScreen("calendar-fitted");
  await app.pressButton(t("plan.adjust"));
  await captureScreen("plan-sheet");
  await app.pressButton(t("plan.skipEvent", { title: "Rivage Pop-up" }));
  await app.getText(t("plan.restore")).scrollIntoViewIfNeeded();
  await captureScreen("plan-sheet-skipped");
  await page.goto(`/itinerary/${TOMORROW}`);
  await captureScreen("itinerary-fitted");
});

test("directions", async ({ page, context, app, api, t, captureScreen }) => {
  await page.goto(`/event/${(await api.findEvent("Lune Archive Sale")).id}`);
  await app.pressButton(t("directions.title"));
  await captureScreen("directions-without-position");
  await context.setGeolocation({ latitude: VENUES.wilson.lat, longitude: VENUES.wilson.lng });
  await context.grantPermissions(["geolocation"]);
  await app.pressButton(t("directions.usePosition"));
  await captureScreen("directions");
});
