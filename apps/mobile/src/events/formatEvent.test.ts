import { createEvent, createSession, NOW_MS } from "@test/eventFactory";
import { i18n } from "@/i18n/i18n";
import { getLocalizedText } from "./event";
import { formatDistrict, formatEntry, formatSessionStatus } from "./formatEvent";

const ENGLISH = { t: i18n.getFixedT("en"), language: "en" };

test.each([
  [createSession("11:00", "19:00"), "On now · until 19:00"],
  [createSession("12:20", "13:00"), "On now · closes in 40\u00a0min"],
  [createSession("11:00", "12:20"), "Ended · Today"],
  [createSession("21:00", "02:00"), "Today, 21:00 – 02:00"],
  [createSession("10:00", "11:00", "2027-03-03"), "Tomorrow, 10:00 – 11:00"],
  [createSession("10:00", "11:00", "2028-01-07"), "Fri 7 Jan 2028, 10:00 – 11:00"],
])("formats the status of session %#", (session, expected) => {
  expect(formatSessionStatus(session, NOW_MS, ENGLISH)).toBe(expected);
});

test("an entry with two prices shows the range", () => {
  const event = createEvent({ entry: "ticket", priceMin: 12.5, priceMax: 40 });

  expect(formatEntry(event, ENGLISH)).toBe("Ticket · €12.50 – €40");
});

test.each([
  ["75001", "1er"],
  ["75020", "20e"],
  ["75116", "16e"],
  ["93400", "93400"],
])("postcode %s is shown as %s", (postcode, expected) => {
  expect(formatDistrict(postcode)).toBe(expected);
});

test.each([null, "  "])("French text %p falls back to English", (fr) => {
  expect(getLocalizedText({ en: "Sale", fr }, "fr")).toBe("Sale");
});
