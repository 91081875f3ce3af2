import { AppState } from "react-native";
import { createSocketNotifier } from "./createSocketNotifier";

let notifier;

function getLastSocket() {
  return WebSocket.mock.results.at(-1).value;
}

function changeAppState(appState) {
  AppState.addEventListener.mock.lastCall[1](appState);
}

/** Closes the current socket and returns the time until the next one opens. */
function measureReconnectDelayMs() {
  const closedAtMs = Date.now();
  getLastSocket().onclose();
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAtMs;
}

beforeEach(() => {
  globalThis.WebSocket = jest.fn(() => ({ close: jest.fn() }));
  jest.spyOn(Math, "random").mockReturnValue(1);
  notifier = createSocketNotifier("https://epingle.example.com");
  notifier.register();
});

afterEach(() => Math.random.mockRestore());

test("connects to the server's realtime route", () => {
  expect(WebSocket).toHaveBeenCalledWith("wss://epingle.example.com/realtime");
});

test("delivers a message to its listener", () => {
  const listener = jest.fn();
  notifier.onMessage(listener);

  getLastSocket().onmessage({ data: '{"type":"catalogChanged","revision":4}' });

  expect(listener).toHaveBeenCalledWith({ type: "catalogChanged", revision: 4 });
});

test("the reconnection delay doubles up to 30 seconds", () => {
  const delaysMs = Array.from({ length: 7 }, measureReconnectDelayMs);

  expect(delaysMs).toEqual([1_000, 2_000, 4_000, 8_000, 16_000, 30_000, 30_000]);
});

test("jitter shortens the delay by up to half", () => {
  Math.random.mockReturnValue(0);

  expect(measureReconnectDelayMs()).toBe(500);
});

test("the socket closes in the background", () => {
  changeAppState("background");

  expect(getLastSocket().close).toHaveBeenCalled();
});

test("the socket reopens in the foreground", () => {
  changeAppState("background");

  changeAppState("active");

  expect(WebSocket).toHaveBeenCalledTimes(2);
});
