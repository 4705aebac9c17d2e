import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { selectAccount } from '@entities/account/model/accountSlice';
import { useAppSelector } from '@shared/lib/store/hooks';
import { Button } from '@shared/ui/Button';
import { Heading } from '@shared/ui/Heading';
import { Icon } from '@shared/ui/Icon';
import { XStack, YStack } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';

export function NoStoreNotice() {
  const { t } = useTranslation('plus');
  const navigation = useNavigation();
  const account = useAppSelector(selectAccount);

  return (
    <YStack gap={12} padding={4}>
      <XStack gap={10}>
        <Icon name="smartphone" size={24} />
        <Heading flexShrink={1}>{t('noStore.title')}</Heading>
      </XStack>
      <Text variant="paragraph">
        {t(account ? 'noStore.signedInMessage' : 'noStore.message')}
      </Text>
      {!account && (
        <Button
          label={t('noStore.signIn')}
          onPress={() => navigation.navigate('Account')}
          minHeight={52}
        />
      )}
    </YStack>
  );
}
