import { type ReactElement, useState } from "react";
import { Chip, ChipGroup } from "@/components/Chip";
import { LabeledRow } from "@/components/LabeledRow";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import { useI18n } from "@/i18n/useI18n";
import { useServices } from "@/services/services";
import { formatDate } from "@/time/format";
import { addCalendarDays, getParisDate, type IsoDate } from "@/time/parisTime";
import { useNowMs } from "@/time/useNowMs";
import { ANY_DATE, type DateRange, getWeekendRange, isSameDateRange } from "./filters";

const RANGE_BOUNDS = ["startDate", "endDate"] as const;

type Props = { value: DateRange; onChange: (value: DateRange) => void };

export function DateRangeField({ value, onChange }: Props): ReactElement {
  const { t, language } = useI18n();
  const { DateTimePicker } = useServices();
  const today = getParisDate(useNowMs());
  const tomorrow = addCalendarDays(today, 1);
  const presets = [
    { label: t("common.today"), range: { startDate: today, endDate: today } },
    { label: t("common.tomorrow"), range: { startDate: tomorrow, endDate: tomorrow } },
    { label: t("filters.weekend"), range: getWeekendRange(today) },
  ];
  const [prefersCustom, setPrefersCustom] = useState(
    () => !presets.some(({ range }) => isSameDateRange(range, value)),
  );
  const [editedBound, setEditedBound] = useState<keyof DateRange | null>(null);
  const isCustom = prefersCustom && value.startDate !== null;
  const dates = { startDate: value.startDate ?? today, endDate: value.endDate ?? today };

  function selectRange(range: DateRange, isCustomRange: boolean): void {
    setPrefersCustom(isCustomRange);
    onChange(range);
  }

  function confirmDate(date: IsoDate): void {
    setEditedBound(null);
    if (editedBound === "endDate") onChange({ ...dates, endDate: date });
    else onChange({ startDate: date, endDate: date > dates.endDate ? date : dates.endDate });
  }

  return (
    <Section title={t("filters.dates")}>
      <ChipGroup>
        {presets.map(({ label, range }) => {
          const isSelected = !isCustom && isSameDateRange(range, value);
          return (
            <Chip
              key={label}
              role="checkbox"
              label={label}
              isSelected={isSelected}
              onPress={() => selectRange(isSelected ? ANY_DATE : range, false)}
            />
          );
        })}
        <Chip
          role="checkbox"
          icon="calendar-outline"
          label={t("filters.chooseDates")}
          isSelected={isCustom}
          onPress={() => selectRange(isCustom ? ANY_DATE : dates, true)}
        />
      </ChipGroup>
      {isCustom && (
        <RowGroup>
          {RANGE_BOUNDS.map((bound) => (
            <LabeledRow
              key={bound}
              label={t(`filters.${bound}`)}
              value={formatDate(dates[bound], "dayMonthYear", language)}
              onPress={() => setEditedBound(bound)}
            />
          ))}
        </RowGroup>
      )}
      {editedBound && (
        <DateTimePicker
          mode="date"
          title={t(`filters.${editedBound}`)}
          value={dates[editedBound]}
          minimumDate={editedBound === "endDate" ? dates.startDate : undefined}
          onConfirm={confirmDate}
          onCancel={() => setEditedBound(null)}
        />
      )}
    </Section>
  );
}
