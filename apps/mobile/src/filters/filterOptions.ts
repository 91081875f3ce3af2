import { ENTRIES, type Entry, type EventType, type FashionEvent } from "@/events/event";
import { EVENT_TYPE_ICONS, EVENT_TYPES } from "@/events/eventTypes";
import type { Language } from "@/i18n/language";
import { CATEGORIES, PERKS, type SuggestedValues } from "@/i18n/suggestedValues";
import type { Translator } from "@/i18n/useI18n";
import { normalizeSearchText } from "@/text/normalizeSearchText";
import { eventTypeColors } from "@/theme/tokens";
import type { Filters } from "./filters";
import type { Option } from "./MultiSelectField";

type FilterOptions = {
  types: Option<EventType>[];
  entries: Option<Entry>[];
  categories: Option<string>[];
  perks: Option<string>[];
};

/** Returns one option per distinct value, in alphabetical order. The last spelling wins. */
function buildFreeTextOptions(
  values: string[],
  suggestedValues: SuggestedValues,
  language: Language,
): Option<string>[] {
  const valuesBySpelling = new Map(values.map((value) => [normalizeSearchText(value), value]));
  valuesBySpelling.delete("");
  return [...valuesBySpelling.values()]
    .map((value) => ({ value, label: suggestedValues.formatValue(value, language) }))
    .sort((first, second) => first.label.localeCompare(second.label, language));
}

/** Categories and perks are those that `events` use, plus those that `filters` selects. */
export function buildFilterOptions(
  events: FashionEvent[],
  filters: Filters,
  { t, language }: Translator,
): FilterOptions {
  const categories = new Set(events.map((event) => event.category));
  const perks = new Set(events.flatMap((event) => event.perks));
  return {
    types: EVENT_TYPES.map((value) => ({
      value,
      label: t(`events.types.${value}`),
      icon: EVENT_TYPE_ICONS[value],
      iconColor: eventTypeColors[value],
    })),
    entries: ENTRIES.map((value) => ({ value, label: t(`events.entries.${value}`) })),
    categories: buildFreeTextOptions([...categories, ...filters.categories], CATEGORIES, language),
    perks: buildFreeTextOptions([...perks, ...filters.perks], PERKS, language),
  };
}
