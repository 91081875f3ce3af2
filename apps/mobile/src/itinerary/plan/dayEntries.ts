import type { FashionEvent } from "@/events/event";
import { getParisDate, type IsoDate } from "@/time/parisTime";

/** A bookmarked event's time on one day: a published session, or a visit inside one. */
export type DayEntry = {
  event: FashionEvent;
  sessionId: string;
  /** When to be there. It precedes `startMs` only for a fixed event in a fitted plan. */
  arrivalMs: number;
  startMs: number;
  endMs: number;
  /** True for a visit in a fitted plan. */
  isFitted: boolean;
};

/** Dates and their entries are both in ascending order. */
export type EntriesByDate = ReadonlyMap<IsoDate, DayEntry[]>;

export function compareEntries(left: DayEntry, right: DayEntry): number {
  return (
    left.startMs - right.startMs ||
    left.endMs - right.endMs ||
    (left.sessionId < right.sessionId ? -1 : 1)
  );
}

/** Lists each session once, under the Paris date on which it starts. */
export function groupEntriesByDate(events: FashionEvent[]): EntriesByDate {
  const entries = events.flatMap((event) =>
    event.sessions.map(({ id, startMs, endMs }) => ({
      event,
      sessionId: id,
      arrivalMs: startMs,
      startMs,
      endMs,
      isFitted: false,
    })),
  );
  const entriesByDate = new Map<IsoDate, DayEntry[]>();
  for (const entry of entries.sort(compareEntries)) {
    const date = getParisDate(entry.startMs);
    const dayEntries = entriesByDate.get(date) ?? [];
    dayEntries.push(entry);
    entriesByDate.set(date, dayEntries);
  }
  return entriesByDate;
}

export function isEntryActive({ event }: DayEntry): boolean {
  return event.status !== "cancelled";
}

/** Returns the first day after `date` on which `event` is open, or else an earlier one to come. */
export function findOtherDate(
  event: FashionEvent,
  date: IsoDate,
  nowMs: number,
): IsoDate | undefined {
  const dates = event.sessions
    .filter(({ endMs }) => endMs > nowMs)
    .map(({ startMs }) => getParisDate(startMs));
  return dates.find((other) => other > date) ?? dates.find((other) => other < date);
}
