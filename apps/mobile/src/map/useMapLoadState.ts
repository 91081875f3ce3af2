import { useEffect, useState } from "react";

// Mapbox reports no load error on Android, so a map that stays silent counts as failed.
const LOAD_TIMEOUT_MS = 10_000;

type MapLoadState = { hasFailed: boolean; onLoad: () => void; onLoadError: () => void };

/** A load outranks an error, because on iOS one missing tile reports an error beside a good load. */
export function useMapLoadState(): MapLoadState {
  const [isLoaded, setIsLoaded] = useState(false);
  const [hasError, setHasError] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasError(true), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  return {
    hasFailed: hasError && !isLoaded,
    onLoad: () => setIsLoaded(true),
    onLoadError: () => setHasError(true),
  };
}
