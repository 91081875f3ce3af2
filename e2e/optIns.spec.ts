import { EDITOR_EMAIL, MEMBER_EMAIL } from "./support/ApiDriver";
import { expect, test } from "./support/fixtures";

const CONTACT_EMAIL = "contact@neuf.example.com";
const OTHER_MEMBER_EMAIL = "noa@example.com";

function listOptIns(api) {
  return api.sendRequest(MEMBER_EMAIL, "GET", "/optins");
}

async function listSubjects(api, recipient) {
  return (await api.listEmails(recipient)).map((email) => email.subject);
}

test("check 8: the preview lists what is shared, and Cancel sends nothing", async ({
  page,
  app,
  api,
}) => {
  await api.sendRequest(MEMBER_EMAIL, "PATCH", "/me", { firstName: "Léa" });
  await app.storeSession();
  await page.goto(`/event/${(await api.publishEvent("Serre")).id}`);

  await app.pressButton("Keep me posted");
  await expect(page.getByRole("dialog")).toContainText(
    /lea@example\.com.*Léa.*English.*Private sales.*Hello Léa, see you soon\./,
  );
  await app.pressButton("Cancel");

  await expect(page.getByRole("dialog")).toBeHidden();
  expect(await listOptIns(api)).toEqual([]);
  expect(await listSubjects(api, CONTACT_EMAIL)).toEqual([]);
  expect(await listSubjects(api, MEMBER_EMAIL)).not.toContain("Welcome to Atelier Neuf");
});

test("check 9: after Stop, the brand's update excludes the member", async ({ page, app, api }) => {
  const event = await api.publishEvent("Serre");
  await api.createOptIn(event.brandId, OTHER_MEMBER_EMAIL);
  await app.storeSession();
  await page.goto(`/event/${event.id}`);
  await app.pressButton("Keep me posted");
  await app.pressButton("Confirm");

  await app.pressButton("Following");
  await app.pressButton("Manage in Profile");
  await app.pressButton("Stop updates from Atelier Neuf");
  await expect(app.getText("No brand writes to you")).toBeVisible();
  const update = { kind: "private_sales", subject: "Private sale", body: "Tomorrow at 10." };
  await api.sendRequest(EDITOR_EMAIL, "POST", `/editor/brands/${event.brandId}/messages`, update);

  expect(await listOptIns(api)).toMatchObject([{ status: "stopped" }]);
  await expect.poll(() => listSubjects(api, OTHER_MEMBER_EMAIL)).toContain("Private sale");
  expect(await listSubjects(api, MEMBER_EMAIL)).not.toContain("Private sale");
});

test("a visitor signs in and comes back to an unconfirmed preview", async ({ page, app, api }) => {
  await page.goto(`/event/${(await api.publishEvent("Serre")).id}`);
  await app.pressButton("Keep me posted");
  await app.requestSignInLink(MEMBER_EMAIL);

  await app.openSignInLink(MEMBER_EMAIL);

  await expect(app.getControl("button", "Confirm")).toBeEnabled();
  expect(await listSubjects(api, CONTACT_EMAIL)).toEqual([]);
});

test("confirming an outdated preview shows the new one and stores nothing", async ({
  page,
  app,
  api,
}) => {
  await app.storeSession();
  await page.goto(`/event/${(await api.publishEvent("Serre")).id}`);
  await app.pressButton("Keep me posted");
  await expect(app.getText("Hello, see you soon.")).toBeVisible();
  await api.sendRequest(MEMBER_EMAIL, "PATCH", "/me", { firstName: "Léa" });

  await app.pressButton("Confirm");

  await expect(app.getText("Hello Léa, see you soon.")).toBeVisible();
  expect(await listOptIns(api)).toEqual([]);
});

test("the first message's stop link works signed out", async ({ page, api }) => {
  await api.createOptIn((await api.createBrand()).id);
  await expect.poll(() => listSubjects(api, MEMBER_EMAIL)).toContain("Welcome to Atelier Neuf");
  const firstMessage = (await api.listEmails(MEMBER_EMAIL)).at(-1);

  await page.goto(firstMessage.text.match(/http\S+\/stop\/\S+/)[0]);
  await page.getByRole("button").click();

  await expect.poll(() => listOptIns(api)).toMatchObject([{ status: "stopped" }]);
});
