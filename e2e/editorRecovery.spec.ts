import { EDITOR_EMAIL } from "./support/ApiDriver";
import { editorFixture, HEIC_FILE } from "./support/EditorDriver";
import { test as baseTest, expect } from "./support/fixtures";

const test = baseTest.extend(editorFixture);

test("an unfinished form survives a failed save and a restart", async ({ page, app, editor }) => {
  await editor.startEvent("Serre 27");
  await editor.pickImage();
  await expect(app.getControl("button", "Change the poster")).toBeEnabled();
  await app.failRequests("/editor/events");
  await editor.submitForm("Save draft", "Something went wrong");
  await app.restoreApi();

  await page.goto("/editor/events");
  await app.getControl("link", "Continue Serre 27").click();
  await editor.submitForm("Save draft", "Draft saved");

  expect(await editor.listEvents()).toMatchObject([
    { title: { en: "Serre 27" }, type: "popup", posterUrl: expect.stringMatching(/webp$/) },
  ]);
  await expect(app.getControl("link", "Continue Serre 27")).toBeHidden();
});

test("a form that was left is restored, and can be discarded", async ({ page, app, editor }) => {
  await editor.startEvent("Serre 27");
  await app.pressButton("Back");
  await app.pressButton("New event");
  await expect(app.getControl("textbox", "Title in English")).toHaveValue("Serre 27");

  await app.pressButton("Discard");
  await app.pressButton("Discard changes");

  await expect(app.getControl("textbox", "Title in English")).toBeEmpty();
  await page.reload();
  await expect(app.getControl("textbox", "Title in English")).toBeEmpty();
});

test("a save whose response was lost creates no duplicate, even after a restart and an edit", async ({
  page,
  app,
  editor,
}) => {
  await editor.startEvent("Serre 27");
  await editor.dropNextResponse("/editor/events");
  await editor.submitForm("Save draft", "We can’t reach Épingle");

  await page.reload();
  await app.fillField("Title in English", "Serre 27 Launch");
  await editor.submitForm("Save draft", "Draft saved");

  expect(await editor.listEvents()).toMatchObject([{ title: { en: "Serre 27 Launch" } }]);
});

test("changes to a draft that someone deleted are saved as a draft again", async ({
  page,
  app,
  api,
  editor,
}) => {
  await editor.startEvent("Serre 27");
  await app.pressButton("Save draft");
  await app.getControl("link", /^Serre 27, Draft/).click();
  await app.fillField("Title in English", "Serre 28");
  const [draft] = await editor.listEvents();
  await api.sendRequest(EDITOR_EMAIL, "DELETE", `/editor/events/${draft.id}`);

  await page.reload();
  await editor.submitForm("Save draft", "Draft saved");

  expect(await editor.listEvents()).toMatchObject([{ title: { en: "Serre 28" } }]);
});

test.describe("after someone else saved a newer version", () => {
  test.beforeEach(async ({ page, app, api, editor }) => {
    const event = await api.publishEvent("Kiosk");
    await page.goto(`/editor/events/${event.id}`);
    await app.fillField("Title in English", "My title");
    await api.updateEvent(event, { title: { en: "Their title" } });
    await editor.submitForm("Save", "There’s a newer version");
  });

  test("both versions remain until the editor chooses", async ({ app, editor }) => {
    await app.pressButton("Back to the form");

    await expect(app.getControl("textbox", "Title in English")).toHaveValue("My title");
    expect(await editor.listEvents()).toMatchObject([{ title: { en: "Their title" } }]);
  });

  test("a restart does not hide the conflict", async ({ page, editor }) => {
    await page.reload();

    await editor.submitForm("Save", "There’s a newer version");

    expect(await editor.listEvents()).toMatchObject([{ title: { en: "Their title" } }]);
  });

  test("the editor can replace it", async ({ editor }) => {
    await editor.submitForm("Replace it with mine", "Changes saved");

    expect(await editor.listEvents()).toMatchObject([{ title: { en: "My title" } }]);
  });

  test("the editor can load it", async ({ app }) => {
    await app.pressButton("Discard mine and load it");

    await expect(app.getControl("textbox", "Title in English")).toHaveValue("Their title");
  });
});

test("a HEIC file named poster.jpg is refused with the name of its format", async ({
  page,
  app,
  editor,
}) => {
  await page.goto("/editor/events/new");

  await editor.pickImage(HEIC_FILE);

  await expect(page.getByRole("alert")).toContainText("HEIC");
  await expect(app.getControl("button", "Add a poster")).toBeEnabled();
});

test("a failed upload is retried without picking the image again", async ({
  page,
  app,
  editor,
}) => {
  await page.goto("/editor/events/new");
  await editor.dropNextResponse("/editor/images");
  await editor.pickImage();

  await app.pressButton("Retry the upload");

  await expect(app.getControl("button", "Change the poster")).toBeEnabled();
});

test("an upload blocks saving until it is cancelled", async ({ page, app, editor }) => {
  await app.stallRequests("/editor/images");
  await page.goto("/editor/events/new");
  await editor.pickImage();
  await expect(app.getControl("button", "Save draft")).toBeDisabled();

  await app.pressButton("Cancel");

  await expect(app.getControl("button", "Save draft")).toBeEnabled();
  await expect(page.getByRole("alert")).toBeHidden();
});
