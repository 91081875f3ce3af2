import { readFileSync } from "node:fs";
import path from "node:path";
import axios from "axios";

/** A Tuesday. The browser's and the server's clocks start here in every test. */
export const START_TIME = "2027-03-02T12:20:00+01:00";
export const TODAY = "2027-03-02";
export const TOMORROW = "2027-03-03";
export const MEMBER_EMAIL = "lea@example.com";
export const EDITOR_EMAIL = "editor@example.com";
export const POSTER_PATH = path.join(__dirname, "../../apps/mobile/assets/icon.png");

export function createSession(startTime, endTime, date = TODAY) {
  return { start: `${date}T${startTime}:00+01:00`, end: `${date}T${endTime}:00+01:00` };
}

/** Arranges and inspects the server's state through its HTTP API. */
export class ApiDriver {
  constructor(url) {
    this.url = url;
    this.visitor = axios.create({ baseURL: url, adapter: "fetch" });
    this.sessionsByEmail = new Map();
  }

  async listEmails(recipient) {
    const { data } = await this.visitor.get("/dev/outbox/messages");
    return data.filter((email) => email.recipient === recipient);
  }

  async getSignInLink(email) {
    return (await this.listEmails(email)).at(-1).text.match(/http\S+#token=\S+/)[0];
  }

  /** Returns `{ sessionToken, user }`, signing in on the first call for `email`. */
  async getSession(email) {
    if (!this.sessionsByEmail.has(email)) {
      await this.visitor.post("/auth/link", { email });
      const token = (await this.getSignInLink(email)).split("#token=")[1];
      this.sessionsByEmail.set(email, (await this.visitor.post("/auth/verify", { token })).data);
    }
    return this.sessionsByEmail.get(email);
  }

  async sendRequest(email, method, url, data) {
    const headers = { Authorization: `Bearer ${(await this.getSession(email)).sessionToken}` };
    return (await this.visitor.request({ method, url, data, headers })).data;
  }

  createBrand(overrides = {}) {
    return this.sendRequest(EDITOR_EMAIL, "POST", "/editor/brands", {
      name: "Atelier Neuf",
      contactEmail: "contact@neuf.example.com",
      messageKinds: ["event_invitations", "private_sales"],
      sampleMessage: {
        subject: "Welcome to Atelier Neuf",
        body: "Hello {firstName}, see you soon.",
      },
      ...overrides,
    });
  }

  async publishEvent(title, overrides = {}) {
    const form = new FormData();
    form.append("file", new Blob([readFileSync(POSTER_PATH)]), "poster.png");
    this.poster ??= await this.sendRequest(EDITOR_EMAIL, "POST", "/editor/images", form);
    this.brand ??= await this.createBrand();
    const draft = await this.sendRequest(EDITOR_EMAIL, "POST", "/editor/events", {
      brandId: this.brand.id,
      title: { en: title },
      type: "popup",
      category: "womenswear",
      posterUrl: this.poster.url,
      address: "64 rue de Turenne",
      postcode: "75003",
      lat: 48.8596,
      lng: 2.3646,
      sessions: [createSession("14:00", "16:00")],
      ...overrides,
    });
    return this.sendRequest(EDITOR_EMAIL, "POST", `/editor/events/${draft.id}/publish`);
  }

  async updateEvent(event, changes) {
    const url = `/editor/events/${event.id}`;
    const currentEvent = await this.sendRequest(EDITOR_EMAIL, "GET", url);
    return this.sendRequest(EDITOR_EMAIL, "PUT", url, { ...currentEvent, ...changes });
  }

  cancelEvent(event) {
    return this.sendRequest(EDITOR_EMAIL, "POST", `/editor/events/${event.id}/cancel`);
  }

  createBookmark(event, email = MEMBER_EMAIL) {
    return this.sendRequest(email, "PUT", `/bookmarks/${event.id}`);
  }

  async createOptIn(brandId, email = MEMBER_EMAIL) {
    const { previewHash } = await this.sendRequest(
      email,
      "GET",
      `/optins/preview?brandId=${brandId}`,
    );
    return this.sendRequest(email, "POST", "/optins", { brandId, previewHash });
  }

  async findEvent(title) {
    return (await this.visitor.get("/events", { params: { q: title } })).data.items[0];
  }
}
