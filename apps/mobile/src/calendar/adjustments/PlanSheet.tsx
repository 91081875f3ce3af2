import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import { Sheet } from "@/components/Sheet";
import { useI18n } from "@/i18n/useI18n";
import { type FittedPlan, listUnfittedEvents } from "@/itinerary/plan/fittedPlan";
import { formatPlanSummary } from "@/itinerary/plan/formatPlanSummary";
import { usePlanStore } from "@/itinerary/plan/planStore";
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
  const editor: PlanEditor = { day, plan, editPlan, openDate };
  // Rows keep their initial order, so that a refit does not move a control from under the finger.
  const [initialEventIds] = useState(() =>
    [...plan.visits, ...plan.unscheduledEvents].map(({ eventId }) => eventId),
  );
  const visits = [...plan.visits].sort(
    (left, right) => initialEventIds.indexOf(left.eventId) - initialEventIds.indexOf(right.eventId),
  );
  const entriesBySessionId = new Map(day.publishedEntries.map((entry) => [entry.sessionId, entry]));

  function editPlan(edit: (current: FittedPlan) => FittedPlan): void {
    updatePlan(() => edit(usePlanStore.getState().plansByDate[day.date] ?? plan));
  }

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
      rows: visits.map((visit) => {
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
