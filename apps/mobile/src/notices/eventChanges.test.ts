import { createEvent, createSession, NOW_MS } from "@test/eventFactory";
import { findEventChanges } from "./eventChanges";

const ENDED_SESSION = createSession("09:00", "10:00");
const FUTURE_SESSION = createSession("15:00", "16:00");
const EVENT = createEvent({ sessions: [ENDED_SESSION, FUTURE_SESSION] });

test.each([
  ["a cancellation", { status: "cancelled" }, ["cancelled"]],
  ["a new address", { address: "1 rue de Rivoli" }, ["moved"]],
  ["a pin moved by 1 km", { lat: EVENT.lat + 0.01 }, ["moved"]],
  ["new hours", { sessions: [createSession("17:00", "18:00")] }, ["rescheduled"]],
  ["a removed future session", { sessions: [ENDED_SESSION] }, ["rescheduled"]],
  ["a removed ended session", { sessions: [FUTURE_SESSION] }, []],
  ["an added session", { sessions: [...EVENT.sessions, createSession("20:00", "21:00")] }, []],
  ["an address in another case", { address: "64 Rue de Turenne" }, []],
  ["the nightly status change", { status: "ended" }, []],
])("classifies %s", (_description, overrides, expectedTypes) => {
  const changes = findEventChanges(EVENT, { ...EVENT, ...overrides }, NOW_MS);

  expect(changes.map(({ type }) => type)).toEqual(expectedTypes);
});
