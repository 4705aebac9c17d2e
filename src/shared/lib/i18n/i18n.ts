import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { englishResources } from './englishResources';
import { japaneseResources } from './japaneseResources';
import { type Language, resolveLanguage } from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof englishResources;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: englishResources, ja: japaneseResources },
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React escapes text itself.
  interpolation: { escapeValue: false },
});

export function getLanguage(): Language {
  return resolveLanguage('system', [i18n.language]);
}
