import { millisecondsInMinute } from "date-fns/constants";
import { searchTours, type Tour, type TourGroup } from "./tourSearch";
import { getTravelMinutes, type Origin, type VisitWindow } from "./visitWindows";

/** Distinct fixed events that can be attended one after another, starting with `first`. */
type FixedChain = { first: VisitWindow; eventIndexes: number[] };

const MAX_EXACT_WINDOW_COUNT = 12;
/** A beam search takes about (beam width) × (window count)³ steps. */
const BEAM_STEP_BUDGET = 2_000_000;

function canReachWindow(origin: Origin, departureMs: number, window: VisitWindow): boolean {
  const gapMinutes = (window.latestStartMs - departureMs) / millisecondsInMinute;
  return gapMinutes >= 0 && getTravelMinutes(origin, window) <= gapMinutes;
}

/** Returns a longest chain from each fixed window, the longest first. */
function buildFixedChains(windows: VisitWindow[]): FixedChain[] {
  const chains: FixedChain[] = [];
  for (const first of windows.filter(({ isFixed }) => isFixed).reverse()) {
    let longest: number[] = [];
    for (const chain of chains) {
      const rest = chain.eventIndexes.filter((eventIndex) => eventIndex !== first.eventIndex);
      if (rest.length <= longest.length) continue;
      if (canReachWindow(first, first.session.endMs, chain.first)) longest = rest;
    }
    chains.unshift({ first, eventIndexes: [first.eventIndex, ...longest] });
  }
  return chains.sort((left, right) => right.eventIndexes.length - left.eventIndexes.length);
}

/** Returns how many more fixed events `tour` can attend by joining one of `chains`. */
function countRemainingFixed(tour: Tour, visitedFlags: string, chains: FixedChain[]): number {
  let maxCount = 0;
  for (const { first, eventIndexes } of chains) {
    if (eventIndexes.length <= maxCount) break;
    if (!canReachWindow(tour.last, tour.endMs, first)) continue;
    const unvisited = eventIndexes.filter((eventIndex) => visitedFlags[eventIndex] === "0");
    maxCount = Math.max(maxCount, unvisited.length);
  }
  return maxCount;
}

/** Keeps the `beamWidth` tours that allow the most fixed events, then waste the least time. */
function selectBeam(layer: TourGroup[], chains: FixedChain[], beamWidth: number): TourGroup[] {
  const ranking = layer.flatMap((group) =>
    group.tours.map((tour) => ({
      group,
      tour,
      fixedCount: group.fixedCount + countRemainingFixed(tour, group.visitedFlags, chains),
      rankMs: tour.endMs + tour.cost * millisecondsInMinute,
    })),
  );
  ranking.sort((left, right) => right.fixedCount - left.fixedCount || left.rankMs - right.rankMs);
  const toursByGroup = new Map<TourGroup, Tour[]>();
  for (const { group, tour } of ranking.slice(0, beamWidth)) {
    toursByGroup.set(group, [...(toursByGroup.get(group) ?? []), tour]);
  }
  return [...toursByGroup].map(([group, tours]) => ({ ...group, tours }));
}

/**
 * Returns the best tour through `windows`, which are in start order. The result is optimal for up
 * to 12 open windows. Beyond that, a beam that narrows as the day grows bounds the time taken.
 */
export function findBestTour(windows: VisitWindow[], origin: Origin, startMs: number): Tour {
  const openWindows = windows.filter((window) => window.latestStartMs >= startMs);
  const flagCount = Math.max(0, ...openWindows.map(({ eventIndex }) => eventIndex + 1));
  const root: TourGroup = {
    visitedFlags: "0".repeat(flagCount),
    fixedCount: 0,
    unvisitedWindows: openWindows,
    tours: [{ cost: 0, endMs: startMs, previous: null, last: origin }],
  };
  if (openWindows.length <= MAX_EXACT_WINDOW_COUNT) return searchTours(root, (layer) => layer);
  const chains = buildFixedChains(openWindows);
  const beamWidth = Math.ceil(BEAM_STEP_BUDGET / openWindows.length ** 3);
  return searchTours(root, (layer) => selectBeam(layer, chains, beamWidth));
}
