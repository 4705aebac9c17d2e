import { i18n } from '@shared/lib/i18n/i18n';
import '@shared/config/theme/global.css';

/** Screen readers, line breaking and CJK glyph shapes depend on `lang`. */
export function setUpDocument(): void {
  const applyLanguage = () => {
    document.documentElement.lang = i18n.language;
  };
  i18n.on('languageChanged', applyLanguage);
  applyLanguage();
}
