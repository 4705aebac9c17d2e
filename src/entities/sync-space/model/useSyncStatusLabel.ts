import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@shared/lib/store/hooks';

import { selectSyncSummary } from './selectors';

export function useSyncStatusLabel(): string {
  const { t } = useTranslation('sync');
  return t(`summary.${useAppSelector(selectSyncSummary)}`);
}
