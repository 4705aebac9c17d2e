import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { XStack, YStack } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';

import type { RestoreFlow } from '../../model/useRestore';
import { FooterLink } from './FooterLink';

type Props = { restoreFlow: RestoreFlow };

export function PaywallFooter({ restoreFlow }: Props) {
  const { t } = useTranslation('plus');
  const navigation = useNavigation();

  return (
    <YStack gap={4}>
      <XStack flexWrap="wrap" justifyContent="center">
        <FooterLink
          label={t('restore.action')}
          isLoading={restoreFlow.isRestoring}
          onPress={restoreFlow.startRestore}
        />
        <FooterLink
          label={t('offers.termsLink')}
          onPress={() => navigation.navigate('Terms')}
        />
        <FooterLink
          label={t('offers.privacyLink')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </XStack>
      <Text variant="caption" lineHeight={18} paddingHorizontal={4}>
        {t('offers.disclosure')}
      </Text>
    </YStack>
  );
}
