import { createSession, TODAY, TOMORROW } from "./support/ApiDriver";
import { editorFixture } from "./support/EditorDriver";
import { test as baseTest, expect } from "./support/fixtures";

const test = baseTest.extend(editorFixture);

test("check 1: a brand and an event created in an empty catalog show a visitor a pin", async ({
  page,
  app,
  editor,
}) => {
  await page.goto("/profile");
  await app.pressButton("Events");
  await expect(app.getText("No events yet")).toBeVisible();

  await app.pressButton("New event");
  await editor.pickImage();
  await app.fillField("Title in English", "Serre 27");
  await app.pressButton("Brand, Choose");
  await app.fillField("Search brands", "Serre");
  await app.pressButton("Create “Serre”");
  await app.fillField("Contact email", "press@serre.example.com");
  await app.pressButton("Save brand");
  await expect(app.getControl("button", "Brand, Serre")).toBeVisible();
  await editor.selectOption("Show");
  await app.fillField("Address", "64 rue de turene");
  await page.getByRole("button", { name: /^64 rue de Turenne/i }).click();
  await app.pressButton("Add hours");
  await editor.confirmPicker("Date", TOMORROW);
  await editor.confirmPicker("Start time", "15:00");
  await editor.submitForm("Publish", "Event published");
  await page.evaluate(() => localStorage.clear());
  await page.goto("/");

  await expect(app.getControl("button", "Serre 27, Show")).toBeVisible();
  expect(await editor.listEvents()).toMatchObject([
    {
      postcode: "75003",
      brand: { name: "Serre" },
      sessions: [{ start: "2027-03-03T14:00:00Z", end: "2027-03-03T14:30:00Z" }],
    },
  ]);
});

test("check 2: an address in Lyon blocks Save with a Paris only message", async ({
  app,
  editor,
}) => {
  await editor.startEvent("Silk Week");

  await app.fillField("Address", "12 rue de la République, 69002 Lyon");
  await editor.submitForm("Save draft", "Missing or incorrect: Address");

  await expect(app.getText(/^Paris only/)).toBeInViewport();
  expect(await editor.listEvents()).toEqual([]);
});

test("a pin in Paris does not make an address in Lyon valid", async ({ app, editor }) => {
  await editor.startEvent("Silk Week");
  await app.fillField("Address", "12 rue de la République, 69002 Lyon");
  await editor.addPin();
  await app.fillField("Postcode", "75001");

  await editor.submitForm("Save draft", "Paris only: this address is outside Paris");

  expect(await editor.listEvents()).toEqual([]);
});

test("an unknown address is saved with a placed pin and a typed postcode", async ({
  app,
  editor,
}) => {
  await editor.startEvent("Barge Party");
  await app.fillField("Address", "Péniche Zyxwv");
  await editor.addPin();
  await editor.submitForm("Save draft", "Paris only: enter a five-digit postcode");

  await app.fillField("Postcode", "75001");
  await editor.submitForm("Save draft", "Draft saved");

  expect(await editor.listEvents()).toMatchObject([
    { address: "Péniche Zyxwv", postcode: "75001", lat: expect.closeTo(48.86), status: "draft" },
  ]);
});

test("Publish names what is missing, and the draft can still be saved", async ({ app, editor }) => {
  await editor.startEvent("Serre 27");
  await app.fillField("Description in French", "Tout en bas du formulaire");

  await editor.submitForm("Publish", "Missing or incorrect: Poster, Address, Hours");
  await expect(app.getText("Add a poster.")).toBeInViewport();
  await editor.submitForm("Save draft", "Draft saved");

  await expect(app.getControl("link", /^Serre 27, Draft/)).toBeVisible();
});

test("overnight hours end on the next day and repeat daily", async ({ app, editor }) => {
  await editor.startEvent("Night Market");

  await app.pressButton("Add hours");
  await editor.confirmPicker("Date", TODAY);
  await editor.confirmPicker("Start time", "22:00");
  await editor.confirmPicker("End time", "02:00");
  await app.pressButton("Repeat until…");
  await editor.confirmPicker("Repeat daily until", TOMORROW);
  await expect(app.getText("+1 day")).toHaveCount(2);
  await editor.submitForm("Save draft", "Draft saved");

  expect((await editor.listEvents())[0].sessions).toMatchObject([
    { start: "2027-03-02T21:00:00Z", end: "2027-03-03T01:00:00Z" },
    { start: "2027-03-03T21:00:00Z", end: "2027-03-04T01:00:00Z" },
  ]);
});

test("prices, links and labels are accepted as people type them", async ({ app, editor }) => {
  await editor.startEvent("Archive Sale");

  await editor.selectOption("Ticket");
  await app.fillField("Price from (€)", "12,50");
  await app.fillField("Price up to (€)", "40.50 €");
  await app.fillField("RSVP or ticket link", "www.example.com/rsvp");
  await app.getControl("checkbox", "Vintage").click();
  await app.pressButton("Category, Other…");
  await app.fillField("Your own wording", "mode femme");
  await app.pressButton("Add");
  await app.getControl("checkbox", "Gift bag").click();
  await app.fillField("Title in French", "Vente d’archives");
  await editor.submitForm("Save draft", "Draft saved");

  expect((await editor.listEvents())[0]).toMatchObject({
    entry: "ticket",
    priceMin: 12.5,
    priceMax: 40.5,
    entryUrl: "https://www.example.com/rsvp",
    category: "womenswear",
    perks: ["gift_bag"],
    title: { fr: "Vente d’archives" },
  });
});

