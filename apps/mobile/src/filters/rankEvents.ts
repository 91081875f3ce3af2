import type { EventSession, FashionEvent } from "@/events/event";
import { addCalendarDays, parseParisDateTime } from "@/time/parisTime";
import type { DateRange } from "./filters";
import { getSearchTerms, type SearchTerms } from "./searchTerms";

export type Phase = "ongoing" | "upcoming" | "past";

/** An event in the results, with the session that determines its position. */
export type Listing = {
  event: FashionEvent;
  session: EventSession;
  phase: Phase;
  sortKey: number;
  terms: SearchTerms;
};

// Greater than any epoch time in milliseconds, so that the phase dominates the sort key.
const PHASE_KEY_RANGE = 1e14;

function getPhase(session: EventSession, nowMs: number): Phase {
  if (session.endMs <= nowMs) return "past";
  return session.startMs <= nowMs ? "ongoing" : "upcoming";
}

/** Orders ongoing sessions by end, then upcoming ones by start, then past ones latest first. */
function computeSortKey(session: EventSession, phase: Phase): number {
  if (phase === "ongoing") return session.endMs;
  if (phase === "upcoming") return PHASE_KEY_RANGE + session.startMs;
  return 3 * PHASE_KEY_RANGE - session.startMs;
}

function compareListings(first: Listing, second: Listing): number {
  return first.sortKey - second.sortKey || (first.event.id < second.event.id ? -1 : 1);
}

/** Returns the events that have a session in `dateRange`, in display order. */
export function rankEvents(events: FashionEvent[], dateRange: DateRange, nowMs: number): Listing[] {
  const { startDate, endDate } = dateRange;
  const rangeStartMs = startDate ? parseParisDateTime(startDate) : nowMs;
  const rangeEndMs = endDate ? parseParisDateTime(addCalendarDays(endDate, 1)) : Infinity;
  const listings: Listing[] = [];
  for (const event of events) {
    let listing: Listing | undefined;
    for (const session of event.sessions) {
      if (session.endMs <= rangeStartMs || session.startMs >= rangeEndMs) continue;
      const phase = getPhase(session, nowMs);
      const sortKey = computeSortKey(session, phase);
      if (!listing || sortKey < listing.sortKey) {
        listing = { event, session, phase, sortKey, terms: getSearchTerms(event) };
      }
    }
    if (listing) listings.push(listing);
  }
  return listings.sort(compareListings);
}
