import {
  addCalendarDays,
  DAY_MS,
  getParisDate,
  getParisTime,
  type IsoDate,
  type IsoTime,
  MINUTE_MS,
  parseParisDateTime,
} from "@/time/parisTime";

export const MAX_SESSION_COUNT = 400;
const SHOW_DURATION_MS = 30 * MINUTE_MS;

/** A session in the event form. It has an `id` only if the server already stores it. */
export type FormSession = { id?: string; startMs: number; endMs: number };

/** What the pickers edit, in Paris time. */
export type SessionParts = { date: IsoDate; startTime: IsoTime; endTime: IsoTime };

export function getSessionParts({ startMs, endMs }: FormSession): SessionParts {
  return {
    date: getParisDate(startMs),
    startTime: getParisTime(startMs),
    endTime: getParisTime(endMs),
  };
}

/** An `endTime` that is not after `startTime` is on the next day. */
export function buildSession({ date, startTime, endTime }: SessionParts): FormSession {
  const endDate = addCalendarDays(date, endTime > startTime ? 0 : 1);
  return {
    startMs: parseParisDateTime(date, startTime),
    endMs: parseParisDateTime(endDate, endTime),
  };
}

/** Official calendars give a show no end time. */
export function buildShowSession(date: IsoDate, startTime: IsoTime): FormSession {
  const startMs = parseParisDateTime(date, startTime);
  return { startMs, endMs: startMs + SHOW_DURATION_MS };
}

export function endsOnNextDay({ startMs, endMs }: FormSession): boolean {
  return getParisDate(endMs) !== getParisDate(startMs);
}

/** Only a daylight saving change can make the pickers' values invalid. */
export function hasValidDuration({ startMs, endMs }: FormSession): boolean {
  return endMs > startMs && endMs - startMs <= DAY_MS;
}

/** Changes one part. A new start time keeps the duration for a show, or if it passes the end. */
export function updateSession(
  session: FormSession,
  partName: keyof SessionParts,
  value: string,
  isShow: boolean,
): FormSession {
  const parts = getSessionParts(session);
  if (parts[partName] === value) return session;
  const { startMs, endMs } = buildSession({ ...parts, [partName]: value });
  if (partName === "endTime") return { ...session, endMs };
  const keepsDuration = partName === "startTime" && (isShow || startMs >= session.endMs);
  const durationMs = session.endMs - session.startMs;
  return { ...session, startMs, endMs: keepsDuration ? startMs + durationMs : endMs };
}

export function getSessionKey({ startMs, endMs }: FormSession): string {
  return `${startMs}-${endMs}`;
}

/** Sorts by time. Of sessions with the same interval, one remains, preferably a stored one. */
export function normalizeSessions(sessions: FormSession[]): FormSession[] {
  const sessionsByKey = new Map<string, FormSession>();
  for (const session of sessions) {
    const key = getSessionKey(session);
    if (!sessionsByKey.get(key)?.id) sessionsByKey.set(key, session);
  }
  return [...sessionsByKey.values()].sort(
    (first, second) => first.startMs - second.startMs || first.endMs - second.endMs,
  );
}

/**
 * Appends the hours of `sourceDate` for each later day up to `endDate`, inclusive.
 * Returns null if the result would exceed `MAX_SESSION_COUNT`.
 */
export function repeatSessions(
  sessions: FormSession[],
  sourceDate: IsoDate,
  endDate: IsoDate,
): FormSession[] | null {
  const sourceParts = sessions.map(getSessionParts).filter(({ date }) => date === sourceDate);
  const result = [...sessions];
  for (
    let date = addCalendarDays(sourceDate, 1);
    date <= endDate;
    date = addCalendarDays(date, 1)
  ) {
    for (const parts of sourceParts) result.push(buildSession({ ...parts, date }));
    if (result.length > MAX_SESSION_COUNT) return null;
  }
  return result;
}
