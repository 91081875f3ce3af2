import { setAccessToken, setTelemetryEnabled } from "@rnmapbox/maps";
import Constants from "expo-constants";
import { createCrashlyticsReporter } from "@/adapters/createCrashlyticsReporter";
import { createSocketNotifier } from "@/adapters/createSocketNotifier";
import { ImageViewingPosterViewer } from "@/adapters/ImageViewingPosterViewer";
import { MapboxMapView } from "@/adapters/MapboxMapView";
import { NativeDateTimePicker } from "@/adapters/NativeDateTimePicker";
import { secureTokenStore } from "@/adapters/secureTokenStore";
import { systemImagePicker } from "@/adapters/systemImagePicker";
import { systemShareSheet } from "@/adapters/systemShareSheet";
import { registerApp } from "@/registerApp";

const { apiUrl, mapboxAccessToken, hasFirebase } = Constants.expoConfig?.extra ?? {};
if (!apiUrl || !mapboxAccessToken) {
  throw new Error("API_URL and MAPBOX_ACCESS_TOKEN must be set when the app is built");
}

// Mapbox's telemetry would send the user's position to Mapbox.
void setAccessToken(mapboxAccessToken).then(() => setTelemetryEnabled(false));

registerApp({
  apiUrl,
  MapView: MapboxMapView,
  PosterViewer: ImageViewingPosterViewer,
  DateTimePicker: NativeDateTimePicker,
  tokenStore: secureTokenStore,
  crashReporter: createCrashlyticsReporter(hasFirebase),
  notifier: createSocketNotifier(apiUrl),
  shareSheet: systemShareSheet,
  imagePicker: systemImagePicker,
});
