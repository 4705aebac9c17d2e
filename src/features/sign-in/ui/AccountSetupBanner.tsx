import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { selectHasPlus } from '@entities/entitlement/model/selectors';
import { useSessionRequest } from '@entities/sync-space/model/useSessionRequest';
import { useAppSelector } from '@shared/lib/store/hooks';
import { Banner } from '@shared/ui/Banner';
import { showToast } from '@shared/ui/showToast';

import { selectSetupPrompt } from '../model/accountSetupSlice';
import { connectAccountSpace } from '../model/accountSpaceThunks';
import { selectHasLinkPrompt } from '../model/selectors';

/** Offers the step that starts sync with the account. */
export function AccountSetupBanner() {
  const { t } = useTranslation(['account', 'sync']);
  const navigation = useNavigation();
  const { isPending, sendRequest } = useSessionRequest();
  const hasPlus = useAppSelector(selectHasPlus);
  const prompt = useAppSelector(selectSetupPrompt);
  const hasLinkPrompt = useAppSelector(selectHasLinkPrompt);

  function startSyncing() {
    sendRequest(connectAccountSpace(), refusal => {
      if (refusal) {
        showToast({ message: t(`sync:errors.${refusal}`), tone: 'error' });
      }
    });
  }

  if (hasLinkPrompt) {
    return null;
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
