import { useTranslation } from 'react-i18next';

import { selectAccount } from '@entities/account/model/accountSlice';
import { selectMapSummaries } from '@entities/map/model/librarySlice';
import { useOtherDevices } from '@entities/sync-space/model/useOtherDevices';
import { JoinModeChoices } from '@entities/sync-space/ui/JoinModeChoices';
import { useAppSelector } from '@shared/lib/store/hooks';
import { Banner } from '@shared/ui/Banner';
import { Button } from '@shared/ui/Button';
import { Text } from '@shared/ui/Text';

import { answerJoinPrompt } from '../model/promptThunks';
import type { QuestionProps } from './types';

export function JoinQuestion({
  kind,
  spaceId,
  foreignMapCount = 0,
  isPending,
  sendRequest,
}: QuestionProps) {
  const { t } = useTranslation('account');
  const email = useAppSelector(selectAccount)?.email;
  const mapCount = useAppSelector(selectMapSummaries).length;
  const [pairedDevice] = useOtherDevices();

  return (
    <>
      <Text variant="body">
        {t(kind === 'pair' ? 'join.recoveredMessage' : 'join.message', {
          count: mapCount,
          account: email ?? t('join.unnamedAccount'),
        })}
      </Text>
      {foreignMapCount > 0 && (
        <Banner
          tone="warning"
          message={t('join.foreignMaps', { count: foreignMapCount })}
        />
      )}
      {pairedDevice && (
        <Banner message={t('join.pairingEnds', { name: pairedDevice.name })} />
      )}
      {kind === 'move' ? (
        <Button
          label={t('upgrade.move')}
          isLoading={isPending}
          onPress={() => sendRequest(answerJoinPrompt(spaceId, 'merge'))}
        />
      ) : (
        <JoinModeChoices
          isPending={isPending}
          onSelect={mode => sendRequest(answerJoinPrompt(spaceId, mode))}
        />
      )}
    </>
  );
}
