import { findNearestStations } from "./findNearestStations";

const GRAND_PALAIS = { lat: 48.8661, lng: 2.3125 };

test("returns the requested number of stations, nearest first", () => {
  const nearest = findNearestStations(GRAND_PALAIS, 2);

  expect(nearest.map(({ station }) => station.name)).toEqual([
    "Champs-Élysées - Clemenceau",
    "Franklin D. Roosevelt",
  ]);
});

test("reports the straight-line distance to the station", () => {
  const [nearest] = findNearestStations(GRAND_PALAIS, 1);

  expect(nearest.distanceMeters).toBeCloseTo(200, -1);
});
