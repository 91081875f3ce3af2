import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Chip } from "@/components/Chip";
import { IconButton } from "@/components/IconButton";
import { getLocalizedText } from "@/events/event";
import { useI18n } from "@/i18n/useI18n";
import type { Visit } from "@/itinerary/buildVisits";
import { formatDuration } from "@/itinerary/legs/formatTravel";
import type { DayEntry } from "@/itinerary/plan/dayEntries";
import { rescheduleSession, setVisitMinutes, skipSession } from "@/itinerary/plan/fittedPlan";
import { layout } from "@/theme/layout";
import { colors, radius } from "@/theme/tokens";
import { formatTimeRange } from "@/time/format";
import { MINUTE_MS } from "@/time/parisTime";
import { useNowMs } from "@/time/useNowMs";
import { PlanRow } from "./PlanRow";
import { type PlanEditor, VISIT_STEP_MINUTES } from "./planEditor";

type Props = { editor: PlanEditor; visit: Visit; publishedEntry: DayEntry };

export function VisitRow({ editor, visit, publishedEntry }: Props): ReactElement {
  const { t, language } = useI18n();
  const nowMs = useNowMs();
  const { editPlan } = editor;
  const { event, sessionId } = publishedEntry;
  const title = getLocalizedText(event.title, language);
  const minutes = Math.round((visit.endMs - visit.startMs) / MINUTE_MS);
  const maxMinutes = (publishedEntry.endMs - publishedEntry.startMs) / MINUTE_MS;
  const availability = visit.isFixed
    ? t("plan.fixedHours")
    : t("plan.openHours", { hours: formatTimeRange(publishedEntry, language) });
  const skipChip = (
    <Chip
      label={t("plan.skip")}
      aria-label={t("plan.skipEvent", { title })}
      onPress={() => editPlan((current) => skipSession(current, sessionId, nowMs))}
    />
  );

  function changeLength(changeMinutes: number): void {
    editPlan((current) => setVisitMinutes(current, event.id, minutes + changeMinutes, nowMs));
  }

  function renderControls(): ReactElement | null {
    if (publishedEntry.endMs <= nowMs) return null;
    if (visit.isFixed) return skipChip;
    if (visit.endMs <= nowMs) {
      return (
        <Chip
          label={t("plan.reschedule")}
          aria-label={t("plan.rescheduleEvent", { title })}
          onPress={() => editPlan((current) => rescheduleSession(current, sessionId, nowMs))}
        />
      );
    }
    return (
      <View style={styles.controls}>
        <View style={styles.stepper}>
          <IconButton
            variant="plain"
            icon="remove"
            label={t("plan.shorten", { title })}
            disabled={minutes <= VISIT_STEP_MINUTES}
            onPress={() => changeLength(-VISIT_STEP_MINUTES)}
          />
          <AppText variant="captionStrong" style={styles.length}>
            {formatDuration(minutes)}
          </AppText>
          <IconButton
            variant="plain"
            icon="add"
            label={t("plan.lengthen", { title })}
            disabled={minutes >= maxMinutes}
            onPress={() => changeLength(VISIT_STEP_MINUTES)}
          />
        </View>
        {skipChip}
      </View>
    );
  }

  return (
    <PlanRow event={event} detail={`${formatTimeRange(visit, language)} · ${availability}`}>
      {renderControls()}
    </PlanRow>
  );
}

const styles = StyleSheet.create({
  controls: { ...layout.row, width: "100%", flexWrap: "wrap", justifyContent: "space-between" },
  stepper: { ...layout.row, gap: 0, borderRadius: radius.pill, backgroundColor: colors.button },
  length: { minWidth: 48, textAlign: "center" },
});
