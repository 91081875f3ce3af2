import { MEMBER_EMAIL } from "./support/ApiDriver";
import { expect, test } from "./support/fixtures";

function listBookmarks(api) {
  return api.sendRequest(MEMBER_EMAIL, "GET", "/bookmarks");
}

test("check 10: cached events load offline, and Save is disabled with a message", async ({
  page,
  app,
  api,
}) => {
  await api.publishEvent("Serre");
  await page.goto("/");

  await app.restartOffline();
  await app.pressButton("List");
  await expect(app.getText(/^Offline · updated 12:2\d/)).toBeVisible();
  await app.getControl("link", /^Serre/).click();

  await expect(app.getControl("button", "Save")).toBeDisabled();
  await expect(app.getText("Save and Keep me posted need a connection")).toBeVisible();
});

test("a first launch offline loads the events once the server is reachable", async ({
  page,
  app,
  api,
}) => {
  await api.publishEvent("Serre");
  await app.disconnectApi();
  await page.goto("/");
  await expect(app.getText("Connect once to download the events")).toBeVisible();

  await app.restoreApi();

  await expect(app.getControl("button", "Serre, Pop-up")).toBeVisible();
});

test("a removal made offline reaches the server after a restart", async ({ page, app, api }) => {
  const event = await api.publishEvent("Serre");
  await api.createBookmark(event);
  await app.storeSession();
  await page.goto(`/event/${event.id}`);
  await app.restartOffline();
  await app.pressButton("Saved");
  await page.reload();
  await expect(app.getControl("button", "Save")).toBeDisabled();

  await app.restoreApi();

  await expect.poll(() => listBookmarks(api)).toEqual([]);
});

test("a Save that fails in flight is sent on reconnection", async ({ page, app, api }) => {
  await app.storeSession();
  await page.goto(`/event/${(await api.publishEvent("Serre")).id}`, { waitUntil: "networkidle" });
  await expect(app.getControl("button", "Save")).toBeEnabled();
  await app.disconnectApi();
  await app.pressButton("Save");
  await expect(app.getText("need a connection")).toBeVisible();

  await app.restoreApi();

  await expect.poll(() => listBookmarks(api)).toHaveLength(1);
});

test("a move made while the app was closed gives a notice with both addresses", async ({
  page,
  app,
  api,
}) => {
  const event = await api.publishEvent("Serre");
  await api.createBookmark(event);
  await app.storeSession();
  await page.goto("/");
  await page.waitForFunction(() => localStorage.getItem("query:bookmarks"));
  await app.closeApp();
  await api.updateEvent(event, { address: "1 rue de Bretagne" });

  await page.goto("/calendar");

  await expect(app.getText("New address: 1 rue de Bretagne, 75003")).toBeVisible();
  await expect(app.getText("Was: 64 rue de Turenne, 75003")).toBeVisible();
});
