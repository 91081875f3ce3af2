import type { ReactElement } from "react";
import { Chip } from "@/components/Chip";
import { getLocalizedText } from "@/events/event";
import { useI18n } from "@/i18n/useI18n";
import { formatDuration } from "@/itinerary/legs/formatTravel";
import { type DayEntry, findOtherDate } from "@/itinerary/plan/dayEntries";
import { restoreSession, setVisitMinutes } from "@/itinerary/plan/fittedPlan";
import type { UnscheduledReason } from "@/itinerary/unscheduledEvents";
import { DEFAULT_VISIT_MINUTES } from "@/itinerary/visitWindows";
import { colors } from "@/theme/tokens";
import { formatDate, formatTimeRange } from "@/time/format";
import { MINUTE_MS } from "@/time/parisTime";
import { useNowMs } from "@/time/useNowMs";
import { PlanRow } from "./PlanRow";
import { type PlanEditor, VISIT_STEP_MINUTES } from "./planEditor";

type Props = { editor: PlanEditor; publishedEntry: DayEntry; reason: UnscheduledReason };

/** A session without a visit: why, and what the member can do about it. */
export function UnscheduledRow({ editor, publishedEntry, reason }: Props): ReactElement {
  const { t, language } = useI18n();
  const nowMs = useNowMs();
  const { day, plan, editPlan, openDate } = editor;
  const { event, sessionId } = publishedEntry;
  const otherDate = findOtherDate(event, day.date, nowMs);
  const visitMinutes = plan.visitMinutesByEventId[event.id] ?? DEFAULT_VISIT_MINUTES[event.type];
  const sessionMinutes = (publishedEntry.endMs - publishedEntry.startMs) / MINUTE_MS;
  const shorterMinutes = Math.min(visitMinutes ?? 0, sessionMinutes) - VISIT_STEP_MINUTES;

  function describeReason(): string {
    if (reason.kind !== "overlaps_fixed_event") return t(`plan.reasons.${reason.kind}`);
    const fixedEntry = day.publishedEntries.find((entry) => entry.event.id === reason.eventId);
    const title = fixedEntry && getLocalizedText(fixedEntry.event.title, language);
    return t("plan.reasons.overlaps_fixed_event", { title });
  }

  return (
    <PlanRow
      event={event}
      detail={`${formatTimeRange(publishedEntry, language)} · ${describeReason()}`}
    >
      {reason.kind === "skipped" && (
        <Chip
          label={t("plan.restore")}
          aria-label={t("plan.restoreEvent", { title: getLocalizedText(event.title, language) })}
          onPress={() => editPlan((current) => restoreSession(current, sessionId, nowMs))}
        />
      )}
      {reason.kind === "not_enough_time" && shorterMinutes > 0 && (
        <Chip
          label={t("plan.tryLength", { duration: formatDuration(shorterMinutes) })}
          onPress={() =>
            editPlan((current) => setVisitMinutes(current, event.id, shorterMinutes, nowMs))
          }
        />
      )}
      {otherDate !== undefined && (
        <Chip
          icon="calendar-outline"
          iconColor={colors.accent}
          label={t("plan.otherDate", { date: formatDate(otherDate, "short", language) })}
          onPress={() => openDate(otherDate)}
        />
      )}
    </PlanRow>
  );
}
