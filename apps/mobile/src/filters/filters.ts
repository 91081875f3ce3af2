import type { Entry, EventType } from "@/events/event";
import { addCalendarDays, getWeekStart, type IsoDate } from "@/time/parisTime";

/** Inclusive days in Paris. Without `startDate`, the range starts now. */
export type DateRange = { startDate: IsoDate | null; endDate: IsoDate | null };

/** The values of one filter combine with OR, and separate filters with AND. */
export type Filters = {
  searchText: string;
  types: EventType[];
  categories: string[];
  entries: Entry[];
  perks: string[];
  /** 0 keeps only free events. */
  maxPriceEur: number | null;
  dateRange: DateRange;
  isOngoingOnly: boolean;
  isBookmarkedOnly: boolean;
};

export const ANY_DATE: DateRange = { startDate: null, endDate: null };

export const EMPTY_FILTERS: Filters = {
  searchText: "",
  types: [],
  categories: [],
  entries: [],
  perks: [],
  maxPriceEur: null,
  dateRange: ANY_DATE,
  isOngoingOnly: false,
  isBookmarkedOnly: false,
};

/** Counts the active filters among the six in the filter sheet. */
export function countSheetFilters(filters: Filters): number {
  return [
    filters.types.length > 0,
    filters.categories.length > 0,
    filters.entries.length > 0,
    filters.perks.length > 0,
    filters.maxPriceEur !== null,
    !isSameDateRange(filters.dateRange, ANY_DATE),
  ].filter(Boolean).length;
}

export function isSameDateRange(first: DateRange, second: DateRange): boolean {
  return first.startDate === second.startDate && first.endDate === second.endDate;
}

/** Returns what remains of this week's Saturday and Sunday. */
export function getWeekendRange(today: IsoDate): DateRange {
  const saturday = addCalendarDays(getWeekStart(today), 5);
  return { startDate: today > saturday ? today : saturday, endDate: addCalendarDays(saturday, 1) };
}
