import { projectPosition } from "@/geo/mercator";
import { PARIS_CENTER } from "@/geo/position";
import { fitCamera, STREET_ZOOM } from "./camera";

const SIZE = { width: 400, height: 800 };
const PADDING = { top: 100, bottom: 400, horizontal: 40 };

test("the northmost and southmost positions touch the padding", () => {
  const positions = [48.88, 48.84].map((lat) => ({ lat, lng: 2.35 }));

  const { center, zoom } = fitCamera(positions, SIZE, PADDING);

  const top = projectPosition(center, zoom).y - SIZE.height / 2;
  const screenYValues = positions.map((position) => projectPosition(position, zoom).y - top);
  expect(screenYValues).toEqual([expect.closeTo(100), expect.closeTo(400)]);
});

test("a single position is shown at street level", () => {
  expect(fitCamera([PARIS_CENTER], SIZE, PADDING).zoom).toBeCloseTo(STREET_ZOOM);
});
