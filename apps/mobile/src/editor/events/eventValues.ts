import type { Schemas } from "@/api/client";
import { type Entry, type EventType, parseSession } from "@/events/event";
import type { Language } from "@/i18n/language";
import { formatPriceEur, parsePriceEur } from "@/i18n/price";
import type { Translator } from "@/i18n/useI18n";
import { formatDate } from "@/time/format";
import { getParisDate } from "@/time/parisTime";
import type { FieldErrors } from "../form/fields";
import type { Pin } from "../location/PinField";
import { type FormSession, hasValidDuration } from "../sessions/formSessions";

export type EditorEvent = Schemas["EditorEvent"];
export type EventStatus = EditorEvent["status"];

/** The event form's values. Prices are the text as typed. */
export type EventValues = {
  posterUrl: string | null;
  title: Record<Language, string>;
  brandId: string;
  type: EventType | null;
  address: string;
  postcode: string;
  pin: Pin | null;
  sessions: FormSession[];
  entry: Entry;
  priceMin: string;
  priceMax: string;
  entryUrl: string;
  entryDetails: string;
  category: string;
  perks: string[];
  description: Record<Language, string>;
};

export const EMPTY_EVENT_VALUES: EventValues = {
  posterUrl: null,
  title: { en: "", fr: "" },
  brandId: "",
  type: null,
  address: "",
  postcode: "",
  pin: null,
  sessions: [],
  entry: "open",
  priceMin: "",
  priceMax: "",
  entryUrl: "",
  entryDetails: "",
  category: "",
  perks: [],
  description: { en: "", fr: "" },
};

export function toEventValues(event: EditorEvent, language: Language): EventValues {
  const { lat, lng } = event;
  return {
    posterUrl: event.posterUrl,
    title: { en: event.title.en, fr: event.title.fr ?? "" },
    brandId: event.brandId,
    type: event.type,
    address: event.address,
    postcode: event.postcode ?? "",
    pin: lat === null || lng === null ? null : { lat, lng, isApproximate: false },
    sessions: event.sessions.map(parseSession),
    entry: event.entry,
    priceMin: event.priceMin === 0 ? "" : formatPriceEur(event.priceMin, language),
    priceMax: event.priceMax === null ? "" : formatPriceEur(event.priceMax, language),
    entryUrl: event.entryUrl ?? "",
    entryDetails: event.entryDetails,
    category: event.category,
    perks: event.perks,
    description: { en: event.description.en, fr: event.description.fr ?? "" },
  };
}

/** The values of a new event like `event`. Session ids belong to the original, so they are dropped. */
export function toDuplicateValues(event: EditorEvent, language: Language): EventValues {
  const values = toEventValues(event, language);
  return { ...values, sessions: values.sessions.map(({ startMs, endMs }) => ({ startMs, endMs })) };
}

/** Converts values that passed `validateEventValues` to a request body. */
export function toEventContent({
  type,
  pin,
  ...values
}: EventValues): Schemas["EventCreateRequest"] {
  if (type === null) throw new Error("toEventContent requires a non-null type");
  return {
    ...values,
    type,
    lat: pin?.lat ?? null,
    lng: pin?.lng ?? null,
    priceMin: parsePriceEur(values.priceMin) ?? 0,
    priceMax: parsePriceEur(values.priceMax),
    sessions: values.sessions.map(({ id, startMs, endMs }) => ({
      id,
      start: new Date(startMs).toISOString(),
      end: new Date(endMs).toISOString(),
    })),
  };
}

/**
 * Finds what is missing or unreadable, so that one attempt names all of it. The server checks the
 * rest (the link, the postcode, the order of prices). `isPublic` adds what a draft may lack.
 */
export function validateEventValues(
  values: EventValues,
  isPublic: boolean,
  { t, language }: Translator,
): FieldErrors {
  const errors: FieldErrors = {};
  const hasAddress = values.address.trim() !== "";
  if (values.title.en.trim() === "") errors["title.en"] = t("editorEvents.errors.title");
  if (!values.brandId) errors.brandId = t("editorEvents.errors.brand");
  if (!values.type) errors.type = t("editorEvents.errors.type");
  if (hasAddress && !values.pin) errors.address = t("editorEvents.errors.unknownAddress");
  for (const name of ["priceMin", "priceMax"] as const) {
    const isUnreadable = values[name].trim() !== "" && parsePriceEur(values[name]) === null;
    if (isUnreadable) errors[name] = t("editorEvents.errors.price");
  }
  const invalidSession = values.sessions.find((session) => !hasValidDuration(session));
  if (invalidSession) {
    const date = formatDate(getParisDate(invalidSession.startMs), "dayMonth", language);
    errors.sessions = t("editorEvents.errors.sessionDuration", { date });
  }
  if (isPublic) {
    if (!values.posterUrl) errors.posterUrl = t("editorEvents.errors.poster");
    if (!hasAddress) errors.address = t("editorEvents.errors.address");
    if (values.sessions.length === 0) errors.sessions = t("editorEvents.errors.sessions");
  }
  return errors;
}
