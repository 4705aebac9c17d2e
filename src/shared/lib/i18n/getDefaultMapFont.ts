import type { MapFont } from '@abstract/records/types';

import { getLanguage } from './i18n';

export function getDefaultMapFont(): MapFont {
  return getLanguage() === 'ja' ? 'zenKurenaido' : 'patrickHand';
}
