import { useTranslation } from 'react-i18next';

import { selectWasUnlinked } from '@entities/sync-space/model/selectors';
import { useSessionRequest } from '@entities/sync-space/model/useSessionRequest';
import { useAppSelector } from '@shared/lib/store/hooks';
import { Banner } from '@shared/ui/Banner';

import { dismissUnlinkedNotice } from '../model/pairingThunks';

export function UnlinkedBanner() {
  const { t } = useTranslation('sync');
  const { sendRequest } = useSessionRequest();

  return (
    useAppSelector(selectWasUnlinked) && (
      <Banner
        tone="warning"
        title={t('unlinked.title')}
        message={t('unlinked.message')}
        onDismiss={() => sendRequest(dismissUnlinkedNotice())}
      />
    )
  );
}
