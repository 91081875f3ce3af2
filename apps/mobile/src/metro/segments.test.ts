import { getStation } from "./network";
import { buildSegment } from "./segments";

test("a segment lists its stations in running order, with its terminus and stop count", () => {
  const segment = buildSegment(getStation("Bastille"), getStation("Hôtel de Ville"));

  expect(segment).toMatchObject({
    line: "1",
    terminus: "La Défense",
    stopCount: 2,
    stations: [{ name: "Bastille" }, { name: "Saint-Paul" }, { name: "Hôtel de Ville" }],
  });
});

test("of several lines between two stations, the one with the fewest stops is taken", () => {
  const segment = buildSegment(getStation("Châtelet"), getStation("Gare de Lyon"));

  expect(segment).toMatchObject({ line: "14", stopCount: 1 });
});

test.each([
  ["Liège", "Les Courtilles / Saint-Denis - Université"],
  ["Brochant", "Les Courtilles"],
  ["Duroc", "Châtillon - Montrouge"],
])("the direction from Invalides to %s is %s", (alightId, expected) => {
  const segment = buildSegment(getStation("Invalides"), getStation(alightId));

  expect(segment.terminus).toBe(expected);
});

test("no segment runs against a one-way loop", () => {
  expect(() => buildSegment(getStation("Botzaris"), getStation("Danube"))).toThrow("No train");
});
