import { createEvent, createSession, serializeEvent } from "@test/eventFactory";
import { i18n } from "@/i18n/i18n";
import {
  EMPTY_EVENT_VALUES,
  toDuplicateValues,
  toEventContent,
  toEventValues,
  validateEventValues,
} from "./eventValues";

const translator = { t: i18n.t, language: "en" };
const event = serializeEvent(createEvent({ priceMin: 12.5, priceMax: 1200 }));
const values = toEventValues(event, "en");

test.each(["en", "fr"])("an untouched form keeps prices and sessions in %s", (language) => {
  expect(toEventContent(toEventValues(event, language))).toMatchObject({
    priceMin: 12.5,
    priceMax: 1200,
    sessions: event.sessions,
  });
});

test("blank prices mean a free event", () => {
  expect(toEventContent({ ...values, priceMin: " ", priceMax: "" })).toMatchObject({
    priceMin: 0,
    priceMax: null,
  });
});

test("a duplicate has the same hours without their ids", () => {
  const [{ start, end }] = event.sessions;

  expect(toEventContent(toDuplicateValues(event, "en")).sessions).toEqual([{ start, end }]);
});

describe("validateEventValues", () => {
  test("requires a title, a brand and a type of a draft", () => {
    const errors = validateEventValues(EMPTY_EVENT_VALUES, false, translator);

    expect(Object.keys(errors)).toEqual(["title.en", "brandId", "type"]);
  });

  test("requires a poster, an address and a session of a public event", () => {
    const incompleteValues = { ...values, posterUrl: null, address: "", pin: null, sessions: [] };

    const errors = validateEventValues(incompleteValues, true, translator);

    expect(Object.keys(errors)).toEqual(["posterUrl", "address", "sessions"]);
  });

  test("refuses an unreadable price instead of saving the event as free", () => {
    expect(validateEventValues({ ...values, priceMin: "twelve" }, false, translator)).toEqual({
      priceMin: "Enter a price, such as 12.50.",
    });
  });

  test("names the date of a session that a clock change makes too long", () => {
    const sessions = [createSession("10:00", "10:00", "2027-10-30")];

    const errors = validateEventValues({ ...values, sessions }, false, translator);

    expect(errors.sessions).toContain("30 October");
  });
});
