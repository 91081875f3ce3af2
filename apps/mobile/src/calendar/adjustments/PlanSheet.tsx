import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import { Sheet } from "@/components/Sheet";
import { useI18n } from "@/i18n/useI18n";
import { type FittedPlan, listUnfittedEvents } from "@/itinerary/plan/fittedPlan";
import { formatPlanSummary } from "@/itinerary/plan/formatPlanSummary";
import type { Day } from "@/itinerary/plan/useDay";
import { usePlanUpdate } from "@/itinerary/plan/usePlanUpdate";
import type { UnscheduledReason } from "@/itinerary/unscheduledEvents";
import { colors } from "@/theme/tokens";
import type { IsoDate } from "@/time/parisTime";
import { PlanSettings } from "./PlanSettings";
import type { PlanEditor } from "./planEditor";
import { UnscheduledRow } from "./UnscheduledRow";
import { VisitRow } from "./VisitRow";

type Props = {
  day: Day;
  plan: FittedPlan;
  onSelectDate: (date: IsoDate) => void;
  onClose: () => void;
};

export function PlanSheet({ day, plan, onSelectDate, onClose }: Props): ReactElement {
  const translator = useI18n();
  const { t } = translator;
  const { updatePlan, isPending } = usePlanUpdate(day.date);
  const editor: PlanEditor = { day, plan, updatePlan, openDate };
  const entriesBySessionId = new Map(day.publishedEntries.map((entry) => [entry.sessionId, entry]));

  function openDate(date: IsoDate): void {
    onClose();
    onSelectDate(date);
  }

  function renderUnscheduledRow(
    sessionId: string,
    reason: UnscheduledReason,
  ): ReactElement | undefined {
    const entry = entriesBySessionId.get(sessionId);
    return (
      entry && (
        <UnscheduledRow key={sessionId} editor={editor} publishedEntry={entry} reason={reason} />
      )
    );
  }

  const sections = [
    {
      title: t("plan.sections.unfitted"),
      rows: listUnfittedEvents(plan).map(({ sessionId, reason }) =>
        renderUnscheduledRow(sessionId, reason),
      ),
    },
    {
      title: t("plan.sections.visits"),
      rows: plan.visits.map((visit) => {
        const entry = entriesBySessionId.get(visit.sessionId);
        return (
          entry && (
            <VisitRow key={visit.eventId} editor={editor} visit={visit} publishedEntry={entry} />
          )
        );
      }),
    },
    {
      title: t("plan.sections.skipped"),
      rows: plan.sessions
        .filter(({ sessionId }) => plan.skippedSessionIds.includes(sessionId))
        .map(({ sessionId }) => renderUnscheduledRow(sessionId, { kind: "skipped" })),
    },
  ];

  return (
    <Sheet
      label={t("plan.title")}
      onClose={onClose}
      footer={
        <Button variant="primary" label={t("common.done")} isBusy={isPending} onPress={onClose} />
      }
    >
      <View>
        <AppText variant="title">{t("plan.title")}</AppText>
        <AppText variant="caption" color={colors.textMuted}>
          {formatPlanSummary(plan, translator)}
        </AppText>
      </View>
      <PlanSettings editor={editor} />
      {sections
        .filter(({ rows }) => rows.length > 0)
        .map(({ title, rows }) => (
          <Section key={title} title={title}>
            <RowGroup>{rows}</RowGroup>
          </Section>
        ))}
    </Sheet>
  );
}
