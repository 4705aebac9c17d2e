import { useTranslation } from 'react-i18next';

import { useOtherDevices } from '@entities/sync-space/model/useOtherDevices';
import { ChoiceList } from '@entities/sync-space/ui/ChoiceList';
import { Button } from '@shared/ui/Button';
import { Text } from '@shared/ui/Text';

import { answerUpgradePrompt } from '../model/promptThunks';
import type { QuestionProps } from './types';

export function UpgradeQuestion({
  spaceId,
  isPending,
  sendRequest,
}: QuestionProps) {
  const { t } = useTranslation('account');
  const [pairedDevice] = useOtherDevices();
  const upgradeSpace = (keepsPairedDevice: boolean) =>
    sendRequest(answerUpgradePrompt(spaceId, keepsPairedDevice));

  if (!pairedDevice) {
    return (
      <>
        <Text variant="body">{t('upgrade.unpairedMessage')}</Text>
        <Button
          label={t('upgrade.move')}
          isLoading={isPending}
          onPress={() => upgradeSpace(false)}
        />
      </>
    );
  }
  return (
    <>
      <Text variant="body">
        {t('upgrade.message', { name: pairedDevice.name })}
      </Text>
      <ChoiceList
        isPending={isPending}
        onSelect={upgradeSpace}
        choices={[
          {
            value: true,
            icon: 'link',
            label: t('upgrade.keep'),
            description: t('upgrade.keepDescription'),
          },
          {
            value: false,
            icon: 'scissors',
            label: t('upgrade.unlink'),
            description: t('upgrade.unlinkDescription'),
          },
        ]}
      />
    </>
  );
}
