import AsyncStorage from "@react-native-async-storage/async-storage";
import { apiMock } from "@test/apiMock";
import { createEvent } from "@test/eventFactory";
import { createFakeServices, MEMBER } from "@test/renderWithServices";
import storageVersion1 from "@test/storage-version-1.json";
import { apiClient } from "@/api/client";
import { queryClient } from "@/api/queryClient";
import { endSession, getUserId, startSession } from "@/auth/session";
import { getQueuedChanges } from "@/bookmarks/queueStore";
import { DAY_MS } from "@/time/parisTime";
import { startApp } from "./startApp";

let services;
let stopApp;

async function readAllStoredText() {
  await jest.advanceTimersByTimeAsync(100);
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

async function restartApp() {
  await jest.advanceTimersByTimeAsync(100);
  stopApp();
  queryClient.clear();
  stopApp = await startApp(services);
}

beforeEach(async () => {
  services = createFakeServices();
  await services.tokenStore.setToken("token-1");
  await AsyncStorage.multiSet(
    Object.entries(storageVersion1).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  stopApp = await startApp(services);
});

afterEach(() => stopApp());

test("bookmarks stored in format version 1 are restored", () => {
  const events = queryClient.getQueryData(["bookmarks", MEMBER.id]);

  expect(events).toEqual([createEvent({ id: "saved-event", sessions: expect.any(Array) })]);
});

test("a queue stored in format version 1 is restored", () => {
  expect(getQueuedChanges(MEMBER.id)).toMatchObject([
    { event: { id: "queued-event" }, isBookmarked: true },
  ]);
});

test("a 3 MB catalog cached three days ago is restored", async () => {
  const description = { en: "x".repeat(3_000), fr: null };
  const events = Array.from({ length: 1_000 }, () => createEvent({ description }));
  queryClient.setQueryData(["catalog"], { revision: 7, events });
  await jest.advanceTimersByTimeAsync(100);
  jest.setSystemTime(Date.now() + 3 * DAY_MS);

  await restartApp();

  expect(queryClient.getQueryData(["catalog"]).events).toHaveLength(1_000);
});

test("an unreadable catalog does not cost the bookmarks", async () => {
  jest.spyOn(console, "error").mockImplementationOnce(() => {});
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  await AsyncStorage.setItem("query:catalog", "{truncated");

  await restartApp();

  expect(queryClient.getQueryData(["bookmarks", MEMBER.id])).toHaveLength(1);
});

test("signing out erases the account's data from storage", async () => {
  await endSession(services.tokenStore, "signedOut");

  expect(await readAllStoredText()).not.toMatch(/lea@example|saved-event|queued-event/);
});

test("a 401 erases the account's data except the bookmark queue", async () => {
  apiMock.onGet("/me").reply(401);

  await expect(apiClient.get("/me")).rejects.toThrow();

  const storedText = await readAllStoredText();
  expect(storedText).toContain("queued-event");
  expect(storedText).not.toMatch(/lea@example|saved-event/);
});

test("opening another member's link erases the first member's data", async () => {
  const user = { ...MEMBER, id: "user-2", email: "noa@example.com" };

  await startSession(services.tokenStore, { sessionToken: "token-2", user });

  expect(await readAllStoredText()).not.toMatch(/lea@example|saved-event|queued-event/);
});

test("a stored user without a token is signed out", async () => {
  await services.tokenStore.deleteToken();

  await restartApp();

  expect(getUserId()).toBeUndefined();
});

test("a token that outlived a reinstall is deleted", async () => {
  await AsyncStorage.setItem("store:session", '{"state":{"user":null},"version":1}');

  await restartApp();

  expect(await services.tokenStore.getToken()).toBeNull();
});
