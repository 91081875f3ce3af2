import { createEntry } from "@test/entryFactory";
import { NOW_MS } from "@test/eventFactory";
import { HOUR_MS } from "@/time/parisTime";
import { buildCalendarFile } from "./buildCalendarFile";

const CONTEXT = {
  language: "en",
  nowMs: NOW_MS,
  getEventUrl: (id) => `https://example.com/share/${id}`,
};

function getProperty(content, name) {
  return content.replaceAll("\r\n ", "").match(new RegExp(`^${name}:(.*)`, "m"))[1];
}

test("hours are written in UTC", () => {
  const content = buildCalendarFile([createEntry("10:00", "11:30")], CONTEXT);

  expect(content).toContain("\r\nDTSTART:20270302T090000Z\r\nDTEND:20270302T103000Z\r\n");
});

test("a later export of a session has the same UID and a higher sequence number", () => {
  const entry = createEntry("10:00", "19:00");
  const first = buildCalendarFile([entry], CONTEXT);

  const second = buildCalendarFile([{ ...entry, endMs: entry.startMs + HOUR_MS }], {
    ...CONTEXT,
    nowMs: NOW_MS + 1000,
  });

  expect(getProperty(second, "UID")).toBe(getProperty(first, "UID"));
  expect(getProperty(second, "SEQUENCE") - getProperty(first, "SEQUENCE")).toBe(1);
});

test("separators and line breaks in text are escaped", () => {
  const entry = createEntry("10:00", "11:00", { title: { en: "A, B; C\\D\r\nE\rF" } });

  expect(getProperty(buildCalendarFile([entry], CONTEXT), "SUMMARY")).toBe(
    String.raw`A\, B\; C\\D\nE\nF`,
  );
});

test("long text is folded at 75 octets without splitting a character", () => {
  const title = `${"Défilé été 👗".repeat(10)}${"x".repeat(160)}`;

  const content = buildCalendarFile(
    [createEntry("10:00", "11:00", { title: { en: title } })],
    CONTEXT,
  );

  expect(content.split("\r\n").filter((line) => Buffer.byteLength(line) > 75)).toEqual([]);
  expect(getProperty(Buffer.from(content).toString(), "SUMMARY")).toBe(title);
});

test("a cancelled event is exported as cancelled", () => {
  const entry = createEntry("10:00", "11:00", { status: "cancelled" });

  expect(getProperty(buildCalendarFile([entry], CONTEXT), "STATUS")).toBe("CANCELLED");
});
