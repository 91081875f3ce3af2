import { getMessages } from "./resources";

function flattenMessages(messages, prefix = "") {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === "string"
      ? [{ key: prefix + key, text: value }]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(language) {
  return Object.fromEntries(
    flattenMessages(getMessages(language)).map(({ key, text }) => [
      key,
      new Set(text.match(/{{\w+}}/g)),
    ]),
  );
}

test("French messages have the same keys and placeholders as English messages", () => {
  expect(getPlaceholdersByKey("fr")).toEqual(getPlaceholdersByKey("en"));
});

test("French messages use typographic apostrophes and no-break spaces", () => {
  const invalidMessages = flattenMessages(getMessages("fr")).filter(({ text }) =>
    /'| [:;?!»]|« /.test(text),
  );

  expect(invalidMessages).toEqual([]);
});
