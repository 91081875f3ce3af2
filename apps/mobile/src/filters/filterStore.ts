import { create } from "zustand";
import { countSheetFilters, EMPTY_FILTERS, type Filters } from "./filters";

/** The filters that the map and the list apply. */
export const useFilterStore = create<Filters>(() => EMPTY_FILTERS);

export function clearFilters(): void {
  useFilterStore.setState(EMPTY_FILTERS);
}

export function useHasActiveFilters(): boolean {
  return useFilterStore(
    (filters) =>
      countSheetFilters(filters) > 0 ||
      filters.searchText !== "" ||
      filters.isOngoingOnly ||
      filters.isBookmarkedOnly,
  );
}
