import type { TFunction } from "i18next";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { i18n } from "./i18n";
import { type Language, selectLanguage } from "./language";

export type Translator = { t: TFunction; language: Language };

export function getCurrentLanguage(): Language {
  return selectLanguage([i18n.language]);
}

export function useI18n(): Translator {
  const { t } = useTranslation();
  const language = getCurrentLanguage();
  return useMemo(() => ({ t, language }), [t, language]);
}
