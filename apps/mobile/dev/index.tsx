import "@expo/metro-runtime";
import "./browserShims";
import { createSocketNotifier } from "@/adapters/createSocketNotifier";
import { registerApp } from "@/registerApp";
import { createFakeNotifier } from "./createFakeNotifier";
import { FakeDateTimePicker } from "./FakeDateTimePicker";
import { FakePosterViewer } from "./FakePosterViewer";
import { fakeImagePicker, fakeShareSheet, fakeTokenStore } from "./fakeDeviceServices";
import { FakeMapView } from "./map/FakeMapView";

// End-to-end tests store the address of their own server under this key.
const apiUrl = localStorage.getItem("dev:apiUrl") ?? "http://localhost:8000";

const notifier = createFakeNotifier(createSocketNotifier(apiUrl));
// Call `emitTestMessage("Hello")` in the browser's console to show a message in the app.
Object.assign(globalThis, { emitTestMessage: notifier.emitTestMessage });

registerApp({
  apiUrl,
  MapView: FakeMapView,
  PosterViewer: FakePosterViewer,
  DateTimePicker: FakeDateTimePicker,
  tokenStore: fakeTokenStore,
  crashReporter: { reportError: (error) => console.error("Crash report:", error) },
  notifier,
  shareSheet: fakeShareSheet,
  imagePicker: fakeImagePicker,
});
