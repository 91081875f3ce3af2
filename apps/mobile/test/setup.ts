import "react-native-gesture-handler/jestSetup";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager } from "@tanstack/react-query";
import { setApiUrl, setCredentials } from "@/api/client";
import { queryClient } from "@/api/queryClient";
import { i18n } from "@/i18n/i18n";
import { useNowMs } from "@/time/useNowMs";
import { API_URL, apiMock } from "./apiMock";
import { NOW_MS } from "./eventFactory";
import { resetAllStores } from "./mocks/zustand";

jest.mock("zustand", () => require("./mocks/zustand"));
jest.mock("@gorhom/bottom-sheet", () => require("./mocks/bottomSheet"));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));
jest.mock("expo-crypto", () => require("node:crypto"));
jest.mock("expo-font", () => ({ loadAsync: async () => {}, isLoaded: () => true }));

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW_MS });
  resetAllStores();
  useNowMs.setState(NOW_MS);
  queryClient.clear();
  apiMock.reset();
  onlineManager.setOnline(true);
  setApiUrl(API_URL);
  setCredentials(null);
  await i18n.changeLanguage("en");
  await AsyncStorage.clear();
});
