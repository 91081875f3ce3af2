import { computeDistanceMeters } from "./position";

test("one degree of latitude is 111.2 km", () => {
  const distanceMeters = computeDistanceMeters({ lat: 48, lng: 2 }, { lat: 49, lng: 2 });

  expect(distanceMeters).toBeCloseTo(111_195, -1);
});

test("one degree of longitude is 73.2 km at the latitude of Paris", () => {
  const distanceMeters = computeDistanceMeters({ lat: 48.86, lng: 2 }, { lat: 48.86, lng: 3 });

  expect(distanceMeters).toBeCloseTo(73_155, -1);
});
