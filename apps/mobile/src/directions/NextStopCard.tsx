import { type ReactElement, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { FLOATING_CARD_STYLE } from "@/components/floatingCard";
import { Icon } from "@/components/Icon";
import { SpringPressable } from "@/components/SpringPressable";
import { getLocalizedText } from "@/events/event";
import { Poster } from "@/events/Poster";
import { type Translator, useI18n } from "@/i18n/useI18n";
import { getPlannedRouteKind } from "@/itinerary/legs/buildLeg";
import { formatDuration } from "@/itinerary/legs/formatTravel";
import { useDay, useEntriesByDate } from "@/itinerary/plan/useDay";
import { useUserPosition } from "@/map/userPosition";
import { LineBadge } from "@/metro/LineBadge";
import { layout } from "@/theme/layout";
import { colors, radius, spacing } from "@/theme/tokens";
import { formatTime } from "@/time/format";
import { addCalendarDays, getParisDate } from "@/time/parisTime";
import { useNowMs } from "@/time/useNowMs";
import { DirectionsSheet } from "./DirectionsSheet";
import { findNextStop, type NextStop } from "./findNextStop";

function describeTrip({ stop, trip }: NextStop, nowMs: number, translator: Translator): string {
  const { t, language } = translator;
  if (!trip || trip.route.minutes === 0) return stop.event.address;
  const departure =
    trip.departureMs <= nowMs
      ? t("directions.leaveNow")
      : t("directions.leaveBy", { time: formatTime(trip.departureMs, language) });
  return `${departure} · ${formatDuration(trip.route.minutes)}`;
}

/** Today's next stop, when to leave and the first line to take. A press opens the directions. */
export function NextStopCard(): ReactElement {
  const translator = useI18n();
  const { t, language } = translator;
  const nowMs = useNowMs();
  const userPosition = useUserPosition();
  const entriesByDate = useEntriesByDate();
  const today = useDay(entriesByDate, getParisDate(nowMs));
  // Yesterday's plan can hold a visit after midnight.
  const yesterday = useDay(entriesByDate, addCalendarDays(today.date, -1));
  const nextStop = useMemo(
    () =>
      findNextStop(yesterday.stops, userPosition, nowMs) ??
      findNextStop(today.stops, userPosition, nowMs),
    [yesterday, today, userPosition, nowMs],
  );
  // The sheet keeps its stop when the clock moves the card on to the following one.
  const [openedStop, setOpenedStop] = useState<NextStop | null>(null);

  function renderCard(shownStop: NextStop): ReactElement {
    const { event, startMs } = shownStop.stop;
    const heading = t("directions.nextStop", { time: formatTime(startMs, language) });
    const title = getLocalizedText(event.title, language);
    const detail = describeTrip(shownStop, nowMs, translator);
    const route = shownStop.trip?.route;
    const line = route?.segments[0]?.line;
    const mode = line ? t("metro.line", { line }) : route && t("directions.onFoot");
    return (
      <SpringPressable
        aria-label={[heading, title, detail, mode].filter(Boolean).join(", ")}
        onPress={() => setOpenedStop(shownStop)}
        style={styles.card}
      >
        <Poster imagePath={event.posterThumbnailUrl} eventType={event.type} width={42} />
        <View style={layout.fill}>
          <AppText variant="overline" color={colors.accent} numberOfLines={1}>
            {heading}
          </AppText>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="caption" color={colors.textSecondary} numberOfLines={2}>
            {detail}
          </AppText>
        </View>
        {line ? (
          <LineBadge line={line} size={28} />
        ) : (
          <Icon name={route ? "walk" : "navigate-outline"} size={24} color={colors.walking} />
        )}
      </SpringPressable>
    );
  }

  return (
    <>
      {nextStop && renderCard(nextStop)}
      {openedStop && (
        <DirectionsSheet
          event={openedStop.stop.event}
          previousEvent={openedStop.previousStop?.event}
          availableMinutes={openedStop.availableMinutes}
          initialRouteKind={getPlannedRouteKind(openedStop.stop)}
          onClose={() => setOpenedStop(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    ...FLOATING_CARD_STYLE,
    ...layout.row,
    gap: 10,
    padding: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radius.md,
  },
});
