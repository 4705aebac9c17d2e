import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapSummary } from '@entities/map/api/types';
import { getDisplayTitle } from '@entities/map/lib/getDisplayTitle';
import { purgeMap, restoreMap } from '@entities/map/model/libraryThunks';
import { useAppDispatch } from '@shared/lib/store/hooks';
import { Button } from '@shared/ui/Button';
import { ConfirmDialog } from '@shared/ui/ConfirmDialog';
import { IconButton } from '@shared/ui/IconButton';
import { showToast } from '@shared/ui/showToast';
import { XStack } from '@shared/ui/Stacks';

type Props = { summary: MapSummary };

export function DeletedMapActions({ summary }: Props) {
  const { t } = useTranslation('library');
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const title = getDisplayTitle(summary);

  const restoreDeletedMap = async () => {
    await dispatch(restoreMap(summary.id));
    showToast({ message: t('deleted.restored', { title }) });
  };

  return (
    <XStack gap={4}>
      <Button
        variant="secondary"
        label={t('deleted.restore')}
        paddingHorizontal={14}
        onPress={() => void restoreDeletedMap()}
      />
      <IconButton
        icon="trash-2"
        color="$danger"
        label={t('deleted.purge')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title={t('deleted.purgeTitle')}
        message={t('deleted.purgeMessage', { title })}
        confirmLabel={t('deleted.purge')}
        onConfirm={() => {
          setIsConfirming(false);
          void dispatch(purgeMap(summary.id));
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </XStack>
  );
}
