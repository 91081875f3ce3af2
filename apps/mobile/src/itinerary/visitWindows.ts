import { millisecondsInMinute } from "date-fns/constants";
import type { Position } from "@/geo/position";
import { planLeg } from "./planLeg";

/** Null marks a fixed event, which is attended for its published hours. */
export const DEFAULT_VISIT_MINUTES = {
  show: null,
  watch_party: null,
  presentation: 45,
  popup: 45,
  showroom: 45,
  sample_sale: 45,
  launch_party: 90,
};

export type DaySession = {
  sessionId: string;
  eventId: string;
  eventType: keyof typeof DEFAULT_VISIT_MINUTES;
  position: Position;
  startMs: number;
  endMs: number;
};

/** The start of a leg. Without a `position`, each leg from it takes no time. */
export type Origin = {
  position: Position | undefined;
  /** A cache, indexed by the `index` of the destination. */
  travelMinutes: number[];
};

/** The times at which a visit to `session` can start. */
export type VisitWindow = Origin & {
  index: number;
  /** The `index` of the event's first window. */
  eventIndex: number;
  session: DaySession;
  isFixed: boolean;
  earliestStartMs: number;
  latestStartMs: number;
  durationMs: number;
};

export const EARLY_ARRIVAL_MS = 10 * millisecondsInMinute;

function compareSessions(left: DaySession, right: DaySession): number {
  return left.startMs - right.startMs || (left.sessionId < right.sessionId ? -1 : 1);
}

/** Returns one window per session in start order, whatever the order of `sessions`. */
export function buildVisitWindows(
  sessions: readonly DaySession[],
  visitMinutesByEventId: Readonly<Record<string, number>>,
): VisitWindow[] {
  const sortedSessions = [...sessions].sort(compareSessions);
  return sortedSessions.map((session, index) => {
    const { eventId, eventType, position, startMs, endMs } = session;
    const defaultMinutes = DEFAULT_VISIT_MINUTES[eventType];
    const isFixed = defaultMinutes === null;
    const minutes = isFixed ? Infinity : (visitMinutesByEventId[eventId] ?? defaultMinutes);
    if (!(minutes > 0)) {
      throw new RangeError(`visitMinutesByEventId["${eventId}"] must be positive, got ${minutes}`);
    }
    const durationMs = Math.min(minutes * millisecondsInMinute, endMs - startMs);
    return {
      position,
      travelMinutes: [],
      index,
      eventIndex: sortedSessions.findIndex((other) => other.eventId === eventId),
      session,
      isFixed,
      earliestStartMs: startMs,
      latestStartMs: endMs - durationMs,
      durationMs,
    };
  });
}

/** Returns the minutes of the leg's quicker route. Each leg is planned once, on first use. */
export function getTravelMinutes(origin: Origin, destination: VisitWindow): number {
  const cached = origin.travelMinutes[destination.index];
  if (cached !== undefined) return cached;
  if (!origin.position) return 0;
  const plan = planLeg(origin.position, destination.session.position);
  const { minutes } = plan.alternativeRoute ?? plan.standardRoute;
  origin.travelMinutes[destination.index] = minutes;
  return minutes;
}
