import type { ReactElement } from "react";
import { Chip, ChipGroup } from "@/components/Chip";
import { LabeledRow } from "@/components/LabeledRow";
import { LANGUAGES } from "@/i18n/language";
import { useLanguagePreferenceStore } from "@/i18n/languagePreference";
import { useI18n } from "@/i18n/useI18n";

const LANGUAGE_NAMES = { en: "English", fr: "Français" };

export function LanguageRow(): ReactElement {
  const { t, language: currentLanguage } = useI18n();
  const chips = LANGUAGES.map((language) => (
    <Chip
      key={language}
      role="radio"
      label={LANGUAGE_NAMES[language]}
      isSelected={language === currentLanguage}
      onPress={() => useLanguagePreferenceStore.setState({ language })}
    />
  ));
  return <LabeledRow label={t("profile.language")} accessory={<ChipGroup>{chips}</ChipGroup>} />;
}
