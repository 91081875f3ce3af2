import { onlineManager } from "@tanstack/react-query";
import { apiMock } from "@test/apiMock";
import { renderWithServices } from "@test/renderWithServices";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { SignInSheet } from "./SignInSheet";
import { closeSignIn, completeSignInFlow, openSignIn } from "./signInFlow";

const BOOKMARK_ACTION = { type: "bookmark", eventId: "event-1", name: "Lune Archive Sale" };

function submitEmail(email) {
  fireEvent.changeText(screen.getByLabelText("Email"), email);
  fireEvent.press(screen.getByRole("button", { name: "Send me a link" }));
}

beforeEach(() => {
  apiMock.onPost("/auth/link").reply(204);
  openSignIn(BOOKMARK_ACTION);
  renderWithServices(<SignInSheet />);
});

test("an invalid address shows an error and sends nothing", async () => {
  submitEmail("lea@example");

  expect(await screen.findByText("Enter a valid email address.")).toBeOnTheScreen();
  expect(apiMock.history.post).toEqual([]);
});

test("Resend is disabled until 60 seconds have passed", async () => {
  submitEmail("lea@example.com");
  expect(await screen.findByRole("button", { name: /^Resend in/ })).toBeDisabled();

  await act(() => jest.advanceTimersByTimeAsync(61_000));

  expect(screen.getByRole("button", { name: "Resend" })).toBeEnabled();
});

test("a refused request shows the server's message", async () => {
  apiMock.onPost("/auth/link").reply(429, { userMessage: "We send one link a minute." });

  submitEmail("lea@example.com");

  expect(await screen.findByText("We send one link a minute.")).toBeOnTheScreen();
});

test("sending is disabled with a message while offline", () => {
  act(() => onlineManager.setOnline(false));

  expect(screen.getByRole("button", { name: "Send me a link" })).toBeDisabled();
  expect(screen.getByText(/Signing in needs a connection/)).toBeOnTheScreen();
});

test("closing before a link is sent drops the pending action", async () => {
  await act(async () => closeSignIn());

  expect(await act(async () => completeSignInFlow())).toBeNull();
});

test("closing after a link is sent keeps the pending action", async () => {
  submitEmail("lea@example.com");
  await screen.findByText("Check your email");

  await act(async () => closeSignIn());

  expect(await act(async () => completeSignInFlow())).toEqual(BOOKMARK_ACTION);
});
