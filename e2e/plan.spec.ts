import { readFile } from "node:fs/promises";
import { MEMBER_EMAIL, TODAY } from "./support/ApiDriver";
import { expect, test } from "./support/fixtures";
import { bookmarkEvents, openCalendar, VENUES } from "./support/planData";

/** The two venues are 3 km apart. */
const TWO_SHOWS = [
  ["Orsay Noir", "show", "grandPalais", "15:00", "16:00"],
  ["Vella", "show", "rivoli", "17:00", "18:00"],
];

test("check 5: a visitor's Save resumes after the emailed link and reaches the calendar", async ({
  page,
  app,
  api,
}) => {
  const event = await api.publishEvent("Kiosk");
  await page.goto(`/event/${event.id}`);

  await app.pressButton("Save");
  await app.fillField("Email", MEMBER_EMAIL);
  await app.pressButton("Send me a link");
  await expect(app.getText("Check your email")).toBeVisible();
  await page.goto(await api.getSignInLink(MEMBER_EMAIL));
  const bookmarkResponse = page.waitForResponse(`${api.url}/bookmarks/${event.id}`);
  await app.getControl("link", "Open Épingle").click();
  await expect(app.getControl("button", "Saved")).toBeVisible();
  await app.pressButton("Back");
  await app.openTab("Calendar");

  await expect(app.getControl("button", "Kiosk, 14:00 – 16:00")).toBeInViewport();
  expect((await bookmarkResponse).ok()).toBe(true);
});

test("check 6: two events 3 km apart get a metro leg with its stations and line", async ({
  page,
  app,
}) => {
  await openCalendar(app, TWO_SHOWS);

  await app.pressButton("Itinerary");

  await expect(app.getText("Board at Champs-Élysées - Clemenceau")).toBeVisible();
  await expect(app.getText("Get off at Hôtel de Ville")).toBeVisible();
  await expect(page.getByRole("img", { name: "Line 1", exact: true }).first()).toBeVisible();
});

test("check 7: a 20-minute leg in a 5-minute gap is flagged", async ({ app }) => {
  await openCalendar(app, [TWO_SHOWS[0], ["Vella", "show", "wilson", "16:05", "17:00"]]);

  await app.pressButton("Itinerary");

  await expect(app.getText(/^20\smin$/)).toBeVisible();
  await expect(app.getText("Not enough time: you have 5 min.")).toBeVisible();
});

test("an editor cancels an event and a member's open calendar greys it out", async ({
  app,
  api,
}) => {
  const [event] = await openCalendar(app, TWO_SHOWS);
  await expect(app.getControl("button", "Orsay Noir, 15:00 – 16:00")).toBeVisible();

  await api.cancelEvent(event);

  const title = app
    .getControl("button", "Orsay Noir, 15:00 – 16:00, Cancelled")
    .getByText("Orsay Noir");
  await expect(title).toHaveCSS("text-decoration-line", "line-through");
  await expect(title).toHaveCSS("color", "rgb(154, 147, 156)");
});

test("the calendar and the itinerary work after an offline restart", async ({ page, app }) => {
  await openCalendar(app, TWO_SHOWS);
  await page.waitForFunction(() => localStorage.getItem("query:bookmarks"));

  await app.restartOffline();

  await expect(app.getText(/^Offline/)).toBeVisible();
  await expect(app.getControl("button", "Vella, 17:00 – 18:00")).toBeVisible();
  await app.pressButton("Itinerary");
  await expect(app.getText("Get off at Hôtel de Ville")).toBeVisible();
});

test("unsaving an event from its block empties the calendar", async ({ page, app }) => {
  await openCalendar(app, [TWO_SHOWS[0]]);

  await app.pressButton("Orsay Noir, 15:00 – 16:00");
  await app.pressButton("Saved");
  await page.goBack();

  await expect(app.getText("Save events to plan your day.")).toBeVisible();
});

test("a swipe on the day selector moves to the next week", async ({ page, app }) => {
  await openCalendar(app, TWO_SHOWS);
  const { x, y } = await app.getControl("radio", "Saturday 6 March").boundingBox();

  await page.mouse.move(x + 20, y + 20);
  await page.mouse.down();
  await page.mouse.move(x - 150, y + 20, { steps: 8 });
  await page.mouse.up();

  await expect(app.getControl("radio", "Wednesday 10 March")).toBeChecked();
});

test("a 15-minute show and five overlapping sessions can each be read and tapped at 320 points", async ({
  page,
  app,
}) => {
  const titles = ["Brume", "Vella", "Kiosk", "Rivage", "Serre"];
  await page.setViewportSize({ width: 320, height: 568 });
  await openCalendar(app, [
    ...titles.map((title) => [title, "showroom", "bourse", "14:00", "16:00"]),
    ["Orsay", "show", "bourse", "15:00", "15:15"],
  ]);

  for (const title of [...titles, "Orsay"]) {
    const block = app.getControl("button", new RegExp(`^${title}, .*Clash$`));
    const { width, height } = await block.boundingBox();
    await block.click();

    expect(width).toBeGreaterThanOrEqual(87);
    expect(height).toBeGreaterThanOrEqual(44);
    await expect(app.getControl("heading", title)).toBeVisible();
    await app.pressButton("Back");
  }
});

test("the overflow button scrolls to the columns that are out of view", async ({ app }) => {
  await openCalendar(
    app,
    ["15:00", "16:00", "17:00", "18:00", "19:00"].map((endTime) => [
      "Brume",
      "showroom",
      "bourse",
      "14:00",
      endTime,
    ]),
  );

  await app.pressButton("Show 2 more events");

  await expect(app.getControl("button", "Brume, 14:00 – 19:00, Clash")).toBeInViewport({
    ratio: 0.9,
  });
  await expect(app.getControl("button", /^Show \d more/)).toHaveCount(0);
});

test("the map's Next stop card gives directions from the user's position", async ({
  page,
  context,
  app,
  api,
}) => {
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation({ latitude: VENUES.rivoli.lat, longitude: VENUES.rivoli.lng });
  await bookmarkEvents(api, TWO_SHOWS, TODAY);
  await app.storeSession();
  await page.goto("/");

  await app.pressButton(/^Next stop · 15:00, Orsay Noir, Leave by 14:4\d.*Line 1$/);

  await expect(app.getText("Board at Hôtel de Ville")).toBeVisible();
});

test("an event is exported as a calendar file with its session's UID", async ({
  page,
  app,
  api,
}) => {
  const event = await api.publishEvent("Kiosk");
  await page.goto(`/event/${event.id}`);
  const download = page.waitForEvent("download");

  await app.pressButton("Add to phone calendar");

  const content = await readFile(await (await download).path(), "utf8");
  expect(content).toContain(`UID:${event.sessions[0].id}@epingle`);
});
