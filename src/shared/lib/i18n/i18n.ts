import { createInstance, type FlatNamespace, type ParseKeys } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { englishResources } from './englishResources';
import { type Language, resolveLanguage } from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof englishResources;
  }
}

/** A key with its namespace, such as `common:done`. */
export type TranslationKey = ParseKeys<['common', ...FlatNamespace[]]>;

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: englishResources },
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React escapes text itself.
  interpolation: { escapeValue: false },
});

/** English is always present, as the fallback. */
export async function loadLanguage(language: Language): Promise<void> {
  if (!i18n.hasResourceBundle(language, 'common')) {
    const { japaneseResources } = await import('./japaneseResources');
    for (const [namespace, messages] of Object.entries(japaneseResources)) {
      i18n.addResourceBundle('ja', namespace, messages);
    }
  }
}

export function getLanguage(): Language {
  return resolveLanguage('system', [i18n.language]);
}
