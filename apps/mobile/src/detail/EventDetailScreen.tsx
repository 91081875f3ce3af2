import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { getErrorStatus } from "@/api/errors";
import { BackButton, navigateBack } from "@/components/BackButton";
import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { QueryFallback, type RetryableQuery } from "@/components/QueryFallback";
import { Screen } from "@/components/Screen";
import { SkeletonBlock, SkeletonGroup } from "@/components/Skeleton";
import { StatusView } from "@/components/StatusView";
import { getLocalizedText } from "@/events/event";
import { getEventShareUrl } from "@/events/navigation";
import { useI18n } from "@/i18n/useI18n";
import { useServices } from "@/services/services";
import { layout } from "@/theme/layout";
import { applyOpacity, colors, radius, spacing } from "@/theme/tokens";
import { EventActions } from "./EventActions";
import { EventInformation } from "./EventInformation";
import { PosterHero } from "./PosterHero";
import { useEvent } from "./useEvent";

// A malformed id in a link gives 422.
const NOT_FOUND_STATUSES: (number | undefined)[] = [404, 422];

function EventFallback({ query }: { query: RetryableQuery }): ReactElement {
  const { t } = useI18n();
  if (NOT_FOUND_STATUSES.includes(getErrorStatus(query.error))) {
    return (
      <StatusView
        icon="help-outline"
        title={t("detail.notFound")}
        message={t("shell.notFoundMessage")}
      >
        <Button variant="primary" label={t("auth.keepBrowsing")} onPress={navigateBack} />
      </StatusView>
    );
  }
  const skeleton = (
    <SkeletonGroup style={styles.skeleton}>
      <View style={styles.skeletonPoster}>
        <SkeletonBlock width={184} height={230} borderRadius={radius.md} />
      </View>
      <SkeletonBlock width="75%" height={30} />
      <SkeletonBlock width="50%" height={16} />
      <SkeletonBlock height={40} />
      <SkeletonBlock height={40} />
    </SkeletonGroup>
  );
  return <QueryFallback query={query} skeleton={skeleton} />;
}

export function EventDetailScreen({ eventId }: { eventId: string }): ReactElement {
  const { t, language } = useI18n();
  const { shareSheet } = useServices();
  const insets = useSafeAreaInsets();
  const { event, ...query } = useEvent(eventId);

  return (
    <View style={layout.fill}>
      <View pointerEvents="box-none" style={[styles.topBar, { top: insets.top + spacing.md }]}>
        <BackButton />
        {event && (
          <IconButton
            icon="share-outline"
            label={t("detail.share")}
            onPress={() =>
              shareSheet.shareLink({
                title: getLocalizedText(event.title, language),
                url: getEventShareUrl(event.id),
              })
            }
          />
        )}
      </View>
      {event ? (
        <>
          <ScrollView>
            <PosterHero key={event.posterUrl} event={event} />
            <EventInformation event={event} />
          </ScrollView>
          <EventActions event={event} />
        </>
      ) : (
        <Screen>
          <EventFallback query={query} />
        </Screen>
      )}
      <LinearGradient
        colors={[applyOpacity(colors.background, 0.8), applyOpacity(colors.background, 0)]}
        style={[styles.statusBarScrim, { height: insets.top }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  topBar: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    zIndex: 1,
    flexDirection: "row",
    justifyContent: "space-between",
  },
  statusBarScrim: { position: "absolute", top: 0, width: "100%", pointerEvents: "none" },
  skeleton: { gap: spacing.md, padding: spacing.lg },
  skeletonPoster: { alignItems: "center", marginBottom: spacing.lg },
});
