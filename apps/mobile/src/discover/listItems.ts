import type { Listing, Phase } from "@/filters/rankEvents";
import { addCalendarDays, getParisDate, type IsoDate, parseParisDateTime } from "@/time/parisTime";

/** Upcoming events get one header per `date`; the other phases get one header each. */
export type SectionHeader = { phase: Phase; date: IsoDate; eventCount: number };

export type ListItem = SectionHeader | Listing;

export function isSectionHeader(item: ListItem): item is SectionHeader {
  return "eventCount" in item;
}

/** Inserts a header before each section of `listings`, which must be in display order. */
export function buildListItems(listings: Listing[]): ListItem[] {
  const items: ListItem[] = [];
  let header: SectionHeader | undefined;
  let sectionEndMs = Infinity;
  for (const listing of listings) {
    const { phase, session } = listing;
    if (header?.phase !== phase || session.startMs >= sectionEndMs) {
      const date = getParisDate(session.startMs);
      header = { phase, date, eventCount: 0 };
      sectionEndMs = phase === "upcoming" ? parseParisDateTime(addCalendarDays(date, 1)) : Infinity;
      items.push(header);
    }
    header.eventCount += 1;
    items.push(listing);
  }
  return items;
}
