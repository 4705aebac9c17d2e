import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@shared/lib/store/hooks';
import { Banner } from '@shared/ui/Banner';

import { selectSyncStatus } from '../model/selectors';

export function UpdateNotice() {
  const { t } = useTranslation('storage');
  const hasNewerRecords = useAppSelector(
    state => selectSyncStatus(state).hasNewerRecords,
  );

  return (
    hasNewerRecords && (
      <Banner tone="warning" icon="download" message={t('updateRequired')} />
    )
  );
}
