import { createEntry, GRAND_PALAIS, PLACE_DES_VOSGES } from "@test/entryFactory";
import { createEvent, createSession, TODAY } from "@test/eventFactory";
import { renderWithServices } from "@test/renderWithServices";
import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import { Platform } from "react-native";
import { groupEntriesByDate } from "@/itinerary/plan/dayEntries";
import { buildDaySessions, createPlan } from "@/itinerary/plan/fittedPlan";
import { savePlan } from "@/itinerary/plan/planStore";
import { parseParisDateTime } from "@/time/parisTime";
import { useNowMs } from "@/time/useNowMs";
import { CalendarScreen } from "./CalendarScreen";

jest.mock("expo-linking", () => ({ openURL: jest.fn(async () => true) }));

function createShow(title, startTime, endTime, overrides = {}) {
  return createEntry(startTime, endTime, { title: { en: title }, type: "show", ...overrides })
    .event;
}

function renderCalendar(...bookmarkedEvents) {
  return renderWithServices(<CalendarScreen />, { bookmarkedEvents });
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole("button", { name }));
}

test("a visitor is invited to sign in", () => {
  renderWithServices(<CalendarScreen />);

  expect(screen.getByRole("button", { name: "Sign in" })).toBeEnabled();
});

test("a member without bookmarks sees the empty state", () => {
  renderCalendar();

  expect(screen.getByText("Save events to plan your day.")).toBeVisible();
});

test.each(["2027-03-02T09:00Z", "2027-03-28T08:00Z"])(
  "a phone in New York shows %s as 10:00, Paris time",
  (start) => {
    const startMs = Date.parse(start);

    renderCalendar(
      createEvent({ sessions: [{ id: "session-1", startMs, endMs: startMs + 3_600_000 }] }),
    );

    expect(screen.getByRole("button", { name: "Lune Archive Sale, 10:00 – 11:00" })).toBeVisible();
    expect(screen.getByText("Paris time")).toBeVisible();
  },
);

test("an ended event stays on its day, which the date picker reaches", async () => {
  renderCalendar(
    createShow("Orsay Noir", "15:00", "16:00", { date: "2027-01-20", status: "ended" }),
  );

  await pressButton("March, Choose a date");
  fireEvent(screen.getByTestId("date-time-picker"), "confirm", "2027-01-20");

  expect(screen.getByRole("button", { name: "Orsay Noir, 15:00 – 16:00" })).toBeVisible();
});

test("a cancelled session does not count towards the itinerary's two sessions", () => {
  renderCalendar(
    createShow("Orsay Noir", "15:00", "16:00"),
    createShow("Vella", "17:00", "18:00", { status: "cancelled" }),
  );

  expect(screen.getByRole("button", { name: "Itinerary" })).toBeDisabled();
});

test("an event that does not fit is listed with the reason and another day", async () => {
  const sessions = [createSession("15:00", "16:00"), createSession("15:00", "16:00", "2027-03-05")];
  renderCalendar(createShow("Orsay Noir", "15:00", "16:00"), createEvent({ sessions }));

  await pressButton("Fit my day");
  await pressButton("1 event didn’t fit");

  expect(screen.getByText(/At the same time as Orsay Noir/)).toBeVisible();
  expect(screen.getByRole("button", { name: "Also open Fri 5 Mar" })).toBeVisible();
});

test("a fitted day is exported at its visits' hours", async () => {
  const { shareSheet } = renderCalendar(createEntry("14:00", "19:00").event);
  await pressButton("Fit my day");
  await screen.findByRole("button", { name: "Adjust plan" });

  await pressButton(/^Export this day/);

  await waitFor(() =>
    expect(shareSheet.shareCalendarFile).toHaveBeenCalledWith({
      fileName: "epingle-2027-03-02.ics",
      content: expect.stringContaining("DTEND:20270302T134500Z"),
    }),
  );
});

test("the next stop's directions open the platform's maps app", async () => {
  renderCalendar(
    createShow("Orsay Noir", "12:00", "13:00", GRAND_PALAIS),
    createShow("Vella", "15:00", "16:00", PLACE_DES_VOSGES),
  );

  await pressButton(/^Next stop · 15:00, Vella, Leave by 14:33.*Line 1$/);
  await pressButton("Open in Maps");

  expect(openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: "maps://?daddr=48.8556,2.3655&dirflg=r",
      android: "geo:48.8556,2.3655?q=48.8556,2.3655",
    }),
  );
});

describe("at 00:30, during a party that started the day before", () => {
  const nextDate = "2027-03-03";
  const party = createShow("Serre", "22:00", "04:00", { type: "launch_party" });

  beforeEach(() => useNowMs.setState(parseParisDateTime(nextDate, "00:30")));

  test("the next stop is the morning's show", async () => {
    renderCalendar(party, createShow("Vella", "09:00", "09:30", { date: nextDate }));

    expect(await screen.findByRole("button", { name: /^Next stop · 09:00, Vella/ })).toBeVisible();
  });

  test("the next stop is a later visit of the previous day's plan", async () => {
    const sessions = buildDaySessions(groupEntriesByDate([party]).get(TODAY));
    savePlan(TODAY, createPlan(sessions, parseParisDateTime(nextDate, "01:00")));

    renderCalendar(party);

    expect(await screen.findByRole("button", { name: /^Next stop · 01:00, Serre/ })).toBeVisible();
  });
});
