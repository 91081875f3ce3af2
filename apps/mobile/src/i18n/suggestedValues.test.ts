import { CATEGORIES } from "./suggestedValues";

test("a suggested value is translated", () => {
  expect(CATEGORIES.formatValue("beauty", "fr")).toBe("Beauté");
});

test.each(["Upcycling", "constructor"])("the free value %p is shown as typed", (value) => {
  expect(CATEGORIES.formatValue(value, "fr")).toBe(value);
});

test("a label typed without case or accents parses to its key", () => {
  expect(CATEGORIES.parseValue(" BEAUTE ")).toBe("beauty");
});
