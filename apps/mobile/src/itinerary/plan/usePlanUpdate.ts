import { useMutation } from "@tanstack/react-query";
import { showToast } from "@/components/toast";
import { useI18n } from "@/i18n/useI18n";
import type { IsoDate } from "@/time/parisTime";
import { type FittedPlan, listUnfittedEvents } from "./fittedPlan";
import { formatPlanSummary } from "./formatPlanSummary";
import { savePlan } from "./planStore";

type PlanUpdate = { updatePlan: (computePlan: () => FittedPlan) => void; isPending: boolean };

/** `updatePlan` computes the plan for `date`, stores it, and reports how many events it holds. */
export function usePlanUpdate(date: IsoDate): PlanUpdate {
  const translator = useI18n();
  const { mutate, isPending } = useMutation({
    mutationFn: async (computePlan: () => FittedPlan) => {
      // The scheduler blocks the JavaScript thread, so the busy state has to render first.
      await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
      return computePlan();
    },
    onSuccess: (plan) => {
      savePlan(date, plan);
      const severity = listUnfittedEvents(plan).length > 0 ? "warning" : "success";
      showToast({ severity, message: formatPlanSummary(plan, translator) });
    },
    throwOnError: true,
  });
  return { updatePlan: mutate, isPending };
}
