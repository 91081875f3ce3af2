import { MEMBER_EMAIL, POSTER_PATH } from "./support/ApiDriver";
import { editorFixture } from "./support/EditorDriver";
import { test as baseTest, expect } from "./support/fixtures";

const test = baseTest.extend(editorFixture);

test("a brand is created with every field", async ({ page, app, editor }) => {
  await page.goto("/profile");
  await app.pressButton("Brands");
  await app.pressButton("New brand");

  await editor.pickImage(POSTER_PATH, "Add a logo");
  await expect(app.getControl("button", "Remove the logo")).toBeVisible();
  await app.fillField("Brand name", "Serre");
  await app.fillField("Contact email", " Press@Serre.example.com ");
  await app.getControl("checkbox", "Newsletter").click();
  await app.fillField("Subject", "Welcome to Serre");
  await app.fillField("Message", "Hello ");
  await app.pressButton("Insert first name");
  await app.pressButton("Save brand");

  await expect(app.getControl("link", "Serre")).toBeVisible();
  expect((await editor.fetchData("brands"))[0]).toMatchObject({
    logoUrl: expect.stringMatching(/webp$/),
    contactEmail: "press@serre.example.com",
    messageKinds: ["event_invitations", "newsletter"],
    sampleMessage: { subject: "Welcome to Serre", body: "Hello {firstName}" },
    active: true,
  });
});

test("a deactivated brand is marked in the list", async ({ page, app, api, editor }) => {
  await page.goto(`/editor/brands/${(await api.createBrand()).id}`);

  await editor.selectOption("Inactive");
  await app.pressButton("Save brand");

  await expect(app.getControl("link", "Atelier Neuf, Inactive")).toBeVisible();
});

test.describe("an update for a brand with one opt-in", () => {
  let optIn = null;

  async function countUpdateEmails(api) {
    const emails = await api.listEmails(MEMBER_EMAIL);
    return emails.filter(({ text }) => text.includes("Hello Léa, doors open at ten.")).length;
  }

  test.beforeEach(async ({ page, app, api, editor: _ }) => {
    await api.sendRequest(MEMBER_EMAIL, "PATCH", "/me", { firstName: "Léa" });
    optIn = await api.createOptIn((await api.createBrand()).id);
    await page.goto("/editor/brands");
    await app.pressButton("Updates from Atelier Neuf");
    await app.pressButton("Write an update");
    await app.fillField("Subject", "Archive sale");
    await app.fillField("Message", "Hello {firstName}, doors open at ten.");
  });

  test("is previewed without being sent", async ({ app, editor }) => {
    await app.pressButton("Preview and send");

    await expect(app.getText(/Hello \w+, doors open at ten/)).toBeVisible();
    expect(await editor.fetchData(`brands/${optIn.brandId}/messages`)).toEqual([]);
  });

  test("is delivered after a confirmation, and counted", async ({ app, api }) => {
    await app.pressButton("Preview and send");

    await app.pressButton("Send to 1 member");

    await expect(app.getText("1 delivered")).toBeVisible();
    expect(await countUpdateEmails(api)).toBe(1);
  });

  test("is sent once when the first response is lost", async ({ app, api, editor }) => {
    await editor.dropNextResponse(`/editor/brands/${optIn.brandId}/messages`);
    await app.pressButton("Preview and send");
    await editor.submitForm("Send to 1 member", "We can’t reach Épingle");

    await editor.submitForm("Send to 1 member", "1 delivered");

    expect(await editor.fetchData(`brands/${optIn.brandId}/messages`)).toHaveLength(1);
    expect(await countUpdateEmails(api)).toBe(1);
  });

  test("cannot be sent once the member has stopped", async ({ app, api }) => {
    await api.sendRequest(MEMBER_EMAIL, "POST", `/optins/${optIn.id}/stop`);

    await app.pressButton("Preview and send");

    await expect(app.getControl("dialog", "Send this update?")).toContainText(
      "No member has agreed",
    );
    await expect(app.getControl("button", "Send")).toBeDisabled();
  });
});
