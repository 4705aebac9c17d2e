import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionRequest } from '@entities/sync-space/model/useSessionRequest';
import { Button } from '@shared/ui/Button';
import { ConfirmDialog } from '@shared/ui/ConfirmDialog';

import { detectSubstitution } from '../model/detectSubstitution';
import { createPairCode } from '../model/pairingThunks';

type Props = { isDisabled: boolean };

export function StartPairingButton({ isDisabled }: Props) {
  const { t } = useTranslation('sync');
  const { isPending, sendRequest } = useSessionRequest();
  const [isConfirming, setIsConfirming] = useState(false);

  function startPairing() {
    setIsConfirming(false);
    sendRequest(createPairCode());
  }

  return (
    <>
      <Button
        label={t('pairing.start')}
        isDisabled={isDisabled}
        isLoading={isPending}
        minHeight={48}
        onPress={() =>
          sendRequest(detectSubstitution(), hasSubstitution =>
            hasSubstitution ? setIsConfirming(true) : startPairing(),
          )
        }
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('substitution.title')}
        message={t('substitution.message')}
        confirmLabel={t('substitution.confirm')}
        onConfirm={startPairing}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
