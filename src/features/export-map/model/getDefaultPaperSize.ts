import type { PrintOptions } from '../lib/print/types';

const LETTER_REGION_PATTERN = /-(?:US|CA|MX|CL|CO|CR|GT|PR|VE)\b/;
const LETTER_TIME_ZONE_PATTERN = /^America\/|Honolulu/;

/** The time zone also counts, because `en-US` is a common setting everywhere. */
export function getDefaultPaperSize(
  languageTag = '',
): PrintOptions['paperSize'] {
  return LETTER_REGION_PATTERN.test(languageTag) &&
    LETTER_TIME_ZONE_PATTERN.test(
      new Intl.DateTimeFormat().resolvedOptions().timeZone,
    )
    ? 'letter'
    : 'a4';
}
