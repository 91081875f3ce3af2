import { type ReactElement, useMemo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { fitCamera } from "@/map/camera";
import { useUserPosition } from "@/map/userPosition";
import type { MapMarker, MapViewProps } from "@/services/mapView";
import { useServices } from "@/services/services";
import { spacing } from "@/theme/tokens";
import type { Leg } from "../legs/buildLeg";
import type { DayEntry } from "../plan/dayEntries";
import { buildRouteLines } from "./routeLines";
import { StopBadge } from "./StopBadge";

const FIT_MARGIN = 40;

type Props = Pick<MapViewProps, "onLoad" | "onLoadError"> & {
  stops: DayEntry[];
  legs: Leg[];
  /** Points at each edge that other views cover. */
  topInset: number;
  bottomInset: number;
};

/** Stops at the same position share a marker that lists their numbers. */
function buildMarkers(stops: DayEntry[]): MapMarker[] {
  const markersById = new Map<string, MapMarker & { label: string }>();
  for (const [index, { event }] of stops.entries()) {
    const id = `${event.lat},${event.lng}`;
    const label = [markersById.get(id)?.label, index + 1].filter(Boolean).join("·");
    markersById.set(id, { id, label, position: event, element: <StopBadge label={label} /> });
  }
  return [...markersById.values()];
}

export function ItineraryMap(props: Props): ReactElement {
  const { stops, legs, topInset, bottomInset, onLoad, onLoadError } = props;
  const { MapView } = useServices();
  const { width, height } = useWindowDimensions();
  const userPosition = useUserPosition();
  const lines = useMemo(() => legs.flatMap(buildRouteLines), [legs]);
  const camera = useMemo(
    () =>
      fitCamera(
        lines.flatMap(({ positions }) => positions),
        { width, height },
        { top: topInset + spacing.sm, bottom: bottomInset + FIT_MARGIN, horizontal: FIT_MARGIN },
      ),
    [lines, width, height, topInset, bottomInset],
  );
  return (
    <View style={StyleSheet.absoluteFill}>
      <MapView
        camera={camera}
        markers={buildMarkers(stops)}
        lines={lines}
        userPosition={userPosition}
        bottomInset={bottomInset}
        onLoad={onLoad}
        onLoadError={onLoadError}
      />
    </View>
  );
}
