import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { SpringPressable } from "@/components/SpringPressable";
import { type FashionEvent, getLocalizedText, isEventOngoing } from "@/events/event";
import { EVENT_TYPE_ICONS } from "@/events/eventTypes";
import { useI18n } from "@/i18n/useI18n";
import { colors, eventTypeColors, MIN_TOUCH_SIZE, radius } from "@/theme/tokens";
import { useNowMs } from "@/time/useNowMs";
import { Pulse } from "./Pulse";

type Props = { events: FashionEvent[]; isSelected: boolean; onPress: () => void };

/** One event's pin in its type's color, or the count of several. It pulses while one is on. */
export function Pin({ events, isSelected, onPress }: Props): ReactElement {
  const { t, language } = useI18n();
  const nowMs = useNowMs();
  const isOngoing = events.some((member) => isEventOngoing(member, nowMs));
  const event = events.length === 1 ? events[0] : undefined;
  const color = event ? eventTypeColors[event.type] : colors.ongoing;
  const label = event
    ? `${getLocalizedText(event.title, language)}, ${t(`events.types.${event.type}`)}`
    : t("discover.eventCount", { count: events.length });

  return (
    // Native markers clip their content, so the frame is as large as the halo.
    <View pointerEvents="box-none" style={[styles.centered, isOngoing && styles.haloFrame]}>
      {isOngoing && <Pulse color={color} />}
      <SpringPressable
        aria-label={isOngoing ? `${label}, ${t("events.ongoing")}` : label}
        aria-expanded={isSelected}
        onPress={onPress}
        style={[styles.centered, styles.target]}
      >
        <View
          style={[
            styles.centered,
            event ? [styles.eventHead, { backgroundColor: color }] : styles.clusterHead,
            isSelected && styles.selectedHead,
          ]}
        >
          {event ? (
            <Icon
              name={EVENT_TYPE_ICONS[event.type]}
              size={isSelected ? 20 : 15}
              color={colors.textOnLight}
            />
          ) : (
            <AppText variant="captionStrong" allowFontScaling={false}>
              {events.length}
            </AppText>
          )}
        </View>
      </SpringPressable>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
  haloFrame: { width: 64, height: 64 },
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  eventHead: { width: 32, height: 32, borderWidth: 2, borderColor: colors.background },
  clusterHead: {
    minWidth: 36,
    height: 36,
    borderWidth: 2,
    borderColor: colors.text,
    backgroundColor: colors.button,
  },
  selectedHead: { width: 42, height: 42, borderColor: colors.text },
});
