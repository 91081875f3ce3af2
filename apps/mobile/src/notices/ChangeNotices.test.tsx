import { createEvent, createSession } from "@test/eventFactory";
import { MEMBER, renderWithServices } from "@test/renderWithServices";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { queryClient } from "@/api/queryClient";
import { getBookmarksQueryKey } from "@/bookmarks/queries";
import { ChangeNotices } from "./ChangeNotices";
import { useChangeDetection } from "./useChangeDetection";

const EVENT = createEvent({ sessions: [createSession("15:00", "16:00")] });

function NoticesWithDetection() {
  useChangeDetection();
  return <ChangeNotices />;
}

function receiveHours(startTime, endTime) {
  const event = { ...EVENT, sessions: [createSession(startTime, endTime)] };
  return act(() => {
    queryClient.setQueryData(getBookmarksQueryKey(MEMBER.id), [event]);
    return jest.advanceTimersByTimeAsync(0);
  });
}

beforeEach(async () => {
  renderWithServices(<NoticesWithDetection />, { bookmarkedEvents: [EVENT] });
  await receiveHours("17:00", "18:00");
});

test("two successive edits show the first old value and the last new value", async () => {
  await receiveHours("19:00", "20:00");

  expect(screen.getByText("Was: Today, 15:00 – 16:00")).toBeOnTheScreen();
  expect(screen.getByText("New hours: Today, 19:00 – 20:00")).toBeOnTheScreen();
});

test("a reverted edit leaves no notice", async () => {
  await receiveHours("15:00", "16:00");

  expect(screen.queryByText(EVENT.title.en)).toBeNull();
});

test("a dismissed notice disappears", () => {
  fireEvent.press(screen.getByRole("button", { name: /^Dismiss/ }));

  expect(screen.queryByText(EVENT.title.en)).toBeNull();
});
