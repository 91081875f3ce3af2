import type { Language } from "@/i18n/language";
import { capitalizeText, formatDate } from "@/time/format";
import { getParisDate } from "@/time/parisTime";

/** Returns `Tue 2 Mar`, followed by the year unless it is the current one. */
export function formatSessionDate(timeMs: number, nowMs: number, language: Language): string {
  const date = getParisDate(timeMs);
  const year = date.slice(0, 4);
  const text = capitalizeText(formatDate(date, "short", language));
  return getParisDate(nowMs).startsWith(year) ? text : `${text} ${year}`;
}
