import { createSession } from "../support/ApiDriver";
import { expect, test } from "../support/screenshotFixtures";

const UNKNOWN_EVENT_PATH = "/event/00000000-0000-4000-8000-000000000000";

test("filled and offline", async ({ page, app, api, t, captureScreen }) => {
  const event = await api.findEvent("Lune Archive Sale");
  await page.goto(`/event/${event.id}`);
  await captureScreen("detail");
  await app.pressButton(t("detail.viewPoster"));
  await captureScreen("detail-poster-viewer");
  await app.restartOffline();
  await captureScreen("detail-offline");
});

test("cancelled, with a long title and many sessions", async ({ page, api, captureScreen }) => {
  const event = await api.publishEvent(
    "The Extraordinarily Long Retrospective of Hand-Pleated Evening Gowns, 1987–2027",
    {
      entry: "ticket",
      entryUrl: "www.example.com/tickets",
      priceMin: 12.5,
      priceMax: 40,
      sessions: [3, 4, 5, 6, 7, 8, 9].map((day) =>
        createSession("10:30", "19:00", `2027-03-0${day}`),
      ),
    },
  );
  await api.cancelEvent(event);
  await page.goto(`/event/${event.id}`);
  await captureScreen("detail-cancelled");
});

test("loading", async ({ page, app, captureScreen }) => {
  await app.stallRequests("/events");
  await page.goto(UNKNOWN_EVENT_PATH);
  await captureScreen("detail-loading");
});

test("failed", async ({ page, app, t, captureScreen }) => {
  await app.failRequests("/events");
  await page.goto(UNKNOWN_EVENT_PATH);
  await expect(app.getText(t("common.loadErrorTitle"))).toBeVisible();
  await captureScreen("detail-failed");
});

test("not found", async ({ page, captureScreen }) => {
  await page.goto(UNKNOWN_EVENT_PATH);
  await captureScreen("detail-not-found");
  await page.goto("/unknown");
  await captureScreen("route-not-found");
});
