import { useTranslation } from 'react-i18next';

import { selectAccount } from '@entities/account/model/accountSlice';
import { selectMapSummaries } from '@entities/map/model/librarySlice';
import { useOtherDevices } from '@entities/sync-space/model/useOtherDevices';
import { useSessionRequest } from '@entities/sync-space/model/useSessionRequest';
import { JoinModeChoices } from '@entities/sync-space/ui/JoinModeChoices';
import { useAppSelector } from '@shared/lib/store/hooks';
import { Banner } from '@shared/ui/Banner';
import { Text } from '@shared/ui/Text';

import { answerJoinPrompt } from '../model/accountSpaceThunks';

type Props = { spaceId: string };

export function JoinQuestion({ spaceId }: Props) {
  const { t } = useTranslation('account');
  const { isPending, sendRequest } = useSessionRequest();
  const email = useAppSelector(selectAccount)?.email;
  const mapCount = useAppSelector(selectMapSummaries).length;
  const [pairedDevice] = useOtherDevices();

  return (
    <>
      <Text variant="body">
        {t('join.message', {
          count: mapCount,
          account: email ?? t('join.unnamedAccount'),
        })}
      </Text>
      {pairedDevice && (
        <Banner message={t('join.pairingEnds', { name: pairedDevice.name })} />
      )}
      <JoinModeChoices
        isPending={isPending}
        onSelect={mode => sendRequest(answerJoinPrompt(spaceId, mode))}
      />
    </>
  );
}
