import { createEntry, GRAND_PALAIS, PLACE_DES_VOSGES } from "@test/entryFactory";
import { TODAY } from "@test/eventFactory";
import { parseParisDateTime } from "@/time/parisTime";
import { planLeg } from "../planLeg";
import { buildLeg, isNightRoute, selectRoute } from "./buildLeg";

// The standard route takes 27 minutes, and the alternative 22.
const ORIGIN = createEntry("15:00", "16:00", GRAND_PALAIS);

function createDestination(startTime) {
  return createEntry(startTime, "19:00", PLACE_DES_VOSGES);
}

test("a leg names the stations and lines of its selected route", () => {
  const destination = createDestination("17:00");

  expect(buildLeg(ORIGIN, destination, {})).toMatchObject({
    fromSessionId: ORIGIN.sessionId,
    toSessionId: destination.sessionId,
    mode: "metro",
    boardStationId: "Champs-Élysées - Clemenceau",
    changeStationId: "Concorde",
    alightStationId: "Chemin Vert",
    lines: ["1", "8"],
  });
});

test("a leg of a fitted plan takes the faster route although the standard one fits", () => {
  const destination = { ...createDestination("17:00"), isFitted: true };

  expect(buildLeg(ORIGIN, destination, {}).minutes).toBe(22);
});

test.each([
  ["the standard route when it fits exactly", "16:27", 27, true],
  ["the alternative when only it fits", "16:26", 22, true],
  ["the standard route, flagged, when neither fits", "16:05", 27, false],
  ["the standard route, flagged, when the sessions overlap", "15:30", 27, false],
])("a leg starts with %s", (_behavior, startTime, minutes, feasible) => {
  expect(buildLeg(ORIGIN, createDestination(startTime), {})).toMatchObject({ minutes, feasible });
});

test("feasibility follows the route that the member selects", () => {
  const destination = createDestination("16:25");
  const { id } = buildLeg(ORIGIN, destination, {});

  const leg = buildLeg(ORIGIN, destination, { [id]: "standardRoute" });

  expect(leg).toMatchObject({ minutes: 27, feasible: false });
});

test("the alternative replaces the fallback walk", () => {
  const plan = planLeg({ lat: 48.8692, lng: 2.3414 }, { lat: 48.872, lng: 2.3006 });

  expect(selectRoute(plan, Infinity).mode).toBe("metro");
});

test.each([
  ["00:20", false],
  ["00:45", true],
  ["05:29", true],
  ["05:30", false],
])("isNightRoute for a 27-minute metro route at %s is %s", (time, expected) => {
  const { standardRoute } = planLeg(GRAND_PALAIS, PLACE_DES_VOSGES);

  expect(isNightRoute(standardRoute, parseParisDateTime(TODAY, time))).toBe(expected);
});

test("a walk at night is not a night route", () => {
  const { standardRoute } = planLeg(GRAND_PALAIS, { lat: 48.868, lng: 2.315 });

  expect(isNightRoute(standardRoute, parseParisDateTime(TODAY, "03:00"))).toBe(false);
});
