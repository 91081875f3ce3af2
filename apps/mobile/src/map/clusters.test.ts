import { createEvent } from "@test/eventFactory";
import { PARIS_CENTER } from "@/geo/position";
import { createClusterIndex, getVisibleClusters, MAX_MARKER_COUNT } from "./clusters";

const PHONE_SIZE = { width: 390, height: 844 };
const TABLET_SIZE = { width: 1024, height: 1366 };

function createIndex(positions) {
  return createClusterIndex(positions.map(createEvent));
}

describe("two events 200 m apart", () => {
  const index = createIndex([PARIS_CENTER, { ...PARIS_CENTER, lat: PARIS_CENTER.lat + 0.0018 }]);

  test.each([
    [12, 1],
    [15, 2],
  ])("at zoom %i have %i markers", (zoom, expectedCount) => {
    const clusters = getVisibleClusters(index, { center: PARIS_CENTER, zoom }, PHONE_SIZE);

    expect(clusters).toHaveLength(expectedCount);
  });
});

test.each([11, 20])("five events at one position form one final cluster at zoom %i", (zoom) => {
  const index = createIndex(Array(5).fill(PARIS_CENTER));

  const clusters = getVisibleClusters(index, { center: PARIS_CENTER, zoom }, PHONE_SIZE);

  expect(clusters).toMatchObject([{ events: { length: 5 }, expansionZoom: null }]);
});

describe("5,000 events on a tablet", () => {
  const index = createIndex(
    Array.from({ length: 5_000 }, (_, position) => ({
      lat: 48.82 + (position % 71) * 0.0011,
      lng: 2.27 + Math.floor(position / 71) * 0.002,
    })),
  );

  test.each([10, 12, 13.5, 15, 16.5])("stay within the marker limit at zoom %p", (zoom) => {
    const clusters = getVisibleClusters(index, { center: PARIS_CENTER, zoom }, TABLET_SIZE);

    expect(clusters.length).toBeGreaterThan(0);
    expect(clusters.length).toBeLessThanOrEqual(MAX_MARKER_COUNT);
  });
});
