import { useEffect } from "react";
import { useBookmarkedEvents } from "@/bookmarks/queries";
import { useNowMs } from "@/time/useNowMs";
import { groupEntriesByDate } from "./dayEntries";
import { buildDaySessions, updateSessions } from "./fittedPlan";
import { deletePlan, savePlan, usePlanStore } from "./planStore";

/** Refits each stored plan whose sessions changed, and deletes one that has none left. */
export function usePlanSync(): void {
  const { events } = useBookmarkedEvents();
  const plansByDate = usePlanStore((state) => state.plansByDate);
  useEffect(() => {
    if (!events) return;
    const entriesByDate = groupEntriesByDate(events);
    for (const [date, plan] of Object.entries(plansByDate)) {
      const sessions = buildDaySessions(entriesByDate.get(date) ?? []);
      const updatedPlan = updateSessions(plan, sessions, useNowMs.getState());
      if (sessions.length === 0) deletePlan(date);
      else if (updatedPlan !== plan) savePlan(date, updatedPlan);
    }
  }, [events, plansByDate]);
}
