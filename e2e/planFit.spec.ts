import { createSession, TOMORROW } from "./support/ApiDriver";
import { expect, test } from "./support/fixtures";
import { NINE_EVENT_DAY, openCalendar } from "./support/planData";

const SHOWROOM_AND_SHOW = [
  ["Brume", "showroom", "vendome", "10:00", "15:30"],
  ["Orsay Noir", "show", "grandPalais", "15:00", "16:00"],
];

async function openFittedCalendar(app) {
  const events = await openCalendar(app, SHOWROOM_AND_SHOW);
  await app.pressButton("Fit my day");
  await expect(app.getControl("button", "Brume, 10:00 – 10:45")).toBeVisible();
  return events;
}

test("fitting the nine-event day leaves no clash and no flagged leg", async ({ app }) => {
  await openCalendar(app, NINE_EVENT_DAY);
  await expect(app.getControl("button", /Clash$/)).toHaveCount(9);

  await app.pressButton("Fit my day");

  await expect(app.getControl("button", /, \d\d:\d\d – \d\d:\d\d$/)).toHaveCount(9);
  await expect(app.getControl("button", /Clash$/)).toHaveCount(0);
  await app.pressButton("Itinerary");
  await expect(app.getControl("button", /^Stop \d/)).toHaveCount(9);
  await expect(app.getText("Not enough time")).toHaveCount(0);
});

test("Fit my day beside a flagged leg makes the leg feasible", async ({ app }) => {
  await openCalendar(app, SHOWROOM_AND_SHOW);
  await app.pressButton("Itinerary");
  await expect(app.getText("Not enough time")).toBeInViewport();

  await app.pressButton("Show all steps");
  await app.pressButton("Fit my day");

  await expect(
    app.getControl("button", "Stop 2: Orsay Noir, 15:00 – 16:00 · arrive by 14:50"),
  ).toBeVisible();
  await expect(app.getText("Not enough time")).toHaveCount(0);
});

test("an adjusted plan survives an offline restart", async ({ page, app }) => {
  await openFittedCalendar(app);
  await app.pressButton("Adjust plan");
  await app.pressButton("Lengthen the visit to Brume");
  await app.pressButton("Day starts at, 10:00");
  await app.fillField("Day starts at", "11:30");
  await app.getControl("dialog", "Day starts at").getByRole("button", { name: "Done" }).click();
  await expect(app.getControl("button", "Day starts at, 11:30")).toBeVisible();
  await page.waitForFunction(() => localStorage.getItem("query:bookmarks"));

  await app.restartOffline();

  await expect(app.getControl("button", "Brume, 11:30 – 12:30")).toBeVisible();
});

test("the plan is refitted when an editor changes an event's hours", async ({ app, api }) => {
  const [showroom] = await openFittedCalendar(app);

  await api.updateEvent(showroom, { sessions: [createSession("12:00", "15:30", TOMORROW)] });

  await expect(app.getControl("button", "Brume, 12:00 – 12:45")).toBeVisible();
});

test("a skipped session leaves the calendar", async ({ app }) => {
  await openFittedCalendar(app);

  await app.pressButton("Adjust plan");
  await app.pressButton("Skip Brume");
  await app.pressButton("Done");

  await expect(app.getControl("button", /^(Brume|Orsay Noir), /)).toHaveText([/Orsay Noir/]);
});

test("going back to published hours restores the whole sessions", async ({ app }) => {
  await openFittedCalendar(app);

  await app.pressButton("Adjust plan");
  await app.pressButton("Back to published hours");

  await expect(app.getControl("button", "Brume, 10:00 – 15:30, Clash")).toBeVisible();
});
