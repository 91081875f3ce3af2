import { expect } from "@playwright/test";
import { EDITOR_EMAIL, POSTER_PATH } from "./ApiDriver";

/** The first bytes of a HEIC photo, under a JPEG's name. */
export const HEIC_FILE = {
  name: "poster.jpg",
  mimeType: "image/jpeg",
  buffer: Buffer.from("\0\0\0\x18ftypheic\0\0\0\0mif1heic"),
};

/** Operates the editor area, and reads what it stored on the server. */
class EditorDriver {
  constructor(app) {
    this.app = app;
    this.page = app.page;
  }

  fetchData(path) {
    return this.app.api.sendRequest(EDITOR_EMAIL, "GET", `/editor/${path}`);
  }

  async listEvents() {
    const { items } = await this.fetchData("events");
    return Promise.all(items.map(({ id }) => this.fetchData(`events/${id}`)));
  }

  selectOption(name) {
    return this.app.getControl("radio", name).click();
  }

  async pickImage(file = POSTER_PATH, buttonName = "Add a poster") {
    const fileChooser = this.page.waitForEvent("filechooser");
    await this.app.pressButton(buttonName);
    await (await fileChooser).setFiles(file);
  }

  async confirmPicker(title, value) {
    const picker = this.app.getControl("dialog", title);
    await picker.locator("input").fill(value);
    await picker.getByRole("button").click();
    await expect(picker).toBeHidden();
  }

  /** Places the pin at the center of Paris. */
  async addPin() {
    await this.app.pressButton("Place the pin");
    await this.page.getByRole("dialog").getByTestId("map").locator("svg").click();
    await this.app.pressButton("Use this position");
  }

  /** Opens an empty event form and fills in what a draft needs. */
  async startEvent(title, typeName = "Pop-up") {
    const brand = await this.app.api.createBrand();
    await this.page.goto("/editor/events");
    await this.app.pressButton("New event");
    await this.app.fillField("Title in English", title);
    await this.app.pressButton("Brand, Choose");
    await this.selectOption(brand.name);
    await this.selectOption(typeName);
  }

  /** Presses a button, and waits for the message that confirms its request. */
  async submitForm(buttonName, expectedMessage) {
    await this.app.pressButton(buttonName);
    await expect(this.app.getText(expectedMessage).first()).toBeVisible();
  }

  /** Lets the server process the next POST to `path`, then drops the connection. */
  dropNextResponse(path) {
    let isDropped = false;
    return this.page.route(this.app.api.url + path, async (route) => {
      if (isDropped || route.request().method() !== "POST") return route.fallback();
      isDropped = true;
      await route.fetch();
      await route.abort();
    });
  }
}

/** Adds the `editor` fixture, which also signs the editor in. */
export const editorFixture = {
  editor: async ({ app }, use) => {
    await app.storeSession(EDITOR_EMAIL);
    await use(new EditorDriver(app));
  },
};
