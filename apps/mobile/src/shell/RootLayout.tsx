import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { DarkTheme, Stack, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { View } from "react-native";
import { SignInSheet } from "@/auth/SignInSheet";
import { useAccountSync } from "@/auth/useAccountSync";
import { useBookmarkSync } from "@/bookmarks/useBookmarkSync";
import { ToastHost } from "@/components/ToastHost";
import { useOpenSheetCount } from "@/components/useOpenSheetCount";
import { usePlanSync } from "@/itinerary/plan/usePlanSync";
import { usePositionTracking } from "@/map/userPosition";
import { useChangeDetection } from "@/notices/useChangeDetection";
import { OptInSheet } from "@/optins/OptInSheet";
import { layout } from "@/theme/layout";
import { colors } from "@/theme/tokens";
import { useCatalogSync } from "./useCatalogSync";

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, card: colors.background },
};

/** A separate component, so that its subscriptions do not re-render the navigator. */
function BackgroundSync(): null {
  useCatalogSync();
  useAccountSync();
  useBookmarkSync();
  useChangeDetection();
  usePlanSync();
  usePositionTracking();
  return null;
}

export function RootLayout(): ReactElement {
  const isSheetOpen = useOpenSheetCount((count) => count > 0);
  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <StatusBar style="light" />
      <BackgroundSync />
      <BottomSheetModalProvider>
        <View aria-hidden={isSheetOpen} collapsable={false} style={layout.fill}>
          <Stack screenOptions={{ headerShown: false }} />
        </View>
        <SignInSheet />
        <OptInSheet />
      </BottomSheetModalProvider>
      <ToastHost />
    </ThemeProvider>
  );
}
