import { normalizeSearchText } from "./normalizeSearchText";

test.each([
  ["  DÉFILÉ  Été ", "defile ete"],
  ["Cœur", "coeur"],
  ["L’Atelier", "l atelier"],
  ["Saint-Germain", "saint germain"],
  ["東京", "東京"],
])("normalizes %p to %p", (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});
