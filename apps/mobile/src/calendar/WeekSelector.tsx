import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { AppText } from "@/components/AppText";
import { SpringPressable } from "@/components/SpringPressable";
import { useI18n } from "@/i18n/useI18n";
import type { EntriesByDate } from "@/itinerary/plan/dayEntries";
import { colors, radius, spacing } from "@/theme/tokens";
import { capitalizeText, formatDate } from "@/time/format";
import { addCalendarDays, getWeekStart, type IsoDate } from "@/time/parisTime";

const DAY_OFFSETS = [0, 1, 2, 3, 4, 5, 6];
const PAN_ACTIVATION_DISTANCE = 12;
const MIN_SWIPE_DISTANCE = 40;
const MAX_TEXT_SCALE = 1.3;

type Props = {
  selectedDate: IsoDate;
  today: IsoDate;
  entriesByDate: EntriesByDate;
  onSelect: (date: IsoDate) => void;
};

function DayButton(props: Props & { date: IsoDate }): ReactElement {
  const { date, selectedDate, today, entriesByDate, onSelect } = props;
  const { t, language } = useI18n();
  const isSelected = date === selectedDate;
  const count = new Set(entriesByDate.get(date)?.map(({ event }) => event.id)).size;
  const labelParts = [
    capitalizeText(formatDate(date, "long", language)),
    date === today && t("common.today"),
    count > 0 && t("calendar.eventCount", { count }),
  ];
  const numberColor = date === today ? colors.accent : colors.text;
  return (
    <SpringPressable
      role="radio"
      aria-label={labelParts.filter(Boolean).join(", ")}
      aria-checked={isSelected}
      onPress={() => onSelect(date)}
      style={[styles.day, isSelected && styles.selectedDay]}
    >
      <AppText
        variant="caption"
        color={isSelected ? colors.textMutedOnLight : colors.textMuted}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
      >
        {capitalizeText(formatDate(date, "weekday", language))}
      </AppText>
      <AppText
        variant="headline"
        color={isSelected ? colors.textOnLight : numberColor}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
      >
        {Number(date.slice(8))}
      </AppText>
      <View style={[styles.dot, count > 0 && styles.visibleDot]} />
    </SpringPressable>
  );
}

/** The week of `selectedDate`. A swipe selects the same weekday in the next or previous week. */
export function WeekSelector(props: Props): ReactElement {
  const { selectedDate, onSelect } = props;
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateX: dragOffset.get() }] }));
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-PAN_ACTIVATION_DISTANCE, PAN_ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => dragOffset.set(translationX))
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        onSelect(addCalendarDays(selectedDate, translationX < 0 ? 7 : -7));
        // The new week slides in from the opposite side.
        dragOffset.set(-translationX);
      }
      dragOffset.set(withTiming(0));
    });
  const dates = DAY_OFFSETS.map((offset) => addCalendarDays(getWeekStart(selectedDate), offset));

  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} style={styles.container}>
        <Animated.View role="radiogroup" style={[styles.week, dragStyle]}>
          {dates.map((date) => (
            <DayButton key={date} date={date} {...props} />
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: {
    overflow: "hidden",
    paddingHorizontal: 6,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  week: { flexDirection: "row", justifyContent: "space-evenly" },
  day: { flex: 1, maxWidth: 46, alignItems: "center", paddingVertical: 6, borderRadius: radius.md },
  selectedDay: { backgroundColor: colors.text },
  dot: { width: 5, height: 5, marginVertical: 1, borderRadius: radius.pill },
  visibleDot: { backgroundColor: colors.accent },
});
