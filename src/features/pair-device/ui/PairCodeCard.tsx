import { useTranslation } from 'react-i18next';

import type { PairCode } from '@entities/sync-space/model/types';
import { useSessionRequest } from '@entities/sync-space/model/useSessionRequest';
import { useCurrentTime } from '@shared/lib/hooks/useCurrentTime';
import { useServices } from '@shared/lib/store/hooks';
import { Button } from '@shared/ui/Button';
import { Card } from '@shared/ui/Card';
import { Heading } from '@shared/ui/Heading';
import { Icon } from '@shared/ui/Icon';
import { showToast } from '@shared/ui/showToast';
import { XStack } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';

import { formatCountdown } from '../lib/formatPairCode';
import { createPairCode } from '../model/pairingThunks';
import { PairCodeNote } from './PairCodeNote';

const COUNTDOWN_INTERVAL_MS = 500;

type Props = { pairCode: PairCode; onEnterCode: () => void };

export function PairCodeCard({ pairCode, onEnterCode }: Props) {
  const { t } = useTranslation('sync');
  const { clipboard } = useServices();
  const { isPending, sendRequest } = useSessionRequest();
  const remainingMs =
    pairCode.expiresAt - useCurrentTime(COUNTDOWN_INTERVAL_MS);
  const isExpired = remainingMs <= 0;

  function copyCode() {
    clipboard.writeText(pairCode.code).then(
      () => showToast({ message: t('code.copied') }),
      () => showToast({ message: t('code.copyFailed'), tone: 'error' }),
    );
  }

  return (
    <Card
      alignItems="center"
      gap={16}
      paddingHorizontal={16}
      paddingVertical={24}
    >
      <Heading textAlign="center" maxWidth="100%">
        {t(isExpired ? 'code.expiredTitle' : 'code.title')}
      </Heading>
      <PairCodeNote code={pairCode.code} isExpired={isExpired} />
      {!isExpired && (
        <XStack role="timer" gap={6} marginTop={4}>
          <Icon name="clock" size={16} color="$textSecondary" />
          <Text variant="label" style={{ fontVariant: ['tabular-nums'] }}>
            {t('code.countdown', { time: formatCountdown(remainingMs) })}
          </Text>
        </XStack>
      )}
      <Text
        variant="body"
        color="$textSecondary"
        textAlign="center"
        maxWidth={380}
      >
        {t(isExpired ? 'code.expiredMessage' : 'code.instructions')}
      </Text>
      <XStack flexWrap="wrap" justifyContent="center" gap={8} maxWidth="100%">
        {isExpired ? (
          <Button
            icon="refresh-cw"
            label={t('code.renew')}
            isLoading={isPending}
            onPress={() => sendRequest(createPairCode())}
          />
        ) : (
          <Button icon="copy" label={t('code.copy')} onPress={copyCode} />
        )}
        <Button
          variant="secondary"
          label={t('pairing.enterCode')}
          onPress={onEnterCode}
        />
      </XStack>
    </Card>
  );
}
