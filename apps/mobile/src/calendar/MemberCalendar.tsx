import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { ButtonRow } from "@/components/ButtonRow";
import { OfflineBanner } from "@/components/OfflineBanner";
import { Screen } from "@/components/Screen";
import { StatusView } from "@/components/StatusView";
import { NextStopCard } from "@/directions/NextStopCard";
import { formatRelativeDate } from "@/events/formatEvent";
import { useI18n } from "@/i18n/useI18n";
import { FitDayButton } from "@/itinerary/plan/FitDayButton";
import { hasItinerary, useDay, useEntriesByDate } from "@/itinerary/plan/useDay";
import { ChangeNotices } from "@/notices/ChangeNotices";
import { spacing } from "@/theme/tokens";
import { getParisDate, type IsoDate } from "@/time/parisTime";
import { useNowMs } from "@/time/useNowMs";
import { PlanSheet } from "./adjustments/PlanSheet";
import { UnfittedBanner } from "./adjustments/UnfittedBanner";
import { CalendarHeader } from "./CalendarHeader";
import { findDefaultDate, findNextDate } from "./calendarDates";
import { HourGrid } from "./grid/HourGrid";
import { WeekSelector } from "./WeekSelector";

/** The calendar of a member who has at least one bookmark. */
export function MemberCalendar(): ReactElement {
  const translator = useI18n();
  const { t } = translator;
  const nowMs = useNowMs();
  const today = getParisDate(nowMs);
  const entriesByDate = useEntriesByDate();
  const [selectedDate, setSelectedDate] = useState<IsoDate>();
  const [adjustedDate, setAdjustedDate] = useState<IsoDate>();
  const defaultDate = findDefaultDate(entriesByDate, nowMs);
  const date = selectedDate ?? defaultDate;
  // `defaultDate` precedes `today` only while one of its sessions runs past midnight.
  const isCurrentDay = date === today || (date === defaultDate && date < today);
  const day = useDay(entriesByDate, date);
  const { plan, entries } = day;

  const nextDate = findNextDate(entriesByDate, date);
  const nextDateButton = nextDate !== undefined && (
    <Button
      variant={entries.length > 0 ? "link" : "secondary"}
      icon="arrow-forward"
      label={t("calendar.nextDate", {
        date: formatRelativeDate(nextDate, "short", nowMs, translator),
      })}
      onPress={() => setSelectedDate(nextDate)}
    />
  );

  return (
    <Screen>
      <CalendarHeader day={day} today={today} onSelectDate={setSelectedDate} />
      <WeekSelector
        selectedDate={date}
        today={today}
        entriesByDate={entriesByDate}
        onSelect={setSelectedDate}
      />
      <ScrollView alwaysBounceVertical={false} style={styles.banners}>
        <OfflineBanner style={styles.offlineBanner} />
        <ChangeNotices />
        {plan && <UnfittedBanner plan={plan} onPress={() => setAdjustedDate(date)} />}
      </ScrollView>
      {entries.length > 0 ? (
        // A new key scrolls the grid to the first entry to come.
        <HourGrid key={`${date}-${!!plan}`} date={date} entries={entries} footer={nextDateButton} />
      ) : (
        <StatusView icon="calendar-clear-outline" title={t("calendar.emptyDay")}>
          {nextDateButton}
          <Button
            variant="link"
            label={t("calendar.browse")}
            onPress={() => router.navigate("/")}
          />
        </StatusView>
      )}
      {day.publishedEntries.length > 0 && (
        <View style={styles.actions}>
          {isCurrentDay && <NextStopCard />}
          <ButtonRow>
            {plan ? (
              <Button
                icon="options-outline"
                label={t("plan.adjust")}
                onPress={() => setAdjustedDate(date)}
              />
            ) : (
              <FitDayButton day={day} variant="secondary" />
            )}
            <Button
              variant="primary"
              icon="git-commit-outline"
              label={t("itinerary.title")}
              disabled={!hasItinerary(day)}
              onPress={() => router.navigate(`/itinerary/${date}`)}
            />
          </ButtonRow>
        </View>
      )}
      {plan && adjustedDate === date && (
        <PlanSheet
          day={day}
          plan={plan}
          onSelectDate={setSelectedDate}
          onClose={() => setAdjustedDate(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banners: { flexGrow: 0, maxHeight: "28%" },
  offlineBanner: { marginVertical: spacing.xs },
  actions: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
