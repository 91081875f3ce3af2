import { apiMock } from "@test/apiMock";
import { createEvent, createSession, NOW_MS, serializeEvent } from "@test/eventFactory";
import { renderWithServices } from "@test/renderWithServices";
import { act, fireEvent, screen } from "@testing-library/react-native";
import * as bookmarkQueries from "@/bookmarks/queries";
import { HOUR_MS } from "@/time/parisTime";
import { useNowMs } from "@/time/useNowMs";
import { DiscoverScreen } from "./DiscoverScreen";

jest.mock("expo-router", () => ({ useIsFocused: () => true }));
jest.mock("expo-location", () => ({
  requestForegroundPermissionsAsync: async () => ({ granted: false }),
}));

const EVENTS = ["Brume", "Orsay", "Serre"].map((title) =>
  createEvent({ id: title, title: { en: title }, sessions: [createSession("13:00", "14:00")] }),
);

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole("button", { name }));
  await advanceTime(100);
}

test("a map that reports nothing for 10 seconds offers the list", async () => {
  renderWithServices(<DiscoverScreen />, { events: EVENTS });
  await advanceTime(10_000);

  await pressButton("Show the list");

  expect(screen.getAllByRole("link")).toHaveLength(3);
});

test("a tile error beside a good load does not offer the list", () => {
  renderWithServices(<DiscoverScreen />, { events: EVENTS });

  fireEvent(screen.getByTestId("map"), "load");
  fireEvent(screen.getByTestId("map"), "loadError");

  expect(screen.queryByText("Show the list")).toBeNull();
});

test("a denied location permission hides only the position", async () => {
  renderWithServices(<DiscoverScreen />, { events: EVENTS });

  await pressButton("Show my position");

  expect(screen.getByTestId("map").props).toMatchObject({ userPosition: null, markers: [{}] });
});

test("an event becomes on now while the list is open", async () => {
  renderWithServices(<DiscoverScreen />, { events: EVENTS });
  await pressButton("List");

  act(() => useNowMs.setState(NOW_MS + HOUR_MS));

  expect(screen.getAllByText(/^On now · closes in 40/)).toHaveLength(3);
});

test("a bookmark toggle re-renders one row", async () => {
  apiMock.onPut("/bookmarks/Orsay").reply(204);
  renderWithServices(<DiscoverScreen />, { events: EVENTS, bookmarkedEvents: [] });
  await pressButton("List");
  // Each render of a row calls this hook with the row's event id.
  const useIsBookmarked = jest.spyOn(bookmarkQueries, "useIsBookmarked");

  await pressButton("Save Orsay");

  expect(new Set(useIsBookmarked.mock.calls.flat())).toEqual(new Set(["Orsay"]));
});

test("Retry loads the catalog after a timeout", async () => {
  const catalog = { revision: 1, isFull: true, events: EVENTS.map(serializeEvent), removedIds: [] };
  apiMock.onGet("/catalog").timeoutOnce().onGet("/catalog").reply(200, catalog);
  renderWithServices(<DiscoverScreen />);
  await advanceTime(100);

  await pressButton("Retry");

  expect(screen.getByRole("button", { name: "3 events" })).toBeOnTheScreen();
});

test("the filter sheet counts events up to a price typed with a decimal comma", async () => {
  const events = [0, 12.5, 13].map((priceMin) => createEvent({ priceMin }));
  renderWithServices(<DiscoverScreen />, { events });
  await pressButton("Filters");

  fireEvent.press(screen.getByRole("radio", { name: "Up to €…" }));
  fireEvent.changeText(screen.getByLabelText("Highest price, in euros"), "12,50");

  expect(await screen.findByRole("button", { name: "Apply · 2 events" })).toBeOnTheScreen();
});
