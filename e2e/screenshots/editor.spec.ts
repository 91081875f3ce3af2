import { EDITOR_EMAIL, POSTER_PATH, TODAY } from "../support/ApiDriver";
import { editorFixture, HEIC_FILE } from "../support/EditorDriver";
import { test as baseTest, expect } from "../support/screenshotFixtures";

const test = baseTest.extend(editorFixture);

function scrollToHeading(app, name) {
  return app.getControl("heading", name).evaluate((heading) => heading.scrollIntoView());
}

for (const [name, getPath] of Object.entries({
  "editor-events": () => "/editor/events",
  "editor-event-edit": (event) => `/editor/events/${event.id}`,
  "editor-brands": () => "/editor/brands",
  "editor-brand-edit": (event) => `/editor/brands/${event.brandId}`,
  "editor-updates": (event) => `/editor/brands/${event.brandId}/messages`,
})) {
  test(`${name} in each query state`, async ({ page, app, api, captureScreen }) => {
    await app.storeSession(EDITOR_EMAIL);
    await page.goto(getPath(await api.findEvent("Lune Archive Sale")));
    await captureScreen(name);
    await app.stallRequests("/editor");
    await page.reload();
    await captureScreen(`${name}-loading`);
    await app.failRequests("/editor");
    await page.reload();
    await captureScreen(`${name}-failed`);
    await app.restartOffline();
    await captureScreen(`${name}-offline`);
  });
}

test("event form", async ({ page, app, editor, t, captureScreen }) => {
  await page.goto("/editor/events/new");
  await captureScreen("editor-event-empty");
  await app.pressButton(t("editorEvents.publish"));
  await captureScreen("editor-event-incomplete");
  await editor.pickImage(POSTER_PATH, t("editor.image.poster.add"));
  await app.fillField(t("editor.fields.title.en"), "Serre 27 Launch");
  await app.pressButton(`${t("editor.fields.brandId")}, ${t("editorBrands.select")}`);
  await captureScreen("editor-event-brand-picker");
  await editor.selectOption("Maison Lune");
  await editor.selectOption(t("events.types.launch_party"));
  await app.fillField(t("editor.fields.address"), "12 rue Mercière, Lyon");
  await captureScreen("editor-event-paris-only");
  await app.fillField(t("editor.fields.address"), "27 rue saint");
  await captureScreen("editor-event-address-results");
  await app.getControl("button", /^27 /).first().click();
  await captureScreen("editor-event-map");
  await app.pressButton(t("editorEvents.location.movePin"));
  await captureScreen("editor-event-pin");
  await app.pressButton(t("editorEvents.location.confirmPin"));
  await app.pressButton(t("editorEvents.sessions.add"));
  await editor.confirmPicker(t("editorEvents.sessions.date"), TODAY);
  await editor.confirmPicker(t("editorEvents.sessions.startTime"), "21:30");
  await editor.confirmPicker(t("editorEvents.sessions.endTime"), "02:00");
  await app.pressButton(t("editorEvents.sessions.repeat"));
  await editor.confirmPicker(t("editorEvents.sessions.repeatTitle"), "2027-03-14");
  await scrollToHeading(app, new RegExp(t("common.parisTime")));
  await captureScreen("editor-event-sessions");
  await scrollToHeading(app, t("editor.fields.entry"));
  await captureScreen("editor-event-entry");
  await page.goto("/editor/events");
  await captureScreen("editor-events-unsaved");
  await page.goto("/editor/events/new");
  await app.restartOffline();
  await expect(app.getText(t("editor.offline"))).toBeVisible();
  await captureScreen("editor-event-restored-offline");
});

test("poster upload and new brand", async ({ page, app, editor, t, captureScreen }) => {
  await page.goto("/editor/events/new");
  await editor.pickImage(HEIC_FILE, t("editor.image.poster.add"));
  await expect(app.getText("HEIC")).toBeVisible();
  await captureScreen("editor-event-poster-refused");
  await app.failRequests("/editor/images");
  await editor.pickImage(POSTER_PATH, t("editor.image.poster.add"));
  await captureScreen("editor-event-poster-failed");
  await app.stallRequests("/editor/images");
  await app.pressButton(t("editor.image.retry"));
  await captureScreen("editor-event-poster-uploading");
  await app.pressButton(t("common.cancel"));
  await app.pressButton(new RegExp(`^${t("editor.fields.brandId")},`));
  await app.pressButton(t("editorBrands.newBrand"));
  await captureScreen("editor-event-new-brand");
});

test("published event", async ({ page, app, api, editor, t, captureScreen }) => {
  const event = await api.findEvent("Lune Archive Sale");
  await page.goto(`/editor/events/${event.id}`);
  await scrollToHeading(app, t("editorEvents.frenchSection"));
  await captureScreen("editor-event-texts");
  await app.pressButton(t("editorEvents.cancelEvent.label"));
  await captureScreen("editor-event-cancel");
  await app.pressButton(t("editorEvents.keepEvent"));
  await api.updateEvent(event, { entryDetails: "Use the side door." });
  await editor.submitForm(t("common.save"), t("editor.conflict.title"));
  await captureScreen("editor-event-conflict");
});

test("brand update", async ({ page, app, api, editor, t, captureScreen }) => {
  const { brandId } = await api.findEvent("Lune Archive Sale");
  await api.createOptIn(brandId);
  await page.goto(`/editor/brands/${brandId}/messages/new`);
  await app.fillField(t("editor.fields.subject"), "The archive opens early for you");
  await app.fillField(t("editor.fields.body"), "Hello {firstName}, come from 10:00 on Friday.");
  await captureScreen("editor-update");
  await app.pressButton(t("editorBrands.messages.preview"));
  await captureScreen("editor-update-preview");
  await editor.submitForm(
    t("editorBrands.messages.sendTo", { count: 1 }),
    t("editorBrands.messages.deliveredCount", { count: 1 }),
  );
  await captureScreen("editor-updates-sent");
});

test("editor link opened by a visitor", async ({ page, captureScreen }) => {
  await page.goto("/editor/events");
  await captureScreen("editor-forbidden");
});

test.describe("empty catalog", () => {
  test.use({ withSampleData: false });

  test("editor lists", async ({ page, app, captureScreen }) => {
    await app.storeSession(EDITOR_EMAIL);
    await page.goto("/editor/events");
    await captureScreen("editor-events-empty");
    await page.goto("/editor/brands");
    await captureScreen("editor-brands-empty");
  });
});
