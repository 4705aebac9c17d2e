import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { selectAccount } from '@entities/account/model/accountSlice';
import { selectHasPlus } from '@entities/entitlement/model/selectors';
import { useAppSelector } from '@shared/lib/store/hooks';
import { Banner } from '@shared/ui/Banner';

import { PurchaseLinkBanner } from '../PurchaseLinkBanner';

/** Shown while this device's Plus is not linked to a signed-in account. */
export function AccountLinkBanner() {
  const { t } = useTranslation('plus');
  const navigation = useNavigation();
  const account = useAppSelector(selectAccount);
  const hasPlus = useAppSelector(selectHasPlus);

  if (!hasPlus) {
    return null;
  }
  if (!account) {
    return (
      <Banner
        icon="cloud"
        title={t('manage.signInTitle')}
        message={t('manage.signInMessage')}
        action={{
          label: t('noStore.signIn'),
          onPress: () => navigation.navigate('Account'),
        }}
      />
    );
  }
  return <PurchaseLinkBanner />;
}
