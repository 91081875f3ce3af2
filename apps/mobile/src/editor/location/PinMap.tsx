import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { InlineAlert } from "@/components/InlineAlert";
import type { Position } from "@/geo/position";
import { useI18n } from "@/i18n/useI18n";
import { useMapLoadState } from "@/map/useMapLoadState";
import type { MapCamera } from "@/services/mapView";
import { useServices } from "@/services/services";
import { colors, radius } from "@/theme/tokens";

type Props = {
  camera: MapCamera;
  position: Position | null;
  height: number;
  /** Without `onPress` the map ignores touches, so a drag over it scrolls the form. */
  onPress?: (position: Position) => void;
};

export function PinMap({ camera, position, height, onPress }: Props): ReactElement {
  const { t } = useI18n();
  const { MapView } = useServices();
  const { hasFailed, onLoad, onLoadError } = useMapLoadState();
  const markers = position ? [{ id: "pin", position, element: <View style={styles.pin} /> }] : [];
  return (
    <>
      <View pointerEvents={onPress ? "auto" : "none"} style={[styles.frame, { height }]}>
        <MapView
          camera={camera}
          markers={markers}
          onPress={onPress}
          onLoad={onLoad}
          onLoadError={onLoadError}
        />
      </View>
      {hasFailed && <InlineAlert severity="warning" message={t("map.loadFailed")} />}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: "hidden",
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
  pin: {
    width: 22,
    height: 22,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.text,
    backgroundColor: colors.accent,
  },
});
