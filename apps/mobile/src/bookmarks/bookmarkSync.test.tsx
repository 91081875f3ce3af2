import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager } from "@tanstack/react-query";
import { apiMock } from "@test/apiMock";
import { createEvent } from "@test/eventFactory";
import { MEMBER } from "@test/renderWithServices";
import { AxiosError } from "axios";
import fc from "fast-check";
import { useSessionStore } from "@/auth/session";
import { useToastStore } from "@/components/toast";
import { flushBookmarkQueue, submitBookmarkChange } from "./bookmarkSync";
import { getQueuedChanges, useBookmarkQueueStore } from "./queueStore";

const QUEUE_KEY = "store:bookmarkQueue";

function submitChange(id, isBookmarked) {
  submitBookmarkChange(MEMBER.id, { event: createEvent({ id }), isBookmarked });
}

function reconnectApp() {
  onlineManager.setOnline(true);
  void flushBookmarkQueue();
}

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

/** A server that holds each request until `settleRequest` decides its outcome. */
function createFakeServer() {
  const bookmarkedIds = new Set();
  const requests = [];
  apiMock.reset();
  apiMock
    .onAny(/^\/bookmarks\//)
    .reply(
      (config) => new Promise((resolve, reject) => requests.push({ config, resolve, reject })),
    );

  async function settleRequest(outcome) {
    if (requests.length === 0) return;
    const { config, resolve, reject } = requests.shift();
    if (outcome === "success" || outcome === "lostResponse") {
      const eventId = config.url.split("/").at(-1);
      if (config.method === "put") bookmarkedIds.add(eventId);
      else bookmarkedIds.delete(eventId);
    }
    if (outcome === "success") resolve([204]);
    else if (outcome === "unavailable") resolve([503]);
    else reject(new AxiosError("Network Error"));
    await flushPromises();
  }

  return { bookmarkedIds, settleRequest };
}

/** Drops the queue held in memory and the request in flight, then restores the stored queue. */
async function restartApp(server, inFlightOutcome) {
  const storedQueue = await AsyncStorage.getItem(QUEUE_KEY);
  onlineManager.setOnline(false);
  await server.settleRequest(inFlightOutcome);
  useBookmarkQueueStore.setState(useBookmarkQueueStore.getInitialState());
  await AsyncStorage.setItem(QUEUE_KEY, storedQueue);
  await useBookmarkQueueStore.persist.rehydrate();
}

beforeEach(() => useSessionStore.setState({ user: MEMBER }));

test("the server ends with the member's last choice after any failures and restarts", async () => {
  const networkFailures = ["lostRequest", "lostResponse"];
  const step = fc.oneof(
    fc.tuple(fc.constant("change"), fc.constantFrom("a", "b", "c"), fc.boolean()),
    fc.tuple(fc.constant("settle"), fc.constantFrom("success", "unavailable", ...networkFailures)),
    fc.tuple(fc.constant("restart"), fc.constantFrom(...networkFailures)),
    fc.tuple(fc.constantFrom("disconnect", "reconnect")),
  );

  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 30, size: "max" }), async (steps) => {
      const server = createFakeServer();
      const expectedIds = new Set();
      const actions = {
        change: (id, isBookmarked) => {
          expectedIds[isBookmarked ? "add" : "delete"](id);
          submitChange(id, isBookmarked);
        },
        settle: server.settleRequest,
        restart: (outcome) => restartApp(server, outcome),
        disconnect: () => onlineManager.setOnline(false),
        reconnect: reconnectApp,
      };

      for (const [name, ...parameters] of steps) {
        await actions[name](...parameters);
        await flushPromises();
      }
      for (let attempt = 0; attempt < 10; attempt += 1) {
        await server.settleRequest("success");
        reconnectApp();
        await flushPromises();
      }

      expect(server.bookmarkedIds).toEqual(expectedIds);
    }),
    { seed: 1, numRuns: 100 },
  );
});

describe("when the server refuses the first of two changes for good", () => {
  beforeEach(async () => {
    apiMock.onPut("/bookmarks/a").reply(404, { userMessage: "This event no longer exists." });
    apiMock.onPut("/bookmarks/b").reply(204);
    submitChange("a", true);
    submitChange("b", true);
    await flushPromises();
  });

  test("the second change is still sent", () => {
    expect(apiMock.history.put.map(({ url }) => url)).toEqual(["/bookmarks/a", "/bookmarks/b"]);
  });

  test("the refused change is rolled back", () => {
    expect(getQueuedChanges(MEMBER.id)).toEqual([]);
  });

  test("the member is told why", () => {
    expect(useToastStore.getState().toast.message).toContain("This event no longer exists.");
  });
});

test("one member's queue is never sent for another member", async () => {
  onlineManager.setOnline(false);
  submitChange("a", false);
  useSessionStore.setState({ user: { ...MEMBER, id: "user-2" } });

  reconnectApp();
  await flushPromises();

  expect(apiMock.history.delete).toEqual([]);
});
