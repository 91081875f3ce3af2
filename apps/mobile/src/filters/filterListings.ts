import { normalizeSearchText } from "@/text/normalizeSearchText";
import type { Filters } from "./filters";
import type { Listing } from "./rankEvents";

type Predicate = (listing: Listing) => boolean;

function buildPredicates(filters: Filters, bookmarkedIds: ReadonlySet<string>): Predicate[] {
  const { types, entries, maxPriceEur } = filters;
  const categories = filters.categories.map(normalizeSearchText);
  const perks = filters.perks.map(normalizeSearchText);
  const predicates: Predicate[] = [];
  if (filters.isOngoingOnly) predicates.push(({ phase }) => phase === "ongoing");
  if (filters.isBookmarkedOnly) predicates.push(({ event }) => bookmarkedIds.has(event.id));
  if (types.length > 0) predicates.push(({ event }) => types.includes(event.type));
  if (entries.length > 0) predicates.push(({ event }) => entries.includes(event.entry));
  if (maxPriceEur !== null) predicates.push(({ event }) => event.priceMin <= maxPriceEur);
  if (categories.length > 0) predicates.push(({ terms }) => categories.includes(terms.category));
  if (perks.length > 0) {
    predicates.push(({ terms }) => terms.perks.some((perk) => perks.includes(perk)));
  }
  for (const word of normalizeSearchText(filters.searchText).split(" ")) {
    if (word) predicates.push(({ terms }) => terms.text.includes(word));
  }
  return predicates;
}

/**
 * Applies every filter except the date range, which `rankEvents` applies. The server's
 * `GET /events` has the same rules; `fixtures/event-filter-cases.json` keeps the two equal.
 */
export function filterListings(
  listings: Listing[],
  filters: Filters,
  bookmarkedIds: ReadonlySet<string>,
): Listing[] {
  return buildPredicates(filters, bookmarkedIds).reduce(
    (matches, predicate) => matches.filter(predicate),
    listings,
  );
}
