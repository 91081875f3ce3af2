import type { FashionEvent } from "@/events/event";
import { LANGUAGES } from "@/i18n/language";
import { CATEGORIES } from "@/i18n/suggestedValues";
import { normalizeSearchText } from "@/text/normalizeSearchText";

/** An event's text fields in normalized form. */
export type SearchTerms = { text: string; category: string; perks: string[] };

const HYPHENS_AND_APOSTROPHES = /[-\u00ad\u2010-\u2015\u2212'‘’‛ʼ′`´]/g;

const termsByEvent = new WeakMap<FashionEvent, SearchTerms>();

function buildSearchTerms(event: FashionEvent): SearchTerms {
  const { title, brand, category, address, postcode } = event;
  const categoryLabels = LANGUAGES.map((language) => CATEGORIES.formatValue(category, language));
  const fields = [title.en, title.fr, brand.name, category, address, postcode, ...categoryLabels];
  return {
    // Compounds are joined, so that "popup" and "pop up" both match "Pop-up".
    text: normalizeSearchText(fields.join(" ").replace(HYPHENS_AND_APOSTROPHES, "")),
    category: normalizeSearchText(category),
    perks: event.perks.map(normalizeSearchText),
  };
}

/** Normalizes each event object once, instead of on every keystroke. */
export function getSearchTerms(event: FashionEvent): SearchTerms {
  let terms = termsByEvent.get(event);
  if (!terms) {
    terms = buildSearchTerms(event);
    termsByEvent.set(event, terms);
  }
  return terms;
}
