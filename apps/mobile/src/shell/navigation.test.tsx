import { apiMock } from "@test/apiMock";
import { createEvent, serializeEvent } from "@test/eventFactory";
import { createFakeServices, MEMBER } from "@test/renderWithServices";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { AppProviders } from "./AppProviders";

jest.mock("expo-location", () => ({
  getForegroundPermissionsAsync: async () => ({ granted: false }),
}));

const EVENT = createEvent();
const SHARE_URL = `https://epingle.example.com/share/${EVENT.id}`;
const SIGN_IN_URL = "https://epingle.example.com/sign-in#token=link-token";

let linkListener;

function advanceTime() {
  return act(() => jest.advanceTimersByTimeAsync(500));
}

async function launchApp(initialUrl) {
  const services = createFakeServices();
  const wrapper = ({ children }) => <AppProviders services={services}>{children}</AppProviders>;
  renderRouter("./src/app", { initialUrl, wrapper });
  await advanceTime();
  await advanceTime();
}

async function openLink(url) {
  await act(() => linkListener({ url }));
  await advanceTime();
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole("button", { name }));
  await advanceTime();
}

beforeEach(() => {
  // The router's testing library installs Reanimated's mock, which lacks this hook.
  require("react-native-reanimated").useReducedMotion = () => false;
  jest.spyOn(require("expo-linking"), "addEventListener").mockImplementation((_type, listener) => {
    linkListener = listener;
  });
  const catalog = { revision: 1, isFull: true, events: [serializeEvent(EVENT)], removedIds: [] };
  apiMock.onGet("/catalog").reply(200, catalog);
  apiMock
    .onPost("/auth/verify", { token: "link-token" })
    .reply(200, { sessionToken: "token-1", user: MEMBER });
  apiMock.onGet("/me").reply(200, MEMBER);
  apiMock.onGet(/^\/(bookmarks|optins)$/).reply(200, []);
  apiMock.onPut().reply(204);
});

test("a shared link opens its event on a cold start", async () => {
  await launchApp(SHARE_URL);

  expect(screen.getByRole("heading", { name: EVENT.title.en })).toBeOnTheScreen();
});

test("Back from a shared link's event leads to the map", async () => {
  await launchApp(SHARE_URL);

  await pressButton("Back");

  expect(screen.getByTestId("map")).toBeOnTheScreen();
});

test("a sign-in link signs in on a cold start", async () => {
  await launchApp(SIGN_IN_URL);

  expect(screen.getByText(`Signed in as ${MEMBER.email}`)).toBeOnTheScreen();
});

test("the error boundary leads from a screen that crashes back to the map", async () => {
  const logError = jest.spyOn(console, "error").mockImplementation(() => {});
  apiMock.onGet("/events/broken").reply(200, serializeEvent(createEvent({ title: null })));
  await launchApp("/event/broken");

  await pressButton("Back to the map");

  expect(screen.getByTestId("map")).toBeOnTheScreen();
  logError.mockRestore();
});

describe("a sign-in link on a warm start, after a visitor pressed Save", () => {
  beforeEach(async () => {
    await launchApp(SHARE_URL);
    await pressButton("Save");
    await openLink(SIGN_IN_URL);
  });

  test("bookmarks the event", () => {
    expect(apiMock.history.put.map(({ url }) => url)).toEqual([`/bookmarks/${EVENT.id}`]);
  });

  test("leaves one event screen above the map", async () => {
    await pressButton("Back");

    expect(screen.getByTestId("map")).toBeOnTheScreen();
  });
});
