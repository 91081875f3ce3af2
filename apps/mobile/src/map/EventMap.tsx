import { type ReactElement, useEffect, useEffectEvent, useMemo, useState } from "react";
import { Keyboard, StyleSheet, useWindowDimensions, View } from "react-native";
import { IconButton } from "@/components/IconButton";
import type { FashionEvent } from "@/events/event";
import { useI18n } from "@/i18n/useI18n";
import type { MapMarker, MapViewProps } from "@/services/mapView";
import { useServices } from "@/services/services";
import { colors, spacing } from "@/theme/tokens";
import { fitCamera, PARIS_CAMERA, type Size, STREET_ZOOM } from "./camera";
import { createClusterIndex, type EventCluster, getVisibleClusters } from "./clusters";
import { Pin } from "./Pin";
import { usePositionRequest } from "./usePositionRequest";
import { useUserPosition } from "./userPosition";

const FIT_MARGIN = 56;

type Props = Pick<MapViewProps, "onLoad" | "onLoadError"> & {
  events: FashionEvent[];
  selectedEventIds: string[];
  /** Points at each edge that other views cover. */
  insets: { top: number; bottom: number };
  onSelect: (eventIds: string[]) => void;
};

export function EventMap({
  events,
  selectedEventIds,
  insets,
  onSelect,
  onLoad,
  onLoadError,
}: Props): ReactElement {
  const { t } = useI18n();
  const { MapView } = useServices();
  const [size, setSize] = useState<Size>(useWindowDimensions());
  const [targetCamera, setTargetCamera] = useState(PARIS_CAMERA);
  const [visibleCamera, setVisibleCamera] = useState(PARIS_CAMERA);
  const userPosition = useUserPosition();
  const positionRequest = usePositionRequest((center) =>
    setTargetCamera({ center, zoom: STREET_ZOOM }),
  );

  const index = useMemo(() => createClusterIndex(events), [events]);
  const clusters = useMemo(
    () => getVisibleClusters(index, visibleCamera, size),
    [index, visibleCamera, size],
  );
  const padding = {
    top: insets.top + FIT_MARGIN,
    bottom: insets.bottom + FIT_MARGIN,
    horizontal: FIT_MARGIN,
  };

  const revealOffscreenResults = useEffectEvent((resultCount: number) => {
    if (resultCount > 0 && clusters.length === 0) setTargetCamera(fitCamera(events, size, padding));
  });
  useEffect(() => revealOffscreenResults(events.length), [events.length]);

  function handleClusterPress({ events: members, position, expansionZoom }: EventCluster): void {
    Keyboard.dismiss();
    if (expansionZoom === null) {
      onSelect(members.map((event) => event.id));
      return;
    }
    const fittedCamera = fitCamera(members, size, padding);
    const minZoom = Math.max(expansionZoom, visibleCamera.zoom + 1);
    setTargetCamera(
      fittedCamera.zoom >= minZoom ? fittedCamera : { center: position, zoom: minZoom },
    );
  }

  function buildMarker(cluster: EventCluster): MapMarker {
    const isSelected = cluster.events.some((event) => selectedEventIds.includes(event.id));
    const element = (
      <Pin
        events={cluster.events}
        isSelected={isSelected}
        onPress={() => handleClusterPress(cluster)}
      />
    );
    return { id: cluster.id, position: cluster.position, isSelected, element };
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setSize(nativeEvent.layout)}
    >
      <MapView
        camera={targetCamera}
        markers={clusters.map(buildMarker)}
        userPosition={userPosition}
        bottomInset={insets.bottom}
        onPress={() => {
          Keyboard.dismiss();
          onSelect([]);
        }}
        onCameraChange={setVisibleCamera}
        onLoad={onLoad}
        onLoadError={onLoadError}
      />
      <IconButton
        icon={userPosition ? "navigate" : "navigate-outline"}
        color={userPosition ? colors.walking : colors.text}
        label={t("map.showPosition")}
        disabled={positionRequest.isPending}
        onPress={positionRequest.mutate}
        style={[styles.positionButton, { bottom: insets.bottom + spacing.md }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ positionButton: { position: "absolute", right: spacing.lg } });
