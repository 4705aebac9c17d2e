import { useTranslation } from 'react-i18next';

import { selectNeedsApproval } from '@entities/sync-space/model/selectors';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';
import { Banner } from '@shared/ui/Banner';

import { accountSetupActions } from '../model/accountSetupSlice';
import { useLinkedAccountName } from '../model/useLinkedAccountName';

export function LinkedAccountBanner() {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const account = useLinkedAccountName();
  const needsApproval = useAppSelector(selectNeedsApproval);

  if (!account) {
    return null;
  }
  return needsApproval ? (
    <Banner
      tone="warning"
      icon="pause"
      message={t('link.question', { account })}
      action={{
        label: t('link.review'),
        onPress: () => dispatch(accountSetupActions.reopenPrompt()),
      }}
    />
  ) : (
    <Banner
      icon="link"
      title={t('link.linkedTitle', { account })}
      message={t('link.linkedMessage')}
    />
  );
}
