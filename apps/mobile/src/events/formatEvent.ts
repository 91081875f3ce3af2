import { formatPriceEur } from "@/i18n/price";
import type { Translator } from "@/i18n/useI18n";
import { capitalizeText, formatDate, formatTime, formatTimeRange } from "@/time/format";
import { addCalendarDays, getParisDate, type IsoDate, MINUTE_MS } from "@/time/parisTime";
import { type EventSession, type FashionEvent, isSessionOngoing } from "./event";

const CLOSING_SOON_MINUTES = 60;

/** Returns "Today", "Tomorrow" or the date. */
export function formatRelativeDate(
  date: IsoDate,
  style: "short" | "long",
  nowMs: number,
  { t, language }: Translator,
): string {
  const today = getParisDate(nowMs);
  if (date === today) return t("common.today");
  if (date === addCalendarDays(today, 1)) return t("common.tomorrow");
  const yearSuffix = date.slice(0, 4) === today.slice(0, 4) ? "" : ` ${date.slice(0, 4)}`;
  return capitalizeText(formatDate(date, style, language)) + yearSuffix;
}

/** Returns the session's day and hours, such as "Today, 11:00 – 19:00". */
export function formatSession(
  session: EventSession,
  nowMs: number,
  translator: Translator,
): string {
  const day = formatRelativeDate(getParisDate(session.startMs), "short", nowMs, translator);
  return `${day}, ${formatTimeRange(session, translator.language)}`;
}

/** Returns when an ongoing session closes, when a past one ended, or a future one's hours. */
export function formatSessionStatus(
  session: EventSession,
  nowMs: number,
  translator: Translator,
): string {
  const { t, language } = translator;
  if (session.endMs <= nowMs) {
    const date = formatRelativeDate(getParisDate(session.startMs), "short", nowMs, translator);
    return t("events.endedOn", { date });
  }
  if (!isSessionOngoing(session, nowMs)) return formatSession(session, nowMs, translator);
  const minutes = Math.ceil((session.endMs - nowMs) / MINUTE_MS);
  return minutes < CLOSING_SOON_MINUTES
    ? t("events.ongoingClosingSoon", { minutes })
    : t("events.ongoingUntil", { time: formatTime(session.endMs, language) });
}

function formatEntryPrice({ priceMin, priceMax }: FashionEvent, translator: Translator): string {
  const { t, language } = translator;
  const minimum = priceMin === 0 ? t("events.free") : formatPriceEur(priceMin, language);
  const hasRange = priceMax !== null && priceMax > priceMin;
  return hasRange ? `${minimum} – ${formatPriceEur(priceMax, language)}` : minimum;
}

/** Returns the entry method and price, such as "Ticket · €15 – €40". */
export function formatEntry(event: FashionEvent, translator: Translator): string {
  return `${translator.t(`events.entries.${event.entry}`)} · ${formatEntryPrice(event, translator)}`;
}

/** Returns the arrondissement ("1er", "16e") of a Paris postcode, or a suburb's postcode. */
export function formatDistrict(postcode: string): string {
  const arrondissement = Number(/^75(?:0|1(?=16))(0[1-9]|1\d|20)$/.exec(postcode)?.[1]);
  if (!arrondissement) return postcode;
  return arrondissement === 1 ? "1er" : `${arrondissement}e`;
}

export function formatAddress({
  address,
  postcode,
}: Pick<FashionEvent, "address" | "postcode">): string {
  return address.includes(postcode) ? address : [address, postcode].filter(Boolean).join(", ");
}
