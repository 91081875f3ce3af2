import ICAL from "ical.js";
import { type FashionEvent, getLocalizedText } from "@/events/event";
import { formatAddress } from "@/events/formatEvent";
import type { Language } from "@/i18n/language";

export type ExportedSession = {
  event: FashionEvent;
  sessionId: string;
  startMs: number;
  endMs: number;
};

type ExportContext = {
  language: Language;
  nowMs: number;
  getEventUrl: (eventId: string) => string;
};

/** Sequence numbers are 32-bit, so they count seconds from this date rather than from 1970. */
const SEQUENCE_EPOCH_MS = Date.UTC(2025, 0);

// A line may have 75 octets, and ical.js does not count the space that starts a continuation line.
ICAL.foldLength = 74;

function toUtcTime(timeMs: number): ICAL.Time {
  return ICAL.Time.fromJSDate(new Date(timeMs), true);
}

function buildComponent(
  name: string,
  properties: Record<string, string | number | object>,
): ICAL.Component {
  const component = new ICAL.Component(name);
  for (const [propertyName, value] of Object.entries(properties)) {
    // ical.js escapes line feeds but not carriage returns, which would end the content line.
    component.addPropertyWithValue(
      propertyName,
      typeof value === "string" ? value.replace(/\r\n?/g, "\n") : value,
    );
  }
  return component;
}

function buildEventComponent(session: ExportedSession, context: ExportContext): ICAL.Component {
  const { event, sessionId, startMs, endMs } = session;
  const { language, nowMs, getEventUrl } = context;
  const paragraphs = [
    event.brand.name,
    getLocalizedText(event.description, language),
    event.entryDetails,
    event.entryUrl,
  ];
  return buildComponent("vevent", {
    uid: `${sessionId}@epingle`,
    dtstamp: toUtcTime(nowMs),
    // A calendar replaces its copy of a UID only with one that has a higher sequence number.
    sequence: Math.floor((nowMs - SEQUENCE_EPOCH_MS) / 1000),
    dtstart: toUtcTime(startMs),
    dtend: toUtcTime(endMs),
    summary: getLocalizedText(event.title, language),
    location: formatAddress(event),
    description: paragraphs.filter(Boolean).join("\n\n"),
    url: getEventUrl(event.id),
    status: event.status === "cancelled" ? "CANCELLED" : "CONFIRMED",
  });
}

/** Returns an RFC 5545 file. A session has the same UID in every export, whatever its hours. */
export function buildCalendarFile(sessions: ExportedSession[], context: ExportContext): string {
  const calendar = buildComponent("vcalendar", {
    version: "2.0",
    prodid: "-//Epingle//Epingle//EN",
  });
  for (const session of sessions) calendar.addSubcomponent(buildEventComponent(session, context));
  return ICAL.stringify(calendar.toJSON());
}
