import { createEntry, GRAND_PALAIS, PLACE_DES_VOSGES } from "@test/entryFactory";
import { NOW_MS } from "@test/eventFactory";
import { getParisTime } from "@/time/parisTime";
import { findNextStop } from "./findNextStop";

const ONGOING_STOP = createEntry("12:00", "13:00", GRAND_PALAIS);
const LATER_STOP = createEntry("15:00", "16:00", PLACE_DES_VOSGES);

test("without a position, the trip starts at the previous stop", () => {
  const { trip } = findNextStop([ONGOING_STOP, LATER_STOP], null, NOW_MS);

  expect(getParisTime(trip.departureMs)).toBe("14:33");
});

test("the user's position outranks the previous stop", () => {
  const { trip } = findNextStop([ONGOING_STOP, LATER_STOP], { lat: 48.858, lng: 2.364 }, NOW_MS);

  expect(trip.route.mode).toBe("walk");
});

test("the trip takes the faster route when only it leaves time to finish the previous stop", () => {
  const nextStop = createEntry("13:25", "14:00", PLACE_DES_VOSGES);

  const { trip } = findNextStop([ONGOING_STOP, nextStop], null, NOW_MS);

  expect(getParisTime(trip.departureMs)).toBe("13:03");
});

test("the first stop has no trip without a position", () => {
  expect(findNextStop([LATER_STOP], null, NOW_MS)).toMatchObject({ stop: LATER_STOP, trip: null });
});

test("there is no next stop once the last has started", () => {
  expect(findNextStop([ONGOING_STOP], null, NOW_MS)).toBeNull();
});
