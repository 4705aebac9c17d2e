import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { selectHasPlus } from '@entities/entitlement/model/selectors';
import {
  selectDevices,
  selectIsSpaceLoading,
} from '@entities/sync-space/model/selectors';
import { useSessionRequest } from '@entities/sync-space/model/useSessionRequest';
import { SyncStatusSection } from '@entities/sync-space/ui/SyncStatusSection';
import { useAppSelector } from '@shared/lib/store/hooks';
import { Banner } from '@shared/ui/Banner';
import { ListRow } from '@shared/ui/ListRow';
import { Section } from '@shared/ui/Section';
import { showToast } from '@shared/ui/showToast';

import { selectSetupPrompt } from '../model/accountSetupSlice';
import { connectAccountSpace } from '../model/accountSpaceThunks';
import { selectIsInAccountSpace } from '../model/selectors';

/** Shows how this device syncs with the account, or the step that starts it. */
export function AccountSyncSection() {
  const { t } = useTranslation(['account', 'sync']);
  const navigation = useNavigation();
  const { isPending, sendRequest } = useSessionRequest();
  const isInAccountSpace = useAppSelector(selectIsInAccountSpace);
  const isSpaceLoading = useAppSelector(selectIsSpaceLoading);
  const hasPlus = useAppSelector(selectHasPlus);
  const prompt = useAppSelector(selectSetupPrompt);
  const deviceCount = useAppSelector(selectDevices).length;

  function startSyncing() {
    sendRequest(connectAccountSpace(), refusal => {
      if (refusal) {
        showToast({ message: t(`sync:errors.${refusal}`), tone: 'error' });
      }
    });
  }

  if (prompt?.kind === 'link' || prompt?.kind === 'pair') {
    return null;
  }
  if (isSpaceLoading) {
    return <SyncStatusSection />;
  }
  if (isInAccountSpace) {
    return (
      <>
        <SyncStatusSection />
        <Section>
          <ListRow
            icon="smartphone"
            title={t('sync:devices.title')}
            value={t('deviceCount', { count: deviceCount })}
            hasChevron
            onPress={() =>
              navigation.navigate('Sync', undefined, { pop: true })
            }
          />
        </Section>
      </>
    );
  }
  return hasPlus || prompt ? (
    <Banner
      tone="warning"
      icon="cloud-off"
      title={t('notSyncing.title')}
      message={t('notSyncing.message')}
      action={{
        label: t('notSyncing.action'),
        isLoading: isPending,
        onPress: startSyncing,
      }}
    />
  ) : (
    <Banner
      icon="cloud"
      title={t('needsPlus.title')}
      message={t('needsPlus.message')}
      action={{
        label: t('needsPlus.action'),
        onPress: () => navigation.navigate('Paywall'),
      }}
    />
  );
}
