// Hermes has no Intl.PluralRules, which i18next requires.
import "intl-pluralrules";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { getMessages, type Messages } from "./resources";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: Messages };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: "en",
  resources: { en: { translation: getMessages("en") }, fr: { translation: getMessages("fr") } },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});
