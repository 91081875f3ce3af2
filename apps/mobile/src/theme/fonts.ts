import Ionicons from "@expo/vector-icons/Ionicons";
import { IBMPlexSans_400Regular } from "@expo-google-fonts/ibm-plex-sans/400Regular";
import { IBMPlexSans_600SemiBold } from "@expo-google-fonts/ibm-plex-sans/600SemiBold";
import { Syne_700Bold } from "@expo-google-fonts/syne/700Bold";
import { loadAsync } from "expo-font";
import { fontFamilies } from "./tokens";

/** Loads the font files that are bundled with the app. */
export function loadFonts(): Promise<void> {
  return loadAsync({
    [fontFamilies.title]: Syne_700Bold,
    [fontFamilies.regular]: IBMPlexSans_400Regular,
    [fontFamilies.semibold]: IBMPlexSans_600SemiBold,
    ...Ionicons.font,
  });
}
