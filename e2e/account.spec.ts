import { MEMBER_EMAIL } from "./support/ApiDriver";
import { expect, test } from "./support/fixtures";

test("check 12: a link used after 20 minutes has expired", async ({ page, app, api }) => {
  await page.goto("/profile");
  await app.pressButton("Sign in");
  await app.requestSignInLink(MEMBER_EMAIL);
  await api.visitor.post("/dev/clock", { advanceSeconds: 20 * 60 });

  await app.openSignInLink(MEMBER_EMAIL);

  await expect(app.getText("Link expired – send a new one")).toBeVisible();
});

test("a Save resumes after an expired link is replaced", async ({ page, app, api }) => {
  await page.goto(`/event/${(await api.publishEvent("Serre")).id}`);
  await app.pressButton("Save");
  await app.requestSignInLink(MEMBER_EMAIL);
  await api.visitor.post("/dev/clock", { advanceSeconds: 20 * 60 });
  await app.openSignInLink(MEMBER_EMAIL);

  await app.pressButton("Send a new link");
  await app.requestSignInLink(MEMBER_EMAIL);
  await app.openSignInLink(MEMBER_EMAIL);

  await expect(app.getControl("button", "Saved")).toBeVisible();
});

test("nothing carries over to the next member on the same phone", async ({ page, app, api }) => {
  const event = await api.publishEvent("Serre");
  await api.createBookmark(event);
  await api.createOptIn(event.brandId);
  await app.storeSession();
  await page.goto("/profile");
  await expect(app.getText("Atelier Neuf")).toBeVisible();

  await app.pressButton("Sign out");
  await app.pressButton("Sign in");
  await app.requestSignInLink("noa@example.com");
  await app.openSignInLink("noa@example.com");
  await app.pressButton("Serre, Pop-up");
  await app.getControl("link", /^Serre/).click();

  await expect(app.getControl("button", "Save")).toBeVisible();
  await expect(app.getControl("button", "Keep me posted")).toBeVisible();
});

test("a first name is stored on the account", async ({ page, app, api }) => {
  await app.storeSession();
  await page.goto("/profile");

  await app.pressButton("First name, Add");
  await app.fillField("First name", " Léa ");
  await app.pressButton("Save");

  await expect(app.getControl("button", "First name, Léa")).toBeVisible();
  expect((await api.sendRequest(MEMBER_EMAIL, "GET", "/me")).firstName).toBe("Léa");
});

test("Delete account removes the account and signs out", async ({ page, app, api }) => {
  await app.storeSession();
  await page.goto("/profile");

  await app.pressButton("Delete account");
  await page.getByRole("dialog").getByRole("button", { name: "Delete account" }).click();

  await expect(app.getControl("button", "Sign in")).toBeVisible();
  await expect(api.sendRequest(MEMBER_EMAIL, "GET", "/me")).rejects.toThrow("401");
});

test("a 401 signs the member out", async ({ page, app, api }) => {
  await app.storeSession();
  await api.sendRequest(MEMBER_EMAIL, "DELETE", "/me");

  await page.goto("/profile");

  await expect(app.getControl("button", "Sign in")).toBeVisible();
});
