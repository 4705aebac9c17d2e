import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { selectWasUnlinked } from '@entities/sync-space/model/selectors';
import { useSessionRequest } from '@entities/sync-space/model/useSessionRequest';
import { useAppSelector } from '@shared/lib/store/hooks';
import { Banner } from '@shared/ui/Banner';
import { hideToast } from '@shared/ui/showToast';

import { dismissUnlinkedNotice } from '../model/pairingThunks';

export function UnlinkedBanner() {
  const { t } = useTranslation('sync');
  const { sendRequest } = useSessionRequest();
  const wasUnlinked = useAppSelector(selectWasUnlinked);

  // The toast that announces the unlink would cover this banner.
  useFocusEffect(
    useCallback(() => {
      if (wasUnlinked) {
        hideToast();
      }
    }, [wasUnlinked]),
  );

  return (
    wasUnlinked && (
      <Banner
        tone="warning"
        title={t('unlinked.title')}
        message={t('unlinked.message')}
        onDismiss={() => sendRequest(dismissUnlinkedNotice())}
      />
    )
  );
}
