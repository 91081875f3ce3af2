import { LinearGradient } from "expo-linear-gradient";
import { useIsFocused } from "expo-router";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAnnouncement } from "@/components/useAnnouncement";
import { useBackHandler } from "@/components/useBackHandler";
import { useFilterStore, useHasActiveFilters } from "@/filters/filterStore";
import { useListings } from "@/filters/useListings";
import { useI18n } from "@/i18n/useI18n";
import { layout } from "@/theme/layout";
import { applyOpacity, colors, spacing } from "@/theme/tokens";
import { DiscoverHeader } from "./DiscoverHeader";
import { EndedEventsStatus } from "./EndedEventsStatus";
import { ListResults } from "./ListResults";
import { MapResults } from "./MapResults";

const SCRIM_COLORS = [
  colors.background,
  applyOpacity(colors.background, 0.8),
  applyOpacity(colors.background, 0),
] as const;

/** The home tab: one set of results, shown as a map or as a list. */
export function DiscoverScreen(): ReactElement {
  const { t } = useI18n();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [isListVisible, setIsListVisible] = useState(false);
  const [headerHeight, setHeaderHeight] = useState(0);
  const { listings, endedEventsQuery } = useListings(useFilterStore());
  const resultCount = t("discover.eventCount", { count: listings.length });
  useAnnouncement(useHasActiveFilters() && isFocused ? resultCount : undefined);
  useBackHandler(() => setIsListVisible(false), isListVisible && isFocused);

  return (
    <View style={layout.fill}>
      <View
        pointerEvents="box-none"
        style={[
          styles.header,
          isListVisible && styles.opaque,
          { paddingTop: insets.top + spacing.md },
        ]}
        onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
      >
        <LinearGradient colors={SCRIM_COLORS} style={styles.scrim} />
        <DiscoverHeader
          isListVisible={isListVisible}
          onToggleView={() => setIsListVisible(!isListVisible)}
        />
        {endedEventsQuery && <EndedEventsStatus query={endedEventsQuery} />}
      </View>
      <MapResults
        listings={listings}
        isVisible={!isListVisible}
        topInset={headerHeight}
        onShowList={() => setIsListVisible(true)}
      />
      {isListVisible && (
        <View style={[layout.fill, styles.opaque]}>
          <ListResults listings={listings} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { zIndex: 1, gap: 6, paddingBottom: spacing.xs },
  scrim: { position: "absolute", inset: 0, pointerEvents: "none" },
  opaque: { backgroundColor: colors.background },
});
