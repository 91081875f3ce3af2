import type { FittedPlan } from "@/itinerary/plan/fittedPlan";
import type { Day } from "@/itinerary/plan/useDay";
import type { IsoDate } from "@/time/parisTime";

export const VISIT_STEP_MINUTES = 15;

/** What the plan sheet passes to its rows. */
export type PlanEditor = {
  day: Day;
  plan: FittedPlan;
  /** `edit` receives the latest plan, so that edits in quick succession all apply. */
  editPlan: (edit: (current: FittedPlan) => FittedPlan) => void;
  /** Closes the sheet and shows `date` in the calendar. */
  openDate: (date: IsoDate) => void;
};
