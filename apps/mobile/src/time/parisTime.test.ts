import fc from "fast-check";
import {
  getParisDate,
  getParisMinuteOfDay,
  getParisTime,
  getWeekStart,
  isDeviceOnParisTime,
  parseParisDateTime,
} from "./parisTime";

test.each([
  ["winter", "2027-03-02T09:00Z", "10:00"],
  ["the first day of summer time", "2027-03-28T08:00Z", "10:00"],
  ["the last minute of winter time", "2027-03-28T00:59Z", "01:59"],
  ["the first minute of summer time", "2027-03-28T01:00Z", "03:00"],
  ["the hour that the device's zone skips", "2027-03-14T01:30Z", "02:30"],
])("returns Paris time in %s", (_period, instant, expected) => {
  expect(getParisTime(Date.parse(instant))).toBe(expected);
});

test("09:00 is minute 540 on a 25-hour day", () => {
  expect(getParisMinuteOfDay(Date.parse("2027-10-31T09:00+01:00"))).toBe(540);
});

test.each([
  ["2027-03-02", "10:00", "2027-03-02T09:00Z"],
  ["2027-03-28", "02:30", "2027-03-28T01:30Z"],
  ["2027-10-31", "02:30", "2027-10-31T00:30Z"],
  ["2027-10-31", "03:00", "2027-10-31T02:00Z"],
])("parses %s %s as %s", (date, time, expected) => {
  expect(parseParisDateTime(date, time)).toBe(Date.parse(expected));
});

test("date and time agree with Intl at any instant", () => {
  const options = { timeZone: "Europe/Paris", dateStyle: "short", timeStyle: "short" };
  const formatter = new Intl.DateTimeFormat("sv-SE", options);
  const instants = fc.integer({ min: Date.parse("2026-01-01"), max: Date.parse("2030-01-01") });

  fc.assert(
    fc.property(instants, (timeMs) => {
      expect(`${getParisDate(timeMs)} ${getParisTime(timeMs)}`).toBe(formatter.format(timeMs));
    }),
    { seed: 1 },
  );
});

test("a Sunday belongs to the week of the previous Monday", () => {
  expect(getWeekStart("2027-03-07")).toBe("2027-03-01");
});

test("a device in New York is not on Paris time", () => {
  expect(isDeviceOnParisTime(Date.parse("2027-03-02T09:00Z"))).toBe(false);
});
