import { useTranslation } from 'react-i18next';

import type { Account } from '@entities/account/model/types';
import { useThemeColors } from '@shared/config/theme/useThemeColors';
import { Card } from '@shared/ui/Card';
import { Heading } from '@shared/ui/Heading';
import { Box, YStack } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';

import { ProviderLogo } from './ProviderLogo';

type Props = { account: Account };

export function AccountCard({ account: { provider, email } }: Props) {
  const { t } = useTranslation('account');
  const colors = useThemeColors();

  return (
    <Card flexDirection="row" alignItems="center" gap={14} padding={16}>
      <Box padding={13} borderRadius="$round" backgroundColor="$surfaceMuted">
        <ProviderLogo provider={provider} color={colors.text} size={22} />
      </Box>
      <YStack flex={1}>
        <Heading>{t(`signedIn.${provider}`)}</Heading>
        {email ? <Text variant="secondary">{email}</Text> : null}
      </YStack>
    </Card>
  );
}
