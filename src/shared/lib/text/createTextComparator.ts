import { getLanguage } from '../i18n/i18n';
import type { Language } from '../i18n/languages';

const collators: Partial<Record<Language, Intl.Collator>> = {};

/** The dictionary order of the interface language, with "Week 2" before "Week 10". */
export function createTextComparator() {
  const language = getLanguage();
  const collator = (collators[language] ??= new Intl.Collator(language, {
    numeric: true,
  }));
  return (first: string, second: string) => collator.compare(first, second);
}
