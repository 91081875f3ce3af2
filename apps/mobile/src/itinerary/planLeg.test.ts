import fc from "fast-check";
import { computeDistanceMeters } from "@/geo/position";
import { getStation, METRO_STATIONS, STOP_PATTERNS } from "@/metro/network";
import { planLeg } from "./planLeg";

const PLACE_VENDOME = { lat: 48.8675, lng: 2.3294 };
const PALAIS_BRONGNIART = { lat: 48.8692, lng: 2.3414 };
const GRAND_PALAIS = { lat: 48.8661, lng: 2.3125 };
const PLACE_DES_VOSGES = { lat: 48.8556, lng: 2.3655 };
const AVENUE_GEORGE_V = { lat: 48.872, lng: 2.3006 };

function describeSegments(route) {
  return route.segments.map(
    ({ line, boardStation, alightStation }) =>
      `${line}: ${boardStation.name} > ${alightStation.name}`,
  );
}

test("a leg of 1.2 km or less is a walk with no alternative", () => {
  const plan = planLeg(PLACE_VENDOME, PALAIS_BRONGNIART);

  expect(plan).toMatchObject({
    standardRoute: { mode: "walk", minutes: 15, segments: [], isFallback: false },
    alternativeRoute: null,
  });
});

test("a leg within one venue takes no time", () => {
  const { standardRoute } = planLeg(GRAND_PALAIS, GRAND_PALAIS);

  expect(standardRoute).toMatchObject({ mode: "walk", minutes: 0, distanceMeters: 0 });
});

test("the standard route links the nearest stations through the quickest change", () => {
  const { standardRoute } = planLeg(GRAND_PALAIS, PLACE_DES_VOSGES);

  expect(standardRoute.minutes).toBe(27);
  expect(describeSegments(standardRoute)).toEqual([
    "1: Champs-Élysées - Clemenceau > Concorde",
    "8: Concorde > Chemin Vert",
  ]);
});

test("the alternative route walks further to avoid a change", () => {
  const { alternativeRoute } = planLeg(GRAND_PALAIS, PLACE_DES_VOSGES);

  expect(describeSegments(alternativeRoute)).toEqual([
    "1: Champs-Élysées - Clemenceau > Saint-Paul",
  ]);
});

test("a metro route gives the walk at each end", () => {
  const { standardRoute } = planLeg(GRAND_PALAIS, getStation("Bastille"));

  expect(standardRoute).toMatchObject({
    walkToStation: { minutes: 4, distanceMeters: 258 },
    walkFromStation: { minutes: 0, distanceMeters: 0 },
  });
});

test("the standard route falls back to a walk when one change is not enough", () => {
  const { standardRoute } = planLeg(PALAIS_BRONGNIART, AVENUE_GEORGE_V);

  expect(standardRoute).toMatchObject({ mode: "walk", minutes: 49, isFallback: true });
});

test("the alternative to a fallback walk takes the metro", () => {
  const { alternativeRoute } = planLeg(PALAIS_BRONGNIART, AVENUE_GEORGE_V);

  expect(alternativeRoute.mode).toBe("metro");
  expect(alternativeRoute.minutes).toBeLessThan(25);
});

test("the same nearest station at both ends means a plain walk", () => {
  const { standardRoute } = planLeg({ lat: 48.844, lng: 2.445 }, { lat: 48.838, lng: 2.462 });

  expect(standardRoute).toMatchObject({ mode: "walk", minutes: 23, isFallback: false });
});

test.each([
  ["Brochant", "Garibaldi", "13", "La Fourche"],
  ["Mairie d’Ivry", "Villejuif - Louis Aragon", "7", "Maison Blanche"],
  ["Bolivar", "Danube", "7bis", "Pré-Saint-Gervais"],
  ["Avenue Émile Zola", "Chardon-Lagache", "10", "Boulogne - Jean Jaurès"],
])("%s to %s changes between two trains of line %s at %s", (originId, targetId, line, changeId) => {
  const { standardRoute } = planLeg(getStation(originId), getStation(targetId));

  expect(describeSegments(standardRoute)).toEqual([
    `${line}: ${originId} > ${changeId}`,
    `${line}: ${changeId} > ${targetId}`,
  ]);
});

