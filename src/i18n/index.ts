// Hermes has no Intl.PluralRules, which i18next needs for plural forms.
import 'intl-pluralrules';
import { createInstance } from 'i18next';

import { en } from './en';

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});
