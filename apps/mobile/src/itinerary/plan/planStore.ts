import { createPersistedStore } from "@/storage/createPersistedStore";
import type { IsoDate } from "@/time/parisTime";
import type { FittedPlan } from "./fittedPlan";

/** Holds finished schedules, so neither a render nor a restart runs the scheduler. */
export const usePlanStore = createPersistedStore<{ plansByDate: Record<IsoDate, FittedPlan> }>(
  "plans",
  { plansByDate: {} },
);

export function savePlan(date: IsoDate, plan: FittedPlan): void {
  usePlanStore.setState(({ plansByDate }) => ({ plansByDate: { ...plansByDate, [date]: plan } }));
}

export function deletePlan(date: IsoDate): void {
  const { [date]: _deleted, ...plansByDate } = usePlanStore.getState().plansByDate;
  usePlanStore.setState({ plansByDate });
}
