import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameYear } from 'date-fns/isSameYear';

import { i18n } from './i18n';
import type { Language } from './languages';

/** An ISO 8601 string, milliseconds since the Unix epoch, or a `Date`. */
export type DateInput = string | number | Date;

const MAX_CLOCK_SKEW_MINUTES = 5;
const FORMAT_OPTIONS = {
  time: { hour: 'numeric', minute: '2-digit' },
  weekday: { weekday: 'long' },
  monthDay: { month: 'short', day: 'numeric' },
  date: { year: 'numeric', month: 'short', day: 'numeric' },
  dateTime: {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  },
} as const;

export function formatDate(
  date: DateInput,
  language: Language,
  format: keyof typeof FORMAT_OPTIONS = 'date',
): string {
  return new Date(date).toLocaleString(language, FORMAT_OPTIONS[format]);
}

/**
 * A future `date`, which a wrong clock wrote, is formatted in full. Hermes has
 * no `Intl.RelativeTimeFormat`.
 */
export function formatRelativeTime(
  date: DateInput,
  language: Language,
  now: number,
): string {
  const t = i18n.getFixedT(language, 'common');
  const minuteCount = differenceInMinutes(now, date);
  const dayCount = differenceInCalendarDays(now, date);

  if (minuteCount < -MAX_CLOCK_SKEW_MINUTES) {
    return formatDate(date, language);
  }
  if (minuteCount < 1) {
    return t('time.justNow');
  }
  if (minuteCount < 60) {
    return t('time.minutesAgo', { count: minuteCount });
  }
  if (dayCount === 0) {
    return t('time.hoursAgo', { count: Math.floor(minuteCount / 60) });
  }
  if (dayCount === 1) {
    return t('time.yesterday');
  }
  if (dayCount < 7) {
    return formatDate(date, language, 'weekday');
  }
  return formatDate(
    date,
    language,
    isSameYear(now, date) ? 'monthDay' : 'date',
  );
}
