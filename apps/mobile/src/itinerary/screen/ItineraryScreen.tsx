import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useUserId } from "@/auth/session";
import { useBookmarkedEvents } from "@/bookmarks/queries";
import { Button } from "@/components/Button";
import { QueryFallback } from "@/components/QueryFallback";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { SkeletonBlock, SkeletonGroup } from "@/components/Skeleton";
import { StatusView } from "@/components/StatusView";
import { useI18n } from "@/i18n/useI18n";
import { radius, spacing } from "@/theme/tokens";
import type { IsoDate } from "@/time/parisTime";
import { hasItinerary, useDay, useEntriesByDate } from "../plan/useDay";
import { DayItinerary } from "./DayItinerary";

function ItinerarySkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <SkeletonBlock height={180} borderRadius={radius.lg} />
      <SkeletonBlock width="60%" height={24} />
      <SkeletonBlock height={110} borderRadius={radius.md} />
      <SkeletonBlock width="45%" height={24} />
    </SkeletonGroup>
  );
}

export function ItineraryScreen({ date }: { date: IsoDate }): ReactElement {
  const { t } = useI18n();
  const isSignedIn = useUserId() !== undefined;
  const { events, ...query } = useBookmarkedEvents();
  const day = useDay(useEntriesByDate(), date);
  if (hasItinerary(day)) return <DayItinerary day={day} />;
  return (
    <Screen>
      <ScreenHeader title={t("itinerary.title")} />
      {isSignedIn && !events ? (
        <QueryFallback query={query} skeleton={<ItinerarySkeleton />} />
      ) : (
        <StatusView
          icon="git-commit-outline"
          title={t("itinerary.empty")}
          message={t("itinerary.emptyMessage")}
        >
          <Button
            variant="primary"
            label={t("itinerary.openCalendar")}
            onPress={() => router.dismissTo("/calendar")}
          />
        </StatusView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.lg, padding: spacing.lg } });
