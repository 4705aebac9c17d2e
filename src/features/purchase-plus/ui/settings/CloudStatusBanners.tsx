import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { selectAccount } from '@entities/account/model/accountSlice';
import {
  selectHasAccountPlus,
  selectHasPlus,
} from '@entities/entitlement/model/selectors';
import { useAppSelector } from '@shared/lib/store/hooks';
import { Banner } from '@shared/ui/Banner';

import { selectCurrentSubmission } from '../../model/submitPurchases';
import { useCloudLapseText } from '../../model/useCloudLapseText';

/** Explains why the account's cloud maps are unavailable, if they are. */
export function CloudStatusBanners() {
  const { t } = useTranslation('plus');
  const navigation = useNavigation();
  const account = useAppSelector(selectAccount);
  const hasPlus = useAppSelector(selectHasPlus);
  const hasAccountPlus = useAppSelector(selectHasAccountPlus);
  const refusalReason = useAppSelector(selectCurrentSubmission)?.refusalReason;
  const lapseText = useCloudLapseText();

  return (
    <>
      {lapseText && (
        <Banner
          tone={lapseText.isUrgent ? 'danger' : 'warning'}
          title={lapseText.title}
          message={lapseText.message}
          {...(!hasPlus && {
            action: {
              label: t('manage.resubscribe'),
              onPress: () => navigation.navigate('Paywall'),
            },
          })}
        />
      )}
      {hasPlus && !account && (
        <Banner
          icon="cloud"
          title={t('manage.signInTitle')}
          message={t('manage.signInMessage')}
          action={{
            label: t('noStore.signIn'),
            onPress: () => navigation.navigate('Account'),
          }}
        />
      )}
      {hasPlus && account && !hasAccountPlus && refusalReason && (
        <Banner
          tone="warning"
          message={t(
            refusalReason === 'purchaseAlreadyBound'
              ? 'manage.boundElsewhere'
              : 'manage.unverified',
          )}
        />
      )}
    </>
  );
}
