import { resolveIncomingLink } from "./incomingLinks";

test.each([
  ["https://epingle.example.com/sign-in#token=a-B_1", "/sign-in?token=a-B_1"],
  ["https://epingle.example.com/sign-in?utm_source=mail#token=abc", "/sign-in?token=abc"],
  ["epingle://sign-in#token=abc", "/sign-in?token=abc"],
  ["https://epingle.example.com/share/12-ab?fbclid=1", "/event/12-ab"],
  ["epingle://event/12-ab", "epingle://event/12-ab"],
])("resolves %s to %s", (url, expected) => {
  expect(resolveIncomingLink(url)).toBe(expected);
});
