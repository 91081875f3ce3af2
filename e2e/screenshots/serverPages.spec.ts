import { MEMBER_EMAIL } from "../support/ApiDriver";
import { expect, test } from "../support/screenshotFixtures";

const CONTACT_EMAIL = "contact@neuf.example.com";

test("sign-in email and page", async ({ page, api, locale, captureScreen }) => {
  await api.visitor.post("/auth/link", { email: MEMBER_EMAIL, language: locale });
  await page.goto(await api.getSignInLink(MEMBER_EMAIL));
  await captureScreen("page-sign-in");
  await page.setContent((await api.listEmails(MEMBER_EMAIL))[0].html);
  await captureScreen("email-sign-in");
});

test("brand emails and stop pages", async ({ page, api, locale, captureScreen }) => {
  await api.sendRequest(MEMBER_EMAIL, "PATCH", "/me", { firstName: "Léa", language: locale });
  await api.createOptIn((await api.createBrand()).id);
  await expect.poll(() => api.listEmails(CONTACT_EMAIL)).toHaveLength(1);
  const firstMessage = (await api.listEmails(MEMBER_EMAIL)).at(-1);
  await page.goto(firstMessage.text.match(/http\S+\/stop\/\S+/)[0]);
  await captureScreen("page-stop");
  await page.getByRole("button").click();
  await captureScreen("page-stopped");
  await page.setContent(firstMessage.html);
  await captureScreen("email-first-message");
  await page.setContent((await api.listEmails(CONTACT_EMAIL))[0].html);
  await captureScreen("email-brand-contact");
});

test("share page", async ({ page, api, captureScreen }) => {
  await page.goto(`${api.url}/share/${(await api.findEvent("Lune Archive Sale")).id}`);
  await captureScreen("page-share");
  await page.goto(`${api.url}/share/unknown`);
  await captureScreen("page-share-not-found");
});
