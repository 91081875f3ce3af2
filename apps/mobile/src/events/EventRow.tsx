import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { SkeletonBlock, SkeletonGroup } from "@/components/Skeleton";
import { SpringPressable } from "@/components/SpringPressable";
import { useI18n } from "@/i18n/useI18n";
import { layout } from "@/theme/layout";
import { colors, spacing } from "@/theme/tokens";
import { useNowMs } from "@/time/useNowMs";
import { EventTypeLabel } from "./EventTypeLabel";
import { type EventSession, type FashionEvent, getLocalizedText, isSessionOngoing } from "./event";
import { formatDistrict, formatEntry, formatSessionStatus } from "./formatEvent";
import { openEventDetail } from "./navigation";
import { POSTER_ASPECT_RATIO, Poster } from "./Poster";

const POSTER_WIDTH = 76;
const SKELETON_ROW_KEYS = ["a", "b", "c", "d", "e"];

type Props = {
  event: FashionEvent;
  /** The session whose hours the row shows. */
  session: EventSession;
  /** A 44-point control for the top right corner. */
  accessory: ReactNode;
};

/** An event's summary, which opens its detail screen. */
export function EventRow({ event, session, accessory }: Props): ReactElement {
  const translator = useI18n();
  const nowMs = useNowMs();
  const isOngoing = isSessionOngoing(session, nowMs);
  const title = getLocalizedText(event.title, translator.language);
  const hours = formatSessionStatus(session, nowMs, translator);
  const details = `${formatEntry(event, translator)} · ${formatDistrict(event.postcode)}`;
  return (
    <View>
      <SpringPressable
        role="link"
        aria-label={[title, translator.t(`events.types.${event.type}`), hours, details].join(", ")}
        onPress={() => openEventDetail(event.id)}
        style={styles.row}
      >
        <Poster imagePath={event.posterThumbnailUrl} eventType={event.type} width={POSTER_WIDTH} />
        <View style={styles.summary}>
          <View style={styles.heading}>
            <EventTypeLabel eventType={event.type} />
            <AppText variant="headline" numberOfLines={2}>
              {title}
            </AppText>
          </View>
          <View style={styles.hours}>
            {isOngoing && <Icon name="ellipse" size={9} color={colors.ongoing} />}
            <AppText
              variant={isOngoing ? "captionStrong" : "caption"}
              color={isOngoing ? colors.ongoing : colors.textSecondary}
              style={layout.shrink}
            >
              {hours}
            </AppText>
          </View>
          <AppText variant="caption" color={colors.textMuted}>
            {details}
          </AppText>
        </View>
      </SpringPressable>
      <View style={styles.accessory}>{accessory}</View>
    </View>
  );
}

export function EventListSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.skeleton}>
      {SKELETON_ROW_KEYS.map((key) => (
        <View key={key} style={styles.row}>
          <SkeletonBlock width={POSTER_WIDTH} height={POSTER_WIDTH / POSTER_ASPECT_RATIO} />
          <View style={[styles.summary, styles.skeletonSummary]}>
            <SkeletonBlock width="35%" height={10} />
            <SkeletonBlock width="75%" height={16} />
            <SkeletonBlock width="55%" height={12} />
            <SkeletonBlock width="45%" height={12} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    gap: 14,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  summary: { flex: 1, gap: spacing.xs, paddingTop: 2 },
  heading: { gap: spacing.xs, paddingRight: spacing.xl },
  hours: { ...layout.row, gap: 6 },
  accessory: { position: "absolute", top: 0, right: spacing.xs },
  skeleton: { flex: 1, overflow: "hidden", paddingTop: spacing.sm },
  skeletonSummary: { gap: 10 },
});
