import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@shared/lib/store/hooks';
import { Banner } from '@shared/ui/Banner';

import { selectIsDisconnected, selectSaveFailure } from '../model/librarySlice';

export function OfflineBanner() {
  const { t } = useTranslation('storage');
  // The text says "saved", so it gives way to the storage warning.
  const isVisible = useAppSelector(
    state => selectIsDisconnected(state) && !selectSaveFailure(state),
  );

  return isVisible ? <Banner icon="cloud-off" message={t('offline')} /> : null;
}
