import { normalizeSearchText } from "@/text/normalizeSearchText";
import type { Language } from "./language";
import { common, events } from "./messages";

type Labels = Record<string, string>;

/** A free-text field whose common values are stored as keys and shown translated. */
export type SuggestedValues = {
  keys: string[];
  /** Returns the key that `text` spells in either language, or else `text`, trimmed. */
  parseValue(text: string): string;
  /** Returns the translation of a key, or any other value as it was typed. */
  formatValue(value: string, language: Language): string;
};

function createSuggestedValues(labels: Record<Language, Labels>): SuggestedValues {
  const keys = Object.keys(labels.en);
  const keysBySpelling = new Map<string, string>();
  for (const [key, label] of [...Object.entries(labels.en), ...Object.entries(labels.fr)]) {
    keysBySpelling.set(normalizeSearchText(key), key).set(normalizeSearchText(label), key);
  }
  const findKey = (text: string): string | undefined =>
    keys.includes(text) ? text : keysBySpelling.get(normalizeSearchText(text));

  return {
    keys,
    parseValue: (text) => findKey(text) ?? text.trim(),
    formatValue: (value, language) => labels[language][findKey(value) ?? ""] ?? value,
  };
}

export const CATEGORIES = createSuggestedValues({
  en: events.en.categories,
  fr: events.fr.categories,
});

export const PERKS = createSuggestedValues({ en: events.en.perks, fr: events.fr.perks });

export const MESSAGE_KINDS = createSuggestedValues({
  en: common.en.messageKinds,
  fr: common.fr.messageKinds,
});
