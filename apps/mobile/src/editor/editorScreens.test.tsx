import { apiMock } from "@test/apiMock";
import { createEvent, serializeEvent } from "@test/eventFactory";
import { renderWithServices } from "@test/renderWithServices";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { EditEventScreen, NewEventScreen } from "./events/EventFormScreens";
import { MessageListScreen } from "./messages/MessageListScreen";

function pressButton(name) {
  fireEvent.press(screen.getByRole("button", { name }));
}

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderStoredEvent() {
  const event = serializeEvent(createEvent());
  apiMock.onGet(`/editor/events/${event.id}`).reply(200, event);
  renderWithServices(<EditEventScreen eventId={event.id} />);
  await advanceTime(100);
}

beforeEach(() => {
  apiMock.onGet("/editor/brands").reply(200, []);
});

test("an upload shows its progress", async () => {
  const pickImage = async () => ({ previewUri: "file:///poster.jpg", formPart: "poster" });
  apiMock.onPost("/editor/images").reply(({ onUploadProgress }) => {
    onUploadProgress({ progress: 0.4 });
    return new Promise(() => {});
  });
  renderWithServices(<NewEventScreen />, { services: { imagePicker: { pickImage } } });

  pressButton("Add a poster");
  await advanceTime(100);

  expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 40 });
});

test("changing the address text removes the pin", async () => {
  apiMock.onGet("/editor/addresses").reply(200, []);
  await renderStoredEvent();

  fireEvent.changeText(screen.getByLabelText("Address"), "12 rue Mercière, Lyon");
  await advanceTime(500);

  expect(screen.queryByTestId("map")).toBeNull();
  expect(screen.getByText(/^Paris only/)).toBeOnTheScreen();
});

test("a pin outside Paris cannot be confirmed", async () => {
  await renderStoredEvent();
  pressButton("Move the pin");

  fireEvent.press(screen.getAllByTestId("map").at(-1), { lat: 45.76, lng: 4.83 });

  expect(screen.getByRole("button", { name: "Use this position" })).toBeDisabled();
});

test("delivery counts refresh until nothing is pending", async () => {
  const path = "/editor/brands/brand-1/messages";
  const message = {
    id: "message-1",
    kind: "newsletter",
    subject: "Archive sale",
    body: "Doors open at ten.",
    createdAt: "2027-03-02T11:00:00Z",
  };
  apiMock.onGet(path).replyOnce(200, [{ ...message, pendingCount: 3, deliveredCount: 0 }]);
  apiMock
    .onGet(path)
    .reply(200, [{ ...message, pendingCount: 0, deliveredCount: 2, failedCount: 1 }]);
  renderWithServices(<MessageListScreen brandId="brand-1" />);
  await screen.findByText("3 pending");

  await advanceTime(10_000);

  expect(screen.getByText("2 delivered")).toBeOnTheScreen();
  expect(screen.getByText("1 failed")).toBeOnTheScreen();
  expect(apiMock.history.get.filter(({ url }) => url === path)).toHaveLength(2);
});
