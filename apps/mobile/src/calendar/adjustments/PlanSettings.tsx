import { type ReactElement, useState } from "react";
import { LabeledRow } from "@/components/LabeledRow";
import { RowGroup } from "@/components/RowGroup";
import { showToast } from "@/components/toast";
import { useI18n } from "@/i18n/useI18n";
import { replanFromNow, setDayStart } from "@/itinerary/plan/fittedPlan";
import { deletePlan, savePlan } from "@/itinerary/plan/planStore";
import { useUserPosition } from "@/map/userPosition";
import { useServices } from "@/services/services";
import { formatTime } from "@/time/format";
import { getParisTime, type IsoTime, parseParisDateTime } from "@/time/parisTime";
import { useNowMs } from "@/time/useNowMs";
import type { PlanEditor } from "./planEditor";

/** The adjustments that concern the whole day. */
export function PlanSettings({ editor }: { editor: PlanEditor }): ReactElement {
  const { t, language } = useI18n();
  const { DateTimePicker } = useServices();
  const nowMs = useNowMs();
  const position = useUserPosition() ?? undefined;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { day, plan, editPlan, openDate } = editor;
  const midnightMs = parseParisDateTime(day.date);
  const startMs =
    plan.dayStartMs > midnightMs ? plan.dayStartMs : (plan.visits[0]?.arrivalMs ?? midnightMs);
  const isUnderWay = nowMs >= midnightMs && plan.sessions.some(({ endMs }) => endMs > nowMs);

  function confirmDayStart(time: IsoTime): void {
    setIsPickerOpen(false);
    editPlan((current) => setDayStart(current, parseParisDateTime(day.date, time)));
  }

  function showPublishedHours(): void {
    openDate(day.date);
    deletePlan(day.date);
    showToast({
      severity: "info",
      message: t("plan.deleted"),
      action: { label: t("bookmarks.undo"), onPress: () => savePlan(day.date, plan) },
    });
  }

  return (
    <>
      <RowGroup>
        <LabeledRow
          label={t("plan.dayStart")}
          value={formatTime(startMs, language)}
          onPress={() => setIsPickerOpen(true)}
        />
        {isUnderWay && (
          <LabeledRow
            label={t("plan.replan")}
            icon="refresh"
            onPress={() => editPlan((current) => replanFromNow(current, nowMs, position))}
          />
        )}
        <LabeledRow
          label={t("plan.delete")}
          icon="arrow-undo-outline"
          onPress={showPublishedHours}
        />
      </RowGroup>
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          title={t("plan.dayStart")}
          value={getParisTime(startMs)}
          onConfirm={confirmDayStart}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
