import { useTranslation } from 'react-i18next';

import { selectAccount } from '@entities/account/model/accountSlice';
import { SyncIntroCard } from '@entities/sync-space/ui/SyncIntroCard';
import { selectLinkFailure } from '@features/purchase-plus/model/submitPurchases';
import { PurchaseLinkBanner } from '@features/purchase-plus/ui/PurchaseLinkBanner';
import {
  selectIsSigningIn,
  selectSetupPrompt,
} from '@features/sign-in/model/accountSetupSlice';
import { selectIsInAccountSpace } from '@features/sign-in/model/selectors';
import { AccountActions } from '@features/sign-in/ui/AccountActions';
import { AccountCard } from '@features/sign-in/ui/AccountCard';
import { AccountSyncSection } from '@features/sign-in/ui/AccountSyncSection';
import { SignInButtons } from '@features/sign-in/ui/SignInButtons';
import { useAppSelector } from '@shared/lib/store/hooks';
import { Text } from '@shared/ui/Text';

import { CloudScreenLayout } from './CloudScreenLayout';

export function AccountScreen() {
  const { t } = useTranslation(['account', 'sync']);
  const account = useAppSelector(selectAccount);
  const isSigningIn = useAppSelector(selectIsSigningIn);
  const isPurchaseRefused = !!useAppSelector(selectLinkFailure)?.refusalReason;
  const hasAccountSpace = useAppSelector(
    state => selectIsInAccountSpace(state) || selectSetupPrompt(state) !== null,
  );

  return (
    <CloudScreenLayout
      title={t('title')}
      unavailableTitle={t('unavailableTitle')}
    >
      {account && !isSigningIn ? (
        <>
          <AccountCard account={account} />
          {isPurchaseRefused && (
            <PurchaseLinkBanner title={t('notSyncing.title')} />
          )}
          {(!isPurchaseRefused || hasAccountSpace) && <AccountSyncSection />}
          <AccountActions account={account} />
        </>
      ) : (
        <SyncIntroCard
          ownerKind="account"
          title={t('intro.title')}
          message={t('intro.message')}
        >
          <SignInButtons />
        </SyncIntroCard>
      )}
      <Text variant="secondary" paddingHorizontal={4}>
        {t('sync:storageLocation')}
      </Text>
    </CloudScreenLayout>
  );
}
