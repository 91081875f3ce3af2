import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { type ReactElement, useEffect, useMemo, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "@/components/AppText";
import { BackButton } from "@/components/BackButton";
import { IconButton } from "@/components/IconButton";
import { InlineAlert } from "@/components/InlineAlert";
import { OfflineBanner } from "@/components/OfflineBanner";
import { ParisTimeNote } from "@/components/ParisTimeNote";
import { SHEET_APPEARANCE } from "@/components/sheetAppearance";
import { useI18n } from "@/i18n/useI18n";
import { useMapLoadState } from "@/map/useMapLoadState";
import { layout } from "@/theme/layout";
import { colors, MIN_TOUCH_SIZE, spacing } from "@/theme/tokens";
import { capitalizeText, formatDate } from "@/time/format";
import { parseParisDateTime } from "@/time/parisTime";
import { buildLeg, type RouteKind } from "../legs/buildLeg";
import { formatDuration } from "../legs/formatTravel";
import { listUnfittedEvents } from "../plan/fittedPlan";
import type { Day } from "../plan/useDay";
import { ItineraryMap } from "./ItineraryMap";
import { StepList } from "./StepList";

const COLLAPSED_HEIGHT_RATIO = 0.6;

/** The day's route on a map, under a sheet that lists its steps. */
export function DayItinerary({ day }: { day: Day }): ReactElement {
  const { t, language } = useI18n();
  const insets = useSafeAreaInsets();
  const collapsedHeight = Math.round(useWindowDimensions().height * COLLAPSED_HEIGHT_RATIO);
  const snapPoints = useMemo(() => [collapsedHeight, "100%"], [collapsedHeight]);
  const { hasFailed, onLoad, onLoadError } = useMapLoadState();
  const [selectedKinds, setSelectedKinds] = useState<Record<string, RouteKind>>({});
  const [isExpanded, setIsExpanded] = useState(false);
  useEffect(() => setIsExpanded(hasFailed), [hasFailed]);
  const { stops } = day;
  const legs = useMemo(
    () =>
      stops.flatMap((stop, index) => {
        const nextStop = stops[index + 1];
        return nextStop ? [buildLeg(stop, nextStop, selectedKinds)] : [];
      }),
    [stops, selectedKinds],
  );
  const duration = formatDuration(legs.reduce((total, leg) => total + leg.minutes, 0));
  const unfittedCount = day.plan ? listUnfittedEvents(day.plan).length : 0;
  const topInset = insets.top + MIN_TOUCH_SIZE + 2 * spacing.md;

  return (
    <View style={styles.screen}>
      <ItineraryMap
        stops={stops}
        legs={legs}
        topInset={topInset}
        bottomInset={collapsedHeight}
        onLoad={onLoad}
        onLoadError={onLoadError}
      />
      <View pointerEvents="box-none" style={[styles.topBar, { marginTop: insets.top }]}>
        <BackButton />
        <OfflineBanner style={layout.shrink} />
      </View>
      <BottomSheet
        {...SHEET_APPEARANCE}
        index={isExpanded ? 1 : 0}
        onChange={(index) => setIsExpanded(index === 1)}
        snapPoints={snapPoints}
        topInset={topInset}
        enableDynamicSizing={false}
        animateOnMount={false}
      >
        <View style={styles.header}>
          <View style={layout.fill}>
            <AppText variant="title">
              {capitalizeText(formatDate(day.date, "long", language))}
            </AppText>
            <AppText variant="caption" color={colors.textMuted}>
              {t("itinerary.summary", { count: stops.length, duration })}
            </AppText>
            <ParisTimeNote timeMs={parseParisDateTime(day.date, "12:00")} />
          </View>
          <IconButton
            icon={isExpanded ? "chevron-down" : "chevron-up"}
            label={t(isExpanded ? "itinerary.collapse" : "itinerary.expand")}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </View>
        <BottomSheetScrollView>
          <View style={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}>
            {hasFailed && <InlineAlert severity="info" message={t("itinerary.mapFailed")} />}
            {unfittedCount > 0 && (
              <InlineAlert severity="info" message={t("plan.unfitted", { count: unfittedCount })} />
            )}
            <StepList
              day={day}
              legs={legs}
              onSelectRoute={(legId, kind) => setSelectedKinds({ ...selectedKinds, [legId]: kind })}
            />
            <AppText variant="caption" color={colors.textMuted}>
              {t("itinerary.estimates")}
            </AppText>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden" },
  topBar: {
    ...layout.row,
    justifyContent: "space-between",
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  header: { ...layout.row, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
