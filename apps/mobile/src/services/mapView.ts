import type { ReactElement } from "react";
import type { Position } from "@/geo/position";

/** `zoom` uses Mapbox's scale: the world is 512 × 2^zoom points wide. */
export type MapCamera = { center: Position; zoom: number };

/** `element` is centered on `position` and handles its own presses. A selected one is on top. */
export type MapMarker = {
  id: string;
  position: Position;
  element: ReactElement;
  isSelected?: boolean;
};

export type MapLine = { id: string; positions: Position[]; color: string; isDotted: boolean };

export type MapViewProps = {
  /** The map animates to `camera` whenever it receives a different object. */
  camera: MapCamera;
  markers: MapMarker[];
  lines?: MapLine[];
  userPosition?: Position | null;
  /** Points at the bottom edge that other views cover; the attribution stays above them. */
  bottomInset?: number;
  onPress?: (position: Position) => void;
  /** Called when the viewport comes to rest. */
  onCameraChange?: (camera: MapCamera) => void;
  onLoad?: () => void;
  onLoadError?: () => void;
};
