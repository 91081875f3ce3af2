import { type ReactElement, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { ParisTimeNote } from "@/components/ParisTimeNote";
import { SpringPressable } from "@/components/SpringPressable";
import { useI18n } from "@/i18n/useI18n";
import { ExportDayButton } from "@/ics/ExportButtons";
import type { Day } from "@/itinerary/plan/useDay";
import { useServices } from "@/services/services";
import { layout } from "@/theme/layout";
import { colors, MIN_TOUCH_SIZE, spacing } from "@/theme/tokens";
import { capitalizeText, formatDate } from "@/time/format";
import { type IsoDate, parseParisDateTime } from "@/time/parisTime";

const MIN_LARGE_TITLE_WIDTH = 375;

type Props = { day: Day; today: IsoDate; onSelectDate: (date: IsoDate) => void };

/** The month, which opens a date picker, with the Today and export buttons. */
export function CalendarHeader({ day, today, onSelectDate }: Props): ReactElement {
  const { t, language } = useI18n();
  const { DateTimePicker } = useServices();
  const { width } = useWindowDimensions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isCurrentYear = day.date.slice(0, 4) === today.slice(0, 4);
  const month = capitalizeText(
    formatDate(day.date, isCurrentYear ? "month" : "monthYear", language),
  );

  return (
    <View style={styles.header}>
      <View style={styles.heading}>
        <SpringPressable
          aria-label={`${month}, ${t("calendar.chooseDate")}`}
          onPress={() => setIsPickerOpen(true)}
          style={styles.monthButton}
        >
          <AppText
            variant={isCurrentYear && width >= MIN_LARGE_TITLE_WIDTH ? "largeTitle" : "title"}
            style={layout.shrink}
          >
            {month}
          </AppText>
          <Icon name="chevron-down" size={18} color={colors.textMuted} />
        </SpringPressable>
        <ParisTimeNote timeMs={parseParisDateTime(day.date, "12:00")} />
      </View>
      {day.date !== today && (
        <IconButton
          icon="today-outline"
          color={colors.accent}
          label={t("common.today")}
          onPress={() => onSelectDate(today)}
        />
      )}
      {day.entries.length > 0 && <ExportDayButton date={day.date} entries={day.entries} />}
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title={t("calendar.chooseDate")}
          value={day.date}
          onConfirm={(date) => {
            setIsPickerOpen(false);
            onSelectDate(date);
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { ...layout.row, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  heading: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  monthButton: { ...layout.row, gap: spacing.xs, maxWidth: "100%", minHeight: MIN_TOUCH_SIZE },
});
