import { formatInTimeZone, getTimezoneOffset } from "date-fns-tz";

const PARIS_TIME_ZONE = "Europe/Paris";
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A calendar date, `YYYY-MM-DD`. Values compare correctly as strings. */
export type IsoDate = string;
/** A wall-clock time, `HH:mm`. */
export type IsoTime = string;

const SUMMER_OFFSET_MS = 2 * HOUR_MS;

// A time zone lookup is slow on Hermes, and the offset changes only on the hour.
const offsetMsByEpochHour = new Map<number, number>();

function getParisOffsetMs(timeMs: number): number {
  const epochHour = Math.floor(timeMs / HOUR_MS);
  let offsetMs = offsetMsByEpochHour.get(epochHour);
  if (offsetMs === undefined) {
    offsetMs = getTimezoneOffset(formatInTimeZone(timeMs, PARIS_TIME_ZONE, "xxx"));
    offsetMsByEpochHour.set(epochHour, offsetMs);
  }
  return offsetMs;
}

function getParisIsoString(timeMs: number): string {
  return new Date(timeMs + getParisOffsetMs(timeMs)).toISOString();
}

export function getParisDate(timeMs: number): IsoDate {
  return getParisIsoString(timeMs).slice(0, 10);
}

export function getParisTime(timeMs: number): IsoTime {
  return getParisIsoString(timeMs).slice(11, 16);
}

/** Returns the wall-clock minutes since midnight, so 09:00 is 540 on a 23- or 25-hour day too. */
export function getParisMinuteOfDay(timeMs: number): number {
  return Math.floor(((timeMs + getParisOffsetMs(timeMs)) % DAY_MS) / MINUTE_MS);
}

/**
 * Converts a Paris wall-clock time to epoch milliseconds. A time that occurs twice resolves to
 * its first occurrence, and a time that is skipped resolves to one hour later.
 */
export function parseParisDateTime(date: IsoDate, time: IsoTime = "00:00"): number {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  return wallClockMs - getParisOffsetMs(wallClockMs - SUMMER_OFFSET_MS);
}

export function addCalendarDays(date: IsoDate, dayCount: number): IsoDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: IsoDate): IsoDate {
  const daysSinceMonday = (new Date(date).getUTCDay() + 6) % 7;
  return addCalendarDays(date, -daysSinceMonday);
}

export function isDeviceOnParisTime(timeMs: number): boolean {
  return -new Date(timeMs).getTimezoneOffset() * MINUTE_MS === getParisOffsetMs(timeMs);
}
