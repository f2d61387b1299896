// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { createInstance } from 'i18next';

import { ENGLISH_STRINGS } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ENGLISH_STRINGS };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: ENGLISH_STRINGS } },
  initAsync: false,
  // Strings are rendered as text, never as markup.
  interpolation: { escapeValue: false },
});
