import { fireEvent, render, screen } from "@testing-library/react-native";
import { View } from "react-native";
import { MapboxMapView } from "./MapboxMapView";

const mockSetCamera = jest.fn();

jest.mock("@rnmapbox/maps", () => ({
  Camera: class extends require("react").Component {
    setCamera = mockSetCamera;
    render = () => null;
  },
  CircleLayer: "CircleLayer",
  LineLayer: "LineLayer",
  MapView: "MapView",
  MarkerView: "MarkerView",
  ShapeSource: "ShapeSource",
}));

const POSITION = { lat: 48.86, lng: 2.35 };
const COORDINATES = [2.35, 48.86];
const CAMERA = { center: POSITION, zoom: 12 };

test("a marker is shown at [lng, lat] even where it overlaps another", () => {
  const markers = [{ id: "pin", position: POSITION, element: <View /> }];

  render(<MapboxMapView camera={CAMERA} markers={markers} />);

  expect(screen.root.findByType("MarkerView").props).toMatchObject({
    coordinate: COORDINATES,
    allowOverlap: true,
  });
});

test("a line is drawn through its positions", () => {
  const lines = [{ id: "leg", positions: [POSITION, POSITION], color: "#FFBE00", isDotted: false }];

  render(<MapboxMapView camera={CAMERA} markers={[]} lines={lines} />);

  const { shape } = screen.root.findByType("ShapeSource").props;
  expect(shape).toEqual({ type: "LineString", coordinates: [COORDINATES, COORDINATES] });
});

test("a new camera object with the same values recenters the map", () => {
  render(<MapboxMapView camera={CAMERA} markers={[]} />);
  mockSetCamera.mockClear();

  screen.rerender(<MapboxMapView camera={{ ...CAMERA }} markers={[]} />);

  expect(mockSetCamera.mock.calls).toMatchObject([
    [{ centerCoordinate: COORDINATES, zoomLevel: 12 }],
  ]);
});

test("an idle map reports its camera", () => {
  const onCameraChange = jest.fn();
  render(<MapboxMapView camera={CAMERA} markers={[]} onCameraChange={onCameraChange} />);

  fireEvent(screen.root, "mapIdle", { properties: { center: COORDINATES, zoom: 14 } });

  expect(onCameraChange).toHaveBeenCalledWith({ center: POSITION, zoom: 14 });
});

test("a press reports its position", () => {
  const onPress = jest.fn();
  render(<MapboxMapView camera={CAMERA} markers={[]} onPress={onPress} />);

  screen.root.props.onPress({ geometry: { coordinates: COORDINATES } });

  expect(onPress).toHaveBeenCalledWith(POSITION);
});
