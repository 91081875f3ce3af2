import Supercluster from "supercluster";
import type { FashionEvent } from "@/events/event";
import type { Position } from "@/geo/position";
import type { MapCamera } from "@/services/mapView";
import { getViewportBounds, type Size } from "./camera";

/** Mapbox's view annotations slow down beyond about 100 views. */
export const MAX_MARKER_COUNT = 100;

const CLUSTER_RADIUS = 46;
const MAX_CLUSTER_ZOOM = 17;
const VIEWPORT_MARGIN = 60;

/** Events whose pins would overlap, or a single event. */
export type EventCluster = {
  id: string;
  position: Position;
  events: FashionEvent[];
  /** The zoom at which the cluster splits, or null if it never does. */
  expansionZoom: number | null;
};

export type ClusterIndex = Supercluster<{ event: FashionEvent }, Record<never, never>>;

export function createClusterIndex(events: FashionEvent[]): ClusterIndex {
  const index: ClusterIndex = new Supercluster({
    radius: CLUSTER_RADIUS,
    minZoom: 8,
    maxZoom: MAX_CLUSTER_ZOOM,
  });
  return index.load(
    events.map((event) => ({
      type: "Feature",
      properties: { event },
      geometry: { type: "Point", coordinates: [event.lng, event.lat] },
    })),
  );
}

/** Returns the viewport's clusters, merged further if there would be over `MAX_MARKER_COUNT`. */
export function getVisibleClusters(
  index: ClusterIndex,
  camera: MapCamera,
  size: Size,
): EventCluster[] {
  const bounds = getViewportBounds(camera, size, VIEWPORT_MARGIN);
  let zoom = Math.min(Math.round(camera.zoom), MAX_CLUSTER_ZOOM);
  while (index.getClusters(bounds, zoom).length > MAX_MARKER_COUNT) zoom -= 1;

  return index.getClusters(bounds, zoom).map(({ properties, geometry }) => {
    const [lng = 0, lat = 0] = geometry.coordinates;
    const position = { lat, lng };
    if ("event" in properties) {
      return { id: properties.event.id, position, events: [properties.event], expansionZoom: null };
    }
    const events = index
      .getLeaves(properties.cluster_id, Infinity)
      .map((leaf) => leaf.properties.event);
    const expansionZoom = index.getClusterExpansionZoom(properties.cluster_id);
    return {
      id: `${events[0]?.id}+${events.length}`,
      position,
      events,
      expansionZoom: expansionZoom > MAX_CLUSTER_ZOOM ? null : expansionZoom,
    };
  });
}
