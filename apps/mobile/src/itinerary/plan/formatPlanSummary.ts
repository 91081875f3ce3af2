import type { Translator } from "@/i18n/useI18n";
import type { FittedPlan } from "./fittedPlan";

/** Returns a text such as "8 of 9 events planned". */
export function formatPlanSummary(plan: FittedPlan, { t }: Translator): string {
  const count = plan.visits.length;
  return t("plan.summary", { count, total: count + plan.unscheduledEvents.length });
}
