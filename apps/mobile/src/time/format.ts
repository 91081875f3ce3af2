import { format } from "date-fns/format";
import { enGB } from "date-fns/locale/en-GB";
import { fr } from "date-fns/locale/fr";
import { parseISO } from "date-fns/parseISO";
import type { Language } from "@/i18n/language";
import { getParisTime, type IsoDate, type IsoTime } from "./parisTime";

const LOCALES = { en: enGB, fr };

const DATE_PATTERNS = {
  long: "EEEE d MMMM",
  short: "EEE d MMM",
  dayMonth: "d MMMM",
  dayShortMonth: "d MMM",
  dayMonthYear: "d MMMM yyyy",
  weekday: "EEE",
  month: "LLLL",
  monthYear: "LLLL yyyy",
};

export type DateStyle = keyof typeof DATE_PATTERNS;

/** French output starts in lower case; apply `capitalizeText` where it starts a label. */
export function formatDate(date: IsoDate, style: DateStyle, language: Language): string {
  const usesOrdinal = language === "fr" && date.endsWith("-01");
  const pattern = usesOrdinal ? DATE_PATTERNS[style].replace("d", "do") : DATE_PATTERNS[style];
  return format(parseISO(date), pattern, { locale: LOCALES[language] });
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns `14:30` in English, and `14 h 30` or `14 h` in French. */
export function formatIsoTime(time: IsoTime, language: Language): string {
  if (language === "en") return time;
  const hours = `${Number(time.slice(0, 2))}\u00a0h`;
  const minutes = time.slice(3);
  return minutes === "00" ? hours : `${hours}\u00a0${minutes}`;
}

export function formatTime(timeMs: number, language: Language): string {
  return formatIsoTime(getParisTime(timeMs), language);
}

export function formatTimeRange(
  { startMs, endMs }: { startMs: number; endMs: number },
  language: Language,
): string {
  return `${formatTime(startMs, language)} – ${formatTime(endMs, language)}`;
}
