import { MEMBER_EMAIL } from "./ApiDriver";

/** Operates the app in a browser page. Names match exactly, unless given as a RegExp. */
export class AppDriver {
  constructor(page, api) {
    this.page = page;
    this.api = api;
  }

  getControl(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getText(text) {
    return this.page.getByText(text).filter({ visible: true });
  }

  pressButton(name) {
    return this.getControl("button", name).click();
  }

  fillField(name, text) {
    return this.getControl("textbox", name).fill(text);
  }

  openTab(name) {
    return this.page.getByRole("tab", { name }).click();
  }

  /** Submits the open sign-in sheet. */
  async requestSignInLink(email) {
    await this.fillField("Email", email);
    await this.pressButton("Send me a link");
    await this.getText("Check your email").waitFor();
  }

  /** Follows the emailed link and its landing page, which restarts the app. */
  async openSignInLink(email) {
    await this.page.goto(await this.api.getSignInLink(email));
    await this.getControl("link", "Open Épingle").click();
  }

  /** Opens a static file of the app's origin, where storage stays accessible. */
  closeApp() {
    return this.page.goto("/metadata.json");
  }

  /** Stores a session as an earlier sign-in would have. Call it before opening the app. */
  async storeSession(email = MEMBER_EMAIL) {
    const session = await this.api.getSession(email);
    await this.closeApp();
    await this.page.evaluate(({ sessionToken, user }) => {
      localStorage.setItem("dev:sessionToken", sessionToken);
      localStorage.setItem("store:session", JSON.stringify({ state: { user }, version: 1 }));
    }, session);
  }

  /** Makes the API unreachable. The app itself still loads, as it does on a phone. */
  disconnectApi() {
    return this.page.route(`${this.api.url}/**`, (route) => route.abort());
  }

  /** Lets the open app finish its downloads, then restarts it with the API unreachable. */
  async restartOffline() {
    await this.page.waitForFunction(() => localStorage.getItem("query:catalog"));
    await this.page.waitForLoadState("networkidle");
    await this.disconnectApi();
    await this.page.reload();
  }

  /** Leaves requests whose path starts with `pathPrefix` unanswered. */
  stallRequests(pathPrefix) {
    return this.page.route(
      (url) => url.href.startsWith(this.api.url + pathPrefix),
      () => {},
    );
  }

  /** Answers requests whose path starts with `pathPrefix` with a 500. */
  failRequests(pathPrefix) {
    return this.page.route(
      (url) => url.href.startsWith(this.api.url + pathPrefix),
      (route) => route.fulfill({ status: 500 }),
    );
  }

  restoreApi() {
    return this.page.unrouteAll({ behavior: "ignoreErrors" });
  }
}
