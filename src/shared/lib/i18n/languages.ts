export const LANGUAGES = ['en', 'ja'] as const;

export type Language = (typeof LANGUAGES)[number];
export type LanguagePreference = Language | 'system';

/** `languageTags` are the device's BCP 47 tags, most preferred first. */
export function resolveLanguage(
  preference: LanguagePreference,
  languageTags: readonly string[],
): Language {
  if (preference !== 'system') {
    return preference;
  }
  const [deviceLanguage = 'en'] = languageTags.flatMap(tag =>
    LANGUAGES.filter(language => language === tag.toLowerCase().split('-')[0]),
  );
  return deviceLanguage;
}
