import { useMemo } from "react";
import { useBookmarkedEvents } from "@/bookmarks/queries";
import type { IsoDate } from "@/time/parisTime";
import { type DayEntry, type EntriesByDate, groupEntriesByDate, isEntryActive } from "./dayEntries";
import { applyPlan, type FittedPlan } from "./fittedPlan";
import { usePlanStore } from "./planStore";

export type Day = {
  date: IsoDate;
  publishedEntries: DayEntry[];
  plan: FittedPlan | undefined;
  /** `publishedEntries` with `plan` applied. */
  entries: DayEntry[];
  /** `entries` without the cancelled ones. */
  stops: DayEntry[];
};

export function useEntriesByDate(): EntriesByDate {
  const { events } = useBookmarkedEvents();
  return useMemo(() => groupEntriesByDate(events ?? []), [events]);
}

export function useDay(entriesByDate: EntriesByDate, date: IsoDate): Day {
  const plan = usePlanStore((state) => state.plansByDate[date]);
  return useMemo(() => {
    const publishedEntries = entriesByDate.get(date) ?? [];
    const entries = plan ? applyPlan(publishedEntries, plan) : publishedEntries;
    return { date, publishedEntries, plan, entries, stops: entries.filter(isEntryActive) };
  }, [entriesByDate, date, plan]);
}

export function hasItinerary(day: Day): boolean {
  return day.stops.length >= 2;
}
