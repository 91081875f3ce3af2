import { createEntry, GRAND_PALAIS, PLACE_DES_VOSGES } from "@test/entryFactory";
import { TODAY } from "@test/eventFactory";
import { renderWithServices } from "@test/renderWithServices";
import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import { ItineraryScreen } from "./ItineraryScreen";

function renderItinerary(firstEndTime, secondStartTime, date = TODAY) {
  const bookmarkedEvents = [
    createEntry("00:30", firstEndTime, GRAND_PALAIS).event,
    createEntry(secondStartTime, "20:00", PLACE_DES_VOSGES).event,
  ];
  renderWithServices(<ItineraryScreen date={date} />, { bookmarkedEvents });
}

test("the map draws the selected route through its line's stations", async () => {
  renderItinerary("16:00", "17:00");

  await userEvent.press(screen.getByRole("radio", { name: /Faster route/ }));

  const rides = screen.getByTestId("map").props.lines.filter(({ isDotted }) => !isDotted);
  expect(rides).toHaveLength(1);
  expect(rides[0].positions.map(({ name }) => name).slice(-3)).toEqual([
    "Châtelet",
    "Hôtel de Ville",
    "Saint-Paul",
  ]);
});

test("selecting a route that arrives late flags the leg", async () => {
  renderItinerary("16:00", "16:25");

  await userEvent.press(screen.getByRole("radio", { name: /2 min late/ }));

  expect(screen.getByText("Not enough time: you have 25 min.")).toBeVisible();
});

test("a metro leg at night warns that the metro may be closed", () => {
  renderItinerary("02:00", "03:00");

  expect(screen.getByText(/The metro may be closed/)).toBeVisible();
});

test("the steps remain when the map fails to load", () => {
  renderItinerary("16:00", "17:00");

  fireEvent(screen.getByTestId("map"), "loadError");

  expect(screen.getByText(/The map didn’t load/)).toBeVisible();
  expect(screen.getByText("Change at Concorde")).toBeVisible();
});

test("a link with a malformed date shows the empty state", () => {
  renderItinerary("16:00", "17:00", "constructor");

  expect(screen.getByText("No itinerary for this day")).toBeVisible();
});
