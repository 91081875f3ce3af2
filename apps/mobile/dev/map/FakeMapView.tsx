import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Circle, G, Path } from "react-native-svg";
import { type Point, projectPosition, unprojectPoint } from "@/geo/mercator";
import type { Position } from "@/geo/position";
import type { MapCamera, MapViewProps } from "@/services/mapView";
import { colors } from "@/theme/tokens";
import { BasemapLabels, BasemapShapes, CANVAS_ZOOM, toCanvasPoint, toPathData } from "./Basemap";

const MIN_ZOOM = 9.5;
const MAX_ZOOM = 18;
const IDLE_DELAY_MS = 80;
const WHEEL_PIXELS_PER_ZOOM_LEVEL = 250;

function panCamera({ center, zoom }: MapCamera, offset: Point): MapCamera {
  const { x, y } = projectPosition(center, zoom);
  return { center: unprojectPoint({ x: x + offset.x, y: y + offset.y }, zoom), zoom };
}

function zoomCamera({ center, zoom }: MapCamera, zoomChange: number): MapCamera {
  return { center, zoom: Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom + zoomChange)) };
}

/** A sketch of Paris that needs no tiles. Drag to pan; pinch or scroll to zoom. */
export function FakeMapView(props: MapViewProps): ReactElement {
  const { markers, lines = [], userPosition, onPress } = props;
  const [camera, setCamera] = useState(props.camera);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const reportLoad = useEffectEvent(() => props.onLoad?.());
  const reportCamera = useEffectEvent((idle: MapCamera) => props.onCameraChange?.(idle));

  useEffect(() => reportLoad(), []);
  useEffect(() => setCamera(props.camera), [props.camera]);
  useEffect(() => {
    const timer = setTimeout(() => reportCamera(camera), IDLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [camera]);

  const scale = 2 ** (camera.zoom - CANVAS_ZOOM);
  const center = toCanvasPoint(camera.center);
  const origin = { x: width / 2 - center.x * scale, y: height / 2 - center.y * scale };

  function toScreenPoint(position: Position): Point {
    const { x, y } = toCanvasPoint(position);
    return { x: origin.x + x * scale, y: origin.y + y * scale };
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .onChange(({ changeX, changeY }) =>
      setCamera((current) => panCamera(current, { x: -changeX, y: -changeY })),
    );
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) =>
      setCamera((current) => zoomCamera(current, Math.log2(scaleChange))),
    );
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x, y }) =>
      onPress?.(panCamera(camera, { x: x - width / 2, y: y - height / 2 }).center),
    );
  const userPoint = userPosition && toScreenPoint(userPosition);

  return (
    <View testID="map" style={styles.map} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <div
            onWheel={({ deltaY }) =>
              setCamera((current) => zoomCamera(current, -deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL))
            }
          >
            <Svg width={width} height={height}>
              <G transform={`translate(${origin.x} ${origin.y}) scale(${scale})`}>
                <BasemapShapes />
                <BasemapLabels scale={scale} />
                {lines.map(({ id, positions, color, isDotted }) => (
                  <Path
                    key={id}
                    d={toPathData(positions)}
                    fill="none"
                    stroke={color}
                    strokeWidth={isDotted ? 4 : 5}
                    strokeDasharray={isDotted ? "0.1 8" : undefined}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                    vectorEffect="non-scaling-stroke"
                  />
                ))}
              </G>
              {userPoint && (
                <G testID="user-position" transform={`translate(${userPoint.x} ${userPoint.y})`}>
                  <Circle r={18} fill={colors.walking} opacity={0.2} />
                  <Circle r={7} fill={colors.walking} stroke={colors.text} strokeWidth={2.5} />
                </G>
              )}
            </Svg>
          </div>
        </View>
      </GestureDetector>
      {markers.map(({ id, position, element, isSelected }) => {
        const { x, y } = toScreenPoint(position);
        return (
          <View key={id} style={[styles.marker, { left: x, top: y, zIndex: isSelected ? 1 : 0 }]}>
            {element}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: "hidden", backgroundColor: "#141316" },
  marker: {
    position: "absolute",
    width: 0,
    height: 0,
    alignItems: "center",
    justifyContent: "center",
  },
});
