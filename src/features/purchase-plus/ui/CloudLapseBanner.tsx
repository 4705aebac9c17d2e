import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { selectHasPlus } from '@entities/entitlement/model/selectors';
import { useAppSelector } from '@shared/lib/store/hooks';
import { Banner } from '@shared/ui/Banner';

import { useCloudLapseText } from '../model/useCloudLapseText';

export function CloudLapseBanner() {
  const { t } = useTranslation('plus');
  const navigation = useNavigation();
  const hasPlus = useAppSelector(selectHasPlus);
  const lapseText = useCloudLapseText();
  const resubscribeAction = {
    label: t('manage.resubscribe'),
    onPress: () => navigation.navigate('Paywall'),
  };

  return (
    lapseText && (
      <Banner
        tone={lapseText.isUrgent ? 'danger' : 'warning'}
        title={lapseText.title}
        message={lapseText.message}
        action={hasPlus ? undefined : resubscribeAction}
      />
    )
  );
}
