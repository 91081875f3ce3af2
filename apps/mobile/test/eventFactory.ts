import { randomUUID } from "node:crypto";
import { addCalendarDays, parseParisDateTime } from "@/time/parisTime";

export const TODAY = "2027-03-02";

/** A Tuesday, 12:20 in Paris. Screen tests start their fake clock here. */
export const NOW_MS = parseParisDateTime(TODAY, "12:20");

/** An `endTime` that is not after `startTime` is on the next day. */
export function createSession(startTime, endTime, date = TODAY) {
  const startMs = parseParisDateTime(date, startTime);
  const endDate = endTime > startTime ? date : addCalendarDays(date, 1);
  return { id: randomUUID(), startMs, endMs: parseParisDateTime(endDate, endTime) };
}

export function createEvent(overrides = {}) {
  return {
    id: randomUUID(),
    brandId: "brand-1",
    brand: { id: "brand-1", name: "Maison Lune", logoUrl: null, active: true },
    title: { en: "Lune Archive Sale", fr: null },
    type: "sample_sale",
    category: "womenswear",
    entry: "open",
    entryDetails: "",
    entryUrl: null,
    perks: [],
    priceMin: 0,
    priceMax: null,
    posterUrl: "/media/poster.webp",
    posterThumbnailUrl: "/media/poster-thumbnail.webp",
    address: "64 rue de Turenne",
    lat: 48.8596,
    lng: 2.3646,
    postcode: "75003",
    description: { en: "", fr: null },
    status: "published",
    updatedAt: "2027-03-01T09:00:00Z",
    sessions: [createSession("11:00", "19:00")],
    ...overrides,
  };
}

/** Returns `event` as the API sends it. */
export function serializeEvent(event) {
  const sessions = event.sessions.map(({ id, startMs, endMs }) => ({
    id,
    start: new Date(startMs).toISOString(),
    end: new Date(endMs).toISOString(),
  }));
  return { ...event, sessions };
}
