import { TOMORROW } from "../support/ApiDriver";
import { test } from "../support/screenshotFixtures";

const BOOKMARK_COUNTS_BY_TYPE = {
  show: 2,
  presentation: 2,
  showroom: 2,
  popup: 2,
  sample_sale: 1,
  launch_party: 1,
};
const TOAST_DURATION_MS = 3_000;

test("a day of sample events, as the README shows it", async ({
  page,
  app,
  api,
  t,
  captureScreen,
}) => {
  for (const [type, limit] of Object.entries(BOOKMARK_COUNTS_BY_TYPE)) {
    const params = { type, limit, startDate: TOMORROW, endDate: TOMORROW };
    const { data } = await api.visitor.get("/events", { params });
    for (const event of data.items) await api.createBookmark(event);
  }
  await app.storeSession();
  await page.goto("/calendar");
  await page.getByRole("radio").nth(2).click();
  await app.pressButton(t("plan.fit"));
  await page.waitForTimeout(TOAST_DURATION_MS);
  await captureScreen("overview-calendar");
  await app.pressButton(t("itinerary.title"));
  await captureScreen("overview-itinerary");
});
