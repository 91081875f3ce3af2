import { formatDate, formatIsoTime } from "./format";

test.each([
  ["14:30", "en", "14:30"],
  ["14:30", "fr", "14\u00a0h\u00a030"],
  ["09:00", "fr", "9\u00a0h"],
])("formats time %s in %s", (time, language, expected) => {
  expect(formatIsoTime(time, language)).toBe(expected);
});

test.each([
  ["2027-03-02", "en", "Tuesday 2 March"],
  ["2027-03-02", "fr", "mardi 2 mars"],
  ["2027-03-01", "fr", "lundi 1er mars"],
])("formats date %s in %s", (date, language, expected) => {
  expect(formatDate(date, "long", language)).toBe(expected);
});
