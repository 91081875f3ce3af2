import { type ReactElement, useDeferredValue, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { NextStopCard } from "@/directions/NextStopCard";
import type { Listing } from "@/filters/rankEvents";
import { useI18n } from "@/i18n/useI18n";
import { EventMap } from "@/map/EventMap";
import { useMapLoadState } from "@/map/useMapLoadState";
import { spacing } from "@/theme/tokens";
import { EmptyMapCard, MapStatusCard } from "./MapStatusCard";
import { PinCard } from "./PinCard";

type Props = {
  listings: Listing[];
  /** A hidden map keeps its camera and tiles, and renders no pins or cards. */
  isVisible: boolean;
  topInset: number;
  onShowList: () => void;
};

export function MapResults({ listings, isVisible, topInset, onShowList }: Props): ReactElement {
  const { t } = useI18n();
  const { hasFailed, onLoad, onLoadError } = useMapLoadState();
  const [selectedEventIds, setSelectedEventIds] = useState<string[]>([]);
  const [cardHeight, setCardHeight] = useState(0);
  // Clustering follows the search text at low priority, so that typing never waits for it.
  const deferredListings = useDeferredValue(listings);
  const events = useMemo(
    () => (isVisible ? deferredListings.map(({ event }) => event) : []),
    [deferredListings, isVisible],
  );
  const selectedListings = listings.filter(({ event }) => selectedEventIds.includes(event.id));

  function renderStatusCard(): ReactElement {
    if (listings.length === 0) return <EmptyMapCard />;
    if (!hasFailed) return <NextStopCard />;
    return (
      <MapStatusCard
        title={t("map.loadFailed")}
        message={t("discover.listFallback")}
        action={{ label: t("discover.showList"), onPress: onShowList }}
      />
    );
  }

  return (
    <View aria-hidden={!isVisible} collapsable={false} style={StyleSheet.absoluteFill}>
      <EventMap
        events={events}
        selectedEventIds={selectedEventIds}
        insets={{ top: topInset, bottom: cardHeight + spacing.md }}
        onSelect={setSelectedEventIds}
        onLoad={onLoad}
        onLoadError={onLoadError}
      />
      {isVisible && selectedListings.length > 0 && (
        <PinCard
          listings={selectedListings}
          onHeightChange={setCardHeight}
          onClose={() => setSelectedEventIds([])}
        />
      )}
      {isVisible && selectedListings.length === 0 && (
        <View
          style={styles.statusCard}
          onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}
        >
          {renderStatusCard()}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  statusCard: { position: "absolute", left: spacing.md, right: spacing.md, bottom: spacing.md },
});
