import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { useI18n } from "@/i18n/useI18n";
import { useUserPosition } from "@/map/userPosition";
import { parseParisDateTime } from "@/time/parisTime";
import { useNowMs } from "@/time/useNowMs";
import { buildDaySessions, createPlan, type FittedPlan } from "./fittedPlan";
import type { Day } from "./useDay";
import { usePlanUpdate } from "./usePlanUpdate";

type Props = { day: Day; variant: "secondary" | "link" };

/** Fits a future day from its start, and a day that has begun from the current time and position. */
export function FitDayButton({ day, variant }: Props): ReactElement {
  const { t } = useI18n();
  const nowMs = useNowMs();
  const position = useUserPosition() ?? undefined;
  const { updatePlan, isPending } = usePlanUpdate(day.date);

  function computePlan(): FittedPlan {
    const sessions = buildDaySessions(day.publishedEntries);
    const midnightMs = parseParisDateTime(day.date);
    return nowMs < midnightMs
      ? createPlan(sessions, midnightMs)
      : createPlan(sessions, nowMs, position);
  }

  return (
    <Button
      variant={variant}
      icon="color-wand-outline"
      label={t("plan.fit")}
      isBusy={isPending}
      disabled={day.stops.every(({ endMs }) => endMs <= nowMs)}
      onPress={() => updatePlan(computePlan)}
    />
  );
}
