import { groupEntriesByDate } from "@/itinerary/plan/dayEntries";
import { createEvent, createSession, TODAY } from "./eventFactory";

export const GRAND_PALAIS = { lat: 48.8661, lng: 2.3125 };
export const PLACE_DES_VOSGES = { lat: 48.8556, lng: 2.3655 };

/** Returns the entry of an event with one session. */
export function createEntry(startTime, endTime, { date = TODAY, ...overrides } = {}) {
  const event = createEvent({ sessions: [createSession(startTime, endTime, date)], ...overrides });
  return groupEntriesByDate([event]).get(date)[0];
}