describe("on random legs", () => {
  const positions = fc.record({
    lat: fc.integer({ min: 488_000, max: 489_200 }).map((value) => value / 10_000),
    lng: fc.integer({ min: 22_200, max: 24_700 }).map((value) => value / 10_000),
  });
  const parameters = { seed: 1, numRuns: 200, unbiased: true };
  const computeWalk = (from, to) => (computeDistanceMeters(from, to) * 1.3) / 80;
  const computeRide = (from, to) => (computeDistanceMeters(from, to) / 600) * 2;
  const rides = STOP_PATTERNS.flatMap(({ stations }) =>
    stations.flatMap((from, index) =>
      stations.slice(index + 1).map((to) => ({ from, to, minutes: computeRide(from, to) })),
    ),
  );

  function listNearest(position, count) {
    return METRO_STATIONS.map((station) => ({ station, minutes: computeWalk(position, station) }))
      .sort((left, right) => left.minutes - right.minutes)
      .slice(0, count);
  }

  /** Relaxes every ride of the network once per train, with no pruning. */
  function searchNaively(origin, destination, stationCount, maxChanges) {
    let times = new Map(listNearest(origin, stationCount).map((end) => [end.station, end.minutes]));
    const ends = listNearest(destination, stationCount);
    let best = Infinity;
    for (let changeCount = 0; changeCount <= maxChanges; changeCount++) {
      const nextTimes = new Map();
      for (const { from, to, minutes } of rides.filter((ride) => times.has(ride.from))) {
        const time = times.get(from) + minutes;
        if (!nextTimes.has(to) || time < nextTimes.get(to)) nextTimes.set(to, time);
      }
      times = nextTimes;
      for (const { station, minutes } of ends) {
        best = Math.min(best, (times.get(station) ?? Infinity) + 5 * changeCount + minutes);
      }
    }
    return Math.ceil(best);
  }

  function computeExpectedMinutes(origin, destination) {
    const walk = Math.ceil(computeWalk(origin, destination));
    if (computeDistanceMeters(origin, destination) <= 1200) return [walk, undefined];
    const metro = searchNaively(origin, destination, 1, 1);
    const isSame = listNearest(origin, 1)[0].station === listNearest(destination, 1)[0].station;
    const standard = isSame || metro === Infinity ? walk : metro;
    const alternative = Math.min(walk, searchNaively(origin, destination, 5, 2));
    return [standard, standard - alternative >= 3 ? alternative : undefined];
  }

  test("both routes take as long as a naive search finds", () => {
    const property = fc.property(positions, positions, (origin, destination) => {
      const { standardRoute, alternativeRoute } = planLeg(origin, destination);

      expect([standardRoute.minutes, alternativeRoute?.minutes]).toEqual(
        computeExpectedMinutes(origin, destination),
      );
    });

    fc.assert(property, parameters);
  });

  test("the segments of a metro route connect and add up to its minutes", () => {
    const property = fc.property(positions, positions, (origin, destination) => {
      const routes = Object.values(planLeg(origin, destination));

      for (const { segments, minutes } of routes.filter((route) => route?.mode === "metro")) {
        let station = segments[0].boardStation;
        let total = computeWalk(origin, station) + 5 * (segments.length - 1);
        for (const { boardStation, alightStation } of segments) {
          expect(boardStation).toBe(station);
          total += computeRide(boardStation, alightStation);
          station = alightStation;
        }
        expect(minutes).toBe(Math.ceil(total + computeWalk(station, destination)));
      }
    });

    fc.assert(property, parameters);
  });
});
