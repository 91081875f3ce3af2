import { selectLanguage } from "./language";

test("selects the first supported device language", () => {
  expect(selectLanguage(["it", "fr", "en"])).toBe("fr");
});

test("selects English when no device language is supported", () => {
  expect(selectLanguage(["ja"])).toBe("en");
});
