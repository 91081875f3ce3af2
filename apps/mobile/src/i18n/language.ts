export const LANGUAGES = ["en", "fr"] as const;

export type Language = (typeof LANGUAGES)[number];

/** Returns the first supported language in the device's order of preference, or English. */
export function selectLanguage(languageCodes: (string | null)[]): Language {
  return languageCodes.find((code) => code === "en" || code === "fr") ?? "en";
}
