import { Camera, CircleLayer, LineLayer, MapView, MarkerView, ShapeSource } from "@rnmapbox/maps";
import { type ComponentRef, type ReactElement, useEffect, useRef, useState } from "react";
import type { Position } from "@/geo/position";
import { useI18n } from "@/i18n/useI18n";
import type { MapLine, MapViewProps } from "@/services/mapView";
import { layout } from "@/theme/layout";
import { colors, spacing } from "@/theme/tokens";

const STYLE_URL = "mapbox://styles/mapbox/dark-v11";
const CAMERA_ANIMATION_MS = 450;
const MIN_ZOOM = 9;
const LOGO_WIDTH = 92;

function toCoordinates({ lat, lng }: Position): [number, number] {
  return [lng, lat];
}

function toPosition([lng = 0, lat = 0]: number[]): Position {
  return { lat, lng };
}

function RouteLine({ line }: { line: MapLine }): ReactElement {
  return (
    <ShapeSource
      id={`${line.id}-source`}
      shape={{ type: "LineString", coordinates: line.positions.map(toCoordinates) }}
    >
      <LineLayer
        id={`${line.id}-layer`}
        style={{
          lineColor: line.color,
          lineWidth: 5,
          lineCap: "round",
          lineJoin: "round",
          lineDasharray: line.isDotted ? [0, 2] : [1, 0],
        }}
      />
    </ShapeSource>
  );
}

function UserPositionDot({ position }: { position: Position }): ReactElement {
  return (
    <ShapeSource id="user-position" shape={{ type: "Point", coordinates: toCoordinates(position) }}>
      <CircleLayer
        id="user-position-halo"
        style={{ circleRadius: 18, circleColor: colors.walking, circleOpacity: 0.2 }}
      />
      <CircleLayer
        id="user-position-dot"
        style={{
          circleRadius: 6,
          circleColor: colors.walking,
          circleStrokeWidth: 2.5,
          circleStrokeColor: colors.text,
        }}
      />
    </ShapeSource>
  );
}

export function MapboxMapView({
  camera,
  markers,
  lines = [],
  userPosition,
  bottomInset = 0,
  onPress,
  onCameraChange,
  onLoad,
  onLoadError,
}: MapViewProps): ReactElement {
  const { language } = useI18n();
  const cameraRef = useRef<ComponentRef<typeof Camera>>(null);
  const [initialCamera] = useState(camera);
  const ornamentBottom = bottomInset + spacing.sm;

  useEffect(() => {
    cameraRef.current?.setCamera({
      centerCoordinate: toCoordinates(camera.center),
      zoomLevel: camera.zoom,
      animationDuration: CAMERA_ANIMATION_MS,
    });
  }, [camera]);

  return (
    <MapView
      style={layout.fill}
      styleURL={STYLE_URL}
      projection="mercator"
      localizeLabels={{ locale: language }}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ left: spacing.sm, bottom: ornamentBottom }}
      attributionPosition={{ left: LOGO_WIDTH, bottom: ornamentBottom }}
      onPress={({ geometry }) => onPress?.(toPosition(geometry.coordinates))}
      onMapIdle={({ properties }) =>
        onCameraChange?.({ center: toPosition(properties.center), zoom: properties.zoom })
      }
      onDidFinishLoadingMap={onLoad}
      onMapLoadingError={onLoadError}
    >
      <Camera
        ref={cameraRef}
        minZoomLevel={MIN_ZOOM}
        defaultSettings={{
          centerCoordinate: toCoordinates(initialCamera.center),
          zoomLevel: initialCamera.zoom,
        }}
      />
      {lines.map((line) => (
        <RouteLine key={line.id} line={line} />
      ))}
      {userPosition && <UserPositionDot position={userPosition} />}
      {markers.map(({ id, position, element, isSelected }) => (
        <MarkerView
          key={id}
          coordinate={toCoordinates(position)}
          isSelected={isSelected}
          allowOverlap
        >
          {element}
        </MarkerView>
      ))}
    </MapView>
  );
}
