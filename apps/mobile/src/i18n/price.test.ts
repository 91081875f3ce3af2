import { formatPriceEur, parsePriceEur } from "./price";

test.each([
  ["12,50", 12.5],
  ["12.50 €", 12.5],
  ["€0", 0],
  ["1 200 euros", 1200],
])("parses %p as %p", (text, expected) => {
  expect(parsePriceEur(text)).toBe(expected);
});

test.each(["", "1,200", "-5", "ten", "1e3"])("rejects %p", (text) => {
  expect(parsePriceEur(text)).toBeNull();
});

test.each([
  [12.5, "en", "€12.50"],
  [12.5, "fr", "12,50\u00a0€"],
  [40, "en", "€40"],
])("formats %p in %s as %p", (priceEur, language, expected) => {
  expect(formatPriceEur(priceEur, language)).toBe(expected);
});
