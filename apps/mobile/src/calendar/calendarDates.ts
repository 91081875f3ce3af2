import { type EntriesByDate, isEntryActive } from "@/itinerary/plan/dayEntries";
import { addCalendarDays, getParisDate, type IsoDate } from "@/time/parisTime";

/** Returns the first day after `date` that has entries. */
export function findNextDate(entriesByDate: EntriesByDate, date: IsoDate): IsoDate | undefined {
  return [...entriesByDate.keys()].find((other) => other > date);
}

/**
 * Returns the day that the calendar opens on: yesterday while one of its sessions is still on,
 * otherwise today, or the next day with entries when today has none.
 */
export function findDefaultDate(entriesByDate: EntriesByDate, nowMs: number): IsoDate {
  const today = getParisDate(nowMs);
  const yesterday = addCalendarDays(today, -1);
  if (entriesByDate.get(yesterday)?.some((entry) => isEntryActive(entry) && entry.endMs > nowMs)) {
    return yesterday;
  }
  return findNextDate(entriesByDate, yesterday) ?? today;
}
