import { formatDistance, formatDuration } from "./formatTravel";

test.each([
  [45, "45\u00a0min"],
  [65, "1\u00a0h\u00a005"],
  [120, "2\u00a0h"],
])("%i minutes is formatted as %s", (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

test.each([
  [846, "en", "850\u00a0m"],
  [997, "en", "1\u00a0km"],
  [1340, "fr", "1,3\u00a0km"],
])("%i meters in %s is formatted as %s", (meters, language, expected) => {
  expect(formatDistance(meters, language)).toBe(expected);
});
