import { parseServerFieldErrors } from "./fields";

test("parseServerFieldErrors moves an item's error to its list and keeps nested names", () => {
  const errors = parseServerFieldErrors({ "sessions.12.end": "Too late", "title.en": "Too long" });

  expect(errors).toEqual({ sessions: "Too late", "title.en": "Too long" });
});