test("a refused link shows its error beside the field until it is edited", async ({
  app,
  editor,
}) => {
  await editor.startEvent("Archive Sale");
  await app.fillField("RSVP or ticket link", "javascript:alert(1)");
  await app.fillField("Title in English", "Archive Sale 2");

  await app.pressButton("Save draft");

  await expect(app.getText("Enter a web link")).toBeInViewport();
  await app.fillField("RSVP or ticket link", "");
  await expect(app.getText("Enter a web link")).toBeHidden();
});

test("editing one session keeps every session's id and the others' exact instants", async ({
  page,
  app,
  api,
  editor,
}) => {
  const exactSession = { start: "2027-03-02T14:00:30+01:00", end: "2027-03-02T15:59:59+01:00" };
  const event = await api.publishEvent("Kiosk", {
    sessions: [exactSession, createSession("11:00", "19:00", TOMORROW)],
  });
  await page.goto(`/editor/events/${event.id}`);

  await app.pressButton("End time, 19:00");
  await editor.confirmPicker("End time", "20:00");
  await editor.submitForm("Save", "Changes saved");

  expect((await editor.listEvents())[0].sessions).toEqual([
    event.sessions[0],
    { ...event.sessions[1], end: "2027-03-03T19:00:00Z" },
  ]);
});

test("a new address replaces the postcode and the coordinates", async ({
  page,
  app,
  api,
  editor,
}) => {
  await page.goto(`/editor/events/${(await api.publishEvent("Kiosk")).id}`);

  await app.fillField("Address", "30 av. Montaigne");
  await app.pressButton(/^30 avenue Montaigne/i);
  await editor.submitForm("Save", "Changes saved");

  expect(await editor.listEvents()).toMatchObject([
    { postcode: "75008", lng: expect.closeTo(2.306) },
  ]);
});

test("a duplicate is published as a separate event", async ({ page, app, api, editor }) => {
  const event = await api.publishEvent("Kiosk");
  await page.goto("/editor/events");

  await app.pressButton("Duplicate Kiosk");
  await app.fillField("Title in English", "Second Kiosk");
  await editor.submitForm("Publish", "Event published");

  const [duplicate, original] = await editor.listEvents();
  expect(original).toEqual(event);
  expect(duplicate).toMatchObject({ title: { en: "Second Kiosk" }, address: event.address });
});

test("a cancelled event can be published again", async ({ page, app, api, editor }) => {
  await page.goto(`/editor/events/${(await api.publishEvent("Kiosk")).id}`);
  await app.pressButton("Cancel event");
  await page.getByRole("dialog").getByRole("button", { name: "Cancel event" }).click();
  await editor.selectOption("Cancelled · 1");
  await app.getControl("link", /^Kiosk, Cancelled/).click();

  await editor.submitForm("Publish again", "Event published");

  await expect(app.getControl("radio", "Published · 1")).toBeVisible();
});

test("a draft is deleted after a confirmation", async ({ page, app, editor }) => {
  await editor.startEvent("Mistake");
  await app.pressButton("Save draft");
  await app.getControl("link", /^Mistake, Draft/).click();

  await app.pressButton("Delete draft");
  await page.getByRole("dialog").getByRole("button", { name: "Delete draft" }).click();

  await expect(app.getText("No events yet")).toBeVisible();
});

test("search narrows the list and its counts", async ({ page, app, api, editor: _ }) => {
  await api.publishEvent("Défilé Lune");
  await api.publishEvent("Kiosk");
  await page.goto("/editor/events");

  await app.getControl("searchbox", "Search events").fill("defile");

  await expect(app.getControl("radio", "Published · 1")).toBeVisible();
  await expect(page.getByRole("link")).toHaveText([/Défilé Lune/]);
});

test.describe("with more events than one page holds", () => {
  test.use({ withSampleData: true });

  test("scrolling reaches the last event", async ({ page, editor }) => {
    const { items } = await editor.fetchData("events?offset=50");
    await page.goto("/editor/events");
    await page.getByRole("link").first().hover();

    await expect(async () => {
      await page.mouse.wheel(0, 3_000);
      await expect(
        page.getByRole("link", { name: `${items.at(-1).title.en}, Published` }),
      ).toBeInViewport({ timeout: 500 });
    }).toPass();
  });
});

test("a member who opens an editor link is told that it is for editors", async ({ page, app }) => {
  await app.storeSession();

  await page.goto("/editor/events/new");

  await expect(app.getText("Editors only")).toBeVisible();
  await app.pressButton("Go to Profile");
  await expect(app.getControl("heading", "Profile")).toBeVisible();
});
