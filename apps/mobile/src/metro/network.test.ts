import { computeDistanceMeters } from "@/geo/position";
import { LINE_IDS } from "./lines";
import { getStation, METRO_STATIONS, STOP_PATTERNS } from "./network";

test("the network has 321 stations on 16 lines", () => {
  const servedStations = METRO_STATIONS.filter((station) => station.lines.length > 0);

  expect(servedStations).toHaveLength(321);
  expect(LINE_IDS).toHaveLength(16);
});

test.each([
  ["Châtelet", ["1", "4", "7", "11", "14"]],
  ["Place des Fêtes", ["7bis", "11"]],
])("%s lists its lines in signage order", (id, expected) => {
  expect(getStation(id).lines).toEqual(expected);
});

test("consecutive stations are between 100 m and 3 km apart", () => {
  const distances = STOP_PATTERNS.flatMap(({ stations }) =>
    stations.slice(1).map((station, index) => computeDistanceMeters(stations[index], station)),
  );

  expect(Math.min(...distances)).toBeGreaterThan(100);
  expect(Math.max(...distances)).toBeLessThan(3000);
});

test("getStation names an unknown id in its error", () => {
  expect(() => getStation("Arsenal")).toThrow('Unknown metro station id "Arsenal"');
});
