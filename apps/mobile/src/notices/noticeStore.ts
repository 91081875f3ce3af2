import { useMemo } from "react";
import { useBookmarkedEvents } from "@/bookmarks/queries";
import type { FashionEvent } from "@/events/event";
import { createPersistedStore } from "@/storage/createPersistedStore";
import {
  createSnapshot,
  type EventChange,
  type EventSnapshot,
  findEventChanges,
} from "./eventChanges";

export type Notice = { event: FashionEvent; changes: EventChange[] };

/** An event as the member last knew it, and when a change to it was first detected. */
type Baseline = { snapshot: EventSnapshot; detectedAtMs: number };

/** Notices are derived from baselines, so successive edits merge and a reverted one disappears. */
export const useNoticeStore = createPersistedStore<{
  baselinesByEventId: Record<string, Baseline>;
}>("notices", { baselinesByEventId: {} });

/** Stores `previousEvent` as the baseline, unless an undismissed notice has an older one. */
export function recordBaseline(previousEvent: FashionEvent, nowMs: number): void {
  const baseline = { snapshot: createSnapshot(previousEvent), detectedAtMs: nowMs };
  useNoticeStore.setState(({ baselinesByEventId }) => ({
    baselinesByEventId: { [previousEvent.id]: baseline, ...baselinesByEventId },
  }));
}

export function dismissNotice(eventId: string): void {
  const { [eventId]: _dismissed, ...baselinesByEventId } =
    useNoticeStore.getState().baselinesByEventId;
  useNoticeStore.setState({ baselinesByEventId });
}

export function useNotices(): Notice[] {
  const { events } = useBookmarkedEvents();
  const baselinesByEventId = useNoticeStore((state) => state.baselinesByEventId);
  return useMemo(
    () =>
      (events ?? []).flatMap((event) => {
        const baseline = baselinesByEventId[event.id];
        if (!baseline) return [];
        const changes = findEventChanges(baseline.snapshot, event, baseline.detectedAtMs);
        return changes.length > 0 ? [{ event, changes }] : [];
      }),
    [events, baselinesByEventId],
  );
}
