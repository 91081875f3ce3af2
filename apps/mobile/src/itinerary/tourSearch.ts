import { millisecondsInMinute } from "date-fns/constants";
import { EARLY_ARRIVAL_MS, getTravelMinutes, type Origin, type VisitWindow } from "./visitWindows";

/** A sequence of visits, each as early as possible, as a list linked from its last visit. */
export type Tour = {
  /** Travel minutes, plus a fraction of a minute for each missed early arrival. */
  cost: number;
  endMs: number;
} & ({ previous: null; last: Origin } | { previous: Tour; last: VisitWindow });

/** Tours that visit the same set of events. */
export type TourGroup = {
  /** One character per `eventIndex`, "1" once visited: a bit set of any size, usable as a key. */
  visitedFlags: string;
  fixedCount: number;
  unvisitedWindows: VisitWindow[];
  tours: Tour[];
};

/** So small that a whole day of missed early arrivals costs less than one minute of travel. */
const LATENESS_COST_PER_MS = 2 ** -30;

function compareTours(left: Tour, right: Tour): number {
  return left.cost - right.cost || left.endMs - right.endMs;
}

/** Keeps a costlier tour only if it ends earlier than every cheaper one. */
function selectParetoFront(tours: Tour[]): Tour[] {
  let minEndMs = Infinity;
  return tours.sort(compareTours).filter(({ endMs }) => {
    if (endMs >= minEndMs) return false;
    minEndMs = endMs;
    return true;
  });
}

/** Extends each of `tours` that reaches `window` in time, and returns the Pareto front. */
function extendTours(tours: Tour[], window: VisitWindow): Tour[] {
  const { index, isFixed, earliestStartMs, latestStartMs, durationMs } = window;
  const others: Tour[] = [];
  let cheapest: Tour | undefined;
  for (const tour of tours) {
    if (tour.endMs > latestStartMs) continue;
    // Reading the cache directly saves a call in the innermost loop.
    const travelMinutes = tour.last.travelMinutes[index] ?? getTravelMinutes(tour.last, window);
    const arrivalMs = tour.endMs + travelMinutes * millisecondsInMinute;
    if (arrivalMs > latestStartMs) continue;
    const endMs = Math.max(arrivalMs, earliestStartMs) + durationMs;
    let cost = tour.cost + travelMinutes;
    if (isFixed) {
      cost += Math.max(0, arrivalMs + EARLY_ARRIVAL_MS - earliestStartMs) * LATENESS_COST_PER_MS;
    }
    // Most extensions are dominated by the cheapest one, and are dropped before allocation.
    if (cheapest && cheapest.cost <= cost && cheapest.endMs <= endMs) continue;
    const extension = { cost, endMs, previous: tour, last: window };
    if (cheapest && cheapest.cost < cost) {
      others.push(extension);
      continue;
    }
    if (cheapest && cheapest.endMs < endMs) others.push(cheapest);
    cheapest = extension;
  }
  if (!cheapest) return [];
  return others.length === 0 ? [cheapest] : selectParetoFront([cheapest, ...others]);
}

/** Returns the groups that have one more visit than those of `layer`. */
function extendLayer(layer: TourGroup[]): TourGroup[] {
  const nextGroups = new Map<string, TourGroup>();
  for (const { visitedFlags, fixedCount, unvisitedWindows, tours } of layer) {
    for (const window of unvisitedWindows) {
      const front = extendTours(tours, window);
      if (front.length === 0) continue;
      const { eventIndex, isFixed } = window;
      const key = `${visitedFlags.slice(0, eventIndex)}1${visitedFlags.slice(eventIndex + 1)}`;
      const group = nextGroups.get(key);
      if (group) {
        group.tours.push(...front);
        continue;
      }
      nextGroups.set(key, {
        visitedFlags: key,
        fixedCount: isFixed ? fixedCount + 1 : fixedCount,
        unvisitedWindows: unvisitedWindows.filter((other) => other.eventIndex !== eventIndex),
        tours: front,
      });
    }
  }
  return [...nextGroups.values()];
}

/**
 * Returns the tour with the most fixed events, then the most visits, the lowest cost and the
 * earliest end. It runs dynamic programming over sets of events (Held-Karp) from `root`, with one
 * layer per visit. `pruneLayer` selects what is extended further.
 */
export function searchTours(
  root: TourGroup,
  pruneLayer: (layer: TourGroup[]) => TourGroup[],
): Tour {
  let maxFixedCount = 0;
  let bestGroups: TourGroup[] = [];
  for (let layer = [root]; layer.length > 0; layer = extendLayer(pruneLayer(layer))) {
    for (const { fixedCount } of layer) maxFixedCount = Math.max(maxFixedCount, fixedCount);
    const groups = layer.filter(({ fixedCount }) => fixedCount === maxFixedCount);
    if (groups.length > 0) bestGroups = groups;
  }
  return bestGroups
    .flatMap(({ tours }) => tours)
    .reduce((best, tour) => (compareTours(tour, best) < 0 ? tour : best));
}
