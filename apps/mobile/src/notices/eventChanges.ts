import type { EventSession, FashionEvent } from "@/events/event";
import { computeDistanceMeters } from "@/geo/position";
import { normalizeSearchText } from "@/text/normalizeSearchText";

/** The fields of an event whose change affects a member's plans. */
export type EventSnapshot = Pick<
  FashionEvent,
  "status" | "address" | "postcode" | "lat" | "lng" | "sessions"
>;

export type EventChange =
  | { type: "cancelled"; sessions: EventSession[] }
  | { type: "moved"; previous: EventSnapshot; current: EventSnapshot }
  | { type: "rescheduled"; removedSessions: EventSession[]; addedSessions: EventSession[] };

// A smaller shift of the pin at the same address is a correction, not a move.
const MIN_MOVE_METERS = 100;

export function createSnapshot(event: FashionEvent): EventSnapshot {
  const { status, address, postcode, lat, lng, sessions } = event;
  return { status, address, postcode, lat, lng, sessions };
}

function subtractSessions(sessions: EventSession[], others: EventSession[]): EventSession[] {
  return sessions.filter(
    ({ startMs, endMs }) =>
      !others.some((other) => other.startMs === startMs && other.endMs === endMs),
  );
}

function hasMoved(previous: EventSnapshot, current: EventSnapshot): boolean {
  return (
    normalizeSearchText(previous.address) !== normalizeSearchText(current.address) ||
    computeDistanceMeters(previous, current) >= MIN_MOVE_METERS
  );
}

/** Compares two states of an event. Ended sessions and merely added hours are not changes. */
export function findEventChanges(
  previous: EventSnapshot,
  current: EventSnapshot,
  nowMs: number,
): EventChange[] {
  const hasNotEnded = (session: EventSession): boolean => session.endMs > nowMs;
  if (current.status === "cancelled") {
    const sessions = previous.sessions.filter(hasNotEnded);
    return previous.status === "cancelled" ? [] : [{ type: "cancelled", sessions }];
  }
  const changes: EventChange[] = [];
  if (hasMoved(previous, current) && current.sessions.some(hasNotEnded)) {
    changes.push({ type: "moved", previous, current });
  }
  const removedSessions = subtractSessions(previous.sessions, current.sessions);
  const addedSessions = subtractSessions(current.sessions, previous.sessions);
  if (removedSessions.length > 0 && [...removedSessions, ...addedSessions].some(hasNotEnded)) {
    changes.push({ type: "rescheduled", removedSessions, addedSessions });
  }
  return changes;
}
