import { getLocales } from "expo-localization";
import { AppState } from "react-native";
import { createPersistedStore } from "@/storage/createPersistedStore";
import { i18n } from "./i18n";
import { type Language, selectLanguage } from "./language";

/** `language` is null until the user chooses one in Profile. */
export const useLanguagePreferenceStore = createPersistedStore<{ language: Language | null }>(
  "languagePreference",
  { language: null },
);

function applyLanguage(): void {
  const language =
    useLanguagePreferenceStore.getState().language ??
    selectLanguage(getLocales().map((locale) => locale.languageCode));
  if (language !== i18n.language) void i18n.changeLanguage(language);
}

/** Keeps i18next on the chosen language, or else on the device's, which can change at any time. */
export function startLanguageSelection(): () => void {
  applyLanguage();
  const unsubscribeFromStore = useLanguagePreferenceStore.subscribe(applyLanguage);
  const appStateSubscription = AppState.addEventListener("change", applyLanguage);
  return () => {
    unsubscribeFromStore();
    appStateSubscription.remove();
  };
}
