import { createSession, TOMORROW } from "./support/ApiDriver";
import { expect, test } from "./support/fixtures";

function getEventRows(page) {
  return page.getByRole("link");
}

test("check 3: the list shows the event that is on now first", async ({ page, app, api }) => {
  await api.publishEvent("Tomorrow's", { sessions: [createSession("09:00", "10:00", TOMORROW)] });
  await api.publishEvent("Ongoing", { sessions: [createSession("11:00", "19:00")] });
  await page.goto("/");

  await app.pressButton("List");

  await expect(getEventRows(page)).toContainText(["Ongoing", "Tomorrow's"]);
});

test("check 4: filters keep free sample sales, and Clear filters restores all", async ({
  page,
  app,
  api,
}) => {
  await api.publishEvent("Free sale", { type: "sample_sale" });
  await api.publishEvent("Paid sale", { type: "sample_sale", priceMin: 5 });
  await api.publishEvent("Free show", { type: "show" });
  await page.goto("/");
  await app.pressButton("List");

  await app.pressButton("Filters");
  await app.getControl("checkbox", "Sample sale").click();
  await app.getControl("radio", "Free").click();
  await app.pressButton("Apply · 1 event");
  await expect(getEventRows(page)).toHaveText([/Free sale/]);

  await app.pressButton("Filters, 2 active");
  await app.pressButton("Clear filters");
  await app.pressButton("Apply · 3 events");
  await expect(getEventRows(page)).toHaveCount(3);
});

test("search ignores the kind of apostrophe", async ({ page, app, api }) => {
  await api.publishEvent("L'Atelier Bleu");
  await api.publishEvent("Serre");
  await page.goto("/");
  await app.pressButton("List");

  await page.getByRole("searchbox").fill("l’atelier bleu");

  await expect(getEventRows(page)).toHaveText([/L'Atelier Bleu/]);
});

test("Clear filters on an empty result clears the search text", async ({ page, app, api }) => {
  await api.publishEvent("Serre");
  await page.goto("/");
  await app.pressButton("List");
  await page.getByRole("searchbox").fill("zzz");
  await expect(app.getText("No events match these filters")).toBeVisible();

  await app.pressButton("Clear filters");

  await expect(page.getByRole("searchbox")).toHaveValue("");
});

test("the last of five events at one position opens from the map", async ({ page, app, api }) => {
  for (const hour of [14, 15, 16, 17, 18]) {
    await api.publishEvent(`Show at ${hour}`, { sessions: [createSession(`${hour}:00`, "19:00")] });
  }
  await page.goto("/");

  await app.pressButton("5 events");
  await app.getControl("link", /^Show at 18/).click();

  await expect(app.getControl("heading", "Show at 18")).toBeVisible();
});

test("an event published while the map is open gets a pin", async ({ page, app, api }) => {
  await page.goto("/");
  await expect(app.getText("Nothing is pinned yet")).toBeVisible();

  await api.publishEvent("Serre");

  await expect(app.getControl("button", "Serre, Pop-up")).toBeVisible();
});

test.describe("on a French device", () => {
  test.use({ locale: "fr-FR" });

  test("check 11: the interface is French, and a title falls back to English", async ({
    page,
    app,
    api,
  }) => {
    await api.publishEvent("English only");
    await page.goto("/");

    await app.pressButton("Liste");

    await expect(getEventRows(page)).toHaveText([/English only.*Aujourd’hui, 14\sh – 16\sh/]);
  });

  test("the language chosen in Profile survives a restart", async ({ page, app }) => {
    await page.goto("/profile");
    await app.getControl("radio", "English").click();

    await page.reload();

    await expect(app.getControl("heading", "Profile")).toBeVisible();
  });
});

test.describe("in New York", () => {
  test.use({ timezoneId: "America/New_York" });

  test("hours are shown in Paris time, and marked so", async ({ page, app, api }) => {
    const event = await api.publishEvent("Serre");

    await page.goto(`/event/${event.id}`);

    await expect(app.getText("Today, 14:00 – 16:00")).toBeVisible();
    await expect(app.getText("Paris time")).toBeVisible();
  });
});
