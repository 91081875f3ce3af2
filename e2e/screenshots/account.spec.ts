import { EDITOR_EMAIL, MEMBER_EMAIL } from "../support/ApiDriver";
import { expect, test } from "../support/screenshotFixtures";

test("sign-in", async ({ page, app, api, t, captureScreen }) => {
  await page.goto(`/event/${(await api.findEvent("Lune Archive Sale")).id}`);
  await app.pressButton(t("bookmarks.save"));
  await captureScreen("sign-in");
  await app.pressButton(t("auth.sendLink"));
  await captureScreen("sign-in-invalid-email");
  await app.fillField(t("auth.email"), MEMBER_EMAIL);
  await app.pressButton(t("auth.sendLink"));
  await captureScreen("sign-in-link-sent");
  await page.goto("/sign-in?token=expired");
  await captureScreen("sign-in-link-expired");
  await app.stallRequests("/auth/verify");
  await page.reload();
  await captureScreen("sign-in-link-loading");
  await app.disconnectApi();
  await page.reload();
  await captureScreen("sign-in-link-offline");
});

test("keep me posted", async ({ page, app, api, t, captureScreen }) => {
  await api.sendRequest(MEMBER_EMAIL, "PATCH", "/me", { firstName: "Léa" });
  await app.storeSession();
  await app.stallRequests("/optins/preview");
  await page.goto(`/event/${(await api.findEvent("Lune Archive Sale")).id}`);
  await app.pressButton(t("optIns.keepMePosted"));
  await captureScreen("opt-in-loading");
  await app.restoreApi();
  await page.reload();
  await app.pressButton(t("optIns.keepMePosted"));
  await captureScreen("opt-in");
  await app.failRequests("/optins");
  await app.pressButton(t("common.confirm"));
  await captureScreen("opt-in-failed");
  await app.restoreApi();
  await app.pressButton(t("common.confirm"));
  await app.pressButton(t("optIns.following"));
  await captureScreen("opt-in-active");
});

test("visitor's profile", async ({ page, app, captureScreen }) => {
  await page.goto("/profile");
  await captureScreen("profile-visitor");
  await app.restartOffline();
  await captureScreen("profile-visitor-offline");
});

test("editor's profile", async ({ page, app, api, captureScreen }) => {
  await api.createOptIn((await api.findEvent("Lune Archive Sale")).brandId, EDITOR_EMAIL);
  await api.createOptIn((await api.createBrand()).id, EDITOR_EMAIL);
  await app.storeSession(EDITOR_EMAIL);
  await page.goto("/profile");
  await captureScreen("profile");
  await app.restartOffline();
  await captureScreen("profile-offline");
});

test("member's profile", async ({ page, app, t, captureScreen }) => {
  await app.storeSession();
  await page.goto("/profile");
  await captureScreen("profile-empty");
  await app.pressButton(new RegExp(t("profile.firstName")));
  await captureScreen("profile-first-name");
  await app.pressButton(t("common.save"));
  await app.pressButton(t("profile.deleteAccount"));
  await captureScreen("profile-delete-account");
  await app.failRequests("/optins");
  await page.evaluate(() => localStorage.removeItem("query:optIns"));
  await page.reload();
  await captureScreen("profile-loading");
  await expect(app.getText(t("common.loadErrorTitle"))).toBeVisible();
  await captureScreen("profile-failed");
});
