import { useTranslation } from 'react-i18next';

import { useServices } from '@shared/lib/store/hooks';

import { type DateInput, formatDate, formatRelativeTime } from './formatDate';
import { getLanguage } from './i18n';

export function useDateFormat() {
  // Subscribes the component to language changes.
  useTranslation();
  const { clock } = useServices();
  const language = getLanguage();

  return {
    formatDate: (date: DateInput) => formatDate(date, language),
    formatDateTime: (date: DateInput) => formatDate(date, language, 'dateTime'),
    formatRelativeTime: (date: DateInput) =>
      formatRelativeTime(date, language, clock.getTime()),
  };
}
