// Hermes has no Intl.PluralRules, and i18next would silently use English plurals.
import "intl-pluralrules";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { LANGUAGES } from "./languages";

export const translator = createInstance();

void translator.use(initReactI18next).init({
  resources: Object.fromEntries(
    LANGUAGES.map(({ tag, strings }) => [tag, { translation: strings }]),
  ),
  lng: "en",
  fallbackLng: "en",
  initAsync: false,
  interpolation: { escapeValue: false },
});
