import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  type LocationObject,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from "expo-location";
import { useEffect } from "react";
import { AppState } from "react-native";
import { create } from "zustand";
import { isInParisArea, type Position } from "@/geo/position";

const UPDATE_DISTANCE_METERS = 25;

const useLocationStore = create<{ hasPermission: boolean; position: Position | null }>(() => ({
  hasPermission: false,
  position: null,
}));

export type PositionResult = Position | "denied" | "unavailable" | "outsideParis";

/** The user's position, or null without permission or outside the Paris area. */
export function useUserPosition(): Position | null {
  return useLocationStore((state) => (state.hasPermission ? state.position : null));
}

function storeLocation({ coords }: LocationObject): void {
  const position = { lat: coords.latitude, lng: coords.longitude };
  useLocationStore.setState({ position: isInParisArea(position) ? position : null });
}

/** Asks for the location permission if necessary. Call it only in response to a press. */
export async function requestUserPosition(): Promise<PositionResult> {
  try {
    const { granted } = await requestForegroundPermissionsAsync();
    useLocationStore.setState({ hasPermission: granted });
    if (!granted) return "denied";
    storeLocation(await getCurrentPositionAsync({ accuracy: Accuracy.Balanced }));
    return useLocationStore.getState().position ?? "outsideParis";
  } catch {
    return "unavailable";
  }
}

async function readPermission(): Promise<void> {
  const { granted } = await getForegroundPermissionsAsync();
  useLocationStore.setState({ hasPermission: granted });
}

/** Follows the user's position while the permission is granted. It never prompts. */
export function usePositionTracking(): void {
  const hasPermission = useLocationStore((state) => state.hasPermission);

  useEffect(() => {
    void readPermission();
    const subscription = AppState.addEventListener("change", readPermission);
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!hasPermission) return;
    const options = {
      accuracy: Accuracy.Balanced,
      distanceInterval: UPDATE_DISTANCE_METERS,
      mayShowUserSettingsDialog: false,
    };
    // The promise rejects when location services are off, which only hides the position.
    const watcher = watchPositionAsync(options, storeLocation).catch(() => null);
    return () => void watcher.then((subscription) => subscription?.remove());
  }, [hasPermission]);
}
